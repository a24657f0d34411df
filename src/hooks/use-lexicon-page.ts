import {
  type ReactNode,
  useEffect,
  useMemo,
  useReducer,
  useState,
} from "react";
import { type LoadState, reduceLoadState } from "@/lib/lookup/load-state";
import type { LexiconPage } from "@/services/lexicon-opener";
import { useServices } from "./use-services";

interface LexiconPageState {
  canGoBack: boolean;
  goBack: () => void;
  loadState: LoadState;
  view: ReactNode;
}

/** Opens `url` unless the device is offline. Remount the caller to load again. */
export function useLexiconPage(url: string): LexiconPageState {
  const { connectivity, lexiconOpener } = useServices();
  const [page, setPage] = useState<LexiconPage>();
  const [canGoBack, setCanGoBack] = useState(false);
  const [loadState, reportLoadState] = useReducer(reduceLoadState, {
    status: "loading",
    progress: 0,
  });

  useEffect(() => {
    let isCanceled = false;
    connectivity.checkIsOffline().then((isOffline) => {
      if (isCanceled) {
        return;
      }
      if (isOffline) {
        reportLoadState({ status: "networkError" });
      } else {
        setPage(lexiconOpener.open(url));
      }
    });
    return () => {
      isCanceled = true;
    };
  }, [connectivity, lexiconOpener, url]);

  const view = useMemo(
    () =>
      page?.renderView({
        onCanGoBackChange: setCanGoBack,
        onLoadStateChange: reportLoadState,
      }),
    [page]
  );

  return { view, loadState, canGoBack, goBack: () => page?.goBack() };
}
