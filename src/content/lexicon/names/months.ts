import type { NameEntry } from "@/lib/morphology/nominal/types";

export const MONTH_NAMES: NameEntry[] = [
  {
    lemma: "ܬܶܫܪܺܝܢ",
    gloss: { en: "Teshrin (October or November)", ar: "تشرين" },
    partOfSpeech: "name",
    spellings: ["ܬܶܫܪܺܝ"],
  },
  {
    lemma: "ܟܳܢܽܘܢ",
    gloss: { en: "Kanun (December or January)", ar: "كانون" },
    partOfSpeech: "name",
  },
  { lemma: "ܫܒܳܛ", gloss: { en: "February", ar: "شباط" }, partOfSpeech: "name" },
  { lemma: "ܐܳܕܳܪ", gloss: { en: "March", ar: "آذار" }, partOfSpeech: "name" },
  { lemma: "ܢܺܝܣܳܢ", gloss: { en: "April", ar: "نيسان" }, partOfSpeech: "name" },
  { lemma: "ܐܺܝܳܪ", gloss: { en: "May", ar: "أيّار" }, partOfSpeech: "name" },
  { lemma: "ܚܙܺܝܪܳܢ", gloss: { en: "June", ar: "حزيران" }, partOfSpeech: "name" },
  { lemma: "ܬܳܡܽܘܙ", gloss: { en: "July", ar: "تمّوز" }, partOfSpeech: "name" },
  { lemma: "ܐܳܒ", gloss: { en: "August", ar: "آب" }, partOfSpeech: "name" },
  {
    lemma: "ܐܺܝܠܽܘܠ",
    gloss: { en: "September", ar: "أيلول" },
    partOfSpeech: "name",
  },
];
