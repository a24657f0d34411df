import type { LocalizedText } from "@/lib/locale";
import type {
  Gender,
  GrammaticalNumber,
  PersonKey,
} from "@/lib/morphology/parse";

interface PersonWords {
  arabicSuffix: string;
  /** The present tense of "to be". */
  copula: string;
  object: string;
  possessive: string;
  subject: LocalizedText;
}

export const SINGULAR_PERSONS: PersonKey[] = [
  "1cs",
  "2ms",
  "2fs",
  "3ms",
  "3fs",
];
export const PLURAL_PERSONS: PersonKey[] = ["1cp", "2mp", "2fp", "3mp", "3fp"];
export const ALL_PERSONS: PersonKey[] = [
  ...SINGULAR_PERSONS,
  ...PLURAL_PERSONS,
];

/** All but the feminine persons that texts rarely use. */
export const FREQUENT_PERSONS: PersonKey[] = [
  "1cs",
  "2ms",
  "3ms",
  "3fs",
  "1cp",
  "2mp",
  "3mp",
];

export const THIRD_PERSONS: Record<
  GrammaticalNumber,
  Record<Gender, PersonKey>
> = {
  singular: { masculine: "3ms", feminine: "3fs" },
  plural: { masculine: "3mp", feminine: "3fp" },
};

export const PERSON_WORDS: Record<PersonKey, PersonWords> = {
  "1cs": {
    subject: { en: "I", ar: "أنا" },
    object: "me",
    possessive: "my",
    copula: "am",
    arabicSuffix: "ي",
  },
  "2ms": {
    subject: { en: "you (m. sg.)", ar: "أنتَ" },
    object: "you (m. sg.)",
    possessive: "your (m. sg.)",
    copula: "are",
    arabicSuffix: "كَ",
  },
  "2fs": {
    subject: { en: "you (f. sg.)", ar: "أنتِ" },
    object: "you (f. sg.)",
    possessive: "your (f. sg.)",
    copula: "are",
    arabicSuffix: "كِ",
  },
  "3ms": {
    subject: { en: "he", ar: "هو" },
    object: "him",
    possessive: "his",
    copula: "is",
    arabicSuffix: "ه",
  },
  "3fs": {
    subject: { en: "she", ar: "هي" },
    object: "her",
    possessive: "her",
    copula: "is",
    arabicSuffix: "ها",
  },
  "1cp": {
    subject: { en: "we", ar: "نحن" },
    object: "us",
    possessive: "our",
    copula: "are",
    arabicSuffix: "نا",
  },
  "2mp": {
    subject: { en: "you (m. pl.)", ar: "أنتم" },
    object: "you (m. pl.)",
    possessive: "your (m. pl.)",
    copula: "are",
    arabicSuffix: "كم",
  },
  "2fp": {
    subject: { en: "you (f. pl.)", ar: "أنتنّ" },
    object: "you (f. pl.)",
    possessive: "your (f. pl.)",
    copula: "are",
    arabicSuffix: "كنّ",
  },
  "3mp": {
    subject: { en: "they (m.)", ar: "هم" },
    object: "them (m.)",
    possessive: "their (m.)",
    copula: "are",
    arabicSuffix: "هم",
  },
  "3fp": {
    subject: { en: "they (f.)", ar: "هنّ" },
    object: "them (f.)",
    possessive: "their (f.)",
    copula: "are",
    arabicSuffix: "هنّ",
  },
};

export interface ArabicStem {
  /** The persons whose form is not `stem` plus the suffix. */
  irregularForms?: Partial<Record<PersonKey, string>>;
  stem: string;
}

export function addArabicSuffix(
  { stem, irregularForms }: ArabicStem,
  person: PersonKey
): string {
  return irregularForms?.[person] ?? stem + PERSON_WORDS[person].arabicSuffix;
}
