import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ProgressBar } from "@/components/ui/progress-bar";

const MIN_VISIBLE_PERCENTAGE = 8;

/** A bar over the top edge of its parent. `progress` runs from 0 to 1. */
export function LoadingBar({ progress }: { progress: number }): ReactNode {
  const { t } = useLingui();

  return (
    <ProgressBar
      className="absolute inset-x-0 top-0 h-1 rounded-none"
      label={t`Loading the lexicon`}
      max={100}
      value={Math.max(MIN_VISIBLE_PERCENTAGE, Math.round(100 * progress))}
    />
  );
}
