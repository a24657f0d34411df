import type { Paradigm } from "@/lib/morphology/verb/types";

/** The vowel of the silent alaph is written on it or on the letter before it. */
export const SECOND_ALAPH: Paradigm = {
  modelRoot: "ܟܐܒ",
  stems: {
    peal: {
      imperfect: [
        { full: "ܢܶܟܐܰܒ", beforeVowel: "ܢܶܟܶܐܒ" },
        { full: "ܢܶܟܰܐܒ", beforeVowel: "ܢܶܟܶܐܒ" },
      ],
      imperative: ["ܟܐܰܒ", "ܟܰܐܒ"],
      infinitive: [
        { full: "ܡܶܟܐܰܒ", beforeVowel: "ܡܶܟܶܐܒ" },
        { full: "ܡܶܟܰܐܒ", beforeVowel: "ܡܶܟܶܐܒ" },
      ],
    },
    ethpeel: {
      perfect: { full: "ܐܶܬܟܶܐܒ", beforeVowel: "ܐܶܬܟܰܐܒ" },
      imperfect: { full: "ܢܶܬܟܶܐܒ", beforeVowel: "ܢܶܬܟܰܐܒ" },
      activeParticiple: { full: "ܡܶܬܟܶܐܒ", beforeVowel: "ܡܶܬܟܰܐܒ" },
    },
    aphel: {
      perfect: "ܐܰܟܶܐܒ",
      imperfect: "ܢܰܟܶܐܒ",
      imperative: "ܐܰܟܶܐܒ",
      infinitive: "ܡܰܟܳܐܒܽܘ",
      activeParticiple: "ܡܰܟܶܐܒ",
      passiveParticiple: { full: "ܡܰܟܰܐܒ", beforeVowel: "ܡܰܟܶܐܒ" },
    },
  },
};

/** The Ethpeel and the Ettaphal have the same forms. */
export const HOLLOW: Paradigm = {
  modelRoot: "ܠܘܛ",
  stems: {
    peal: {
      perfect: "ܠܳܛ",
      imperfect: "ܢܠܽܘܛ",
      imperative: "ܠܽܘܛ",
      infinitive: "ܡܠܳܛ",
      activeParticiple: { full: "ܠܳܐܶܛ", beforeVowel: "ܠܳܝܛ" },
      passiveParticiple: "ܠܺܝܛ",
    },
    ethpeel: {
      perfect: "ܐܶܬܬܠܺܝܛ",
      imperfect: "ܢܶܬܬܠܺܝܛ",
      imperative: "ܐܶܬܬܠܺܝܛ",
      infinitive: "ܡܶܬܬܠܳܛܽܘ",
      activeParticiple: "ܡܶܬܬܠܺܝܛ",
    },
    pael: {
      perfect: "ܠܰܝܶܛ",
      imperfect: "ܢܠܰܝܶܛ",
      imperative: "ܠܰܝܶܛ",
      infinitive: "ܡܠܰܝܳܛܽܘ",
      activeParticiple: "ܡܠܰܝܶܛ",
      passiveParticiple: "ܡܠܰܝܰܛ",
    },
    ethpaal: {
      perfect: "ܐܶܬܠܰܝܰܛ",
      imperfect: "ܢܶܬܠܰܝܰܛ",
      imperative: ["ܐܶܬܠܰܝܰܛ", "ܐܶܬܠܰܝܛ"],
      infinitive: "ܡܶܬܠܰܝܳܛܽܘ",
      activeParticiple: "ܡܶܬܠܰܝܰܛ",
    },
    aphel: {
      perfect: "ܐܰܠܺܝܛ",
      imperfect: "ܢܠܺܝܛ",
      imperative: "ܐܰܠܺܝܛ",
      infinitive: "ܡܠܳܛܽܘ",
      activeParticiple: "ܡܠܺܝܛ",
      passiveParticiple: "ܡܠܳܛ",
    },
    ettaphal: {
      perfect: "ܐܶܬܬܠܺܝܛ",
      imperfect: "ܢܶܬܬܠܺܝܛ",
      imperative: "ܐܶܬܬܠܺܝܛ",
      infinitive: "ܡܶܬܬܠܳܛܽܘ",
      activeParticiple: "ܡܶܬܬܠܺܝܛ",
    },
  },
};

/** The repeated radical is written once unless a vowel separates the two. */
export const GEMINATE: Paradigm = {
  modelRoot: "ܒܙܙ",
  stems: {
    peal: {
      perfect: { full: "ܒܰܙ", beforeVowel: "ܒܶܙ", beforeSuffix: "ܒܰܙ" },
      imperfect: { full: "ܢܶܒܽܘܙ", beforeVowel: "ܢܶܒܙ" },
      imperative: "ܒܽܘܙ",
      infinitive: "ܡܶܒܰܙ",
      activeParticiple: [
        { full: "ܒܳܐܶܙ", beforeVowel: "ܒܳܙ" },
        { full: "ܒܳܐܶܙ", beforeVowel: "ܒܳܐܙ" },
      ],
    },
    aphel: {
      perfect: "ܐܰܒܶܙ",
      imperfect: "ܢܰܒܶܙ",
      imperative: "ܐܰܒܶܙ",
      infinitive: "ܡܰܒܳܙܽܘ",
      activeParticiple: "ܡܰܒܶܙ",
      passiveParticiple: "ܡܰܒܰܙ",
    },
    ettaphal: {
      perfect: "ܐܶܬܬܰܒܰܙ",
      imperfect: "ܢܶܬܬܰܒܰܙ",
      imperative: "ܐܶܬܬܰܒܰܙ",
      infinitive: "ܡܶܬܬܰܒܳܙܽܘ",
      activeParticiple: "ܡܶܬܬܰܒܰܙ",
    },
  },
};

export const GEMINATE_IN_A: Paradigm = {
  modelRoot: "ܪܓܓ",
  themeVowel: "a",
  stems: {
    peal: {
      imperfect: "ܢܶܪܰܓ",
      imperative: "ܪܰܓ",
    },
  },
};
