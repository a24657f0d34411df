import type { Paradigm } from "@/lib/morphology/verb/types";

/** Only a Peal perfect in ī, such as ܚܕܺܝ, uses its `beforeVowel` base. */
export const THIRD_WEAK: Paradigm = {
  modelRoot: "ܓܠܝ",
  stems: {
    peal: {
      perfect: { full: "ܓܠܳܐ", beforeVowel: "ܓܶܠܝ" },
      imperfect: "ܢܶܓܠܶܐ",
      imperative: "ܓܠܺܝ",
      infinitive: "ܡܶܓܠܳܐ",
      activeParticiple: "ܓܳܠܶܐ",
      passiveParticiple: { full: "ܓܠܶܐ", beforeVowel: "ܓܰܠܝ" },
    },
    ethpeel: {
      perfect: { full: "ܐܶܬܓܠܺܝ", beforeVowel: "ܐܶܬܓܰܠܝ" },
      imperfect: { full: "ܢܶܬܓܠܶܐ", beforeVowel: "ܢܶܬܓܰܠܝ" },
      imperative: { full: "ܐܶܬܓܠܰܝ", beforeVowel: "ܐܶܬܓܰܠܝ" },
      infinitive: "ܡܶܬܓܠܳܝܽܘ",
      activeParticiple: { full: "ܡܶܬܓܠܶܐ", beforeVowel: "ܡܶܬܓܰܠܝ" },
    },
    pael: {
      perfect: "ܓܰܠܺܝ",
      imperfect: "ܢܓܰܠܶܐ",
      imperative: "ܓܰܠܳܐ",
      infinitive: "ܡܓܰܠܳܝܽܘ",
      activeParticiple: "ܡܓܰܠܶܐ",
      passiveParticiple: "ܡܓܰܠܰܝ",
    },
    ethpaal: {
      perfect: "ܐܶܬܓܰܠܺܝ",
      imperfect: "ܢܶܬܓܰܠܶܐ",
      imperative: "ܐܶܬܓܰܠܳܐ",
      infinitive: "ܡܶܬܓܰܠܳܝܽܘ",
      activeParticiple: "ܡܶܬܓܰܠܶܐ",
    },
    aphel: {
      perfect: "ܐܰܓܠܺܝ",
      imperfect: "ܢܰܓܠܶܐ",
      imperative: "ܐܰܓܠܳܐ",
      infinitive: "ܡܰܓܠܳܝܽܘ",
      activeParticiple: "ܡܰܓܠܶܐ",
      passiveParticiple: "ܡܰܓܠܰܝ",
    },
    ettaphal: {
      perfect: "ܐܶܬܬܰܓܠܺܝ",
      imperfect: "ܢܶܬܬܰܓܠܶܐ",
      imperative: "ܐܶܬܬܰܓܠܳܐ",
      infinitive: "ܡܶܬܬܰܓܠܳܝܽܘ",
      activeParticiple: "ܡܶܬܬܰܓܠܶܐ",
    },
  },
};

export const FIRST_NUN_THIRD_WEAK: Paradigm = {
  modelRoot: "ܢܟܝ",
  stems: {
    peal: {
      imperfect: "ܢܶܟܶܐ",
      infinitive: "ܡܶܟܳܐ",
    },
    aphel: {
      perfect: "ܐܰܟܺܝ",
      imperfect: "ܢܰܟܶܐ",
      imperative: "ܐܰܟܳܐ",
      infinitive: "ܡܰܟܳܝܽܘ",
      activeParticiple: "ܡܰܟܶܐ",
      passiveParticiple: "ܡܰܟܰܝ",
    },
  },
};

export const FIRST_ALAPH_THIRD_WEAK: Paradigm = {
  modelRoot: "ܐܦܝ",
  stems: {
    peal: {
      imperfect: "ܢܺܐܦܶܐ",
      imperative: "ܐܶܦܺܝ",
      infinitive: "ܡܺܐܦܳܐ",
      passiveParticiple: "ܐܰܦܶܐ",
    },
    ethpeel: {
      perfect: { full: "ܐܶܬܶܐܦܺܝ", beforeVowel: "ܐܶܬܰܐܦܝ" },
      imperfect: { full: "ܢܶܬܶܐܦܶܐ", beforeVowel: "ܢܶܬܰܐܦܝ" },
      imperative: { full: "ܐܶܬܶܐܦܰܝ", beforeVowel: "ܐܶܬܰܐܦܝ" },
      infinitive: "ܡܶܬܶܐܦܳܝܽܘ",
      activeParticiple: { full: "ܡܶܬܶܐܦܶܐ", beforeVowel: "ܡܶܬܰܐܦܝ" },
    },
    pael: {
      imperfect: "ܢܰܐܦܶܐ",
      infinitive: "ܡܰܐܦܳܝܽܘ",
      activeParticiple: "ܡܰܐܦܶܐ",
      passiveParticiple: "ܡܰܐܦܰܝ",
    },
    ethpaal: {
      perfect: "ܐܶܬܰܐܦܺܝ",
      imperfect: "ܢܶܬܰܐܦܶܐ",
      imperative: "ܐܶܬܰܐܦܳܐ",
      infinitive: "ܡܶܬܰܐܦܳܝܽܘ",
      activeParticiple: "ܡܶܬܰܐܦܶܐ",
    },
  },
};

export const FIRST_YUDH_THIRD_WEAK: Paradigm = {
  modelRoot: "ܝܥܝ",
  stems: {
    peal: {
      imperfect: "ܢܺܐܥܶܐ",
      imperative: "ܝܺܥܺܝ",
      infinitive: "ܡܺܐܥܳܐ",
      passiveParticiple: { full: "ܝܺܥܶܐ", beforeVowel: "ܝܰܥܝ" },
    },
    aphel: {
      perfect: "ܐܰܘܥܺܝ",
      imperfect: "ܢܰܘܥܶܐ",
      imperative: "ܐܰܘܥܳܐ",
      infinitive: "ܡܰܘܥܳܝܽܘ",
      activeParticiple: "ܡܰܘܥܶܐ",
      passiveParticiple: "ܡܰܘܥܰܝ",
    },
  },
};
