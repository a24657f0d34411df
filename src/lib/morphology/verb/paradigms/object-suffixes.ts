import type { PersonKey } from "@/lib/morphology/parse";

/**
 * The object suffixes with their linking vowels. No set has a third person
 * plural: "them" is the separate word ܐܶܢܽܘܢ or ܐܶܢܶܝܢ.
 */
export type ObjectSuffixSet = Partial<Record<PersonKey, string[]>>;

export const AFTER_CONSONANT: ObjectSuffixSet = {
  "3ms": ["ـܶܗ"],
  "3fs": ["ـܳܗ̇"],
  "2ms": ["ـܳܟ"],
  "2fs": ["ـܶܟܝ"],
  "1cs": ["ـܰܢܝ"],
  "1cp": ["ـܰܢ"],
};

/** These take no linking vowel after a consonant, so the verb keeps its own vowels. */
export const HEAVY_SUFFIXES: ObjectSuffixSet = {
  "2mp": ["ـܟܽܘܢ"],
  "2fp": ["ـܟܶܝܢ"],
};

export const AFTER_TAW: ObjectSuffixSet = {
  ...AFTER_CONSONANT,
  ...HEAVY_SUFFIXES,
};

/** This infinitive is a noun in form, and may take the possessive suffix for "me". */
export const AFTER_INFINITIVE_TAW: ObjectSuffixSet = {
  ...AFTER_TAW,
  "1cs": ["ـܰܢܝ", "ـܝ"],
};

export const WITH_A: ObjectSuffixSet = {
  "3ms": ["ـܳܝܗ̱ܝ"],
  "3fs": ["ـܳܗ̇"],
  "2ms": ["ـܳܟ"],
  "2fs": ["ـܶܟܝ"],
  "1cs": ["ـܳܢܝ"],
  "2mp": ["ـܳܟܽܘܢ"],
  "2fp": ["ـܳܟܶܝܢ"],
  "1cp": ["ـܳܢ"],
};

/** Follows only second-person verbs, so it has no second-person suffix. */
export const WITH_I: ObjectSuffixSet = {
  "3ms": ["ـܺܝܘܗ̱ܝ"],
  "3fs": ["ـܺܝܗ̇"],
  "1cs": ["ـܺܝܢܝ"],
  "1cp": ["ـܺܝܢ"],
};

export const WITH_U: ObjectSuffixSet = {
  "3ms": ["ـܽܘܗ̱ܝ"],
  "3fs": ["ـܽܘܗ̇"],
  "2ms": ["ـܽܘܟ"],
  "2fs": ["ـܽܘܟܝ"],
  "1cs": ["ـܽܘܢܝ"],
  "2mp": ["ـܽܘܟܽܘܢ"],
  "2fp": ["ـܽܘܟܶܝܢ"],
  "1cp": ["ـܽܘܢ"],
};

export const WITH_E: ObjectSuffixSet = {
  "3ms": ["ـܶܝܘܗ̱ܝ"],
  "3fs": ["ـܶܝܗ̇"],
  "2ms": ["ـܶܝܟ"],
  "2fs": ["ـܶܝܟܝ"],
  "1cs": ["ـܶܝܢܝ"],
  "2mp": ["ـܶܝܟܽܘܢ"],
  "2fp": ["ـܶܝܟܶܝܢ"],
  "1cp": ["ـܶܝܢ"],
};

export const AFTER_PERFECT_IN_A: ObjectSuffixSet = {
  ...WITH_A,
  "2fs": ["ـܳܟܝ"],
};

export const AFTER_IMPERFECT: ObjectSuffixSet = {
  ...AFTER_CONSONANT,
  "3ms": ["ـܺܝܘܗ̱ܝ", "ـܶܗ"],
  "3fs": ["ـܺܝܗ̇"],
};

export const AFTER_IMPERFECT_NUN: ObjectSuffixSet = {
  ...WITH_A,
  "3ms": ["ـܳܝܗ̱ܝ", "ـܶܗ"],
};

export const AFTER_IMPERATIVE: ObjectSuffixSet = {
  "3ms": ["ـܳܝܗ̱ܝ"],
  "3fs": ["ـܶܝܗ̇"],
  "1cs": ["ـܰܝܢܝ"],
  "1cp": ["ـܰܝܢ"],
};
