import {
  CONSTRUCT_ROWS,
  type DeclensionId,
  listIrregularPluralRows,
  listRegularPluralRows,
  listStateRows,
  UNMARKED_FEMININES,
} from "@/content/paradigms/noun-states";
import { getNoun, NOUNS, type NounKey } from "@/content/paradigms/words";
import { prose } from "@/lib/course/course-text";
import type {
  OptionContent,
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  buildOptions,
  listParadigmQuestions,
  markDistractorOnly,
} from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { STATES, type State } from "@/lib/morphology/parse";
import {
  listParseQuestions,
  listPhraseQuestions,
  listWordQuestions,
} from "./translations";

const MASCULINE_NOUNS: NounKey[] = [
  "book",
  "day",
  "bread",
  "mountain",
  "voice",
  "house",
  "servant",
];

const STATE_OPTIONS: Record<State, OptionContent> = {
  emphatic: {
    text: { en: "the emphatic", ar: "حالة الإطلاق" },
    note: {
      en: "The emphatic is the everyday form of a noun, and the one in dictionaries.",
      ar: "حالة الإطلاق هي الصيغة المعتادة للاسم، وبها يرد في المعاجم.",
    },
  },
  absolute: {
    text: { en: "the absolute", ar: "حالة الجزم" },
    note: {
      en: "The absolute is used after “every” and numbers, and for an adjective that makes a statement.",
      ar: "تأتي حالة الجزم بعد «كل» وبعد العدد، وفي الصفة الواقعة خبرًا.",
    },
  },
  construct: {
    text: { en: "the construct", ar: "حالة الإضافة" },
    note: {
      en: "The construct ties a noun to the noun right after it, with the meaning “of”.",
      ar: "حالة الإضافة هي صيغة المضاف الذي يليه المضاف إليه مباشرةً.",
    },
  },
};

const ANY_STATE_OPTION: OptionContent = {
  text: { en: "any of the three", ar: "أيٌّ من الثلاث" },
  note: { en: "Each state has its own uses.", ar: "لكل حالة مواضعها." },
};

const STATE_INSTRUCTIONS: Record<State, LocalizedText> = {
  emphatic: {
    en: "Which state is the everyday form of a noun?",
    ar: "أيّ حالة هي الصيغة المعتادة للاسم؟",
  },
  absolute: {
    en: "In “the king is good”, which state does “good” take?",
    ar: "في «الملك صالح»، في أيّ حالة تأتي كلمة «صالح»؟",
  },
  construct: {
    en: "Which state cannot stand without another word after it?",
    ar: "أيّ حالة لا يأتي فيها الاسم إلا وبعده كلمة تتمّمه؟",
  },
};

function buildUsageQuestion(state: State): QuestionContent {
  const otherStates = STATES.filter((other) => other !== state);
  return {
    cardId: state === "emphatic" ? "states" : state,
    instruction: STATE_INSTRUCTIONS[state],
    answer: STATE_OPTIONS[state],
    distractors: [
      ...otherStates.map((other) => STATE_OPTIONS[other]),
      ANY_STATE_OPTION,
    ],
    explanation: STATE_OPTIONS[state].note,
  };
}

function buildGenderQuestion(feminineNoun: NounKey): QuestionContent {
  const rows = [feminineNoun, ...MASCULINE_NOUNS].map((noun) => ({
    key: noun,
    build: () => {
      const form = getNoun(noun);
      const meaning = NOUNS[noun];
      const gender =
        noun === feminineNoun
          ? {
              en: "feminine, although it lacks the ending *-tā*",
              ar: "مؤنث وإن خلا من تاء التأنيث",
            }
          : { en: "masculine", ar: "مذكر" };
      const rule = {
        en: prose`The noun ${form} “${meaning}” is ${gender}.`,
        ar: prose`الاسم ${form} «${meaning}» ${gender}.`,
      };
      return { form, meaning, rule, note: rule };
    },
  }));
  return {
    ...buildOptions(rows, feminineNoun, "form"),
    cardId: "unmarked-feminine",
    instruction: {
      en: "Which of these nouns is feminine?",
      ar: "أيّ هذه الأسماء مؤنث؟",
    },
  };
}

function listStateQuestions(
  noun: NounKey,
  declensionId: DeclensionId
): QuestionDefinition[] {
  return listParseQuestions(
    declensionId,
    listStateRows(noun, declensionId),
    noun,
    NOUNS[noun]
  );
}

export function listNounStateQuestions(): QuestionDefinition[] {
  return [
    ...UNMARKED_FEMININES.map((noun) => ({
      key: `gender/${noun}`,
      build: () => buildGenderQuestion(noun),
    })),
    ...listParadigmQuestions({
      key: "plural",
      cardId: "plural",
      rows: markDistractorOnly(listRegularPluralRows(), ["queen-singular"]),
      // The state is named because the absolute of "queen" is spelled like "king".
      meaningInstruction: {
        en: "What does this emphatic form mean?",
        ar: "ما معنى هذه الصيغة في حالة الإطلاق؟",
      },
      createFormInstruction: (meaning) => ({
        en: prose`Which is “${meaning}” in the emphatic state?`,
        ar: prose`أيّ صيغة تعني «${meaning}» في حالة الإطلاق؟`,
      }),
    }),
    ...listWordQuestions("irregular-plurals", listIrregularPluralRows()),
    ...listStateQuestions("book", "masculine"),
    ...listStateQuestions("disciple", "masculine"),
    ...listStateQuestions("virgin", "feminine"),
    ...listStateQuestions("city", "feminine"),
    ...listStateQuestions("kingdom", "abstract"),
    ...listPhraseQuestions("construct", CONSTRUCT_ROWS),
    ...STATES.map((state) => ({
      key: `usage/${state}`,
      build: () => buildUsageQuestion(state),
    })),
  ];
}
