import type { Paradigm } from "@/lib/morphology/verb/types";

/** The Shaphel, Saphel, Payel and Palpel inflect in the same way. */
export const QUADRILITERAL: Paradigm = {
  modelRoot: "ܥܪܛܠ",
  stems: {
    quadriliteral: {
      perfect: "ܥܰܪܛܶܠ",
      imperfect: "ܢܥܰܪܛܶܠ",
      imperative: "ܥܰܪܛܶܠ",
      infinitive: "ܡܥܰܪܛܳܠܽܘ",
      activeParticiple: "ܡܥܰܪܛܶܠ",
      passiveParticiple: "ܡܥܰܪܛܰܠ",
    },
    ethQuadriliteral: {
      perfect: "ܐܶܬܥܰܪܛܰܠ",
      imperfect: "ܢܶܬܥܰܪܛܰܠ",
      imperative: "ܐܶܬܥܰܪܛܰܠ",
      infinitive: "ܡܶܬܥܰܪܛܳܠܽܘ",
      activeParticiple: "ܡܶܬܥܰܪܛܰܠ",
    },
  },
};

export const WEAK_QUADRILITERAL: Paradigm = {
  modelRoot: "ܦܪܣܝ",
  stems: {
    quadriliteral: {
      perfect: "ܦܰܪܣܺܝ",
      imperfect: "ܢܦܰܪܣܶܐ",
      imperative: "ܦܰܪܣܳܐ",
      infinitive: "ܡܦܰܪܣܳܝܽܘ",
      activeParticiple: "ܡܦܰܪܣܶܐ",
      passiveParticiple: "ܡܦܰܪܣܰܝ",
    },
    ethQuadriliteral: {
      perfect: "ܐܶܬܦܰܪܣܺܝ",
      imperfect: "ܢܶܬܦܰܪܣܶܐ",
      imperative: "ܐܶܬܦܰܪܣܳܐ",
      infinitive: "ܡܶܬܦܰܪܣܳܝܽܘ",
      activeParticiple: "ܡܶܬܦܰܪܣܶܐ",
    },
  },
};
