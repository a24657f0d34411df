import { SEYAME } from "@/lib/syriac/characters";

const ALAPH = "ܐ";
const RISH = "ܪ";
const VOWEL_PATTERN = /[\u0730\u0733\u0736\u073A\u073D]/;
const LEADING_VOWEL_PATTERN = /^\u0308?[\u0730\u0733\u0736\u073A\u073D]/;
const CONSONANT_AND_ALAPH_PATTERN = /[\u0712-\u072C]\u0710$/;
/** The vowel of -ā, -ē or -ātā, written before the alaph that ends a stem. */
const SHIFTED_VOWEL_PATTERN =
  /\u0308?[\u0733\u0736]\u0710(?=\u0710$)|\u0308\u0733\u0710(?=\u072C)/;
/** A vowel that is long by its sign (ā) or its vowel letter, or else a short one. */
const LAST_SYLLABLE_PATTERN =
  /(?:(\u073A\u0710?\u071D|\u073D\u0718|\u0736\u071D|[\u0730-\u073A]\u0710|\u0733)|[\u0730-\u073D])([^\u0730-\u073D]*)$/;
const SILENT_LETTER_PATTERN = /.\u0331/g;

interface LastSyllable {
  /** The pronounced consonants after the vowel. */
  consonantCount: number;
  isFirstSyllable: boolean;
  isLong: boolean;
  vowelIndex: number;
}

/** Returns null for a `stem` without a vowel, such as that of ܫܡܳܐ. */
export function findLastSyllable(stem: string): LastSyllable | null {
  const match = LAST_SYLLABLE_PATTERN.exec(stem);
  if (!match) {
    return null;
  }
  const [, longVowel, consonants = ""] = match;
  return {
    consonantCount: consonants.replace(SILENT_LETTER_PATTERN, "").length,
    isFirstSyllable: stem.search(VOWEL_PATTERN) === match.index,
    isLong: longVowel !== undefined,
    vowelIndex: match.index,
  };
}

export function removeSeyame(text: string): string {
  return text.replace(SEYAME, "");
}

/** `ending` starts with a tatweel, as in the paradigm tables. */
export function startsWithVowel(ending: string): boolean {
  return LEADING_VOWEL_PATTERN.test(ending.slice(1));
}

function moveSeyameToRish(text: string): string {
  if (!(text.includes(RISH) && text.includes(SEYAME))) {
    return text;
  }
  const letters = removeSeyame(text);
  const markIndex = letters.lastIndexOf(RISH) + 1;
  return letters.slice(0, markIndex) + SEYAME + letters.slice(markIndex);
}

/** Replaces the tatweel of `ending` with `stem`. */
export function addEnding(stem: string, ending: string): string {
  const letters = ending.slice(1);
  // An alaph after a vowelless consonant passes its vowel back: ܣܽܘܓܳܐܐ, ܣܽܘܓܶܐܗ.
  if (stem.endsWith(ALAPH) && CONSONANT_AND_ALAPH_PATTERN.test(stem)) {
    const vowel = LEADING_VOWEL_PATTERN.exec(letters)?.[0] ?? "";
    return moveSeyameToRish(
      stem.slice(0, -1) + vowel + ALAPH + letters.slice(vowel.length)
    );
  }
  return moveSeyameToRish(stem + letters);
}

/** The inverse of `addEnding`. Returns null if `text` does not have `ending`. */
export function removeEnding(text: string, ending: string): string | null {
  const letters = removeSeyame(ending.slice(1));
  const word = removeSeyame(
    text.replace(SHIFTED_VOWEL_PATTERN, (match) => ALAPH + match.slice(0, -1))
  );
  return word.endsWith(letters) ? word.slice(0, -letters.length) : null;
}
