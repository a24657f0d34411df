import type { NounEntry } from "@/lib/morphology/nominal/types";

export const TIME_NOUNS: NounEntry[] = [
  {
    lemma: "ܝܰܘܡܳܐ",
    gloss: { en: "day", ar: "يوم" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 4,
    absolute: "ܝܽܘܡ",
    plurals: ["ܝܰܘܡ̈ܶܐ", "ܝܰܘܡ̈ܳܬܳܐ"],
  },
  {
    lemma: "ܫܳܥܬܳܐ",
    gloss: { en: "hour", ar: "ساعة" },
    partOfSpeech: "noun",
    gender: "feminine",
    frequency: 3,
    plurals: ["ܫܳܥ̈ܶܐ"],
  },
  {
    lemma: "ܙܰܒܢܳܐ",
    gloss: { en: "time", ar: "زمن، وقت" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
    absolute: "ܙܒܰܢ",
  },
  {
    lemma: "ܠܺܠܝܳܐ",
    gloss: { en: "night", ar: "ليل" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 2,
    plurals: ["ܠܰܝܠܰܘ̈ܳܬܳܐ"],
  },
  {
    lemma: "ܫܰܢ̱ܬܳܐ",
    gloss: { en: "year", ar: "سنة" },
    partOfSpeech: "noun",
    gender: "feminine",
    frequency: 2,
    absolute: "ܫܢܳܐ",
    construct: "ܫܢܰܬ",
    closedStem: "ܫܰܢ̱ܬ",
    plurals: ["ܫܢܰܝ̈ܳܐ"],
    irregularCells: [
      { parse: { number: "plural", state: "absolute" }, texts: ["ܫܢܺܝ̈ܢ"] },
    ],
  },
];
