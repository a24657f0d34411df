import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "./class-names";

interface ProgressBarProps {
  className?: string;
  /** The accessibility label. */
  label: string;
  max: number;
  value: number;
}

export function ProgressBar({
  label,
  value,
  max,
  className,
}: ProgressBarProps): ReactNode {
  const percentage = max === 0 ? 0 : (100 * value) / max;

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={max}
      aria-valuemin={0}
      aria-valuenow={value}
      className={mergeClassNames(
        "h-1.5 overflow-hidden rounded-full bg-border",
        className
      )}
      role="progressbar"
    >
      <View
        className="h-full rounded-full bg-primary"
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
