import { stripCombiningMarks } from "./characters";

/** The advance of a joined letter in em, in the wider of the two bundled fonts. */
const LETTER_WIDTHS: Record<string, number> = {
  ܐ: 0.93,
  ܒ: 0.76,
  ܕ: 0.54,
  ܗ: 0.94,
  ܙ: 0.3,
  ܝ: 0.35,
  ܠ: 0.52,
  ܡ: 0.9,
  ܢ: 0.35,
  ܣ: 0.9,
  ܥ: 0.54,
  ܪ: 0.54,
  ܬ: 0.76,
};
const DEFAULT_LETTER_WIDTH = 0.66;
const FINAL_STROKE_WIDTH = 0.45;
const SPACE_WIDTH = 0.26;

const SYRIAC_ONLY_PATTERN = /^(?:[\u0700-\u074F\u0640\u25CC ]|\p{M}|\u200D)+$/u;

export function isSyriacOnly(text: string): boolean {
  return SYRIAC_ONLY_PATTERN.test(text);
}

function estimateWordWidth(word: string): number {
  let width = FINAL_STROKE_WIDTH;
  for (const letter of stripCombiningMarks(word)) {
    width += LETTER_WIDTHS[letter] ?? DEFAULT_LETTER_WIDTH;
  }
  return width;
}

/**
 * An upper bound in em for the width of `text` on one line, in either script
 * style. React Native cannot measure text before it is drawn.
 */
export function estimateSyriacWidth(text: string): number {
  return text
    .split(" ")
    .map(estimateWordWidth)
    .reduce((total, width) => total + SPACE_WIDTH + width);
}

/** The largest font size up to `maxFontSize` at which each of `lines` fits `availableWidth`. */
export function fitSyriacFontSize(
  lines: string[],
  availableWidth: number,
  maxFontSize: number
): number {
  const maxLineWidth = Math.max(0, ...lines.map(estimateSyriacWidth));
  return Math.min(maxFontSize, Math.floor(availableWidth / maxLineWidth));
}
