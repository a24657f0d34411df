import {
  createClauseRow,
  getNegation,
  translateClause,
} from "@/content/paradigms/clauses";
import {
  type Conjugation,
  listConjugationRows,
  SECOND_PERSONS,
} from "@/content/paradigms/conjugation";
import { PERSON_WORDS } from "@/content/paradigms/persons";
import {
  listCitationRows,
  PEAL_TENSE_RULES,
  VOWEL_LOSS_RULE,
} from "@/content/paradigms/stems";
import { listImperfectSentenceRows } from "@/content/paradigms/verb-sentences";
import {
  getImperfect,
  type TranslatedVerbKey,
  type VerbKey,
} from "@/content/paradigms/verbs";
import { type CourseText, joinWords, prose } from "@/lib/course/course-text";
import type {
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import {
  buildOptions,
  listParadigmQuestions,
  type RowDefinition,
} from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import {
  PERSON_KEYS,
  type PersonKey,
  type Tense,
} from "@/lib/morphology/parse";
import { listPhraseQuestions } from "./translations";
import {
  createLookupQuestion,
  type LookupExercise,
  listConjugationQuestions,
  listVerbParseQuestions,
} from "./verb-questions";

const WRITE_CONJUGATION: Conjugation = {
  verb: "write",
  tense: "imperfect",
  persons: PERSON_KEYS,
  cardId: "singular",
  pluralCardId: "plural",
  rule: {
    en: "The stem vowel is *o*, as in most verbs.",
    ar: "وعلى عين الفعل عصاص، كأكثر الأفعال.",
  },
  ruleBeforeVowel: VOWEL_LOSS_RULE,
};

const CONJUGATIONS: Conjugation[] = [
  WRITE_CONJUGATION,
  { ...WRITE_CONJUGATION, verb: "leave" },
  {
    verb: "open",
    tense: "imperfect",
    cardId: "stem-vowel",
    rule: {
      en: "The stem vowel is *a* because the root ends in heth.",
      ar: "وعلى عين الفعل فتاح لأن لامه حرف حلقي.",
    },
    ruleBeforeVowel: VOWEL_LOSS_RULE,
  },
  {
    verb: "make",
    tense: "imperfect",
    cardId: "stem-vowel",
    rule: {
      en: "This is one of the few verbs with the stem vowel *e*.",
      ar: "وهو من الأفعال القليلة التي على عين مضارعها رباص.",
    },
    ruleBeforeVowel: VOWEL_LOSS_RULE,
  },
];

const IMPERATIVE_RULES: [PersonKey, LocalizedText][] = [
  [
    "2ms",
    {
      en: "Said to one man, it has no ending.",
      ar: "وأمر المخاطَب لا لاحقة له.",
    },
  ],
  [
    "2fs",
    {
      en: "Said to one woman, it ends in a silent yudh.",
      ar: "وفي آخر أمر المخاطَبة يوذ لا تُلفظ.",
    },
  ],
  [
    "2mp",
    {
      en: "Said to several men, it ends in a silent waw.",
      ar: "وفي آخر أمر المخاطَبين واو لا تُلفظ.",
    },
  ],
  [
    "2fp",
    {
      en: "Said to several women, it takes the ending *-ēn*.",
      ar: "وفي آخر أمر المخاطَبات اللاحقة *-ēn*.",
    },
  ],
];

const COMMAND_VERBS: TranslatedVerbKey[] = ["write", "make"];
const PARSED_VERBS: VerbKey[] = ["kill", "leave"];
const PARSED_TENSES: Tense[] = [
  "perfect",
  "imperfect",
  "imperative",
  "infinitive",
];

const LOOKUP_EXERCISES: LookupExercise[] = [
  {
    verb: "write",
    tense: "imperfect",
    person: "3mp",
    cardId: "plural",
    distractorLemmas: ["ܢܟܰܣ", "ܝܺܬܶܒ", "ܢܣܰܒ"],
    rule: {
      en: "Remove the prefix *ne-* and the ending *-un* to find the radicals.",
      ar: "احذف السابقة *ne-* واللاحقة *-un* لتبقى الأحرف الأصلية.",
    },
  },
  {
    verb: "hear",
    tense: "imperfect",
    person: "1cs",
    cardId: "singular",
    distractorLemmas: ["ܐܶܫܰܕ", "ܐܶܡܰܪ", "ܣܒܰܥ"],
    rule: {
      en: "The alaph is the prefix for “I”, not a radical.",
      ar: "الأولف حرف مضارعة للمتكلم، وليست من الجذر.",
    },
  },
  {
    verb: "leave",
    tense: "infinitive",
    cardId: "infinitive",
    distractorLemmas: ["ܡܫܰܚ", "ܠܒܶܫ", "ܫܩܰܠ"],
    rule: PEAL_TENSE_RULES.infinitive,
  },
];

function explainProhibition(verb: VerbKey, person: PersonKey): CourseText {
  const pronoun = PERSON_WORDS[person].subject;
  return {
    en: prose`“Do not” is ${getNegation()} with the imperfect, never the imperative. The “${pronoun}” form is ${getImperfect(verb, person)}.`,
    ar: prose`النهي بالأداة ${getNegation()} مع المضارع لا مع الأمر، وصيغة «${pronoun}» هي ${getImperfect(verb, person)}.`,
  };
}

function listCommandRows(verb: TranslatedVerbKey): RowDefinition[] {
  return IMPERATIVE_RULES.map(([person, rule]) =>
    createClauseRow(verb, { tense: "imperative", person }, () =>
      joinWords(PEAL_TENSE_RULES.imperative, rule)
    )
  );
}

function listProhibitionRows(verb: TranslatedVerbKey): RowDefinition[] {
  return SECOND_PERSONS.map((person) =>
    createClauseRow(verb, { tense: "prohibition", person }, () =>
      explainProhibition(verb, person)
    )
  );
}

function buildSharedFormQuestion(
  givenPerson: PersonKey,
  answerPerson: PersonKey
): QuestionContent {
  const givenMeaning = translateClause("write", {
    tense: "imperfect",
    person: givenPerson,
  });
  return {
    ...buildOptions(
      listConjugationRows(WRITE_CONJUGATION),
      `imperfect-${answerPerson}`,
      "meaning"
    ),
    cardId: "shared-forms",
    subject: getImperfect("write", givenPerson),
    instruction: {
      en: `This means “${givenMeaning.en}”. What else can it mean?`,
      ar: `تعني هذه الصيغة «${givenMeaning.ar}». فما معناها الآخر؟`,
    },
  };
}

export function listPealImperfectQuestions(): QuestionDefinition[] {
  return [
    ...CONJUGATIONS.flatMap(listConjugationQuestions),
    ...COMMAND_VERBS.flatMap((verb) =>
      listParadigmQuestions({
        key: `${verb}/imperative`,
        cardId: "imperative",
        rows: listCommandRows(verb),
      })
    ),
    ...listPhraseQuestions("prohibition", listProhibitionRows("write")),
    ...listPhraseQuestions("usage", listImperfectSentenceRows()),
    ...PARSED_VERBS.flatMap((verb) =>
      listVerbParseQuestions(
        "infinitive",
        listCitationRows([verb], PARSED_TENSES),
        verb
      )
    ),
    ...LOOKUP_EXERCISES.map(createLookupQuestion),
    {
      key: "rule/he-and-we",
      build: () => buildSharedFormQuestion("3ms", "1cp"),
    },
    {
      key: "rule/she-and-you",
      build: () => buildSharedFormQuestion("3fs", "2ms"),
    },
  ];
}
