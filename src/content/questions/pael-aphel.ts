import type { Conjugation } from "@/content/paradigms/conjugation";
import {
  listCitationRows,
  listDerivationRows,
  STEM_RULES,
  VOWEL_LOSS_RULE,
} from "@/content/paradigms/stems";
import type { QuestionDefinition } from "@/lib/course/definitions";
import type { Tense } from "@/lib/morphology/parse";
import { listWordQuestions } from "./translations";
import {
  createLookupQuestion,
  type LookupExercise,
  listConjugationQuestions,
  listVerbParseQuestions,
} from "./verb-questions";

const PAEL = { rule: STEM_RULES.pael, ruleBeforeVowel: VOWEL_LOSS_RULE };
const APHEL = { rule: STEM_RULES.aphel, ruleBeforeVowel: VOWEL_LOSS_RULE };

const CONJUGATIONS: Conjugation[] = [
  { ...PAEL, verb: "receive", tense: "perfect", cardId: "pael-perfect" },
  { ...PAEL, verb: "receive", tense: "imperfect", cardId: "pael-imperfect" },
  { ...APHEL, verb: "handOver", tense: "perfect", cardId: "aphel-perfect" },
  { ...APHEL, verb: "handOver", tense: "imperfect", cardId: "aphel-imperfect" },
  {
    ...PAEL,
    verb: "send",
    tense: "perfect",
    cardId: "gutturals",
    rule: {
      en: "The final rish turns the *e* of the Pael into *a*.",
      ar: "والريش في آخر الجذر تقلب رباص فَعِّل فتاحًا.",
    },
  },
];

// The imperative of these stems is spelled like the perfect.
const PARSED_TENSES: Tense[] = [
  "perfect",
  "imperfect",
  "infinitive",
  "activeParticiple",
  "passiveParticiple",
];

const LOOKUP_EXERCISES: LookupExercise[] = [
  {
    verb: "sell",
    tense: "activeParticiple",
    cardId: "pael-other",
    distractorLemmas: ["ܡܙܰܓ", "ܒܢܳܐ", "ܙܡܰܪ"],
    rule: {
      en: "It is a Pael participle, so the mim is a prefix.",
      ar: "وهي اسم فاعل من وزن فَعِّل، فالميم زائدة.",
    },
  },
  {
    verb: "bringNear",
    tense: "infinitive",
    cardId: "pael-other",
    distractorLemmas: ["ܩܪܳܐ", "ܩܒܰܪ", "ܪܒܳܐ"],
    rule: {
      en: "It is a Pael infinitive: remove the lamadh, the mim and the final waw.",
      ar: "وهي مصدر ميمي من وزن فَعِّل، فاحذف اللومذ والميم والواو الأخيرة.",
    },
  },
  {
    verb: "clothe",
    tense: "perfect",
    person: "3mp",
    cardId: "aphel-perfect",
    distractorLemmas: ["ܐܶܠܰܨ", "ܝܺܒܶܫ", "ܚܒܰܫ"],
    rule: {
      en: "It is an Aphel perfect, so the alaph is a prefix.",
      ar: "وهي ماضٍ من وزن أَفْعِل، فالأولف زائدة.",
    },
  },
  {
    verb: "baptize",
    tense: "activeParticiple",
    cardId: "aphel-other",
    distractorLemmas: ["ܥܡܰܪ", "ܥܒܰܕ", "ܥܗܰܕ"],
    rule: {
      en: "It is an Aphel participle, so the first mim is a prefix.",
      ar: "وهي اسم فاعل من وزن أَفْعِل، فالميم الأولى زائدة.",
    },
  },
];

export function listPaelAphelQuestions(): QuestionDefinition[] {
  return [
    ...CONJUGATIONS.flatMap(listConjugationQuestions),
    ...listVerbParseQuestions(
      "pael-other",
      listCitationRows(["receive"], PARSED_TENSES),
      "pael"
    ),
    ...listVerbParseQuestions(
      "aphel-other",
      listCitationRows(["handOver"], PARSED_TENSES),
      "aphel"
    ),
    ...listVerbParseQuestions(
      "recognition",
      listCitationRows(
        ["buy", "sell", "preach"],
        ["perfect", "imperfect", "activeParticiple"]
      ),
      "stems"
    ),
    ...listWordQuestions(
      "stems",
      listDerivationRows([
        ["buy", "sell"],
        ["learn", "teach"],
      ])
    ),
    ...listWordQuestions(
      "aphel-meaning",
      listDerivationRows([
        ["beBaptized", "baptize"],
        ["goOut", "bringOut"],
      ])
    ),
    ...LOOKUP_EXERCISES.map(createLookupQuestion),
  ];
}
