import type { Paradigm } from "@/lib/morphology/verb/types";

/** A nun without a vowel assimilates to the second radical. */
export const FIRST_NUN: Paradigm = {
  modelRoot: "ܢܦܩ",
  stems: {
    peal: {
      imperfect: { full: "ܢܶܦܽܘܩ", beforeVowel: "ܢܶܦܩ" },
      imperative: "ܦܽܘܩ",
      infinitive: "ܡܶܦܰܩ",
    },
    aphel: {
      perfect: "ܐܰܦܶܩ",
      imperfect: "ܢܰܦܶܩ",
      imperative: "ܐܰܦܶܩ",
      infinitive: "ܡܰܦܳܩܽܘ",
      activeParticiple: "ܡܰܦܶܩ",
      passiveParticiple: "ܡܰܦܰܩ",
    },
    ettaphal: {
      perfect: "ܐܶܬܬܰܦܰܩ",
      imperfect: "ܢܶܬܬܰܦܰܩ",
      imperative: "ܐܶܬܬܰܦܰܩ",
      infinitive: "ܡܶܬܬܰܦܳܩܽܘ",
      activeParticiple: "ܡܶܬܬܰܦܰܩ",
    },
  },
};

export const FIRST_NUN_IN_A: Paradigm = {
  modelRoot: "ܢܣܒ",
  themeVowel: "a",
  stems: {
    peal: {
      imperfect: "ܢܶܣܰܒ",
      imperative: "ܣܰܒ",
    },
  },
};

export const FIRST_NUN_IN_E: Paradigm = {
  modelRoot: "ܢܦܠ",
  themeVowel: "e",
  stems: {
    peal: {
      imperfect: "ܢܶܦܶܠ",
      imperative: "ܦܶܠ",
    },
  },
};

/** Alaph takes a vowel at the start of a word and is silent after a prefix. */
export const FIRST_ALAPH: Paradigm = {
  modelRoot: "ܐܟܠ",
  stems: {
    peal: {
      imperfect: { full: "ܢܶܐܟܽܘܠ", beforeVowel: "ܢܶܐܟܠ" },
      imperative: { full: "ܐܰܟܽܘܠ", beforeSuffix: "ܐܽܘܟܠ" },
      infinitive: "ܡܶܐܟܰܠ",
      passiveParticiple: "ܐܰܟܺܝܠ",
    },
    ethpeel: {
      perfect: { full: "ܐܶܬܶܐܟܶܠ", beforeVowel: "ܐܶܬܰܐܟܠ" },
      imperfect: { full: "ܢܶܬܶܐܟܶܠ", beforeVowel: "ܢܶܬܰܐܟܠ" },
      imperative: "ܐܶܬܰܐܟܠ",
      infinitive: "ܡܶܬܶܐܟܳܠܽܘ",
      activeParticiple: { full: "ܡܶܬܶܐܟܶܠ", beforeVowel: "ܡܶܬܰܐܟܠ" },
    },
    pael: {
      imperfect: "ܢܰܐܟܶܠ",
      infinitive: "ܡܰܐܟܳܠܽܘ",
      activeParticiple: "ܡܰܐܟܶܠ",
      passiveParticiple: "ܡܰܐܟܰܠ",
    },
    ethpaal: {
      perfect: "ܐܶܬܰܐܟܰܠ",
      imperfect: "ܢܶܬܰܐܟܰܠ",
      imperative: ["ܐܶܬܰܐܟܰܠ", "ܐܶܬܰܐܟܠ"],
      infinitive: "ܡܶܬܰܐܟܳܠܽܘ",
      activeParticiple: "ܡܶܬܰܐܟܰܠ",
    },
    aphel: {
      perfect: "ܐܰܘܟܶܠ",
      imperfect: "ܢܰܘܟܶܠ",
      imperative: "ܐܰܘܟܶܠ",
      infinitive: "ܡܰܘܟܳܠܽܘ",
      activeParticiple: "ܡܰܘܟܶܠ",
      passiveParticiple: "ܡܰܘܟܰܠ",
    },
    ettaphal: {
      perfect: "ܐܶܬܬܰܘܟܰܠ",
      imperfect: "ܢܶܬܬܰܘܟܰܠ",
      imperative: "ܐܶܬܬܰܘܟܰܠ",
      infinitive: "ܡܶܬܬܰܘܟܳܠܽܘ",
      activeParticiple: "ܡܶܬܬܰܘܟܰܠ",
    },
  },
};

export const FIRST_ALAPH_IN_A: Paradigm = {
  modelRoot: "ܐܒܕ",
  themeVowel: "a",
  stems: {
    peal: {
      imperfect: "ܢܺܐܒܰܕ",
      imperative: { full: "ܐܶܒܰܕ", beforeVowel: "ܐܶܒܰܕ", beforeSuffix: "ܐܽܘܒܕ" },
      infinitive: "ܡܺܐܒܰܕ",
    },
  },
};

/** Yudh becomes alaph after a Peal prefix, and waw in the Aphel. */
export const FIRST_YUDH: Paradigm = {
  modelRoot: "ܝܠܕ",
  stems: {
    peal: {
      imperfect: "ܢܺܐܠܰܕ",
      imperative: [
        { full: "ܝܺܠܰܕ", beforeVowel: "ܝܺܠܰܕ" },
        { full: "ܐܺܝܠܰܕ", beforeVowel: "ܐܺܝܠܰܕ" },
      ],
      infinitive: "ܡܺܐܠܰܕ",
      passiveParticiple: ["ܝܺܠܺܝܕ", "ܐܺܝܠܺܝܕ"],
    },
    ethpeel: {
      perfect: { full: "ܐܶܬܺܝܠܶܕ", beforeVowel: "ܐܶܬܝܰܠܕ" },
      imperfect: { full: "ܢܶܬܺܝܠܶܕ", beforeVowel: "ܢܶܬܝܰܠܕ" },
      infinitive: "ܡܶܬܺܝܠܳܕܽܘ",
      activeParticiple: { full: "ܡܶܬܺܝܠܶܕ", beforeVowel: "ܡܶܬܝܰܠܕ" },
    },
    aphel: {
      perfect: "ܐܰܘܠܶܕ",
      imperfect: "ܢܰܘܠܶܕ",
      imperative: "ܐܰܘܠܶܕ",
      infinitive: "ܡܰܘܠܳܕܽܘ",
      activeParticiple: "ܡܰܘܠܶܕ",
      passiveParticiple: "ܡܰܘܠܰܕ",
    },
    ettaphal: {
      perfect: "ܐܶܬܬܰܘܠܰܕ",
      imperfect: "ܢܶܬܬܰܘܠܰܕ",
      imperative: "ܐܶܬܬܰܘܠܰܕ",
      infinitive: "ܡܶܬܬܰܘܠܳܕܽܘ",
      activeParticiple: "ܡܶܬܬܰܘܠܰܕ",
    },
  },
};
