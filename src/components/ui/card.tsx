import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "./class-names";

export const surfaceVariants = cva("", {
  variants: {
    variant: {
      outline: "rounded-card border border-border bg-card",
      muted: "rounded-card bg-muted",
      raised:
        "rounded-study border border-border bg-card shadow-[0_6px_16px_rgba(13,17,38,0.08)]",
    },
  },
  defaultVariants: { variant: "outline" },
});

interface CardProps extends ViewProps, VariantProps<typeof surfaceVariants> {}

export function Card({
  variant,
  className,
  ...viewProps
}: CardProps): ReactNode {
  return (
    <View
      className={mergeClassNames(surfaceVariants({ variant }), className)}
      {...viewProps}
    />
  );
}
