import type { Locale, LocalizedText } from "@/lib/locale";
import {
  type Gender,
  type GrammaticalNumber,
  isEthStem,
  type Parse,
  type PersonKey,
  type State,
  type Tense,
  type VerbStem,
} from "./parse";

const STEM_NAMES: Record<VerbStem, LocalizedText> = {
  peal: { en: "Peal", ar: "فْعَل" },
  ethpeel: { en: "Ethpeel", ar: "إتْفْعِل" },
  pael: { en: "Pael", ar: "فَعِّل" },
  ethpaal: { en: "Ethpaal", ar: "إتْفَعَّل" },
  aphel: { en: "Aphel", ar: "أَفْعِل" },
  ettaphal: { en: "Ettaphal", ar: "إتَّفْعَل" },
  quadriliteral: { en: "four-letter stem", ar: "الرباعي" },
  ethQuadriliteral: { en: "four-letter Eth- stem", ar: "مطاوع الرباعي" },
};

const TENSE_NAMES: Record<Tense, LocalizedText> = {
  perfect: { en: "perfect", ar: "الماضي" },
  imperfect: { en: "imperfect", ar: "المضارع" },
  imperative: { en: "imperative", ar: "الأمر" },
  infinitive: { en: "infinitive", ar: "المصدر الميمي" },
  activeParticiple: { en: "active participle", ar: "اسم الفاعل" },
  passiveParticiple: { en: "passive participle", ar: "اسم المفعول" },
};

/** An Eth- stem has one participle, whose meaning is usually passive. */
const ETH_PARTICIPLE_NAME: LocalizedText = {
  en: "participle",
  ar: "اسم الفاعل",
};

const PERSON_NAMES: Record<PersonKey, LocalizedText> = {
  "3ms": { en: "third person masculine singular", ar: "للغائب" },
  "3fs": { en: "third person feminine singular", ar: "للغائبة" },
  "2ms": { en: "second person masculine singular", ar: "للمخاطَب" },
  "2fs": { en: "second person feminine singular", ar: "للمخاطَبة" },
  "1cs": { en: "first person singular", ar: "للمتكلم" },
  "3mp": { en: "third person masculine plural", ar: "للغائبين" },
  "3fp": { en: "third person feminine plural", ar: "للغائبات" },
  "2mp": { en: "second person masculine plural", ar: "للمخاطَبين" },
  "2fp": { en: "second person feminine plural", ar: "للمخاطَبات" },
  "1cp": { en: "first person plural", ar: "للمتكلمين" },
};

const GENDER_NAMES: Record<Gender, LocalizedText> = {
  masculine: { en: "masculine", ar: "مذكر" },
  feminine: { en: "feminine", ar: "مؤنث" },
};

const NUMBER_NAMES: Record<GrammaticalNumber, LocalizedText> = {
  singular: { en: "singular", ar: "مفرد" },
  plural: { en: "plural", ar: "جمع" },
};

const STATE_NAMES: Record<State, LocalizedText> = {
  absolute: { en: "absolute state", ar: "حالة الجزم" },
  construct: { en: "construct state", ar: "حالة الإضافة" },
  emphatic: { en: "emphatic state", ar: "حالة الإطلاق" },
};

const SEPARATOR: LocalizedText = { en: ", ", ar: "، " };

/** Joins the non-empty `phrases` with the comma of `locale`. */
export function joinPhrases(
  phrases: (string | undefined)[],
  locale: Locale
): string {
  return phrases.filter(Boolean).join(SEPARATOR[locale]);
}

function describeStemAndTense({ stem, tense }: Parse, locale: Locale): string {
  if (!tense) {
    return stem ? STEM_NAMES[stem][locale] : "";
  }
  if (!stem) {
    return TENSE_NAMES[tense][locale];
  }
  const tenseName =
    tense === "activeParticiple" && isEthStem(stem)
      ? ETH_PARTICIPLE_NAME
      : TENSE_NAMES[tense];
  return locale === "ar"
    ? `${tenseName.ar} من وزن ${STEM_NAMES[stem].ar}`
    : `${STEM_NAMES[stem].en} ${tenseName.en}`;
}

function describeGenderAndNumber(parse: Parse, locale: Locale): string {
  const gender = parse.gender && GENDER_NAMES[parse.gender][locale];
  const number = parse.number && NUMBER_NAMES[parse.number][locale];
  const words = locale === "ar" ? [number, gender] : [gender, number];
  return words.filter(Boolean).join(" ");
}

function describeSuffix(person: PersonKey, locale: Locale): string {
  return locale === "ar"
    ? `ضمير متصل ${PERSON_NAMES[person].ar}`
    : `${PERSON_NAMES[person].en} suffix`;
}

function describeEnclitic(person: PersonKey, locale: Locale): string {
  return locale === "ar"
    ? `ضمير رابط ${PERSON_NAMES[person].ar}`
    : `${PERSON_NAMES[person].en} enclitic`;
}

/**
 * Names every feature of `parse` but its proclitics, without abbreviations:
 * "Peal perfect, third person masculine singular". Empty for an empty parse.
 */
export function describeParse(parse: Parse, locale: Locale): string {
  return joinPhrases(
    [
      describeStemAndTense(parse, locale),
      parse.person && PERSON_NAMES[parse.person][locale],
      describeGenderAndNumber(parse, locale),
      parse.state && STATE_NAMES[parse.state][locale],
      parse.suffix && describeSuffix(parse.suffix, locale),
      parse.enclitic && describeEnclitic(parse.enclitic, locale),
    ],
    locale
  );
}

export function localizeParse(parse: Parse): LocalizedText {
  return { en: describeParse(parse, "en"), ar: describeParse(parse, "ar") };
}
