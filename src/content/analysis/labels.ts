import { findCard } from "@/content/course";
import type { CardReference } from "@/lib/course/types";
import type { Locale, LocalizedText } from "@/lib/locale";
import { describeParse, joinPhrases } from "@/lib/morphology/describe-parse";
import type { PartOfSpeech, WordForm } from "@/lib/morphology/entry";
import type { PersonKey, Proclitic } from "@/lib/morphology/parse";
import {
  findBaseCard,
  findProcliticCard,
  findSuffixCard,
} from "./grammar-links";

export interface ReadingLabel {
  card: CardReference | null;
  kind: "affix" | "base";
  text: string;
}

type PronounTable = Record<PersonKey, LocalizedText>;

const PART_OF_SPEECH_NAMES: Record<PartOfSpeech, LocalizedText> = {
  verb: { en: "verb", ar: "فعل" },
  noun: { en: "noun", ar: "اسم" },
  adjective: { en: "adjective", ar: "صفة" },
  pronoun: { en: "pronoun", ar: "ضمير" },
  numeral: { en: "number", ar: "عدد" },
  preposition: { en: "preposition", ar: "حرف جر" },
  conjunction: { en: "conjunction", ar: "أداة ربط" },
  adverb: { en: "adverb", ar: "ظرف" },
  particle: { en: "particle", ar: "أداة" },
  name: { en: "name", ar: "اسم علم" },
};

const PROCLITIC_MEANINGS: Record<Proclitic, LocalizedText> = {
  waw: { en: "and", ar: "واو العطف" },
  dalath: { en: "of, that", ar: "دال الإضافة أو الصلة" },
  beth: { en: "in", ar: "باء الجر" },
  lamadh: { en: "to", ar: "لام الجر" },
};

const RELATIVE_MEANING: LocalizedText = { en: "who, that", ar: "دال الصلة" };

const POSSESSIVE_PRONOUNS: PronounTable = {
  "3ms": { en: "his", ar: "هاء الغائب" },
  "3fs": { en: "her", ar: "ـها" },
  "2ms": { en: "your (masculine)", ar: "كاف المخاطَب" },
  "2fs": { en: "your (feminine)", ar: "كاف المخاطَبة" },
  "1cs": { en: "my", ar: "ياء المتكلم" },
  "3mp": { en: "their (masculine)", ar: "ـهم" },
  "3fp": { en: "their (feminine)", ar: "ـهنّ" },
  "2mp": { en: "your (masculine plural)", ar: "ـكم" },
  "2fp": { en: "your (feminine plural)", ar: "ـكنّ" },
  "1cp": { en: "our", ar: "ـنا" },
};

const OBJECT_PRONOUNS: PronounTable = {
  "3ms": { en: "him", ar: "هاء الغائب" },
  "3fs": { en: "her", ar: "ـها" },
  "2ms": { en: "you (masculine)", ar: "كاف المخاطَب" },
  "2fs": { en: "you (feminine)", ar: "كاف المخاطَبة" },
  "1cs": { en: "me", ar: "ياء المتكلم" },
  "3mp": { en: "them (masculine)", ar: "ـهم" },
  "3fp": { en: "them (feminine)", ar: "ـهنّ" },
  "2mp": { en: "you (masculine plural)", ar: "ـكم" },
  "2fp": { en: "you (feminine plural)", ar: "ـكنّ" },
  "1cp": { en: "us", ar: "ـنا" },
};

const SUBJECT_PRONOUNS: PronounTable = {
  "3ms": { en: "he", ar: "هو" },
  "3fs": { en: "she", ar: "هي" },
  "2ms": { en: "you (masculine)", ar: "أنتَ" },
  "2fs": { en: "you (feminine)", ar: "أنتِ" },
  "1cs": { en: "I", ar: "أنا" },
  "3mp": { en: "they (masculine)", ar: "هم" },
  "3fp": { en: "they (feminine)", ar: "هنّ" },
  "2mp": { en: "you (masculine plural)", ar: "أنتم" },
  "2fp": { en: "you (feminine plural)", ar: "أنتنّ" },
  "1cp": { en: "we", ar: "نحن" },
};

function selectSuffixPronouns({ entry }: WordForm): PronounTable {
  if (entry.lemma === "ܐܺܝܬ" || entry.lemma === "ܠܰܝܬ") {
    return SUBJECT_PRONOUNS;
  }
  const isPossessed =
    entry.partOfSpeech === "noun" ||
    entry.partOfSpeech === "adjective" ||
    entry.lemma === "ܕܺܝܠ";
  return isPossessed ? POSSESSIVE_PRONOUNS : OBJECT_PRONOUNS;
}

function describeBase({ entry, parse }: WordForm, locale: Locale): string {
  // The state in which a word usually stands is not worth naming.
  const usualState = entry.partOfSpeech === "verb" ? "absolute" : "emphatic";
  const hasFixedGender = entry.partOfSpeech === "noun";
  const gender = hasFixedGender ? entry.gender : parse.gender;
  const description = describeParse(
    {
      ...parse,
      gender: gender === "common" ? undefined : gender,
      state: parse.state === usualState ? undefined : parse.state,
      suffix: undefined,
      enclitic: entry.partOfSpeech === "pronoun" ? parse.enclitic : undefined,
    },
    locale
  );
  return joinPhrases(
    [PART_OF_SPEECH_NAMES[entry.partOfSpeech][locale], description],
    locale
  );
}

function buildProcliticLabel(
  proclitic: Proclitic,
  form: WordForm,
  locale: Locale
): ReadingLabel {
  const isRelative =
    proclitic === "dalath" && form.entry.partOfSpeech === "verb";
  const meaning = isRelative ? RELATIVE_MEANING : PROCLITIC_MEANINGS[proclitic];
  return {
    kind: "affix",
    text: meaning[locale],
    card: findProcliticCard(proclitic, form),
  };
}

/** One label per part of `form`, in reading order: "and", "in", "noun, feminine singular", "his". */
export function buildLabels(form: WordForm, locale: Locale): ReadingLabel[] {
  const { proclitics = [], suffix, enclitic } = form.parse;
  const labels = proclitics.map((proclitic) =>
    buildProcliticLabel(proclitic, form, locale)
  );
  labels.push({
    kind: "base",
    text: describeBase(form, locale),
    card: findBaseCard(form),
  });
  if (suffix) {
    labels.push({
      kind: "affix",
      text: selectSuffixPronouns(form)[suffix][locale],
      card: findSuffixCard(form),
    });
  }
  if (enclitic && form.entry.partOfSpeech !== "pronoun") {
    labels.push({
      kind: "affix",
      text: SUBJECT_PRONOUNS[enclitic][locale],
      card: findCard("participles", "contracted"),
    });
  }
  return labels;
}
