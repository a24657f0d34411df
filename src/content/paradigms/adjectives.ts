import { joinWords, prose } from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import type { WordForm } from "@/lib/morphology/entry";
import type { Gender, GrammaticalNumber, State } from "@/lib/morphology/parse";
import { transliterateForm } from "@/lib/morphology/transliterate";
import {
  AGREEMENTS,
  type Agreement,
  describeFeatures,
  getAgreementKey,
  MASCULINE_SINGULAR,
} from "./agreement";
import { THIRD_PERSONS } from "./persons";
import { getEnclitic } from "./pronouns";
import { getSuffixEnding } from "./suffixes";
import { getNoun, getPlural, getWord, type NounKey } from "./words";

export const ADJECTIVES = {
  good: { lemma: "ܛܳܒܳܐ", en: "good", ar: "صالح" },
  great: { lemma: "ܪܰܒܳܐ", en: "great", ar: "عظيم" },
  holy: { lemma: "ܩܰܕܺܝܫܳܐ", en: "holy", ar: "قدّيس" },
  wise: { lemma: "ܚܰܟܺܝܡܳܐ", en: "wise", ar: "حكيم" },
};

export type AdjectiveKey = keyof typeof ADJECTIVES;

interface Ruler extends Agreement {
  /** The indefinite Arabic for "good" that agrees with `meaning.ar`. */
  arabicAdjective: string;
  meaning: LocalizedText;
}

const RULER_NOUNS: Record<Gender, NounKey> = {
  masculine: "king",
  feminine: "queen",
};

const RULERS: Ruler[] = [
  {
    gender: "masculine",
    number: "singular",
    meaning: { en: "king", ar: "الملك" },
    arabicAdjective: "صالح",
  },
  {
    gender: "feminine",
    number: "singular",
    meaning: { en: "queen", ar: "الملكة" },
    arabicAdjective: "صالحة",
  },
  {
    gender: "masculine",
    number: "plural",
    meaning: { en: "kings", ar: "الملوك" },
    arabicAdjective: "صالحون",
  },
  {
    gender: "feminine",
    number: "plural",
    meaning: { en: "queens", ar: "الملكات" },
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
  const meaning = describeFeatures({ ...agreement, state });
  const sign = ending
    ? { en: `The ending *-${ending}*`, ar: `النهاية *-${ending}*` }
    : { en: "The lack of an ending", ar: "خلوّها من النهاية" };
  return {
    form,
    meaning,
    rule: {
      en: prose`${sign} marks the ${meaning}.`,
      ar: prose`الصفة هنا ${meaning}، وعلامة ذلك ${sign}.`,
    },
    note: {
      en: prose`The ${meaning}, is ${form}.`,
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

function listRulerRows(
  keyPrefix: string,
  buildRow: (ruler: Ruler) => ParadigmRow
): RowDefinition[] {
  return RULERS.map((ruler) => ({
    key: `${keyPrefix}-${getAgreementKey(ruler)}`,
    build: () => buildRow(ruler),
  }));
}

export function listAttributiveRows(): RowDefinition[] {
  return listRulerRows("attributive", (ruler) => {
    const adjective = getAdjective("good", ruler, "emphatic");
    return {
      cardId: "attributive",
      form: joinWords(
        getNoun(RULER_NOUNS[ruler.gender], { number: ruler.number }),
        adjective
      ),
      meaning: {
        en: `the good ${ruler.meaning.en}`,
        ar: `${ruler.meaning.ar} ال${ruler.arabicAdjective}`,
      },
      rule: {
        en: prose`The adjective ${adjective} follows its noun in the emphatic state, so it describes it. Both are ${describeFeatures(ruler)}.`,
        ar: prose`جاءت الصفة ${adjective} بعد الاسم في حالة الإطلاق، فهي نعت. وكلاهما ${describeFeatures(ruler)}.`,
      },
    };
  });
}

export function listPredicateRows(): RowDefinition[] {
  return listRulerRows("predicate", (ruler) => {
    const { gender, number, meaning } = ruler;
    const adjective = getAdjective("good", ruler, "absolute");
    return {
      cardId: "predicate",
      form: joinWords(
        adjective,
        getEnclitic(THIRD_PERSONS[number][gender]),
        getNoun(RULER_NOUNS[gender], { number })
      ),
      meaning: {
        en: `the ${meaning.en} ${number === "singular" ? "is" : "are"} good`,
        ar: `${meaning.ar} ${ruler.arabicAdjective}`,
      },
      rule: {
        en: prose`The adjective ${adjective} is in the absolute state, so it makes a statement. It is ${describeFeatures(ruler)}, like its subject.`,
        ar: prose`جاءت الصفة ${adjective} في حالة الجزم، فهي خبر. والمبتدأ والخبر كلاهما ${describeFeatures(ruler)}.`,
      },
    };
  });
}

export function listAnticipationRows(): RowDefinition[] {
  return listRulerRows("house", ({ gender, number, meaning }) => {
    const suffix = THIRD_PERSONS[number][gender];
    const ending = getSuffixEnding("singular", suffix);
    return {
      form: joinWords(
        getNoun("house", { suffix }),
        getNoun(RULER_NOUNS[gender], { number, proclitics: ["dalath"] })
      ),
      meaning: {
        en: `the house of the ${meaning.en}`,
        ar: `بيت ${meaning.ar}`,
      },
      rule: {
        en: `The suffix *${ending}* points ahead to the owner, “the ${meaning.en}”, and agrees with it.`,
        ar: `الضمير المتصل *${ending}* يعود على المضاف إليه بعده، وهو «${meaning.ar}»، ويطابقه.`,
      },
    };
  });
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
