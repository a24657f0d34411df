import { joinTexts, joinWords, prose } from "@/lib/course/course-text";
import type { RowDefinition } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { WordForm } from "@/lib/morphology/entry";
import type { PersonKey, Proclitic } from "@/lib/morphology/parse";
import { type ArabicStem, addArabicSuffix, PERSON_WORDS } from "./persons";
import { getSuffixEnding } from "./suffixes";
import { getNoun, getWord, NOUNS, type NounKey } from "./words";

/** `prefix` is what the translation puts directly before "the house". */
const PROCLITICS: Record<
  Proclitic,
  { description: LocalizedText; prefix: LocalizedText }
> = {
  beth: {
    prefix: { en: "in ", ar: "في " },
    description: { en: "beth “in”", ar: "الباء بمعنى «في»" },
  },
  dalath: {
    prefix: { en: "of ", ar: "الخاص ب" },
    description: { en: "dalath “of”", ar: "دال الإضافة" },
  },
  waw: {
    prefix: { en: "and ", ar: "و" },
    description: { en: "waw “and”", ar: "واو العطف" },
  },
  lamadh: {
    prefix: { en: "to ", ar: "إلى " },
    description: { en: "lamadh “to”", ar: "اللام بمعنى «إلى»" },
  },
};

const SINGLE_PROCLITICS: Proclitic[][] = [
  ["beth"],
  ["dalath"],
  ["waw"],
  ["lamadh"],
];
export const STACKED_PROCLITICS: Proclitic[][] = [
  ["waw"],
  ["waw", "beth"],
  ["waw", "dalath"],
  ["waw", "lamadh"],
];

interface Preposition {
  arabic: ArabicStem;
  lemma: string;
  meaning: LocalizedText;
  suffixSet: "singular" | "plural";
}

const SUFFIXED_PREPOSITIONS = {
  to: {
    lemma: "ܠ",
    suffixSet: "singular",
    meaning: { en: "to", ar: "لِـ" },
    arabic: { stem: "ل" },
  },
  from: {
    lemma: "ܡܶܢ",
    suffixSet: "singular",
    meaning: { en: "from", ar: "مِن" },
    arabic: { stem: "من", irregularForms: { "1cs": "منّي", "1cp": "منّا" } },
  },
  with: {
    lemma: "ܥܰܡ",
    suffixSet: "singular",
    meaning: { en: "with", ar: "مع" },
    arabic: { stem: "مع" },
  },
  on: {
    lemma: "ܥܰܠ",
    suffixSet: "plural",
    meaning: { en: "on", ar: "على" },
    arabic: { stem: "علي", irregularForms: { "1cs": "عليّ" } },
  },
  before: {
    lemma: "ܩܕܳܡ",
    suffixSet: "plural",
    meaning: { en: "before", ar: "أمام" },
    arabic: { stem: "أمام" },
  },
} satisfies Record<string, Preposition>;

type PrepositionKey = keyof typeof SUFFIXED_PREPOSITIONS;

const SEPARATE_PREPOSITIONS: Record<
  string,
  Pick<Preposition, "lemma" | "meaning">
> = {
  from: SUFFIXED_PREPOSITIONS.from,
  with: SUFFIXED_PREPOSITIONS.with,
  on: SUFFIXED_PREPOSITIONS.on,
  before: SUFFIXED_PREPOSITIONS.before,
  after: { lemma: "ܒܳܬܰܪ", meaning: { en: "after", ar: "بعد" } },
  toward: { lemma: "ܠܘܳܬ", meaning: { en: "toward", ar: "نحو" } },
  under: { lemma: "ܬܚܶܝܬ", meaning: { en: "under", ar: "تحت" } },
  because: { lemma: "ܡܶܛܽܠ", meaning: { en: "because of", ar: "بسبب" } },
  like: { lemma: "ܐܰܝܟ", meaning: { en: "like", ar: "مثل" } },
};

export function getPreposition(
  key: PrepositionKey,
  suffix?: PersonKey
): WordForm {
  return getWord(SUFFIXED_PREPOSITIONS[key].lemma, "preposition", { suffix });
}

export function createProcliticRow(
  noun: NounKey,
  proclitics: Proclitic[]
): RowDefinition {
  return {
    key: [...proclitics, noun].join("-"),
    build: () => {
      const prefixes = proclitics.map(
        (proclitic) => PROCLITICS[proclitic].prefix
      );
      const descriptions = joinTexts(
        proclitics.map((proclitic) => PROCLITICS[proclitic].description),
        { en: ", then ", ar: " ثم " }
      );
      return {
        form: getNoun(noun, { proclitics }),
        meaning: [prefixes, { en: "the ", ar: "ال" }, NOUNS[noun]],
        rule: {
          en: prose`This is ${descriptions}, joined to ${getNoun(noun)} “${NOUNS[noun]}”.`,
          ar: prose`هذه كلمة ${getNoun(noun)} «${NOUNS[noun]}»، وفي أولها ${descriptions}.`,
        },
      };
    },
  };
}

export function listProcliticRows(
  noun: NounKey,
  sequences: Proclitic[][] = SINGLE_PROCLITICS
): RowDefinition[] {
  return sequences.map((proclitics) => createProcliticRow(noun, proclitics));
}

export function listSeparatePrepositionRows(): RowDefinition[] {
  return Object.entries(SEPARATE_PREPOSITIONS).map(
    ([key, { lemma, meaning }]) => ({
      key,
      build: () => {
        const form = getWord(lemma, "preposition");
        const example = joinWords(form, getNoun("king"));
        return {
          form,
          meaning,
          rule: {
            en: prose`This preposition stands before its noun: ${example} “${meaning} the king”.`,
            ar: prose`تأتي هذه الكلمة منفصلةً قبل الاسم: ${example} «${meaning} الملك».`,
          },
        };
      },
    })
  );
}

export function listSuffixedRows(
  key: PrepositionKey,
  persons: PersonKey[]
): RowDefinition[] {
  const { meaning, arabic, suffixSet } = SUFFIXED_PREPOSITIONS[key];
  return persons.map((person) => ({
    key: `${key}-${person}`,
    build: () => {
      const { object } = PERSON_WORDS[person];
      // The yudh of "me" is pronounced after a one-letter preposition.
      const ending =
        key === "to" && person === "1cs"
          ? "-i"
          : getSuffixEnding(suffixSet, person);
      return {
        form: getPreposition(key, person),
        meaning: {
          en: `${meaning.en} ${object}`,
          ar: addArabicSuffix(arabic, person),
        },
        cardId: `${suffixSet}-suffixes`,
        rule: {
          en: prose`The preposition ${getPreposition(key)} “${meaning}” takes the suffixes of a ${suffixSet} noun. Here *${ending}* means “${object}”.`,
          ar: prose`أصلها ${getPreposition(key)} «${meaning}»، والنهاية *${ending}* ${localizeParse({ suffix: person })}.`,
        },
      };
    },
  }));
}
