import { joinWords, prose } from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { WordForm } from "@/lib/morphology/entry";
import type { GrammaticalNumber, State } from "@/lib/morphology/parse";
import { transliterateForm } from "@/lib/morphology/transliterate";
import {
  AGREEMENTS,
  type Agreement,
  type AgreementNoun,
  getAgreementForm,
  getAgreementKey,
  MASCULINE_SINGULAR,
} from "./agreement";
import { PERSON_WORDS, THIRD_PERSONS } from "./persons";
import { getEncliticAfter } from "./pronouns";
import { getSuffixEnding } from "./suffixes";
import { getNoun, getPlural, getWord, type NounKey } from "./words";

export const ADJECTIVES = {
  good: { lemma: "ܛܳܒܳܐ", en: "good", ar: "صالح" },
  great: { lemma: "ܪܰܒܳܐ", en: "great", ar: "عظيم" },
  holy: { lemma: "ܩܰܕܺܝܫܳܐ", en: "holy", ar: "مقدّس" },
  wise: { lemma: "ܚܰܟܺܝܡܳܐ", en: "wise", ar: "حكيم" },
};

export type AdjectiveKey = keyof typeof ADJECTIVES;

interface DescribedNoun extends AgreementNoun {
  /** The indefinite Arabic for "good" that agrees with `meaning.ar`. */
  arabicAdjective: string;
}

/** The cards use these, whose endings rhyme with the adjective's. */
export const RULERS: DescribedNoun[] = [
  {
    key: "king",
    gender: "masculine",
    number: "singular",
    meaning: { en: "king", ar: "الملك" },
    arabicAdjective: "صالح",
  },
  {
    key: "queen",
    gender: "feminine",
    number: "singular",
    meaning: { en: "queen", ar: "الملكة" },
    arabicAdjective: "صالحة",
  },
  {
    key: "king",
    gender: "masculine",
    number: "plural",
    meaning: { en: "kings", ar: "الملوك" },
    arabicAdjective: "صالحون",
  },
  {
    key: "queen",
    gender: "feminine",
    number: "plural",
    meaning: { en: "queens", ar: "الملكات" },
    arabicAdjective: "صالحات",
  },
];

/** The questions use these, because Sedra lacks "queen". */
export const PEOPLE: DescribedNoun[] = [
  {
    key: "man",
    gender: "masculine",
    number: "singular",
    meaning: { en: "man", ar: "الرجل" },
    arabicAdjective: "صالح",
  },
  {
    key: "woman",
    gender: "feminine",
    number: "singular",
    meaning: { en: "woman", ar: "المرأة" },
    arabicAdjective: "صالحة",
  },
  {
    key: "man",
    gender: "masculine",
    number: "plural",
    meaning: { en: "men", ar: "الرجال" },
    arabicAdjective: "صالحون",
  },
  {
    key: "woman",
    gender: "feminine",
    number: "plural",
    meaning: { en: "women", ar: "النساء" },
    arabicAdjective: "صالحات",
  },
];

export function getAdjective(
  adjective: AdjectiveKey,
  { gender, number }: Agreement,
  state: State
): WordForm {
  return getWord(ADJECTIVES[adjective].lemma, "adjective", {
    gender,
    number,
    state,
  });
}

function buildFormRow(
  adjective: AdjectiveKey,
  agreement: Agreement,
  state: State
): ParadigmRow {
  const form = getAdjective(adjective, agreement, state);
  const stem = transliterateForm(
    getAdjective(adjective, MASCULINE_SINGULAR, "absolute")
  );
  const ending = transliterateForm(form).slice(stem.length);
  const meaning = localizeParse({ ...agreement, state });
  const sign = ending
    ? { en: `The ending *-${ending}*`, ar: `النهاية *-${ending}*` }
    : { en: "The lack of an ending", ar: "خلوّها من النهاية" };
  return {
    form,
    meaning,
    rule: {
      en: prose`${sign} marks the ${meaning}.`,
      ar: prose`هذه صيغة «${meaning}»، وعلامتها ${sign}.`,
    },
    note: {
      en: prose`The form ${form} is ${meaning}.`,
      ar: prose`صيغة «${meaning}» هي ${form}.`,
    },
  };
}

export function listFormRows(
  adjective: AdjectiveKey,
  state: State
): RowDefinition[] {
  return AGREEMENTS.map((agreement) => ({
    key: `${state}-${getAgreementKey(agreement)}`,
    build: () => buildFormRow(adjective, agreement, state),
  }));
}

function buildAttributiveRow(noun: DescribedNoun): ParadigmRow {
  const adjective = getAdjective("good", noun, "emphatic");
  const features = localizeParse(noun);
  return {
    cardId: "attributive",
    form: joinWords(getAgreementForm(noun), adjective),
    meaning: {
      en: `the good ${noun.meaning.en}`,
      ar: `${noun.meaning.ar} ال${noun.arabicAdjective}`,
    },
    rule: {
      en: prose`The adjective ${adjective} is emphatic like its noun, so this is a phrase, not a statement. Both words are ${features}.`,
      ar: prose`جاءت الصفة ${adjective} بعد الاسم في حالة الإطلاق، فهي نعت. وكلاهما ${features}.`,
    },
  };
}

function buildPredicateRow(noun: DescribedNoun): ParadigmRow {
  const person = THIRD_PERSONS[noun.number][noun.gender];
  const adjective = getAdjective("good", noun, "absolute");
  const features = localizeParse(noun);
  return {
    cardId: "predicate",
    form: joinWords(
      adjective,
      getEncliticAfter(adjective, person),
      getAgreementForm(noun)
    ),
    meaning: {
      en: `the ${noun.meaning.en} ${PERSON_WORDS[person].copula} good`,
      ar: `${noun.meaning.ar} ${noun.arabicAdjective}`,
    },
    rule: {
      en: prose`The adjective ${adjective} is in the absolute state, so it makes a statement. It is ${features}, like its subject.`,
      ar: prose`جاءت الصفة ${adjective} في حالة الجزم، فهي خبر. والمبتدأ والخبر كلاهما ${features}.`,
    },
  };
}

function buildAnticipationRow({
  key,
  gender,
  number,
  meaning,
}: DescribedNoun): ParadigmRow {
  const suffix = THIRD_PERSONS[number][gender];
  const ending = getSuffixEnding("singular", suffix);
  return {
    form: joinWords(
      getNoun("house", { suffix }),
      getNoun(key, { number, proclitics: ["dalath"] })
    ),
    meaning: { en: `the house of the ${meaning.en}`, ar: `بيت ${meaning.ar}` },
    rule: {
      en: `The suffix *${ending}* points ahead to “the ${meaning.en}”, and is not translated.`,
      ar: `الضمير المتصل *${ending}* يعود على المضاف إليه بعده، وهو «${meaning.ar}»، ولا يُترجم.`,
    },
  };
}

const PHRASE_BUILDERS = {
  attributive: buildAttributiveRow,
  predicate: buildPredicateRow,
  anticipation: buildAnticipationRow,
};

export function listPhraseRows(
  construction: keyof typeof PHRASE_BUILDERS,
  nouns: DescribedNoun[]
): RowDefinition[] {
  return nouns.map((noun) => ({
    key: `${construction}-${getAgreementKey(noun)}`,
    build: () => PHRASE_BUILDERS[construction](noun),
  }));
}

function buildComparisonRow(
  adjective: AdjectiveKey,
  comparative: LocalizedText
): ParadigmRow {
  const form = getAdjective(adjective, MASCULINE_SINGULAR, "absolute");
  const from = getWord("ܡܶܢ", "preposition");
  return {
    form: joinWords(form, from, getNoun("king")),
    meaning: {
      en: `${comparative.en} than the king`,
      ar: `${comparative.ar} من الملك`,
    },
    rule: {
      en: prose`Before ${from} “than”, ${form} “${ADJECTIVES[adjective]}” means “${comparative}”.`,
      ar: prose`الصفة ${form} «${ADJECTIVES[adjective]}» تفيد معنى «${comparative}» إذا تلتها ${from}.`,
    },
  };
}

export const COMPARISON_ROWS: RowDefinition[] = [
  {
    key: "good",
    build: () => buildComparisonRow("good", { en: "better", ar: "أفضل" }),
  },
  {
    key: "great",
    build: () => buildComparisonRow("great", { en: "greater", ar: "أعظم" }),
  },
  {
    key: "wise",
    build: () => buildComparisonRow("wise", { en: "wiser", ar: "أحكم" }),
  },
  {
    key: "holy",
    build: () => buildComparisonRow("holy", { en: "holier", ar: "أقدس" }),
  },
];

function buildGenitiveRow(
  head: WordForm,
  owner: NounKey,
  number: GrammaticalNumber,
  meaning: LocalizedText
): ParadigmRow {
  const ownerForm = getNoun(owner, { number });
  return {
    form: joinWords(head, getNoun(owner, { number, proclitics: ["dalath"] })),
    meaning,
    rule: {
      en: prose`The order is that of English: first ${head}, then dalath “of” joined to ${ownerForm}.`,
      ar: prose`يتقدّم المضاف ${head}، وتتصل الدال بالمضاف إليه ${ownerForm}.`,
    },
  };
}

export const GENITIVE_ROWS: RowDefinition[] = [
  {
    key: "city-of-king",
    build: () =>
      buildGenitiveRow(getNoun("city"), "king", "singular", {
        en: "the city of the king",
        ar: "مدينة الملك",
      }),
  },
  {
    key: "cities-of-king",
    build: () =>
      buildGenitiveRow(getPlural("city"), "king", "singular", {
        en: "the cities of the king",
        ar: "مدن الملك",
      }),
  },
  {
    key: "city-of-kings",
    build: () =>
      buildGenitiveRow(getNoun("city"), "king", "plural", {
        en: "the city of the kings",
        ar: "مدينة الملوك",
      }),
  },
  {
    key: "king-of-city",
    build: () =>
      buildGenitiveRow(getNoun("king"), "city", "singular", {
        en: "the king of the city",
        ar: "ملك المدينة",
      }),
  },
  {
    key: "kings-of-city",
    build: () =>
      buildGenitiveRow(getPlural("king"), "city", "singular", {
        en: "the kings of the city",
        ar: "ملوك المدينة",
      }),
  },
];
