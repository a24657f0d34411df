import type { NounEntry } from "@/lib/morphology/nominal/types";

export const ABSTRACT_NOUNS: NounEntry[] = [
  {
    lemma: "ܚܰܝ̈ܶܐ",
    gloss: { en: "life", ar: "حياة" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
  },
  {
    lemma: "ܡܰܘܬܳܐ",
    gloss: { en: "death", ar: "موت" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
    absolute: "ܡܽܘܬ",
  },
  {
    lemma: "ܫܠܳܡܳܐ",
    gloss: { en: "peace", ar: "سلام" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
  },
  {
    lemma: "ܚܽܘܒܳܐ",
    gloss: { en: "love", ar: "محبّة" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
  },
  {
    lemma: "ܚܰܝܠܳܐ",
    gloss: { en: "power, army", ar: "قوّة، جيش" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
    absolute: "ܚܺܝܠ",
    plurals: ["ܚܰܝܠ̈ܶܐ", "ܚܰܝܠܰܘ̈ܳܬܳܐ"],
  },
  {
    lemma: "ܥܒܳܕܳܐ",
    gloss: { en: "deed, work", ar: "عمل" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
  },
  {
    lemma: "ܫܪܳܪܳܐ",
    gloss: { en: "truth", ar: "حقّ" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 2,
  },
  {
    lemma: "ܚܶܟܡܬܳܐ",
    gloss: { en: "wisdom", ar: "حكمة" },
    partOfSpeech: "noun",
    gender: "feminine",
    frequency: 2,
  },
];
