import { type CourseText, prose } from "@/lib/course/course-text";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { WordForm } from "@/lib/morphology/entry";
import type { Gender, GrammaticalNumber } from "@/lib/morphology/parse";
import { getNoun, type NounKey } from "./words";

export interface Agreement {
  gender: Gender;
  number: GrammaticalNumber;
}

export interface AgreementNoun extends Agreement {
  key: NounKey;
  meaning: LocalizedText;
}

export const MASCULINE_SINGULAR: Agreement = {
  gender: "masculine",
  number: "singular",
};

export const AGREEMENTS: Agreement[] = [
  MASCULINE_SINGULAR,
  { gender: "feminine", number: "singular" },
  { gender: "masculine", number: "plural" },
  { gender: "feminine", number: "plural" },
];

/** Nouns whose ending shows their gender and number. */
export const AGREEMENT_NOUNS: AgreementNoun[] = [
  {
    key: "book",
    gender: "masculine",
    number: "singular",
    meaning: { en: "book", ar: "كتاب" },
  },
  {
    key: "city",
    gender: "feminine",
    number: "singular",
    meaning: { en: "city", ar: "مدينة" },
  },
  {
    key: "servant",
    gender: "masculine",
    number: "plural",
    meaning: { en: "servants", ar: "عبيد" },
  },
  {
    key: "daughter",
    gender: "feminine",
    number: "plural",
    meaning: { en: "daughters", ar: "بنات" },
  },
];

export function getAgreementKey({ gender, number }: Agreement): string {
  return `${gender}-${number}`;
}

export function getAgreementForm({ key, number }: AgreementNoun): WordForm {
  return getNoun(key, { number });
}

export function explainAgreement(
  noun: AgreementNoun,
  agreeingWord: CourseText
): CourseText {
  const form = getAgreementForm(noun);
  const features = localizeParse(noun);
  return {
    en: prose`The noun ${form} “${noun.meaning}” is ${features}, so it takes ${agreeingWord}.`,
    ar: prose`الاسم ${form} «${noun.meaning}» ${features} في السريانية، فيوافقه ${agreeingWord}.`,
  };
}
