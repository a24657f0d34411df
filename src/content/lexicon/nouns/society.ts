import type { NounEntry } from "@/lib/morphology/nominal/types";

export const SOCIETY_NOUNS: NounEntry[] = [
  {
    lemma: "ܡܰܠܟܽܘܬܳܐ",
    gloss: { en: "kingdom", ar: "مملكة، ملكوت" },
    partOfSpeech: "noun",
    gender: "feminine",
    frequency: 3,
  },
  {
    lemma: "ܡܕܺܝܢ̱ܬܳܐ",
    gloss: { en: "city", ar: "مدينة" },
    partOfSpeech: "noun",
    gender: "feminine",
    frequency: 3,
    absolute: "ܡܕܺܝܢܳܐ",
    construct: "ܡܕܺܝܢܰܬ",
    plurals: ["ܡܕܺܝܢ̈ܳܬܳܐ"],
  },
  {
    lemma: "ܕܺܝܢܳܐ",
    gloss: { en: "judgment", ar: "حُكم، دينونة" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
  },
  {
    lemma: "ܩܪܺܝܬܳܐ",
    gloss: { en: "village, field", ar: "قرية، حقل" },
    partOfSpeech: "noun",
    gender: "feminine",
    frequency: 2,
    absolute: null,
    construct: "ܩܽܘܪܝܰܬ",
    plurals: ["ܩܽܘܪ̈ܝܳܐ"],
  },
  {
    lemma: "ܦܽܘܩܕܳܢܳܐ",
    gloss: { en: "commandment", ar: "وصيّة، أمر" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 2,
  },
];
