import {
  AGREEMENT_NOUNS,
  type AgreementNoun,
  explainAgreement,
  getAgreementForm,
  getAgreementKey,
} from "@/content/paradigms/agreement";
import {
  listDemonstrativePhraseRows,
  listDeterminerRows,
  listQuestionAdverbRows,
  listWhoAndWhatRows,
  RELATIVE_ROWS,
} from "@/content/paradigms/demonstratives";
import type {
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import { buildOptions, type RowDefinition } from "@/lib/course/paradigm";
import { listPhraseQuestions, listWordQuestions } from "./translations";

function buildAgreementQuestion(noun: AgreementNoun): QuestionContent {
  const options = buildOptions(
    listDeterminerRows(["far"]),
    `far-${getAgreementKey(noun)}`,
    "form"
  );
  return {
    ...options,
    cardId: "far",
    subject: getAgreementForm(noun),
    instruction: {
      en: "Which demonstrative agrees with this noun?",
      ar: "أيّ اسم إشارة يوافق هذا الاسم؟",
    },
    explanation: explainAgreement(noun, options.answer.text),
  };
}

function buildRelativeQuestion(): QuestionContent {
  return {
    cardId: "relative",
    instruction: {
      en: "Which letter, joined to a word, means “who” or “which”?",
      ar: "أيّ حرف يتصل بأول الكلمة فيعني «الذي»؟",
    },
    answer: { text: "ܕ" },
    distractors: [
      { text: "ܘ", note: { en: "Waw means “and”.", ar: "الواو للعطف." } },
      {
        text: "ܒ",
        note: { en: "Beth means “in” or “by”.", ar: "الباء بمعنى «في»." },
      },
      {
        text: "ܠ",
        note: { en: "Lamadh means “to” or “for”.", ar: "اللام بمعنى «إلى»." },
      },
    ],
    explanation: {
      en: "Dalath is the relative for every gender and number.",
      ar: "الدال هي الاسم الموصول للمذكر والمؤنث، وللمفرد والجمع.",
    },
  };
}

function selectAdverbRows(keys: string[]): RowDefinition[] {
  return listQuestionAdverbRows().filter(({ key }) => keys.includes(key));
}

export function listDemonstrativeQuestions(): QuestionDefinition[] {
  return [
    ...listWordQuestions(
      "near",
      listDeterminerRows(["near", "far"]),
      "demonstrative"
    ),
    ...listPhraseQuestions(
      "with-nouns",
      listDemonstrativePhraseRows("masculine")
    ),
    ...listPhraseQuestions(
      "with-nouns",
      listDemonstrativePhraseRows("feminine")
    ),
    ...AGREEMENT_NOUNS.map((noun) => ({
      key: `agreement/${noun.key}`,
      build: () => buildAgreementQuestion(noun),
    })),
    // "Which" can also mean "who" or "what", so it is not their distractor.
    ...listWordQuestions("who-what", listWhoAndWhatRows()),
    // "How many" can also mean "how", so the two are in separate sets.
    ...listWordQuestions(
      "question-words",
      selectAdverbRows(["from-where", "when", "why", "how-many"])
    ),
    ...listWordQuestions("question-words", [
      ...selectAdverbRows(["where", "how"]),
      ...listDeterminerRows(["which"]),
    ]),
    ...listPhraseQuestions("relative", RELATIVE_ROWS),
    { key: "rule/relative", build: buildRelativeQuestion },
  ];
}
