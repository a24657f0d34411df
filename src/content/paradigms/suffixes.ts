import { prose } from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { WordForm } from "@/lib/morphology/entry";
import type { GrammaticalNumber, PersonKey } from "@/lib/morphology/parse";
import { transliterateForm } from "@/lib/morphology/transliterate";
import {
  type ArabicStem,
  addArabicSuffix,
  PERSON_WORDS,
  PLURAL_PERSONS,
} from "./persons";
import { getNoun, getWord, inflectNoun, type NounKey } from "./words";

interface SuffixModel {
  noun: NounKey;
  number: GrammaticalNumber;
  /** The transliteration of the part before the suffix. */
  stem: string;
}

const SUFFIX_MODELS = {
  singular: { noun: "king", number: "singular", stem: "malk" },
  plural: { noun: "king", number: "plural", stem: "malk" },
  family: { noun: "father", number: "singular", stem: "ʾab" },
} satisfies Record<string, SuffixModel>;

type SuffixSet = keyof typeof SUFFIX_MODELS;

interface NounClass {
  cardId: string;
  name: LocalizedText;
  number: GrammaticalNumber;
  /** The card for "our", "your" and "their", where it is not `cardId`. */
  pluralOwnerCardId?: string;
  suffixSet: SuffixSet;
}

const SINGULAR: NounClass = {
  number: "singular",
  suffixSet: "singular",
  name: { en: "a singular noun", ar: "الاسم المفرد" },
  cardId: "singular-noun",
  pluralOwnerCardId: "plural-owners",
};
const PLURAL: NounClass = {
  number: "plural",
  suffixSet: "plural",
  name: { en: "a plural in *-ē*", ar: "جمع المذكر" },
  cardId: "plural-noun",
  pluralOwnerCardId: "plural-noun-plural-owners",
};
const FEMININE_SINGULAR: NounClass = {
  number: "singular",
  suffixSet: "singular",
  name: { en: "a feminine singular", ar: "المفرد المؤنث" },
  cardId: "feminine-noun",
};
const FEMININE_PLURAL: NounClass = {
  number: "plural",
  suffixSet: "singular",
  name: { en: "a plural in *-ātā*", ar: "جمع المؤنث" },
  cardId: "feminine-plural",
};
const FAMILY: NounClass = {
  number: "singular",
  suffixSet: "family",
  name: { en: "“father” and “brother”", ar: "«أب» و«أخ»" },
  cardId: "family",
};

interface PossessedNoun {
  arabic: ArabicStem;
  noun: NounKey;
  nounClass: NounClass;
}

/** By English meaning. */
const POSSESSED_NOUNS = {
  king: { noun: "king", nounClass: SINGULAR, arabic: { stem: "مَلِك" } },
  kings: { noun: "king", nounClass: PLURAL, arabic: { stem: "ملوك" } },
  disciple: {
    noun: "disciple",
    nounClass: SINGULAR,
    arabic: { stem: "تلميذ" },
  },
  disciples: {
    noun: "disciple",
    nounClass: PLURAL,
    arabic: { stem: "تلاميذ" },
  },
  queen: {
    noun: "queen",
    nounClass: FEMININE_SINGULAR,
    arabic: { stem: "ملكت" },
  },
  queens: {
    noun: "queen",
    nounClass: FEMININE_PLURAL,
    arabic: { stem: "ملكات" },
  },
  father: {
    noun: "father",
    nounClass: FAMILY,
    arabic: { stem: "أبو", irregularForms: { "1cs": "أبي" } },
  },
} satisfies Record<string, PossessedNoun>;

type PossessedNounKey = keyof typeof POSSESSED_NOUNS;

const INDEPENDENT_POSSESSIVES: Record<PersonKey, string> = {
  "1cs": "mine",
  "2ms": "yours (m. sg.)",
  "2fs": "yours (f. sg.)",
  "3ms": "his",
  "3fs": "hers",
  "1cp": "ours",
  "2mp": "yours (m. pl.)",
  "2fp": "yours (f. pl.)",
  "3mp": "theirs (m.)",
  "3fp": "theirs (f.)",
};

/** The transliterated suffix with a leading hyphen, such as "-eh". */
export function getSuffixEnding(
  suffixSet: SuffixSet,
  suffix: PersonKey
): string {
  const { noun, number, stem } = SUFFIX_MODELS[suffixSet];
  return `-${transliterateForm(getNoun(noun, { number, suffix })).slice(stem.length)}`;
}

function buildPossessiveRow(
  key: PossessedNounKey,
  suffix: PersonKey
): ParadigmRow {
  const { noun, nounClass, arabic } = POSSESSED_NOUNS[key];
  const {
    number,
    suffixSet,
    name,
    cardId,
    pluralOwnerCardId = cardId,
  } = nounClass;
  const { possessive } = PERSON_WORDS[suffix];
  const ending = getSuffixEnding(suffixSet, suffix);
  return {
    ...inflectNoun(noun, { number, suffix }),
    meaning: {
      en: `${possessive} ${key}`,
      ar: addArabicSuffix(arabic, suffix),
    },
    cardId: PLURAL_PERSONS.includes(suffix) ? pluralOwnerCardId : cardId,
    rule: {
      en: `On ${name.en}, the ending *${ending}* means “${possessive}”.`,
      ar: `النهاية *${ending}* مع ${name.ar} ${localizeParse({ suffix }).ar}.`,
    },
  };
}

export function listPossessiveRows(
  key: PossessedNounKey,
  persons: PersonKey[]
): RowDefinition[] {
  return persons.map((person) => ({
    key: `${key}-${person}`,
    build: () => buildPossessiveRow(key, person),
  }));
}

export function getPossessiveWord(suffix?: PersonKey): WordForm {
  return getWord("ܕܺܝܠ", "particle", { suffix });
}

export function listPossessiveWordRows(persons: PersonKey[]): RowDefinition[] {
  return persons.map((person) => ({
    key: person,
    build: () => {
      const { object } = PERSON_WORDS[person];
      const ending = getSuffixEnding("singular", person);
      return {
        form: getPossessiveWord(person),
        meaning: {
          en: INDEPENDENT_POSSESSIVES[person],
          ar: addArabicSuffix({ stem: "خاصّت" }, person),
        },
        rule: {
          en: prose`This is ${getPossessiveWord()} “belonging to” with the ending *${ending}*, “${object}”.`,
          ar: prose`هذه كلمة ${getPossessiveWord()} «خاصّة»، والنهاية *${ending}* ${localizeParse({ suffix: person })}.`,
        },
      };
    },
  }));
}
