import { createClauseRow, translateClause } from "@/content/paradigms/clauses";
import {
  type Conjugation,
  SINGULAR_VERB_PERSONS,
  STRONG_ENDINGS,
} from "@/content/paradigms/conjugation";
import { HEADINGS } from "@/content/paradigms/headings";
import { PERSON_WORDS } from "@/content/paradigms/persons";
import {
  explainAgreement,
  listNegativeRows,
  SUBJECT_SENTENCES,
  type SubjectSentence,
} from "@/content/paradigms/verb-sentences";
import { getPerfect, getVerb } from "@/content/paradigms/verbs";
import {
  prose,
  removeMarks,
  transliterateText,
} from "@/lib/course/course-text";
import type {
  OptionContent,
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  buildOptions,
  buildParadigmTable,
  listParadigmQuestions,
  type RowDefinition,
} from "@/lib/course/paradigm";
import type { PersonKey } from "@/lib/morphology/parse";
import { listPhraseQuestions } from "./translations";
import {
  createLookupQuestion,
  type LookupExercise,
  listConjugationQuestions,
} from "./verb-questions";

/** The reference text has no strong Peal perfect in the 2fp. */
const ATTESTED_PERSONS: PersonKey[] = [
  ...SINGULAR_VERB_PERSONS,
  "3mp",
  "3fp",
  "2mp",
  "1cp",
];

/** The 1cs is the third distractor where the 3ms and the 3fp exclude each other. */
const AGREEMENT_PERSONS: PersonKey[] = ["3ms", "3fs", "1cs", "3mp", "3fp"];

const PEAL_PERFECT = {
  tense: "perfect",
  cardId: "singular",
  pluralCardId: "plural",
  rule: {
    en: "The stem vowel follows the second radical.",
    ar: "والحركة على عين الفعل، وفاؤه ساكنة.",
  },
  ruleBeforeVowel: {
    en: "Before it, the stem vowel drops out and the first radical takes *e*.",
    ar: "وتسكن قبلها عين الفعل وتُحرَّك فاؤه بالرباص.",
  },
} as const;

const CONJUGATIONS: Conjugation[] = [
  { ...PEAL_PERFECT, verb: "write", persons: ATTESTED_PERSONS },
  { ...PEAL_PERFECT, verb: "kill", persons: ATTESTED_PERSONS },
  { ...PEAL_PERFECT, verb: "hear" },
  {
    ...PEAL_PERFECT,
    verb: "worship",
    cardId: "e-verbs",
    pluralCardId: "e-verbs",
    rule: {
      en: "This verb has *e* as its stem vowel.",
      ar: "وعين هذا الفعل محركة بالرباص.",
    },
  },
];

const LOOKUP_EXERCISES: LookupExercise[] = [
  {
    verb: "make",
    tense: "perfect",
    person: "1cs",
    cardId: "vowel-shift",
    distractorLemmas: ["ܥܒܰܪ", "ܐܶܒܰܕ", "ܥܡܰܕ"],
    rule: {
      en: "Remove the ending *-et* to find the three radicals.",
      ar: "احذف اللاحقة *-et* لتبقى الأحرف الأصلية الثلاثة.",
    },
  },
  {
    verb: "leave",
    tense: "perfect",
    person: "3fs",
    cardId: "vowel-shift",
    distractorLemmas: ["ܫܩܰܠ", "ܫܬܶܩ", "ܕܒܶܩ"],
    rule: {
      en: "Remove the ending *-at* to find the three radicals.",
      ar: "احذف اللاحقة *-at* لتبقى الأحرف الأصلية الثلاثة.",
    },
  },
];

function createOption(person: PersonKey): OptionContent {
  const form = getPerfect("write", person);
  const meaning = translateClause("write", { tense: "perfect", person });
  return {
    text: form,
    note: {
      en: prose`The form ${form} is *${transliterateText(form)}*, “${meaning}”.`,
      ar: prose`الصيغة ${form} تُقرأ *${transliterateText(form)}* ومعناها «${meaning}».`,
    },
  };
}

function createEndingRow(person: PersonKey): RowDefinition {
  return {
    key: person,
    build: () => {
      const form = `*${STRONG_ENDINGS.perfect[person]}*`;
      const meaning = PERSON_WORDS[person].subject;
      const rule = {
        en: prose`The ending ${form} marks “${meaning}”, as in ${getPerfect("write", person)}.`,
        ar: prose`اللاحقة ${form} علامة «${meaning}»، كما في ${getPerfect("write", person)}.`,
      };
      const cardId = person.endsWith("p") ? "plural" : "singular";
      return { form, meaning, rule, note: rule, cardId };
    },
  };
}

/** The options are verbs alone, because a noun among them would identify the answer. */
function buildAgreementQuestion(sentence: SubjectSentence): QuestionContent {
  const rows = AGREEMENT_PERSONS.map((person) =>
    createClauseRow("hear", { tense: "perfect", person }, () =>
      explainAgreement(sentence)
    )
  );
  return {
    cardId: "usage",
    subject: sentence.getSubject(),
    instruction: {
      en: "Which form of “heard” goes with this subject?",
      ar: "أيّ صيغة من «سمع» تطابق هذا الفاعل؟",
    },
    ...buildOptions(rows, `perfect-${sentence.person}`, "form"),
    table: buildParadigmTable(rows),
  };
}

function buildDictionaryFormQuestion(): QuestionContent {
  return {
    cardId: "root",
    instruction: {
      en: "Which form of “write” heads its dictionary entry?",
      ar: "بأيّ صيغة يرد الفعل «كتب» في المعجم؟",
    },
    answer: createOption("3ms"),
    distractors: [
      createOption("1cs"),
      createOption("3mp"),
      createOption("2ms"),
    ],
    explanation: {
      en: "A verb is listed under the “he” form of its perfect, which has no ending.",
      ar: "يرد الفعل في المعجم بصيغة الماضي للغائب، وهي لا لاحقة لها.",
    },
  };
}

function buildSilentEndingQuestion(): QuestionContent {
  return {
    cardId: "plural",
    subject: getVerb("write"),
    instruction: {
      en: "Which form sounds exactly like this one?",
      ar: "أيّ صيغة تُلفظ مثل هذه تمامًا؟",
    },
    answer: createOption("3mp"),
    distractors: [
      createOption("2fs"),
      createOption("1cp"),
      createOption("3fs"),
    ],
    explanation: {
      en: "The waw of “they (m.)” is written but silent, so “he wrote” and “they wrote” sound alike.",
      ar: "واو الجماعة تُكتب ولا تُلفظ، فيتفق «كتب» و«كتبوا» في النطق.",
    },
  };
}

function buildUnvocalizedQuestion(): QuestionContent {
  return {
    cardId: "vowel-shift",
    subject: removeMarks(getPerfect("write", "1cs")),
    instruction: {
      en: "Which vowels make this word “I wrote”?",
      ar: "أيّ تشكيل يجعل هذه الكلمة «كتبْتُ»؟",
    },
    answer: createOption("1cs"),
    distractors: [
      createOption("3fs"),
      createOption("2ms"),
      createOption("2fs"),
    ],
    explanation: {
      en: "Without vowels “she”, “you (m. sg.)” and “I” look alike. “I” has *e* twice.",
      ar: "تتفق صيغ «هي» و«أنتَ» و«أنا» في الرسم، وفي صيغة «أنا» رباصان.",
    },
  };
}

export function listPealPerfectQuestions(): QuestionDefinition[] {
  return [
    ...CONJUGATIONS.flatMap(listConjugationQuestions),
    ...listParadigmQuestions({
      key: "ending",
      cardId: "singular",
      rows: ATTESTED_PERSONS.filter((person) => person !== "3ms").map(
        createEndingRow
      ),
      directions: ["form"],
      headings: [HEADINGS.meaning, { en: "Ending", ar: "اللاحقة" }],
      createFormInstruction: (pronoun) => ({
        en: prose`Which ending of the perfect marks “${pronoun}”?`,
        ar: prose`أيّ لاحقة من لواحق الماضي علامة «${pronoun}»؟`,
      }),
    }),
    ...SUBJECT_SENTENCES.map((sentence) => ({
      key: `agreement/${sentence.person}`,
      build: () => buildAgreementQuestion(sentence),
    })),
    ...listPhraseQuestions("usage", listNegativeRows(), "negative"),
    ...LOOKUP_EXERCISES.map(createLookupQuestion),
    { key: "rule/dictionary-form", build: buildDictionaryFormQuestion },
    { key: "rule/silent-ending", build: buildSilentEndingQuestion },
    { key: "rule/unvocalized", build: buildUnvocalizedQuestion },
  ];
}
