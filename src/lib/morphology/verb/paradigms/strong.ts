import type { Paradigm } from "@/lib/morphology/verb/types";

export const STRONG: Paradigm = {
  modelRoot: "ܩܛܠ",
  stems: {
    peal: {
      perfect: { full: "ܩܛܰܠ", beforeVowel: "ܩܶܛܠ", beforeSuffix: "ܩܰܛܠ" },
      imperfect: { full: "ܢܶܩܛܽܘܠ", beforeVowel: "ܢܶܩܛܠ" },
      imperative: { full: "ܩܛܽܘܠ", beforeSuffix: "ܩܽܘܛܠ" },
      infinitive: "ܡܶܩܛܰܠ",
      activeParticiple: "ܩܳܛܶܠ",
      passiveParticiple: "ܩܛܺܝܠ",
    },
    ethpeel: {
      perfect: { full: "ܐܶܬܩܛܶܠ", beforeVowel: "ܐܶܬܩܰܛܠ" },
      imperfect: { full: "ܢܶܬܩܛܶܠ", beforeVowel: "ܢܶܬܩܰܛܠ" },
      imperative: "ܐܶܬܩܰܛܠ",
      infinitive: "ܡܶܬܩܛܳܠܽܘ",
      activeParticiple: { full: "ܡܶܬܩܛܶܠ", beforeVowel: "ܡܶܬܩܰܛܠ" },
    },
    pael: {
      perfect: "ܩܰܛܶܠ",
      imperfect: "ܢܩܰܛܶܠ",
      imperative: "ܩܰܛܶܠ",
      infinitive: "ܡܩܰܛܳܠܽܘ",
      activeParticiple: "ܡܩܰܛܶܠ",
      passiveParticiple: "ܡܩܰܛܰܠ",
    },
    ethpaal: {
      perfect: "ܐܶܬܩܰܛܰܠ",
      imperfect: "ܢܶܬܩܰܛܰܠ",
      imperative: ["ܐܶܬܩܰܛܰܠ", "ܐܶܬܩܰܛܠ"],
      infinitive: "ܡܶܬܩܰܛܳܠܽܘ",
      activeParticiple: "ܡܶܬܩܰܛܰܠ",
    },
    aphel: {
      perfect: "ܐܰܩܛܶܠ",
      imperfect: "ܢܰܩܛܶܠ",
      imperative: "ܐܰܩܛܶܠ",
      infinitive: "ܡܰܩܛܳܠܽܘ",
      activeParticiple: "ܡܰܩܛܶܠ",
      passiveParticiple: "ܡܰܩܛܰܠ",
    },
    ettaphal: {
      perfect: "ܐܶܬܬܰܩܛܰܠ",
      imperfect: "ܢܶܬܬܰܩܛܰܠ",
      imperative: "ܐܶܬܬܰܩܛܰܠ",
      infinitive: "ܡܶܬܬܰܩܛܳܠܽܘ",
      activeParticiple: "ܡܶܬܬܰܩܛܰܠ",
    },
  },
};

export const STRONG_IN_A: Paradigm = {
  modelRoot: "ܠܒܫ",
  themeVowel: "a",
  stems: {
    peal: {
      imperfect: "ܢܶܠܒܰܫ",
      imperative: { full: "ܠܒܰܫ", beforeSuffix: "ܠܽܘܒܫ" },
    },
  },
};

export const STRONG_IN_E: Paradigm = {
  modelRoot: "ܥܒܕ",
  themeVowel: "e",
  stems: {
    peal: {
      imperfect: "ܢܶܥܒܶܕ",
      imperative: { full: "ܥܒܶܕ", beforeSuffix: "ܥܽܘܒܕ" },
    },
  },
};
