import type { PersonKey } from "@/lib/morphology/parse";

export type ClauseTense =
  | "perfect"
  | "imperfect"
  | "imperative"
  | "prohibition"
  | "present"
  | "pastContinuous"
  | "pluperfect";

/** A verb with its pronoun subject and, optionally, its pronoun object. */
export interface Clause {
  object?: PersonKey;
  person: PersonKey;
  tense: ClauseTense;
}

/** Only the first word inflects: "go out", "be killed". */
export interface EnglishVerb {
  base: string;
  /** Defaults to `past`. */
  participle?: string;
  /** Defaults to `base` with -ed. */
  past?: string;
}

/**
 * Third-person masculine singular forms without the final vowel. The verb is
 * sound, hollow (قال) or defective like بنى يبني, and its last radical is not a
 * hamza. Commands and objects need a sound verb.
 */
export interface ArabicVerb {
  /** Defaults to `imperfect` with an alif in place of its prefix. */
  imperative?: string;
  imperfect: string;
  perfect: string;
}

export interface VerbTranslation {
  ar: ArabicVerb;
  en: EnglishVerb;
}
