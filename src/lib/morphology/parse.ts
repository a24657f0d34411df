/** Person, gender (masculine, feminine, common) and number, in textbook order. */
export const PERSON_KEYS = [
  "3ms",
  "3fs",
  "2ms",
  "2fs",
  "1cs",
  "3mp",
  "3fp",
  "2mp",
  "2fp",
  "1cp",
] as const;

export const GENDERS = ["masculine", "feminine"] as const;
export const NUMBERS = ["singular", "plural"] as const;
export const STATES = ["emphatic", "absolute", "construct"] as const;
export const PROCLITICS = ["waw", "dalath", "beth", "lamadh"] as const;

export type PersonKey = (typeof PERSON_KEYS)[number];
export type Gender = (typeof GENDERS)[number];
export type GrammaticalNumber = (typeof NUMBERS)[number];
export type State = (typeof STATES)[number];
export type Proclitic = (typeof PROCLITICS)[number];

export type VerbStem =
  | "peal"
  | "ethpeel"
  | "pael"
  | "ethpaal"
  | "aphel"
  | "ettaphal"
  | "quadriliteral"
  | "ethQuadriliteral";

export type Tense =
  | "perfect"
  | "imperfect"
  | "imperative"
  | "infinitive"
  | "activeParticiple"
  | "passiveParticiple";

/** The grammatical features of one word form. An uninflected word has none. */
export interface Parse {
  /** A subject pronoun written as one word with a participle or adjective. */
  enclitic?: PersonKey;
  /** Set on nouns, adjectives, numerals, demonstratives and participles. */
  gender?: Gender;
  number?: GrammaticalNumber;
  /** Set on finite verbs and personal pronouns. */
  person?: PersonKey;
  /** In reading order. */
  proclitics?: Proclitic[];
  state?: State;
  stem?: VerbStem;
  /** A possessive, prepositional or object suffix. */
  suffix?: PersonKey;
  tense?: Tense;
}

const ETH_STEMS: VerbStem[] = [
  "ethpeel",
  "ethpaal",
  "ettaphal",
  "ethQuadriliteral",
];

export function isEthStem(stem: VerbStem): boolean {
  return ETH_STEMS.includes(stem);
}
