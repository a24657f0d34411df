import type { NounEntry } from "@/lib/morphology/nominal/types";

export const HOUSEHOLD_NOUNS: NounEntry[] = [
  {
    lemma: "ܒܰܝܬܳܐ",
    gloss: { en: "house", ar: "بيت" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 4,
    absolute: "ܒܰܝ",
    construct: "ܒܶܝܬ",
    plurals: ["ܒܳܬ̈ܶܐ"],
  },
  {
    lemma: "ܠܰܚܡܳܐ",
    gloss: { en: "bread", ar: "خبز" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
    absolute: "ܠܚܶܡ",
  },
  {
    lemma: "ܬܰܪܥܳܐ",
    gloss: { en: "door", ar: "باب" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 2,
    absolute: "ܬܪܰܥ",
  },
  {
    lemma: "ܚܰܡܪܳܐ",
    gloss: { en: "wine", ar: "خمر" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 2,
    absolute: "ܚܡܰܪ",
  },
  {
    lemma: "ܟܶܣܦܳܐ",
    gloss: { en: "silver, money", ar: "فضّة، مال" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 2,
    absolute: "ܟܣܶܦ",
  },
  {
    lemma: "ܕܰܗܒܳܐ",
    gloss: { en: "gold", ar: "ذهب" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 2,
    absolute: "ܕܗܰܒ",
  },
];
