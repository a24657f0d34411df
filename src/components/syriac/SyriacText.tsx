import type { ReactNode } from "react";
import { mergeClassNames } from "@/components/ui/class-names";
import { Text, type TextProps } from "@/components/ui/text";
import { useScriptStyle } from "@/hooks/use-script-style";
import { useTextDirection } from "@/hooks/use-text-direction";
import { RIGHT_TO_LEFT_MARK } from "@/lib/syriac/characters";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import { getSyriacFontStyle } from "./font-style";

// Vowels and overhanging letters reach outside the fonts' declared metrics.
const LINE_HEIGHT_RATIO = 2;
export const SIDE_PADDING_RATIO = 0.45;

// <Text> swaps `left` and `right` in a right-to-left layout.
const ALIGNMENT_CLASS_NAMES = {
  ltr: { left: "text-left", center: "text-center", right: "text-right" },
  rtl: { left: "text-right", center: "text-center", right: "text-left" },
};

interface SyriacTextProps extends Omit<TextProps, "children" | "variant"> {
  /** The side of the screen, in either layout direction. */
  align?: "left" | "center" | "right";
  children: string;
  fontSize?: number;
  /** Overrides the script style setting. */
  scriptStyle?: ScriptStyle;
}

/** A paragraph that is all Syriac. */
export function SyriacText({
  align = "right",
  fontSize = 30,
  scriptStyle,
  className,
  style,
  children,
  ...textProps
}: SyriacTextProps): ReactNode {
  const currentScriptStyle = useScriptStyle();
  const direction = useTextDirection();

  return (
    <Text
      className={mergeClassNames(
        ALIGNMENT_CLASS_NAMES[direction][align],
        className
      )}
      maxFontSizeMultiplier={1.3}
      style={[
        getSyriacFontStyle(scriptStyle ?? currentScriptStyle, fontSize),
        {
          lineHeight: fontSize * LINE_HEIGHT_RATIO,
          paddingHorizontal: fontSize * SIDE_PADDING_RATIO,
        },
        style,
      ]}
      {...textProps}
    >
      {RIGHT_TO_LEFT_MARK}
      {children}
    </Text>
  );
}
