import { clampNumber } from "@/lib/numbers";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import { estimateSyriacWidth } from "@/lib/syriac/text-width";
import { MAX_WORD_LENGTH } from "./input";

const MIN_FONT_SIZE = 20;
export const MAX_WORD_FONT_SIZE = 30;

/** The largest readable font size at which `word` fits `availableWidth`. */
export function fitWordFontSize(
  word: string,
  scriptStyle: ScriptStyle,
  availableWidth: number
): number {
  const width = estimateSyriacWidth(
    word.slice(0, MAX_WORD_LENGTH),
    scriptStyle
  );
  const fontSize = Math.floor(availableWidth / width);
  return clampNumber(fontSize, MIN_FONT_SIZE, MAX_WORD_FONT_SIZE);
}
