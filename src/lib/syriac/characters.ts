export const PTHAHA = "\u0730";
export const ZQAPHA = "\u0733";
export const RBASA = "\u0736";
export const HBASA = "\u073A";
export const SEYAME = "\u0308";
export const UPPER_DOT = "\u0307";
export const LINEA_OCCULTANS = "\u0331";
export const QUSHSHAYA = "\u0741";
export const RUKKAKHA = "\u0742";
export const DOTLESS_DALATH_RISH = "\u0716";
export const DOTTED_CIRCLE = "\u25CC";
export const LEFT_TO_RIGHT_MARK = "\u200E";
export const RIGHT_TO_LEFT_MARK = "\u200F";

const SYRIAC_LETTER_PATTERN = /[\u0710\u0712-\u072F\u074D-\u074F]/;
const COMBINING_MARK_PATTERN = /^\p{M}$/u;
const COMBINING_MARKS_PATTERN = /\p{M}/gu;

export function containsSyriacLetter(text: string): boolean {
  return SYRIAC_LETTER_PATTERN.test(text);
}

export function isCombiningMark(character: string): boolean {
  return COMBINING_MARK_PATTERN.test(character);
}

export function stripCombiningMarks(text: string): string {
  return text.replace(COMBINING_MARKS_PATTERN, "");
}
