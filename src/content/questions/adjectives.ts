import {
  ADJECTIVES,
  type AdjectiveKey,
  COMPARISON_ROWS,
  GENITIVE_ROWS,
  listFormRows,
  listPhraseRows,
  PEOPLE,
} from "@/content/paradigms/adjectives";
import {
  AGREEMENT_NOUNS,
  type AgreementNoun,
  explainAgreement,
  getAgreementForm,
  getAgreementKey,
} from "@/content/paradigms/agreement";
import { STATE_HEADINGS } from "@/content/paradigms/headings";
import type {
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  buildOptions,
  buildParadigmTable,
  markDistractorOnly,
} from "@/lib/course/paradigm";
import { listParseQuestions, listPhraseQuestions } from "./translations";

/** Nouns whose ending suggests the other gender. */
const MISLEADING_NOUNS: AgreementNoun[] = [
  {
    key: "earth",
    gender: "feminine",
    number: "singular",
    meaning: { en: "earth", ar: "أرض" },
  },
  {
    key: "road",
    gender: "feminine",
    number: "singular",
    meaning: { en: "road", ar: "طريق" },
  },
  {
    key: "house",
    gender: "masculine",
    number: "singular",
    meaning: { en: "house", ar: "بيت" },
  },
  {
    key: "word",
    gender: "feminine",
    number: "plural",
    meaning: { en: "words", ar: "كلمات" },
  },
  {
    key: "woman",
    gender: "feminine",
    number: "plural",
    meaning: { en: "women", ar: "نساء" },
  },
];

function buildAgreementQuestion(noun: AgreementNoun): QuestionContent {
  const rows = listFormRows("good", "emphatic");
  const options = buildOptions(
    rows,
    `emphatic-${getAgreementKey(noun)}`,
    "form"
  );
  return {
    ...options,
    cardId: "attributive",
    subject: getAgreementForm(noun),
    instruction: {
      en: `Which word completes “the good ${noun.meaning.en}”?`,
      ar: "أيّ صيغة تصلح نعتًا لهذا الاسم؟",
    },
    explanation: explainAgreement(noun, options.answer.text),
    table: buildParadigmTable(rows, STATE_HEADINGS),
  };
}

function listFormQuestions(adjective: AdjectiveKey): QuestionDefinition[] {
  const rows = [
    ...listFormRows(adjective, "emphatic"),
    ...listFormRows(adjective, "absolute"),
  ];
  return listParseQuestions("forms", rows, adjective, ADJECTIVES[adjective]);
}

export function listAdjectiveQuestions(): QuestionDefinition[] {
  return [
    ...listFormQuestions("good"),
    ...listFormQuestions("holy"),
    ...[...AGREEMENT_NOUNS, ...MISLEADING_NOUNS].map((noun) => ({
      key: `agreement/${noun.key}`,
      build: () => buildAgreementQuestion(noun),
    })),
    ...listPhraseQuestions(
      "attributive",
      [
        ...listPhraseRows("attributive", PEOPLE),
        ...listPhraseRows("predicate", PEOPLE),
      ],
      "syntax"
    ),
    ...listPhraseQuestions("comparison", COMPARISON_ROWS),
    ...listPhraseQuestions("genitive", GENITIVE_ROWS),
    ...listPhraseQuestions(
      "anticipation",
      markDistractorOnly(listPhraseRows("anticipation", PEOPLE), [
        "anticipation-feminine-plural",
      ])
    ),
  ];
}
