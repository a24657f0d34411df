import { type CourseText, joinWords, prose } from "@/lib/course/course-text";
import type { ParadigmRow, RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import {
  type GrammaticalNumber,
  NUMBERS,
  STATES,
  type State,
} from "@/lib/morphology/parse";
import { getNoun, getPlural, inflectNoun, NOUNS, type NounKey } from "./words";

/** Feminine nouns that lack the ending -tā. */
export const UNMARKED_FEMININES: NounKey[] = [
  "mother",
  "hand",
  "eye",
  "foot",
  "earth",
  "road",
  "soul",
];

interface Declension extends Record<GrammaticalNumber, Record<State, string>> {
  name: LocalizedText;
}

/** By the id of the card that teaches it. */
const DECLENSIONS = {
  masculine: {
    name: { en: "a masculine noun", ar: "الاسم المذكر" },
    singular: { emphatic: "ā", absolute: "", construct: "" },
    plural: { emphatic: "ē", absolute: "in", construct: "ay" },
  },
  feminine: {
    name: { en: "a feminine noun", ar: "الاسم المؤنث" },
    singular: { emphatic: "tā", absolute: "ā", construct: "at" },
    plural: { emphatic: "ātā", absolute: "ān", construct: "āt" },
  },
  abstract: {
    name: { en: "an abstract noun", ar: "اسم المعنى" },
    singular: { emphatic: "utā", absolute: "u", construct: "ut" },
    plural: { emphatic: "wātā", absolute: "wān", construct: "wāt" },
  },
} satisfies Record<string, Declension>;

export type DeclensionId = keyof typeof DECLENSIONS;

const IRREGULAR_PLURALS: [NounKey, LocalizedText][] = [
  ["son", { en: "sons", ar: "أبناء" }],
  ["daughter", { en: "daughters", ar: "بنات" }],
  ["house", { en: "houses", ar: "بيوت" }],
  ["woman", { en: "women", ar: "نساء" }],
  ["year", { en: "years", ar: "سنوات" }],
  ["name", { en: "names", ar: "أسماء" }],
  ["word", { en: "words", ar: "كلمات" }],
  ["hand", { en: "hands", ar: "أيدٍ" }],
];

export function listIrregularNouns(): NounKey[] {
  return IRREGULAR_PLURALS.map(([noun]) => noun);
}

function explainEnding(
  declension: Declension,
  number: GrammaticalNumber,
  state: State
): CourseText {
  const ending = declension[number][state];
  if (!ending) {
    return {
      en: "A masculine noun has no ending in the absolute and construct singular, so those two look alike.",
      ar: "لا نهاية للمفرد المذكر في حالتَي الجزم والإضافة، فصورته فيهما واحدة.",
    };
  }
  return {
    en: `In ${declension.name.en}, the ending *-${ending}* marks the ${state} ${number}.`,
    ar: `في ${declension.name.ar} تدل النهاية *-${ending}* على ال${localizeParse({ number }).ar} في ${localizeParse({ state }).ar}.`,
  };
}

export function listStateRows(
  noun: NounKey,
  declensionId: DeclensionId
): RowDefinition[] {
  return NUMBERS.flatMap((number) =>
    STATES.map((state) => ({
      key: `${state}-${number}`,
      build: () => {
        const cell = inflectNoun(noun, { number, state });
        const meaning = localizeParse({ number, state });
        return {
          ...cell,
          meaning,
          rule: explainEnding(DECLENSIONS[declensionId], number, state),
          note: {
            en: prose`The ${state} ${number} is ${cell.form}.`,
            ar: prose`صيغة «${meaning}» هي ${cell.form}.`,
          },
        };
      },
    }))
  );
}

function createRegularRow(
  noun: NounKey,
  declensionId: DeclensionId,
  number: GrammaticalNumber,
  meaning: LocalizedText
): RowDefinition {
  return {
    key: `${noun}-${number}`,
    build: () => ({
      ...inflectNoun(noun, { number }),
      meaning,
      rule: explainEnding(DECLENSIONS[declensionId], number, "emphatic"),
    }),
  };
}

export function listRegularPluralRows(): RowDefinition[] {
  return [
    createRegularRow("king", "masculine", "singular", NOUNS.king),
    createRegularRow("king", "masculine", "plural", {
      en: "kings",
      ar: "ملوك",
    }),
    createRegularRow("queen", "feminine", "singular", NOUNS.queen),
    createRegularRow("queen", "feminine", "plural", {
      en: "queens",
      ar: "ملكات",
    }),
  ];
}

export function listIrregularPluralRows(): RowDefinition[] {
  return IRREGULAR_PLURALS.map(([noun, meaning]) => ({
    key: noun,
    build: () => ({
      ...inflectNoun(noun, { number: "plural" }),
      meaning,
      rule: {
        en: prose`The noun ${getNoun(noun)} “${NOUNS[noun]}” has the irregular plural ${getPlural(noun)}.`,
        ar: prose`يُجمع ${getNoun(noun)} «${NOUNS[noun]}» على غير قياس: ${getPlural(noun)}.`,
      },
    }),
  }));
}

function buildConstructRow(
  noun: NounKey,
  number: GrammaticalNumber,
  meaning: LocalizedText
): ParadigmRow {
  const construct = getNoun(noun, { number, state: "construct" });
  return {
    form: joinWords(construct, getNoun("king")),
    meaning,
    rule: {
      en: prose`The first word, ${construct}, is the construct ${number} of ${getNoun(noun)} “${NOUNS[noun]}”.`,
      ar: prose`المضاف ${construct} هو صيغة ال${localizeParse({ number })} في حالة الإضافة من ${getNoun(noun)} «${NOUNS[noun]}».`,
    },
  };
}

export const CONSTRUCT_ROWS: RowDefinition[] = [
  {
    key: "son",
    build: () =>
      buildConstructRow("son", "singular", {
        en: "the king’s son",
        ar: "ابن الملك",
      }),
  },
  {
    key: "sons",
    build: () =>
      buildConstructRow("son", "plural", {
        en: "the king’s sons",
        ar: "أبناء الملك",
      }),
  },
  {
    key: "daughters",
    build: () =>
      buildConstructRow("daughter", "plural", {
        en: "the king’s daughters",
        ar: "بنات الملك",
      }),
  },
  {
    key: "house",
    build: () =>
      buildConstructRow("house", "singular", {
        en: "the king’s house",
        ar: "بيت الملك",
      }),
  },
  {
    key: "wife",
    build: () =>
      buildConstructRow("woman", "singular", {
        en: "the king’s wife",
        ar: "امرأة الملك",
      }),
  },
];
