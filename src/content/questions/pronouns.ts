import {
  AGREEMENT_NOUNS,
  type AgreementNoun,
  explainAgreement,
  getAgreementForm,
} from "@/content/paradigms/agreement";
import { ALL_PERSONS, THIRD_PERSONS } from "@/content/paradigms/persons";
import {
  buildSentenceRow,
  getEnclitic,
  getPronoun,
  listEncliticRows,
  listPronounRows,
} from "@/content/paradigms/pronouns";
import { getNoun, getPlural } from "@/content/paradigms/words";
import { joinWords, prose } from "@/lib/course/course-text";
import type {
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  buildOptions,
  listParadigmQuestions,
  type RowDefinition,
} from "@/lib/course/paradigm";
import { listPhraseQuestions } from "./translations";

const DISCIPLES = { en: "disciples", ar: "تلاميذ" };
const MOTHER = { en: "a mother", ar: "أمّ" };
const DISCIPLE = { en: "a disciple", ar: "تلميذ" };

const NOUN_SENTENCE_ROWS: RowDefinition[] = [
  {
    key: "1cs",
    build: () => buildSentenceRow("1cs", getNoun("disciple"), DISCIPLE),
  },
  {
    key: "2ms",
    build: () => buildSentenceRow("2ms", getNoun("disciple"), DISCIPLE),
  },
  {
    key: "2fs",
    build: () => buildSentenceRow("2fs", getNoun("mother"), MOTHER),
  },
  {
    key: "3fs",
    build: () => buildSentenceRow("3fs", getNoun("mother"), MOTHER),
  },
  {
    key: "1cp",
    build: () => buildSentenceRow("1cp", getPlural("disciple"), DISCIPLES),
  },
  {
    key: "2mp",
    build: () => buildSentenceRow("2mp", getPlural("disciple"), DISCIPLES),
  },
  {
    key: "3mp",
    build: () => buildSentenceRow("3mp", getPlural("disciple"), DISCIPLES),
  },
];

function buildReplacementQuestion(noun: AgreementNoun): QuestionContent {
  const person = THIRD_PERSONS[noun.number][noun.gender];
  const rows = listPronounRows(["3ms", "3fs", "3mp", "3fp"]);
  return {
    ...buildOptions(rows, person, "form"),
    cardId: noun.number,
    subject: getAgreementForm(noun),
    instruction: {
      en: "Which pronoun can stand for this noun?",
      ar: "أيّ ضمير يوافق هذا الاسم في السريانية؟",
    },
    explanation: explainAgreement(noun, getPronoun(person)),
  };
}

function buildEmphasisQuestion(): QuestionContent {
  const copula = getEnclitic("3ms");
  const note = {
    en: prose`Here ${copula} does not mean “he” or “his”; it stresses the pronoun before it.`,
    ar: prose`لا يدل ${copula} هنا على غائب، بل يؤكد الضمير الذي قبله.`,
  };
  return {
    cardId: "emphasis",
    subject: joinWords(getPronoun("2ms"), copula, getNoun("king")),
    instruction: { en: "What does this mean?", ar: "ما معنى هذه العبارة؟" },
    answer: { text: { en: "you are the king", ar: "أنتَ هو الملك" } },
    distractors: [
      { text: { en: "you are his king", ar: "أنتَ مَلِكه" }, note },
      { text: { en: "he is your king", ar: "هو مَلِككَ" }, note },
      { text: { en: "you and he are kings", ar: "أنتَ وهو ملكان" }, note },
    ],
    explanation: {
      en: prose`After a full pronoun, ${copula} adds stress: it is you who are the king.`,
      ar: prose`الرابط ${copula} بعد الضمير المنفصل يفيد التوكيد: أنتَ الملك لا غيرك.`,
    },
  };
}

export function listPronounQuestions(): QuestionDefinition[] {
  return [
    ...listParadigmQuestions({
      key: "independent",
      cardId: "singular",
      rows: listPronounRows(ALL_PERSONS),
      meaningInstruction: {
        en: "Which pronoun is this?",
        ar: "ما معنى هذا الضمير؟",
      },
      createFormInstruction: (meaning) => ({
        en: prose`Which pronoun means “${meaning}”?`,
        ar: prose`أيّ ضمير يعني «${meaning}»؟`,
      }),
    }),
    ...listPhraseQuestions("enclitic", listEncliticRows(ALL_PERSONS)),
    ...listPhraseQuestions("enclitic", NOUN_SENTENCE_ROWS, "noun-sentence"),
    ...AGREEMENT_NOUNS.map((noun) => ({
      key: `replacement/${noun.key}`,
      build: () => buildReplacementQuestion(noun),
    })),
    { key: "rule/emphasis", build: buildEmphasisQuestion },
  ];
}
