import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Text } from "./text";

interface PositionCounterProps {
  /** One-based. */
  position: number;
  totalCount: number;
}

export function PositionCounter({
  position,
  totalCount,
}: PositionCounterProps): ReactNode {
  const { t } = useLingui();

  return (
    <Text
      className="tabular-nums"
      maxFontSizeMultiplier={1.3}
      tone="muted"
      variant="caption"
    >
      {t`${position} of ${totalCount}`}
    </Text>
  );
}
