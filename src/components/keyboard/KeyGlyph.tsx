import type { ReactNode } from "react";
import { Text } from "react-native";
import { getSyriacFontStyle } from "@/components/syriac/font-style";
import { getGlyphMetrics } from "@/content/layouts/glyph-metrics";
import { getKeyLabel } from "@/content/layouts/key-labels";
import { useScriptStyle } from "@/hooks/use-script-style";
import { positionGlyph } from "@/lib/keyboard/glyph-placement";
import type { Size } from "@/lib/keyboard/types";

const TONE_CLASS_NAMES = {
  default: "absolute text-center text-foreground",
  primary: "absolute text-center text-primary",
  onPrimary: "absolute text-center text-primary-foreground",
};

interface KeyGlyphProps {
  /** The size of the parent view, which must have a left-to-right layout. */
  capSize: Size;
  character: string;
  hasCaptionInset?: boolean;
  tone?: keyof typeof TONE_CLASS_NAMES;
}

/** The key label of `character`, with its ink centered in the parent view. */
export function KeyGlyph({
  character,
  capSize,
  hasCaptionInset = false,
  tone = "default",
}: KeyGlyphProps): ReactNode {
  const scriptStyle = useScriptStyle();
  const metrics = getGlyphMetrics(character, scriptStyle);
  const placement = positionGlyph(metrics, capSize, hasCaptionInset);

  return (
    <Text
      allowFontScaling={false}
      className={TONE_CLASS_NAMES[tone]}
      style={[getSyriacFontStyle(scriptStyle, placement.fontSize), placement]}
    >
      {getKeyLabel(character)}
    </Text>
  );
}
