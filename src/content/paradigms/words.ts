import { getEntry } from "@/content/lexicon/lexicon";
import type { CourseText } from "@/lib/course/course-text";
import {
  getForm,
  type InflectedCell,
  inflectCell,
} from "@/lib/course/word-forms";
import type { PartOfSpeech, WordForm } from "@/lib/morphology/entry";
import type { Parse } from "@/lib/morphology/parse";

// The example words of the script and noun topics. Their keys are part of question keys.

export const NOUNS = {
  book: { lemma: "ܟܬܳܒܳܐ", en: "book", ar: "كتاب" },
  bread: { lemma: "ܠܰܚܡܳܐ", en: "bread", ar: "خبز" },
  brother: { lemma: "ܐܰܚܳܐ", en: "brother", ar: "أخ" },
  city: { lemma: "ܡܕܺܝܢ̱ܬܳܐ", en: "city", ar: "مدينة" },
  daughter: { lemma: "ܒܰܪܬܳܐ", en: "daughter", ar: "ابنة" },
  day: { lemma: "ܝܰܘܡܳܐ", en: "day", ar: "يوم" },
  disciple: { lemma: "ܬܰܠܡܺܝܕܳܐ", en: "disciple", ar: "تلميذ" },
  earth: { lemma: "ܐܰܪܥܳܐ", en: "earth", ar: "أرض" },
  eye: { lemma: "ܥܰܝܢܳܐ", en: "eye", ar: "عين" },
  father: { lemma: "ܐܰܒܳܐ", en: "father", ar: "أب" },
  foot: { lemma: "ܪܶܓܠܳܐ", en: "foot", ar: "قَدَم" },
  god: { lemma: "ܐܰܠܳܗܳܐ", en: "God", ar: "الله" },
  hand: { lemma: "ܐܺܝܕܳܐ", en: "hand", ar: "يد" },
  house: { lemma: "ܒܰܝܬܳܐ", en: "house", ar: "بيت" },
  judgment: { lemma: "ܕܺܝܢܳܐ", en: "judgment", ar: "حُكم" },
  king: { lemma: "ܡܰܠܟܳܐ", en: "king", ar: "ملك" },
  kingdom: { lemma: "ܡܰܠܟܽܘܬܳܐ", en: "kingdom", ar: "مملكة" },
  light: { lemma: "ܢܽܘܗܪܳܐ", en: "light", ar: "نور" },
  man: { lemma: "ܓܰܒܪܳܐ", en: "man", ar: "رجل" },
  mother: { lemma: "ܐܶܡܳܐ", en: "mother", ar: "أم" },
  mountain: { lemma: "ܛܽܘܪܳܐ", en: "mountain", ar: "جبل" },
  name: { lemma: "ܫܡܳܐ", en: "name", ar: "اسم" },
  peace: { lemma: "ܫܠܳܡܳܐ", en: "peace", ar: "سلام" },
  queen: { lemma: "ܡܰܠܟܬܳܐ", en: "queen", ar: "ملكة" },
  road: { lemma: "ܐܽܘܪܚܳܐ", en: "road", ar: "طريق" },
  servant: { lemma: "ܥܰܒܕܳܐ", en: "servant", ar: "عبد" },
  son: { lemma: "ܒܪܳܐ", en: "son", ar: "ابن" },
  soul: { lemma: "ܢܰܦܫܳܐ", en: "soul", ar: "نفس" },
  virgin: { lemma: "ܒܬܽܘܠܬܳܐ", en: "virgin", ar: "عذراء" },
  voice: { lemma: "ܩܳܠܳܐ", en: "voice", ar: "صوت" },
  woman: { lemma: "ܐܰܢ̱ܬܬܳܐ", en: "woman", ar: "امرأة" },
  word: { lemma: "ܡܶܠܬܳܐ", en: "word", ar: "كلمة" },
  world: { lemma: "ܥܳܠܡܳܐ", en: "world", ar: "عالَم" },
  year: { lemma: "ܫܰܢ̱ܬܳܐ", en: "year", ar: "سنة" },
};

export type NounKey = keyof typeof NOUNS;

/** `parse` defaults to the singular and, without a suffix, to the emphatic state. */
export function inflectNoun(noun: NounKey, parse: Parse = {}): InflectedCell {
  const defaults: Parse = parse.suffix
    ? { number: "singular" }
    : { number: "singular", state: "emphatic" };
  const entry = getEntry(NOUNS[noun].lemma, "noun");
  return inflectCell(entry, { ...defaults, ...parse });
}

export function getNoun(noun: NounKey, parse?: Parse): WordForm {
  return inflectNoun(noun, parse).form;
}

export function getPlural(noun: NounKey, parse?: Parse): WordForm {
  return getNoun(noun, { ...parse, number: "plural" });
}

export function getWord(
  lemma: string,
  partOfSpeech: PartOfSpeech,
  parse?: Parse
): WordForm {
  return getForm(getEntry(lemma, partOfSpeech), parse);
}

/** One table row per noun: its meaning and its dictionary form. */
export function listNounExamples(nouns: NounKey[]): CourseText[][] {
  return nouns.map((noun) => [NOUNS[noun], getNoun(noun)]);
}

/** One table row per noun: its meaning, its singular and its plural. */
export function listPluralExamples(nouns: NounKey[]): CourseText[][] {
  return nouns.map((noun) => [NOUNS[noun], getNoun(noun), getPlural(noun)]);
}
