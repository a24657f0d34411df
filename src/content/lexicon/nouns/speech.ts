import type { NounEntry } from "@/lib/morphology/nominal/types";

export const SPEECH_NOUNS: NounEntry[] = [
  {
    lemma: "ܡܶܠܬܳܐ",
    gloss: { en: "word", ar: "كلمة" },
    partOfSpeech: "noun",
    gender: "feminine",
    frequency: 4,
    plurals: ["ܡܶܠ̈ܶܐ"],
  },
  {
    lemma: "ܟܬܳܒܳܐ",
    gloss: { en: "book", ar: "كتاب" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
  },
  {
    lemma: "ܫܡܳܐ",
    gloss: { en: "name", ar: "اسم" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
    absolute: "ܫܶܡ",
    plurals: ["ܫܡܳܗ̈ܶܐ", "ܫܡܳܗ̈ܳܬܳܐ"],
  },
  {
    lemma: "ܩܳܠܳܐ",
    gloss: { en: "voice", ar: "صوت" },
    partOfSpeech: "noun",
    gender: "masculine",
    frequency: 3,
  },
  {
    lemma: "ܐܶܓܰܪܬܳܐ",
    gloss: { en: "letter", ar: "رسالة" },
    partOfSpeech: "noun",
    gender: "feminine",
    frequency: 1,
  },
];
