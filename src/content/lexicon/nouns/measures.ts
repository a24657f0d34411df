import type { NounEntry } from "@/lib/morphology/nominal/types";

export const MEASURES_NOUNS: NounEntry[] = [
  {
    lemma: "ܐܰܠܦܳܐ",
    gloss: { en: "thousand", ar: "ألف" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 2,
    absolute: "ܐܳܠܶܦ",
  },
];
