import type { Proclitic } from "./parse";

export const PROCLITIC_LETTERS: Record<Proclitic, string> = {
  waw: "ܘ",
  dalath: "ܕ",
  beth: "ܒ",
  lamadh: "ܠ",
};

const PTHAHA = "\u0730";
const RBASA = "\u0736";
/** Alaph with any vowel, or yudh with i. */
const WEAK_INITIAL_PATTERN = /^(?:\u0710[\u0730-\u073D]|\u071D\u073A)/;
/** The first pronounced consonant, after any silent letter, has a vowel. */
const VOCALIZED_INITIAL_PATTERN =
  /^(?:.\u0331)?.[\u0307\u0308]?[\u0730-\u073D]/;
/** After a proclitic, "six" keeps the vowel of its older form ܐܶܫܬܳܐ. */
const NUMERAL_SIX = "ܫܬܳܐ";

function attachLetter(letter: string, text: string): string {
  if (WEAK_INITIAL_PATTERN.test(text)) {
    return letter + text.charAt(1) + text.charAt(0) + text.slice(2);
  }
  if (VOCALIZED_INITIAL_PATTERN.test(text)) {
    return letter + text;
  }
  return letter + (text === NUMERAL_SIX ? RBASA : PTHAHA) + text;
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
