import type { ReactNode } from "react";
import type { LoadState } from "@/lib/lookup/load-state";

export interface LexiconPageListener {
  onCanGoBackChange(canGoBack: boolean): void;
  /** Reports progress, then how the load ended. A failure may follow or precede "loaded". */
  onLoadStateChange(loadState: LoadState): void;
}

export interface LexiconPage {
  /** Returns from a link that was followed inside the page. */
  goBack(): void;
  /** The page loads while the returned view is mounted. */
  renderView(listener: LexiconPageListener): ReactNode;
}

export interface LexiconOpener {
  open(url: string): LexiconPage;
}
