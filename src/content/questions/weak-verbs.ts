import type { Clause } from "@/content/paradigms/clause/types";
import { createClauseRow } from "@/content/paradigms/clauses";
import {
  type Conjugation,
  THIRD_WEAK_ENDINGS,
} from "@/content/paradigms/conjugation";
import { listDerivationRows } from "@/content/paradigms/stems";
import type { TranslatedVerbKey } from "@/content/paradigms/verbs";
import {
  listWeakClassRows,
  WEAK_CLASS_HEADINGS,
} from "@/content/paradigms/weak-verbs";
import { prose } from "@/lib/course/course-text";
import type { QuestionDefinition } from "@/lib/course/definitions";
import { listParadigmQuestions } from "@/lib/course/paradigm";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import { listWordQuestions } from "./translations";
import {
  createLookupQuestion,
  type LookupExercise,
  listConjugationQuestions,
} from "./verb-questions";

const FIRST_NUN = {
  cardId: "first-nun",
  tense: "imperfect",
  rule: {
    en: "The nun of the root is absorbed by the second radical.",
    ar: "ونون الجذر مدغمة في عين الفعل فلا تُكتب.",
  },
} as const;

const FIRST_ALAPH = {
  cardId: "first-alaph",
  tense: "imperfect",
  rule: {
    en: "The alaph of the root merges into the long vowel of the prefix.",
    ar: "وأولف الجذر تصير مدًّا لحركة حرف المضارعة.",
  },
} as const;

const LOST_YUDH = {
  cardId: "first-yudh",
  tense: "imperfect",
  rule: {
    en: "This verb loses its yudh after a prefix and doubles the second radical.",
    ar: "وتسقط يوذ هذا الفعل بعد حرف المضارعة وتُشدَّد عينه.",
  },
} as const;

const HOLLOW = {
  cardId: "hollow",
  tense: "imperfect",
  rule: {
    en: "A hollow verb keeps a long vowel between its two consonants.",
    ar: "ويبقى المد في وسط الفعل الأجوف.",
  },
} as const;

const GEMINATE = {
  cardId: "geminate",
  tense: "imperfect",
  rule: {
    en: "A geminate verb writes its repeated radical once, and doubles the first after a prefix.",
    ar: "والمضاعف يُكتب حرفه المكرر مرة واحدة، وتُشدَّد فاؤه بعد حرف المضارعة.",
  },
} as const;

const THIRD_WEAK_PERFECT = {
  cardId: "third-weak-perfect",
  tense: "perfect",
  rule: {
    en: "In a third-weak verb the last radical merges with the ending.",
    ar: "ولام الفعل الناقص تمتزج باللاحقة.",
  },
} as const;

const THIRD_WEAK_IMPERFECT = {
  cardId: "third-weak-imperfect",
  tense: "imperfect",
  rule: {
    en: "A third-weak imperfect ends in *-ē*, which gives way to *-on* in the masculine plural.",
    ar: "ومضارع الناقص ينتهي بالحركة *-ē*، وتحل محلها *-on* في جمع المذكر.",
  },
} as const;

const CONJUGATIONS: Conjugation[] = [
  { ...FIRST_NUN, verb: "goOut" },
  {
    verb: "say",
    tense: "perfect",
    cardId: "first-alaph",
    rule: {
      en: "An initial alaph needs a vowel, and takes *e* throughout the perfect.",
      ar: "والأولف في أول الفعل لا تسكن، فتُحرَّك بالرباص في الماضي كله.",
    },
  },
  { ...FIRST_ALAPH, verb: "eat" },
  {
    verb: "learn",
    tense: "perfect",
    cardId: "first-yudh",
    rule: {
      en: "An initial yudh with no other vowel is read *i*.",
      ar: "واليوذ في أول الفعل تُلفظ *i* بدل أن تسكن.",
    },
    ruleBeforeVowel: {
      en: "Before it the yudh takes *e*, like any first radical.",
      ar: "وتُحرَّك اليوذ قبلها بالرباص كفاء الفعل السالم.",
    },
  },
  { ...LOST_YUDH, verb: "know" },
  { ...HOLLOW, verb: "rise", tense: "perfect" },
  { ...HOLLOW, verb: "rise" },
  { ...GEMINATE, verb: "enter" },
  { ...THIRD_WEAK_PERFECT, verb: "see", endings: THIRD_WEAK_ENDINGS.perfect },
  {
    ...THIRD_WEAK_IMPERFECT,
    verb: "build",
    endings: THIRD_WEAK_ENDINGS.imperfect,
  },
];

const LOOKUP_EXERCISES: LookupExercise[] = [
  {
    ...FIRST_NUN,
    verb: "goOut",
    person: "2ms",
    distractorLemmas: ["ܦܩܰܕ", "ܦܣܰܩ", "ܣܦܰܩ"],
  },
  {
    ...FIRST_NUN,
    verb: "take",
    person: "1cs",
    distractorLemmas: ["ܐܶܣܰܪ", "ܣܒܰܪ", "ܣܳܡ"],
  },
  {
    ...FIRST_NUN,
    verb: "fall",
    person: "2mp",
    distractorLemmas: ["ܦܠܰܚ", "ܬܠܳܐ", "ܦܢܳܐ"],
  },
  {
    verb: "take",
    tense: "imperative",
    cardId: "first-nun",
    distractorLemmas: ["ܣܒܰܥ", "ܣܒܰܪ", "ܣܳܡ"],
    rule: {
      en: "Most first-nun verbs drop the nun in the imperative.",
      ar: "وأكثر الأفعال النونية تسقط نونها في الأمر.",
    },
  },
  {
    ...FIRST_ALAPH,
    verb: "say",
    person: "3mp",
    distractorLemmas: ["ܥܡܰܪ", "ܢܛܰܪ", "ܙܡܰܪ"],
  },
  {
    verb: "learn",
    tense: "imperfect",
    cardId: "first-yudh",
    distractorLemmas: ["ܐܶܠܰܨ", "ܢܦܰܠ", "ܢܩܶܦ"],
    rule: {
      en: "After a prefix, the yudh of the root is written as alaph.",
      ar: "ويوذ الجذر تُكتب أولف بعد حرف المضارعة.",
    },
  },
  {
    ...LOST_YUDH,
    verb: "know",
    person: "2mp",
    distractorLemmas: ["ܕܳܢ", "ܪܥܳܐ", "ܛܥܳܐ"],
  },
  { ...LOST_YUDH, verb: "sit", distractorLemmas: ["ܬܳܒ", "ܢܣܰܒ", "ܟܬܰܒ"] },
  {
    ...HOLLOW,
    verb: "rise",
    person: "3mp",
    distractorLemmas: ["ܢܩܶܦ", "ܩܢܳܐ", "ܢܩܰܫ"],
  },
  { ...HOLLOW, verb: "put", distractorLemmas: ["ܢܣܰܒ", "ܣܡܰܟ", "ܝܺܡܳܐ"] },
  { ...HOLLOW, verb: "die", distractorLemmas: ["ܡܛܳܐ", "ܢܚܶܬ", "ܝܺܡܳܐ"] },
  { ...GEMINATE, verb: "enter", distractorLemmas: ["ܥܢܳܐ", "ܢܦܰܠ", "ܥܡܰܠ"] },
  {
    ...THIRD_WEAK_PERFECT,
    verb: "call",
    person: "3mp",
    distractorLemmas: ["ܩܪܶܒ", "ܩܳܡ", "ܩܒܰܪ"],
  },
  {
    ...THIRD_WEAK_IMPERFECT,
    verb: "see",
    person: "2mp",
    distractorLemmas: ["ܚܙܰܩ", "ܚܳܪ", "ܐܶܚܰܕ"],
  },
  {
    verb: "rise",
    tense: "activeParticiple",
    cardId: "participles",
    distractorLemmas: ["ܩܢܳܐ", "ܩܪܳܐ", "ܐܶܡܰܪ"],
    rule: {
      en: "The masculine singular participle of a hollow verb has alaph in the middle.",
      ar: "واسم الفاعل المفرد المذكر من الأجوف في وسطه أولف.",
    },
  },
  {
    verb: "bringOut",
    tense: "perfect",
    cardId: "derived",
    distractorLemmas: ["ܦܩܰܕ", "ܦܣܰܩ", "ܣܦܰܩ"],
    rule: {
      en: "It is an Aphel, in which the nun of the root is absorbed.",
      ar: "وهي من وزن أَفْعِل، ونون الجذر مدغمة.",
    },
  },
  {
    verb: "makeKnown",
    tense: "perfect",
    cardId: "derived",
    distractorLemmas: ["ܐܶܒܰܕ", "ܙܪܰܥ", "ܪܥܳܐ"],
    rule: {
      en: "It is an Aphel, in which the yudh of the root becomes waw.",
      ar: "وهي من وزن أَفْعِل، ويوذ الجذر مقلوبة واوًا.",
    },
  },
  {
    verb: "goUp",
    tense: "imperfect",
    cardId: "irregular",
    distractorLemmas: ["ܢܫܰܩ", "ܢܣܰܒ", "ܦܣܰܩ"],
    rule: {
      en: "This verb loses its lamadh after a prefix.",
      ar: "وتسقط لومذ هذا الفعل بعد حرف المضارعة.",
    },
  },
];

const IRREGULAR_CLAUSES = [
  { tense: "perfect", person: "3ms" },
  { tense: "perfect", person: "3fs" },
  { tense: "imperfect", person: "3ms" },
  { tense: "imperative", person: "2ms" },
] satisfies Clause[];

interface IrregularVerb {
  rules: Record<"perfect" | "imperfect" | "imperative", LocalizedText>;
  verb: TranslatedVerbKey;
}

const IRREGULAR_VERBS: IrregularVerb[] = [
  {
    verb: "go",
    rules: {
      perfect: {
        en: "In this tense the lamadh of “go” is silent only for “she” and “I”.",
        ar: "وتُلفظ لومذ هذا الفعل في الماضي إلا مع «هي» و«أنا».",
      },
      imperfect: FIRST_ALAPH.rule,
      imperative: {
        en: "“Go” drops its alaph here and takes *e*.",
        ar: "وتسقط فيه الأولف وتُحرَّك الزاين بالرباص.",
      },
    },
  },
  {
    verb: "come",
    rules: {
      perfect: {
        en: "“Come” is both first-alaph and third-weak.",
        ar: "والفعل مهموز الفاء وناقص معًا.",
      },
      imperfect: FIRST_ALAPH.rule,
      imperative: {
        en: "“Come” drops its first alaph here.",
        ar: "وتسقط فيه الأولف الأولى.",
      },
    },
  },
  {
    verb: "give",
    rules: {
      perfect: {
        en: "In this tense the middle letter of “give” is pronounced only for “she” and “I”.",
        ar: "ولا تُلفظ هاء هذا الفعل في الماضي إلا مع «هي» و«أنا».",
      },
      imperfect: {
        en: "“Give” takes this tense from another root, *n-t-l*.",
        ar: "ومضارع هذا الفعل من جذر آخر هو *n-t-l*.",
      },
      imperative: { en: "“Give” drops its yudh here.", ar: "وتسقط فيه اليوذ." },
    },
  },
];

function listIrregularQuestions({
  verb,
  rules,
}: IrregularVerb): QuestionDefinition[] {
  const rows = IRREGULAR_CLAUSES.map((clause) =>
    createClauseRow(verb, clause, () => ({
      en: prose`This is the ${localizeParse(clause)}. ${rules[clause.tense]}`,
      ar: prose`هذه صيغة ${localizeParse({ tense: clause.tense })} ${localizeParse({ person: clause.person })}. ${rules[clause.tense]}`,
    }))
  );
  return listParadigmQuestions({ key: verb, cardId: "irregular", rows });
}

export function listWeakVerbQuestions(): QuestionDefinition[] {
  return [
    ...listParadigmQuestions({
      key: "class",
      cardId: "classes",
      rows: listWeakClassRows(),
      headings: WEAK_CLASS_HEADINGS,
      meaningInstruction: {
        en: "Which class of weak verb is this?",
        ar: "ما نوع هذا الفعل؟",
      },
      createFormInstruction: (name) => ({
        en: prose`Which of these is a ${name} verb?`,
        ar: prose`أيّ هذه الأفعال ${name}؟`,
      }),
    }),
    ...CONJUGATIONS.flatMap(listConjugationQuestions),
    ...IRREGULAR_VERBS.flatMap(listIrregularQuestions),
    ...listWordQuestions(
      "derived",
      listDerivationRows([
        ["rise", "raise"],
        ["know", "makeKnown"],
        ["come", "bring"],
      ])
    ),
    ...LOOKUP_EXERCISES.map(createLookupQuestion),
  ];
}
