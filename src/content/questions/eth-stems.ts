import type { Conjugation } from "@/content/paradigms/conjugation";
import {
  listCitationRows,
  listDerivationRows,
  STEM_RULES,
  VOWEL_LOSS_RULE,
} from "@/content/paradigms/stems";
import type {
  OptionContent,
  QuestionContent,
  QuestionDefinition,
} from "@/lib/course/definitions";
import type { LocalizedText } from "@/lib/locale";
import { localizeParse } from "@/lib/morphology/describe-parse";
import type { VerbStem } from "@/lib/morphology/parse";
import { listWordQuestions } from "./translations";
import {
  createLookupQuestion,
  type LookupExercise,
  listConjugationQuestions,
  listVerbParseQuestions,
} from "./verb-questions";

const ETHPEEL = {
  verb: "beKilled",
  rule: STEM_RULES.ethpeel,
  ruleBeforeVowel: {
    en: "Before this ending, the Ethpeel loses its *e* and the first radical takes *a*.",
    ar: "وتسكن قبلها عين إتْفْعِل وتُحرَّك فاؤه بالفتاح.",
  },
} as const;

const ETHPAAL = {
  verb: "approach",
  rule: STEM_RULES.ethpaal,
  ruleBeforeVowel: VOWEL_LOSS_RULE,
} as const;

const CONJUGATIONS: Conjugation[] = [
  { ...ETHPEEL, tense: "perfect", cardId: "ethpeel-perfect" },
  { ...ETHPEEL, tense: "imperfect", cardId: "ethpeel-imperfect" },
  { ...ETHPAAL, tense: "perfect", cardId: "ethpaal-perfect" },
  { ...ETHPAAL, tense: "imperfect", cardId: "ethpaal-imperfect" },
];

const SHIN_RULE = {
  en: "The taw of the prefix has changed places with the shin.",
  ar: "وقد تبادلت تاء الوزن والشين موضعيهما.",
};

const LOOKUP_EXERCISES: LookupExercise[] = [
  {
    verb: "beHeard",
    tense: "perfect",
    cardId: "sibilants",
    distractorLemmas: ["ܫܬܶܩ", "ܐܶܫܬܺܝ", "ܬܡܰܗ"],
    rule: SHIN_RULE,
  },
  {
    verb: "beLeft",
    tense: "imperfect",
    cardId: "sibilants",
    distractorLemmas: ["ܫܬܶܩ", "ܢܫܰܩ", "ܬܒܰܥ"],
    rule: SHIN_RULE,
  },
  {
    verb: "beSold",
    tense: "perfect",
    cardId: "sibilants",
    distractorLemmas: ["ܕܒܰܪ", "ܒܢܳܐ", "ܕܳܢ"],
    rule: {
      en: "The taw of the prefix has moved behind the zayn and become dalath.",
      ar: "وقد تأخرت تاء الوزن عن الزاين وأُبدلت دولث.",
    },
  },
  {
    verb: "beCrucified",
    tense: "perfect",
    cardId: "sibilants",
    distractorLemmas: ["ܛܠܰܡ", "ܨܒܳܐ", "ܢܨܰܒ"],
    rule: {
      en: "The taw of the prefix has moved behind the sadhe and become teth.",
      ar: "وقد تأخرت تاء الوزن عن الصودي وأُبدلت طيث.",
    },
  },
  {
    verb: "beWritten",
    tense: "activeParticiple",
    cardId: "participles",
    distractorLemmas: ["ܡܺܝܬ", "ܝܺܬܶܒ", "ܬܳܒ"],
    rule: {
      en: "It is an Ethpeel participle, so *met-* is a prefix.",
      ar: "وهي اسم فاعل من وزن إتْفْعِل، فالميم والتاء الأولى زائدتان.",
    },
  },
];

interface StemPair {
  active: VerbStem;
  passive: VerbStem;
}

const STEM_PAIRS: StemPair[] = [
  { active: "peal", passive: "ethpeel" },
  { active: "pael", passive: "ethpaal" },
  { active: "aphel", passive: "ettaphal" },
];

function describePair(pair: StemPair): LocalizedText {
  const active = localizeParse({ stem: pair.active });
  const passive = localizeParse({ stem: pair.passive });
  return {
    en: `The ${active.en} is active, and the ${passive.en} is its passive.`,
    ar: `وزن ${active.ar} للمعلوم، ومجهوله وزن ${passive.ar}.`,
  };
}

function createStemOption(
  pair: StemPair,
  voice: keyof StemPair
): OptionContent {
  return {
    text: localizeParse({ stem: pair[voice] }),
    note: describePair(pair),
  };
}

function buildPairQuestion(pair: StemPair): QuestionContent {
  const active = localizeParse({ stem: pair.active });
  const otherPairs = STEM_PAIRS.filter((otherPair) => otherPair !== pair);
  return {
    cardId: "meaning",
    instruction: {
      en: `Which stem is formed from the ${active.en} as its passive?`,
      ar: `أيّ وزن يُصاغ من ${active.ar} ليكون مجهوله؟`,
    },
    answer: createStemOption(pair, "passive"),
    distractors: [
      ...otherPairs.map((otherPair) => createStemOption(otherPair, "passive")),
      ...otherPairs
        .slice(-1)
        .map((otherPair) => createStemOption(otherPair, "active")),
    ],
    explanation: describePair(pair),
  };
}

export function listEthStemQuestions(): QuestionDefinition[] {
  return [
    ...CONJUGATIONS.flatMap(listConjugationQuestions),
    ...listVerbParseQuestions(
      "participles",
      listCitationRows(
        ["beWritten", "beReceived"],
        ["perfect", "imperfect", "infinitive", "activeParticiple"]
      ),
      "stems"
    ),
    ...listWordQuestions(
      "meaning",
      listDerivationRows([
        ["write", "beWritten"],
        ["receive", "beReceived"],
      ])
    ),
    ...listWordQuestions(
      "sibilants",
      listDerivationRows([
        ["send", "beSent"],
        ["sell", "beSold"],
      ])
    ),
    ...LOOKUP_EXERCISES.map(createLookupQuestion),
    ...STEM_PAIRS.map((pair) => ({
      key: `rule/passive/${pair.active}`,
      build: () => buildPairQuestion(pair),
    })),
  ];
}
