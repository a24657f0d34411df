import type { Gender, PersonKey, State } from "@/lib/morphology/parse";

// In every ending, the tatweel (ـ) stands for the last consonant of the stem.

type StateEndings = Record<State, string>;

interface SingularEndings extends StateEndings {
  /** The regular emphatic plural. */
  plural: string;
}

export type SingularClass =
  | "basic"
  | "feminineTa"
  | "feminineUta"
  | "feminineIta";

export const SINGULAR_ENDINGS: Record<SingularClass, SingularEndings> = {
  // ܟܬܳܒܳܐ
  basic: {
    emphatic: "ـܳܐ",
    absolute: "ـ",
    construct: "ـ",
    plural: "ـ̈ܶܐ",
  },
  // ܡܰܠܟܬܳܐ
  feminineTa: {
    emphatic: "ـܬܳܐ",
    absolute: "ـܳܐ",
    construct: "ـܰܬ",
    plural: "ـ̈ܳܬܳܐ",
  },
  // ܡܰܠܟܽܘܬܳܐ
  feminineUta: {
    emphatic: "ـܽܘܬܳܐ",
    absolute: "ـܽܘ",
    construct: "ـܽܘܬ",
    plural: "ـܘ̈ܳܬܳܐ",
  },
  // ܬܰܘܕܺܝܬܳܐ
  feminineIta: {
    emphatic: "ـܺܝܬܳܐ",
    absolute: "ـܺܝ",
    construct: "ـܺܝܬ",
    plural: "ـܝ̈ܳܬܳܐ",
  },
};

export const PLURAL_CLASSES = ["basic", "finalWeak", "feminine"] as const;

export const PLURAL_ENDINGS: Record<
  (typeof PLURAL_CLASSES)[number],
  StateEndings
> = {
  // ܡܰܠܟ̈ܶܐ
  basic: {
    emphatic: "ـ̈ܶܐ",
    absolute: "ـܺܝ̈ܢ",
    construct: "ـܰܝ̈",
  },
  // ܩܫܰܝ̈ܳܐ
  finalWeak: {
    emphatic: "ـܰܝ̈ܳܐ",
    absolute: "ـܶܝ̈ܢ",
    construct: "ـܰܝ̈",
  },
  // ܡܰܠܟ̈ܳܬܳܐ
  feminine: {
    emphatic: "ـ̈ܳܬܳܐ",
    absolute: "ـ̈ܳܢ",
    construct: "ـ̈ܳܬ",
  },
};

export type SuffixSet = "singular" | "plural";

export const PRONOMINAL_SUFFIXES: Record<
  SuffixSet,
  Record<PersonKey, string>
> = {
  // On singular nouns and on plurals in -ātā.
  singular: {
    "3ms": "ـܶܗ",
    "3fs": "ـܳܗ̇",
    "2ms": "ـܳܟ",
    "2fs": "ـܶܟܝ",
    "1cs": "ـܝ",
    "3mp": "ـܗܽܘܢ",
    "3fp": "ـܗܶܝܢ",
    "2mp": "ـܟܽܘܢ",
    "2fp": "ـܟܶܝܢ",
    "1cp": "ـܰܢ",
  },
  // On plurals in -ē and -ayyā.
  plural: {
    "3ms": "ـܰܘ̈ܗ̱ܝ",
    "3fs": "ـܶܝ̈ܗ̇",
    "2ms": "ـܰܝ̈ܟ",
    "2fs": "ـܰܝ̈ܟܝ",
    "1cs": "ـܰܝ̈",
    "3mp": "ـܰܝ̈ܗܽܘܢ",
    "3fp": "ـܰܝ̈ܗܶܝܢ",
    "2mp": "ـܰܝ̈ܟܽܘܢ",
    "2fp": "ـܰܝ̈ܟܶܝܢ",
    "1cp": "ـܰܝ̈ܢ",
  },
};

/** An absolute adjective and its subject pronoun, written as one word. */
export const ENCLITIC_ENDINGS: Record<
  Gender,
  Partial<Record<PersonKey, string>>
> = {
  masculine: {
    "2ms": "ـܰܬ",
    "1cs": "ـܢܳܐ",
    "2mp": "ـܺܝܬܽܘܢ",
    "1cp": "ـܺܝܢܰܢ",
  },
  feminine: {
    "2fs": "ـܳܬܝ",
    "1cs": "ـܳܢܳܐ",
    "2fp": "ـ̈ܳܬܶܝܢ",
    "1cp": "ـ̈ܳܢܰܢ",
  },
};

/** Adjectives in -ānā, such as ܡܪܰܚܡܳܢܳܐ, insert yudh in the feminine. */
export const AGENT_ENDINGS = {
  emphatic: "ـܳܢܳܐ",
  feminine: "ـܳܢܺܝܬܳܐ",
  femininePlural: "ـܳܢܝ̈ܳܬܳܐ",
};

/** Adjectives with a weak last radical build these on the absolute: ܩܫܶܐ, ܩܫܰܝ̈ܳܐ, ܩܫܺܝܬܳܐ. */
export const FINAL_WEAK_ENDINGS = {
  absolute: "ـܶܐ",
  plural: "ـܰܝ̈ܳܐ",
  feminine: "ـܺܝܬܳܐ",
};
