import { DOTLESS_DALATH_RISH, SEYAME } from "@/lib/syriac/characters";
import { normalizeMarkOrder } from "@/lib/syriac/mark-order";

export const MAX_WORD_LENGTH = 40;

export type LookupInputError = "noSyriacLetter" | "wordTooLong";

type LookupInputResult =
  | { ok: true; word: string }
  | { ok: false; error: LookupInputError };

const LETTERS = "\\u0710\\u0712-\\u072F\\u074D-\\u074F";
// Generic, Garshuni and Syriac marks, without the invisible grapheme joiner U+034F.
const VISIBLE_MARKS =
  "\\u0300-\\u034E\\u0350-\\u036F\\u064B-\\u0655\\u0670\\u0711\\u0730-\\u074A\\u1DC0-\\u1DFF";
const EDITORIAL_SIGNS = "\\p{Ps}\\p{Pe}\\p{Sk}<>‹›|*\\u2E00-\\u2E0D";
// Any mark, format characters, footnote digits, and modifier letters such as tatweel.
const OTHER_NON_SEPARATORS = "\\p{M}\\p{Cf}\\p{N}\\p{Lm}";
const TOKEN = `[${LETTERS}][${LETTERS}${EDITORIAL_SIGNS}${OTHER_NON_SEPARATORS}]*`;

const FIRST_TOKEN_PATTERN = new RegExp(TOKEN, "u");
const ALL_TOKENS_PATTERN = new RegExp(TOKEN, "gu");
const NON_WORD_PATTERN = new RegExp(`[^${LETTERS}${VISIBLE_MARKS}]+`, "g");

const VARIANT_LETTER_PATTERN = /[\u0714\u071C\u071E\u0724\u0727]/g;
const STANDARD_LETTERS: Record<string, string> = {
  "\u0714": "ܓ", // Garshuni gamal
  "\u071C": "ܛ", // Garshuni teth
  "\u071E": "ܝܗ", // yudh-he ligature
  "\u0724": "ܣ", // final semkath
  "\u0727": "ܦ", // reversed pe
};

/** The Syriac tokens of `input` in order, each still to be passed to `normalizeToken`. */
export function splitTokens(input: string): string[] {
  return input.match(ALL_TOKENS_PATTERN) ?? [];
}

/** Reduces `token` to the letters that a lexicon uses, with their marks. */
export function normalizeToken(token: string): string {
  const word = normalizeMarkOrder(token.replace(NON_WORD_PATTERN, "")).replace(
    VARIANT_LETTER_PATTERN,
    (letter) => STANDARD_LETTERS[letter] ?? letter
  );
  // Seyame replaces the dot of rish. Without it, the dotless letter is ambiguous.
  return word.includes(SEYAME)
    ? word.replaceAll(DOTLESS_DALATH_RISH, "ܪ")
    : word;
}

/** Extracts the first Syriac word of `input`. Equal words give equal strings. */
export function parseLookupInput(input: string): LookupInputResult {
  const match = FIRST_TOKEN_PATTERN.exec(input);
  if (!match) {
    return { ok: false, error: "noSyriacLetter" };
  }
  const word = normalizeToken(match[0]);
  return word.length > MAX_WORD_LENGTH
    ? { ok: false, error: "wordTooLong" }
    : { ok: true, word };
}
