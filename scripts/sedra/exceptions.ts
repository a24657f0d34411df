import type { Exception } from "./types";

export const EXCEPTIONS: Exception[] = [
  {
    lemma: "ܗܳܟܺܝܠ",
    reason: "Sedra has the eastern ē; the western vocalized Peshitta writes i.",
  },
  {
    lemma: "ܥܶܪܒܳܐ",
    reason:
      "Sedra vocalizes only the plural ܥܶܪ̈ܒܶܐ of this noun; the Peshitta has this singular.",
  },
  {
    lemma: "ܩܛܰܠ",
    text: "ܩܶܛܠܰܬ",
    reason:
      "Sedra gives ܩܛܰܠܬ, which is the base of this form before an object suffix.",
  },
  {
    lemma: "ܩܛܰܠ",
    text: "ܐܶܬܩܛܶܠܘ",
    reason:
      "Sedra has a in this one cell; the strong Ethpeel has e there, in Sedra as in the grammars.",
  },
  {
    lemma: "ܝܺܠܶܦ",
    text: "ܡܺܐܠܰܦ",
    reason:
      "Sedra has the defective spelling without alaph; the grammars print the alaph.",
  },
  {
    lemma: "ܫܟܚ",
    text: "ܐܶܫܟܰܚ",
    reason:
      "The forms agree. Sedra tags this verb as a Peal, and the lexica as an Aphel with e.",
  },
  {
    lemma: "ܫܟܚ",
    text: "ܢܶܫܟܰܚ",
    reason:
      "The forms agree. Sedra tags this verb as a Peal, and the lexica as an Aphel with e.",
  },
];
