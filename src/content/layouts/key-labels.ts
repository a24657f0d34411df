import { EASTERN_VOWELS, LETTERS, WESTERN_VOWELS } from "@/content/alphabet";
import type { Locale, LocalizedText } from "@/lib/locale";
import type { LayoutId } from "@/lib/schemas/settings";
import {
  DOTTED_CIRCLE,
  isCombiningMark,
  LINEA_OCCULTANS,
  QUSHSHAYA,
  RIGHT_TO_LEFT_MARK,
  RUKKAKHA,
  SEYAME,
} from "@/lib/syriac/characters";

const BETH = "\u0712";
/** These differ only in their height on the line, which a dotted circle makes visible. */
const DOT_PUNCTUATION_PATTERN = /[\u0701-\u0709]/;

/** The fonts have no anchor for these dots and rings on a dotted circle. */
export const MARKS_SHOWN_ON_BETH = [QUSHSHAYA, RUKKAKHA, "\u030A", "\u0325"];

/** The labels of the characters that have no glyph of their own. */
export const WORD_LABELS: Record<string, LocalizedText> = {
  "\u070F": { en: "abbr.", ar: "اختصار" },
  "\u200C": { en: "split", ar: "فصل" },
  "\u200D": { en: "join", ar: "وصل" },
};

const SIGN_CAPTIONS: Record<string, LocalizedText> = {
  [SEYAME]: { en: "pl.", ar: "جمع" },
  [QUSHSHAYA]: { en: "hard", ar: "قاسٍ" },
  [RUKKAKHA]: { en: "soft", ar: "ليّن" },
  [LINEA_OCCULTANS]: { en: "silent", ar: "مبطّل" },
};

/** Maps each western vowel below the line to the same vowel above it. */
const VOWELS_ABOVE: Record<string, string> = {
  "\u0731": "\u0730",
  "\u0734": "\u0733",
  "\u0737": "\u0736",
  "\u073B": "\u073A",
  "\u073E": "\u073D",
};

export function getKeyLabel(character: string): string {
  if (character in WORD_LABELS) {
    return "";
  }
  if (MARKS_SHOWN_ON_BETH.includes(character)) {
    return RIGHT_TO_LEFT_MARK + BETH + character;
  }
  if (isCombiningMark(character) || DOT_PUNCTUATION_PATTERN.test(character)) {
    return RIGHT_TO_LEFT_MARK + DOTTED_CIRCLE + character;
  }
  return RIGHT_TO_LEFT_MARK + character;
}

function findVowelSound(character: string): string | undefined {
  const vowelCharacter = VOWELS_ABOVE[character] ?? character;
  return [...WESTERN_VOWELS, ...EASTERN_VOWELS].find(
    (vowel) => vowel.character === vowelCharacter
  )?.sound;
}

/** The small text on a key: its sound, its Arabic letter or its function. */
export function findKeyCaption(
  character: string,
  layoutId: LayoutId,
  locale: Locale
): string | undefined {
  const letter = LETTERS.find((item) => item.character === character);
  if (letter) {
    return layoutId === "arabic" ? letter.arabicLetter : letter.sound;
  }
  return findVowelSound(character) ?? SIGN_CAPTIONS[character]?.[locale];
}
