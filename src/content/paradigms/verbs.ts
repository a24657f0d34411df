import { getEntry } from "@/content/lexicon/lexicon";
import { type InflectedCell, inflectCell } from "@/lib/course/word-forms";
import type { WordForm } from "@/lib/morphology/entry";
import type { Parse, PersonKey, Tense, VerbStem } from "@/lib/morphology/parse";
import type { VerbTranslation } from "./clause/types";

// The example verbs of the verb topics. Their keys are part of question keys.

interface CourseVerb {
  lemma: string;
  /** Defaults to the Peal. */
  stem?: VerbStem;
}

/** The verbs whose forms are translated person by person. */
export const TRANSLATED_VERBS = {
  approach: {
    lemma: "ܩܪܶܒ",
    stem: "ethpaal",
    en: { base: "approach" },
    ar: { perfect: "اقترب", imperfect: "يقترب" },
  },
  be: {
    lemma: "ܗܘܳܐ",
    en: { base: "be" },
    ar: { perfect: "كان", imperfect: "يكون" },
  },
  beKilled: {
    lemma: "ܩܛܰܠ",
    stem: "ethpeel",
    en: { base: "be killed" },
    ar: { perfect: "قُتِل", imperfect: "يُقتَل" },
  },
  build: {
    lemma: "ܒܢܳܐ",
    en: { base: "build", past: "built" },
    ar: { perfect: "بنى", imperfect: "يبني" },
  },
  come: {
    lemma: "ܐܶܬܳܐ",
    en: { base: "come", past: "came" },
    ar: { perfect: "أقبَل", imperfect: "يُقبِل", imperative: "أقبِل" },
  },
  eat: {
    lemma: "ܐܶܟܰܠ",
    en: { base: "eat", past: "ate" },
    ar: { perfect: "أكل", imperfect: "يأكل" },
  },
  enter: {
    lemma: "ܥܰܠ",
    en: { base: "enter" },
    ar: { perfect: "دخل", imperfect: "يدخل" },
  },
  give: {
    lemma: "ܝܰܗ̱ܒ",
    en: { base: "give", past: "gave" },
    ar: { perfect: "وهب", imperfect: "يهَب", imperative: "هَب" },
  },
  go: {
    lemma: "ܐܶܙܰܠ",
    en: { base: "go", past: "went" },
    ar: { perfect: "ذهب", imperfect: "يذهب" },
  },
  goOut: {
    lemma: "ܢܦܰܩ",
    en: { base: "go out", past: "went out" },
    ar: { perfect: "خرج", imperfect: "يخرج" },
  },
  goUp: {
    lemma: "ܣܠܶܩ",
    en: { base: "go up", past: "went up" },
    ar: { perfect: "صعد", imperfect: "يصعد" },
  },
  handOver: {
    lemma: "ܫܠܶܡ",
    stem: "aphel",
    en: { base: "hand over" },
    ar: { perfect: "سلّم", imperfect: "يسلّم" },
  },
  hear: {
    lemma: "ܫܡܰܥ",
    en: { base: "hear", past: "heard" },
    ar: { perfect: "سمع", imperfect: "يسمع" },
  },
  kill: {
    lemma: "ܩܛܰܠ",
    en: { base: "kill" },
    ar: { perfect: "قتل", imperfect: "يقتل" },
  },
  know: {
    lemma: "ܝܺܕܰܥ",
    en: { base: "know", past: "knew" },
    ar: { perfect: "عرف", imperfect: "يعرف" },
  },
  learn: {
    lemma: "ܝܺܠܶܦ",
    en: { base: "learn" },
    ar: { perfect: "تعلّم", imperfect: "يتعلّم" },
  },
  leave: {
    lemma: "ܫܒܰܩ",
    en: { base: "leave", past: "left" },
    ar: { perfect: "ترك", imperfect: "يترك" },
  },
  make: {
    lemma: "ܥܒܰܕ",
    en: { base: "make", past: "made" },
    ar: { perfect: "صنع", imperfect: "يصنع" },
  },
  open: {
    lemma: "ܦܬܰܚ",
    en: { base: "open" },
    ar: { perfect: "فتح", imperfect: "يفتح" },
  },
  receive: {
    lemma: "ܩܒܰܠ",
    stem: "pael",
    en: { base: "receive" },
    ar: { perfect: "قبِل", imperfect: "يقبَل" },
  },
  rise: {
    lemma: "ܩܳܡ",
    en: { base: "rise", past: "rose" },
    ar: { perfect: "قام", imperfect: "يقوم" },
  },
  say: {
    lemma: "ܐܶܡܰܪ",
    en: { base: "say", past: "said" },
    ar: { perfect: "قال", imperfect: "يقول" },
  },
  see: {
    lemma: "ܚܙܳܐ",
    en: { base: "see", past: "saw" },
    ar: { perfect: "أبصر", imperfect: "يُبصر" },
  },
  send: {
    lemma: "ܫܰܕܰܪ",
    stem: "pael",
    en: { base: "send", past: "sent" },
    ar: { perfect: "أرسل", imperfect: "يُرسل" },
  },
  worship: {
    lemma: "ܣܓܶܕ",
    en: { base: "worship" },
    ar: { perfect: "سجد", imperfect: "يسجد" },
  },
  write: {
    lemma: "ܟܬܰܒ",
    en: { base: "write", past: "wrote", participle: "written" },
    ar: { perfect: "كتب", imperfect: "يكتب" },
  },
} satisfies Record<string, CourseVerb & VerbTranslation>;

/** The verbs that are shown with the gloss of the lexicon only. */
const GLOSSED_VERBS = {
  add: { lemma: "ܝܣܦ", stem: "aphel" },
  awaken: { lemma: "ܥܳܪ", stem: "aphel" },
  baptize: { lemma: "ܥܡܰܕ", stem: "aphel" },
  beAdded: { lemma: "ܝܣܦ", stem: "ettaphal" },
  beAwakened: { lemma: "ܥܳܪ", stem: "ettaphal" },
  beBaptized: { lemma: "ܥܡܰܕ" },
  beCrucified: { lemma: "ܨܠܰܒ", stem: "ethpeel" },
  beHeard: { lemma: "ܫܡܰܥ", stem: "ethpeel" },
  beLeft: { lemma: "ܫܒܰܩ", stem: "ethpeel" },
  beLifted: { lemma: "ܪܳܡ", stem: "ettaphal" },
  bePlanted: { lemma: "ܢܨܰܒ", stem: "ethpeel" },
  beReceived: { lemma: "ܩܒܰܠ", stem: "ethpaal" },
  beSent: { lemma: "ܫܰܕܰܪ", stem: "ethpaal" },
  beSold: { lemma: "ܙܒܰܢ", stem: "ethpaal" },
  beWritten: { lemma: "ܟܬܰܒ", stem: "ethpeel" },
  believe: { lemma: "ܗܰܝܡܶܢ", stem: "quadriliteral" },
  bring: { lemma: "ܐܶܬܳܐ", stem: "aphel" },
  bringIn: { lemma: "ܥܰܠ", stem: "aphel" },
  bringNear: { lemma: "ܩܪܶܒ", stem: "pael" },
  bringOut: { lemma: "ܢܦܰܩ", stem: "aphel" },
  buy: { lemma: "ܙܒܰܢ" },
  call: { lemma: "ܩܪܳܐ" },
  clothe: { lemma: "ܠܒܶܫ", stem: "aphel" },
  crucify: { lemma: "ܨܠܰܒ" },
  die: { lemma: "ܡܺܝܬ" },
  drawNear: { lemma: "ܩܪܶܒ" },
  fall: { lemma: "ܢܦܰܠ" },
  fear: { lemma: "ܕܚܶܠ" },
  haveMercy: { lemma: "ܪܚܶܡ", stem: "ethpaal" },
  lift: { lemma: "ܪܳܡ", stem: "aphel" },
  makeDisciple: { lemma: "ܬܰܠܡܶܕ", stem: "quadriliteral" },
  makeKnown: { lemma: "ܝܺܕܰܥ", stem: "aphel" },
  praise: { lemma: "ܫܰܒܰܚ", stem: "pael" },
  pray: { lemma: "ܨܠܳܐ", stem: "pael" },
  preach: { lemma: "ܟܪܙ", stem: "aphel" },
  put: { lemma: "ܣܳܡ" },
  raise: { lemma: "ܩܳܡ", stem: "aphel" },
  rejoice: { lemma: "ܚܕܺܝ" },
  sell: { lemma: "ܙܒܰܢ", stem: "pael" },
  sit: { lemma: "ܝܺܬܶܒ" },
  sleep: { lemma: "ܕܡܶܟ" },
  suffer: { lemma: "ܚܰܫ" },
  take: { lemma: "ܢܣܰܒ" },
  teach: { lemma: "ܝܺܠܶܦ", stem: "pael" },
  understand: { lemma: "ܣܟܠ", stem: "ethpaal" },
  want: { lemma: "ܨܒܳܐ" },
  wear: { lemma: "ܠܒܶܫ" },
} satisfies Record<string, CourseVerb>;

export type TranslatedVerbKey = keyof typeof TRANSLATED_VERBS;
export type VerbKey = TranslatedVerbKey | keyof typeof GLOSSED_VERBS;

const VERBS: Record<VerbKey, CourseVerb> = {
  ...TRANSLATED_VERBS,
  ...GLOSSED_VERBS,
};

const MASCULINE_SINGULAR: Parse = {
  gender: "masculine",
  number: "singular",
  state: "absolute",
};

/** The cell by which grammars cite each tense. */
const CITATION_PARSES: Record<Tense, Parse> = {
  perfect: { person: "3ms" },
  imperfect: { person: "3ms" },
  imperative: { person: "2ms" },
  infinitive: { proclitics: ["lamadh"] },
  activeParticiple: MASCULINE_SINGULAR,
  passiveParticiple: MASCULINE_SINGULAR,
};

/** `parse` overrides the features of the citation form of `tense`. */
export function inflectCourseVerb(
  verb: VerbKey,
  tense: Tense,
  parse?: Parse
): InflectedCell {
  const { lemma, stem = "peal" } = VERBS[verb];
  return inflectCell(getEntry(lemma, "verb"), {
    stem,
    tense,
    ...CITATION_PARSES[tense],
    ...parse,
  });
}

export function getVerb(
  verb: VerbKey,
  tense: Tense = "perfect",
  parse?: Parse
): WordForm {
  return inflectCourseVerb(verb, tense, parse).form;
}

export function getPerfect(verb: VerbKey, person: PersonKey): WordForm {
  return getVerb(verb, "perfect", { person });
}

export function getImperfect(
  verb: VerbKey,
  person: PersonKey = "3ms"
): WordForm {
  return getVerb(verb, "imperfect", { person });
}
