import { PTHAHA, RBASA } from "@/lib/syriac/characters";
import type { Proclitic } from "./parse";

export const PROCLITIC_LETTERS: Record<Proclitic, string> = {
  waw: "ܘ",
  dalath: "ܕ",
  beth: "ܒ",
  lamadh: "ܠ",
};

/** Alaph with any vowel, or yudh with i. */
const WEAK_INITIAL_PATTERN = /^(?:\u0710[\u0730-\u073D]|\u071D\u073A)/;
/** The first pronounced consonant, after any silent letter, has a vowel. */
const VOCALIZED_INITIAL_PATTERN =
  /^(?:.\u0331)?.[\u0307\u0308]?[\u0730-\u073D]/;
/** In ܡܳܐܐ the vowel belongs to the alaph, so the first consonant counts as vowelless. */
const SHIFTED_VOWEL_PATTERN = /^.\u0733\u0710\u0710/;
/** "Six" and "sixty" keep the vowel of their older forms ܐܶܫܬܳܐ and ܐܶܫܬܺܝܢ. */
const WORDS_WITH_PROSTHETIC_E = ["ܫܬܳܐ", "ܫܬܺܝܢ"];

function attachLetter(letter: string, text: string): string {
  if (WEAK_INITIAL_PATTERN.test(text)) {
    return letter + text.charAt(1) + text.charAt(0) + text.slice(2);
  }
  if (
    VOCALIZED_INITIAL_PATTERN.test(text) &&
    !SHIFTED_VOWEL_PATTERN.test(text)
  ) {
    return letter + text;
  }
  return (
    letter + (WORDS_WITH_PROSTHETIC_E.includes(text) ? RBASA : PTHAHA) + text
  );
}

/**
 * Prefixes `proclitics`, given in reading order, to the vocalized `text`. A
 * proclitic has no vowel (ܘܡܰܠܟܳܐ), takes a before a vowelless consonant
 * (ܘܰܟܬܳܒܳܐ, ܘܰܠܡܰܠܟܳܐ), and takes over the vowel of an initial alaph or yudh
 * (ܘܰܐܠܳܗܳܐ, ܘܺܝܕܰܥ).
 */
export function attachProclitics(
  text: string,
  proclitics: readonly Proclitic[]
): string {
  return proclitics.reduceRight(
    (word, proclitic) => attachLetter(PROCLITIC_LETTERS[proclitic], word),
    text
  );
}
