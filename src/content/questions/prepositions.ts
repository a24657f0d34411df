import {
  listCopulaRows,
  listExistenceRows,
  listPossessionRows,
} from "@/content/paradigms/existence";
import { ALL_PERSONS, FREQUENT_PERSONS } from "@/content/paradigms/persons";
import {
  listProcliticRows,
  listSeparatePrepositionRows,
  listSuffixedRows,
  STACKED_PROCLITICS,
} from "@/content/paradigms/prepositions";
import { getNoun } from "@/content/paradigms/words";
import type {
  OptionContent,
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  listParadigmQuestions,
  type RowDefinition,
} from "@/lib/course/paradigm";
import type { WordForm } from "@/lib/morphology/entry";
import type { PersonKey } from "@/lib/morphology/parse";
import { listPhraseQuestions, listWordQuestions } from "./translations";

/** No two prepositions of a group share a sense, as "toward" and "with" do. */
const PREPOSITION_GROUPS = [
  ["from", "with", "on", "before", "under"],
  ["after", "toward", "because", "like"],
];

const CONTRAST_PERSONS: PersonKey[] = ["1cs", "3ms", "2mp"];

const VOWELLESS_LETTER: OptionContent = {
  text: {
    en: "The noun’s first letter never has a vowel",
    ar: "لأن أول الاسم ساكن في الأصل",
  },
  note: {
    en: "A proclitic takes *a* when the first letter of the noun has no vowel of its own.",
    ar: "يُفتح حرف بدول إذا كان أول الاسم ساكنًا في الأصل.",
  },
};

const INITIAL_ALAPH: OptionContent = {
  text: {
    en: "It has taken the noun’s first vowel",
    ar: "لأنها أخذت حركة أول الاسم",
  },
  note: {
    en: "When a noun begins with alaph, its first vowel moves to the proclitic.",
    ar: "إذا بدأ الاسم بحرف «أولف» انتقلت حركته إلى حرف بدول.",
  },
};

const FALSE_REASONS: OptionContent[] = [
  {
    text: { en: "The noun after it is feminine", ar: "لأن الاسم بعدها مؤنث" },
    note: {
      en: "Gender has no effect on a proclitic.",
      ar: "لا أثر للتذكير والتأنيث في حروف بدول.",
    },
  },
  {
    text: {
      en: "The vowel stands for the word “the”",
      ar: "لأن الحركة علامة التعريف",
    },
    note: {
      en: "Syriac has no word for “the”.",
      ar: "ليس في السريانية أداة تعريف.",
    },
  },
];

function buildVowelQuestion(
  subject: WordForm,
  answer: OptionContent,
  otherReason: OptionContent
): QuestionContent {
  return {
    cardId: "proclitic-vowels",
    subject,
    instruction: {
      en: "Why does the beth have a vowel here?",
      ar: "لماذا تحرّكت الباء هنا؟",
    },
    answer,
    distractors: [otherReason, ...FALSE_REASONS],
    explanation: answer.note,
  };
}

function listSuffixedQuestions(rows: RowDefinition[]): QuestionDefinition[] {
  return listParadigmQuestions({
    key: "suffixed",
    cardId: "singular-suffixes",
    rows,
  });
}

export function listPrepositionQuestions(): QuestionDefinition[] {
  return [
    ...listPhraseQuestions("proclitics", listProcliticRows("house")),
    ...listPhraseQuestions("proclitic-vowels", listProcliticRows("city")),
    ...listPhraseQuestions(
      "proclitic-vowels",
      listProcliticRows("world", STACKED_PROCLITICS)
    ),
    {
      key: "rule/vowelless-letter",
      build: () =>
        buildVowelQuestion(
          getNoun("city", { proclitics: ["beth"] }),
          VOWELLESS_LETTER,
          INITIAL_ALAPH
        ),
    },
    {
      key: "rule/initial-alaph",
      build: () =>
        buildVowelQuestion(
          getNoun("earth", { proclitics: ["beth"] }),
          INITIAL_ALAPH,
          VOWELLESS_LETTER
        ),
    },
    ...PREPOSITION_GROUPS.flatMap((keys) =>
      listWordQuestions(
        "separate",
        listSeparatePrepositionRows().filter((row) => keys.includes(row.key))
      )
    ),
    ...listSuffixedQuestions(listSuffixedRows("to", ALL_PERSONS)),
    ...listSuffixedQuestions(listSuffixedRows("on", FREQUENT_PERSONS)),
    ...listSuffixedQuestions([
      ...listSuffixedRows("from", CONTRAST_PERSONS),
      ...listSuffixedRows("with", CONTRAST_PERSONS),
      ...listSuffixedRows("before", CONTRAST_PERSONS),
    ]),
    ...listPhraseQuestions("existence", listExistenceRows()),
    ...listPhraseQuestions("possession", listPossessionRows(["1cs", "1cp"])),
    ...listPhraseQuestions("possession", listPossessionRows(["3ms", "3fs"])),
    ...listParadigmQuestions({
      key: "copula",
      cardId: "it-suffixes",
      rows: listCopulaRows(FREQUENT_PERSONS),
    }),
  ];
}
