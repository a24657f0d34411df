import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { useTextDirection } from "@/hooks/use-text-direction";
import { RIGHT_TO_LEFT_MARK } from "@/lib/syriac/characters";
import { mergeClassNames } from "./class-names";

// <Text> swaps `left` and `right` in a right-to-left layout, so `text-left` is the start edge.
const textVariants = cva("text-left", {
  variants: {
    variant: {
      title: "font-bold text-2xl",
      heading: "font-semibold text-lg",
      label: "font-semibold text-base",
      body: "text-base",
      caption: "text-sm",
      overline: "font-semibold text-xs uppercase",
    },
    tone: {
      default: "text-foreground",
      muted: "text-muted-foreground",
      primary: "text-primary",
      onPrimary: "text-primary-foreground",
      success: "text-success",
      destructive: "text-destructive",
    },
  },
  defaultVariants: { variant: "body", tone: "default" },
});

export interface TextProps
  extends NativeTextProps,
    VariantProps<typeof textVariants> {}

/** Interface text. Text that may contain Syriac or user input uses `RichText`. */
export function Text({
  variant,
  tone,
  className,
  children,
  ...textProps
}: TextProps): ReactNode {
  const direction = useTextDirection();

  return (
    <NativeText
      className={mergeClassNames(textVariants({ variant, tone }), className)}
      maxFontSizeMultiplier={2}
      {...textProps}
    >
      {direction === "rtl" ? RIGHT_TO_LEFT_MARK : null}
      {children}
    </NativeText>
  );
}
