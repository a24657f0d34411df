import { addEnding } from "@/lib/morphology/nominal/stems";

const FINAL_GUTTURAL_PATTERN = /[ܐܗܚܥܪ]$/;
const FINAL_E_PATTERN = /\u0736(?=.$)/;
const REDUCIBLE_VOWEL_PATTERN = /([\u0730-\u073D].*)[\u0730\u0736](.)$/;
const LONG_VOWEL_BEFORE_ALAPH_PATTERN = /([\u073A\u073D])(ܐ)(?=[ܘܝ])/;
const SILENT_LAMADH = "ܠ\u0331";
const VOWEL_ON_SILENT_LAMADH_PATTERN = /(ܠ\u0331)(\u0308?[\u0730-\u073D])/;

/** The index of the taw in ܐܶܬ, ܢܶܬ and ܡܶܬ. */
const ETH_TAW_INDEX = 2;

const SIBILANT_METATHESIS: Partial<Record<string, string>> = {
  ܬܣ: "ܣܬ",
  ܬܫ: "ܫܬ",
  ܬܙ: "ܙܕ",
  ܬܨ: "ܨܛ",
};

/** Rish counts as a guttural. Alaph is a final radical only where it is a consonant (ܒܰܝܰܐ). */
export function endsInGuttural(root: string): boolean {
  return FINAL_GUTTURAL_PATTERN.test(root);
}

/** Turns e into a before the last letter, as a guttural requires: ܫܰܕܰܪ. */
export function lowerFinalVowel(form: string): string {
  return form.replace(FINAL_E_PATTERN, "\u0730");
}

/** Drops a short vowel from the last syllable, unless it is the only vowel. */
export function reduceFinalVowel(form: string): string {
  return form.replace(REDUCIBLE_VOWEL_PATTERN, "$1$2");
}

/** Moves the taw of an Eth- form behind a sibilant first radical: ܐܶܫܬܡܰܥ. */
export function transposeSibilant(form: string): string {
  const endIndex = ETH_TAW_INDEX + 2;
  const letters = SIBILANT_METATHESIS[form.slice(ETH_TAW_INDEX, endIndex)];
  if (!letters) {
    return form;
  }
  return form.slice(0, ETH_TAW_INDEX) + letters + form.slice(endIndex);
}

/**
 * The taw of an Eth- form assimilates to a following dental and is normally
 * still written. Scribes may omit it before teth or the second taw of ܐܶܬܬ.
 */
export function canOmitEthTaw(form: string, root: string): boolean {
  const letters = form.slice(ETH_TAW_INDEX, ETH_TAW_INDEX + 2);
  return letters === "ܬܛ" || (letters === "ܬܬ" && !root.startsWith("ܬ"));
}

export function omitEthTaw(form: string): string {
  return form.slice(0, ETH_TAW_INDEX) + form.slice(ETH_TAW_INDEX + 1);
}

/** Writes `base` in place of the tatweel that `ending` starts with. */
export function joinEnding(base: string, ending: string): string {
  const form = addEnding(base, ending);
  // The vowel after a silent lamadh is written on the letter before it: ܐܳܙܳܠ̱ܐ.
  if (base.endsWith(SILENT_LAMADH)) {
    return form.replace(VOWEL_ON_SILENT_LAMADH_PATTERN, "$2$1");
  }
  // A radical alaph keeps a vowel that is spelled with waw or yudh: ܡܒܰܝܐܺܝܢ.
  if (base.endsWith("ܐ")) {
    return form.replace(LONG_VOWEL_BEFORE_ALAPH_PATTERN, "$2$1");
  }
  return form;
}
