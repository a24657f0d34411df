import type { ReactNode } from "react";
import type { TextProps } from "@/components/ui/text";
import { useTextDirection } from "@/hooks/use-text-direction";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import { isSyriacOnly } from "@/lib/syriac/text-width";
import { RichText } from "./RichText";
import { SIDE_PADDING_RATIO, SyriacText } from "./SyriacText";

export type TextAlignment = "start" | "center" | "end";

// <Text> swaps `left` and `right` in a right-to-left layout.
export const TEXT_ALIGNMENT_CLASS_NAMES: Record<TextAlignment, string> = {
  start: "text-left",
  center: "text-center",
  end: "text-right",
};

const SCREEN_SIDES = {
  ltr: { start: "left", center: "center", end: "right" },
  rtl: { start: "right", center: "center", end: "left" },
} as const;

interface CourseTextProps
  extends Pick<TextProps, "maxFontSizeMultiplier" | "tone" | "variant"> {
  align?: TextAlignment;
  children: string;
  scriptStyle?: ScriptStyle;
  syriacFontSize: number;
}

/** An option, subject or table cell, which is either all Syriac or a sentence. */
export function CourseText({
  align = "start",
  children,
  scriptStyle,
  syriacFontSize,
  tone,
  ...sentenceProps
}: CourseTextProps): ReactNode {
  const direction = useTextDirection();

  if (!isSyriacOnly(children)) {
    return (
      <RichText
        className={TEXT_ALIGNMENT_CLASS_NAMES[align]}
        tone={tone}
        {...sentenceProps}
      >
        {children}
      </RichText>
    );
  }
  // The margin cancels the padding for overhanging glyphs, so the letters line up with other text.
  return (
    <SyriacText
      align={SCREEN_SIDES[direction][align]}
      fontSize={syriacFontSize}
      scriptStyle={scriptStyle}
      style={{ marginHorizontal: -syriacFontSize * SIDE_PADDING_RATIO }}
      tone={tone}
    >
      {children}
    </SyriacText>
  );
}
