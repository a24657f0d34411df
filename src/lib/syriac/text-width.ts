import { stripCombiningMarks } from "./characters";
import { SCRIPT_STYLES, type ScriptStyle } from "./script-style";

/** The advance in em of each letter before another, in the bundled fonts. */
const LETTER_WIDTHS: Record<string, Record<ScriptStyle, number>> = {
  ܐ: { serto: 0.3, estrangela: 0.93 },
  ܒ: { serto: 0.62, estrangela: 0.74 },
  ܓ: { serto: 0.84, estrangela: 0.72 },
  ܕ: { serto: 0.35, estrangela: 0.54 },
  ܗ: { serto: 0.75, estrangela: 0.95 },
  ܘ: { serto: 0.54, estrangela: 0.61 },
  ܙ: { serto: 0.27, estrangela: 0.28 },
  ܚ: { serto: 0.56, estrangela: 0.55 },
  ܛ: { serto: 0.61, estrangela: 0.7 },
  ܝ: { serto: 0.33, estrangela: 0.32 },
  ܟ: { serto: 0.57, estrangela: 0.68 },
  ܠ: { serto: 0.57, estrangela: 0.35 },
  ܡ: { serto: 0.77, estrangela: 0.9 },
  ܢ: { serto: 0.32, estrangela: 0.3 },
  ܣ: { serto: 0.83, estrangela: 0.9 },
  ܥ: { serto: 0.54, estrangela: 0.71 },
  ܦ: { serto: 0.61, estrangela: 0.62 },
  ܨ: { serto: 0.26, estrangela: 0.63 },
  ܩ: { serto: 0.6, estrangela: 0.68 },
  ܪ: { serto: 0.35, estrangela: 0.54 },
  ܫ: { serto: 0.61, estrangela: 0.74 },
  ܬ: { serto: 0.59, estrangela: 0.75 },
};
const OTHER_CHARACTER_WIDTH = 0.6;
/** The most that the last letter of a word adds to its width in `LETTER_WIDTHS`. */
const FINAL_STROKE_WIDTHS = { serto: 0.35, estrangela: 0.55 };
const SPACE_WIDTH = 0.26;

const SYRIAC_ONLY_PATTERN = /^(?:[\u0700-\u074F\u0640\u25CC ]|\p{M}|\u200D)+$/u;

export function isSyriacOnly(text: string): boolean {
  return SYRIAC_ONLY_PATTERN.test(text);
}

function estimateWordWidth(word: string, scriptStyle: ScriptStyle): number {
  let width = FINAL_STROKE_WIDTHS[scriptStyle];
  for (const letter of stripCombiningMarks(word)) {
    width += LETTER_WIDTHS[letter]?.[scriptStyle] ?? OTHER_CHARACTER_WIDTH;
  }
  return width;
}

/** An upper bound in em for `text` on one line. React Native cannot measure text before it is drawn. */
export function estimateSyriacWidth(
  text: string,
  scriptStyle: ScriptStyle
): number {
  return text
    .split(" ")
    .map((word) => estimateWordWidth(word, scriptStyle))
    .reduce((total, width) => total + SPACE_WIDTH + width);
}

/** The largest size up to `maxFontSize` at which each of `lines` fits `availableWidth` in both script styles. */
export function fitSyriacFontSize(
  lines: string[],
  availableWidth: number,
  maxFontSize: number
): number {
  const lineWidths = SCRIPT_STYLES.flatMap((scriptStyle) =>
    lines.map((line) => estimateSyriacWidth(line, scriptStyle))
  );
  const fontSize = Math.floor(availableWidth / Math.max(0, ...lineWidths));
  return Math.min(maxFontSize, fontSize);
}

/** Like `fitSyriacFontSize`, but a phrase wraps between its words rather than shrink below `wrappedFontSize`. */
export function fitPhraseFontSize(
  phrases: string[],
  availableWidth: number,
  {
    maxFontSize,
    wrappedFontSize,
  }: { maxFontSize: number; wrappedFontSize: number }
): number {
  const words = phrases.flatMap((phrase) => phrase.split(" "));
  return Math.max(
    fitSyriacFontSize(phrases, availableWidth, maxFontSize),
    fitSyriacFontSize(words, availableWidth, wrappedFontSize)
  );
}
