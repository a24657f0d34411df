import type { PersonKey } from "@/lib/morphology/parse";
import type { BaseName, Termination } from "@/lib/morphology/verb/bases";
import type { FiniteTense } from "./endings";
import {
  AFTER_CONSONANT,
  AFTER_IMPERATIVE,
  AFTER_IMPERFECT,
  AFTER_IMPERFECT_NUN,
  AFTER_INFINITIVE_TAW,
  AFTER_PERFECT_IN_A,
  AFTER_TAW,
  HEAVY_SUFFIXES,
  type ObjectSuffixSet,
  WITH_A,
  WITH_E,
  WITH_I,
  WITH_U,
} from "./object-suffixes";

/** The base and ending that a verb has before the suffixes of one set. */
export type SuffixHost = [
  base: BaseName,
  ending: string,
  suffixes: ObjectSuffixSet,
];

/** Keyed by the person of the subject. */
type PersonHosts = Partial<Record<PersonKey, SuffixHost[]>>;

/** ܩܰܛܠܶܗ */
const PERFECT: PersonHosts = {
  "3ms": [
    ["beforeSuffix", "ـ", AFTER_CONSONANT],
    ["full", "ـ", HEAVY_SUFFIXES],
  ],
  "3fs": [
    ["full", "ـܬ", AFTER_CONSONANT],
    ["beforeVowel", "ـܰܬ", HEAVY_SUFFIXES],
  ],
  "2ms": [["full", "ـܬ", WITH_A]],
  "2fs": [["full", "ـܬ", WITH_I]],
  "1cs": [["full", "ـܬ", AFTER_TAW]],
  "3mp": [["beforeSuffix", "ـ", WITH_U]],
  "3fp": [["beforeSuffix", "ـ̈", WITH_A]],
  "2mp": [["full", "ـܬܽܘܢ", WITH_A]],
  "2fp": [["full", "ـܬܶܝܢ", WITH_A]],
  "1cp": [["full", "ـܢ", WITH_A]],
};

/** ܓܠܳܝܗ̱ܝ */
const PERFECT_IN_A: PersonHosts = {
  "3ms": [["truncated", "ـ", AFTER_PERFECT_IN_A]],
  "3fs": [["truncated", "ـܳܬ", AFTER_TAW]],
  "2ms": [["truncated", "ـܰܝܬ", WITH_A]],
  "2fs": [["truncated", "ـܰܝܬ", WITH_I]],
  "1cs": [["truncated", "ـܺܝܬ", AFTER_TAW]],
  "3mp": [["truncated", "ـܰܐ", WITH_U]],
  "3fp": [["truncated", "ـܰܝ̈", WITH_A]],
  "2mp": [["truncated", "ـܰܝܬܽܘܢ", WITH_A]],
  "2fp": [["truncated", "ـܰܝܬܶܝܢ", WITH_A]],
  "1cp": [["truncated", "ـܰܝܢ", WITH_A]],
};

/** ܓܰܠܝܶܗ */
const PERFECT_IN_I: PersonHosts = {
  ...PERFECT,
  "3fs": [["beforeVowel", "ـܰܬ", AFTER_TAW]],
};

const IMPERFECT_WITHOUT_ENDING: SuffixHost[] = [
  ["beforeVowel", "ـ", AFTER_IMPERFECT],
  ["full", "ـ", HEAVY_SUFFIXES],
];

/** ܢܶܩܛܠܺܝܘܗ̱ܝ. In a prohibition the 2ms may take the suffixes of the imperative. */
const IMPERFECT: PersonHosts = {
  "3ms": IMPERFECT_WITHOUT_ENDING,
  "3fs": IMPERFECT_WITHOUT_ENDING,
  "2ms": [...IMPERFECT_WITHOUT_ENDING, ["full", "ـ", AFTER_IMPERATIVE]],
  "2fs": [["beforeVowel", "ـܺܝܢ", AFTER_IMPERFECT_NUN]],
  "1cs": IMPERFECT_WITHOUT_ENDING,
  "3mp": [["beforeVowel", "ـܽܘܢ", AFTER_IMPERFECT_NUN]],
  "3fp": [["beforeVowel", "ـ̈ܳܢ", AFTER_IMPERFECT_NUN]],
  "2mp": [["beforeVowel", "ـܽܘܢ", AFTER_IMPERFECT_NUN]],
  "2fp": [["beforeVowel", "ـ̈ܳܢ", AFTER_IMPERFECT_NUN]],
  "1cp": IMPERFECT_WITHOUT_ENDING,
};

/** ܢܶܓܠܶܝܘܗ̱ܝ */
const IMPERFECT_IN_E: PersonHosts = {
  ...IMPERFECT,
  "3ms": [["truncated", "ـ", WITH_E]],
  "3fs": [["truncated", "ـ", WITH_E]],
  "2ms": [["truncated", "ـ", WITH_E]],
  "2fs": [["truncated", "ـܶܝܢ", AFTER_IMPERFECT_NUN]],
  "1cs": [["truncated", "ـ", WITH_E]],
  "3mp": [["truncated", "ـܽܘܢ", AFTER_IMPERFECT_NUN]],
  "2mp": [["truncated", "ـܽܘܢ", AFTER_IMPERFECT_NUN]],
  "1cp": [["truncated", "ـ", WITH_E]],
};

/** ܩܛܽܘܠܳܝܗ̱ܝ */
const IMPERATIVE: PersonHosts = {
  "2ms": [["full", "ـ", AFTER_IMPERATIVE]],
  "2fs": [["full", "ـ", WITH_I]],
  "2mp": [
    ["beforeSuffix", "ـ", WITH_U],
    ["beforeSuffix", "ـܽܘܢ", WITH_A],
  ],
  "2fp": [["beforeVowel", "ـ̈", WITH_A]],
};

/** ܓܠܺܝܘܗ̱ܝ */
const IMPERATIVE_IN_I: PersonHosts = {
  "2ms": [["truncated", "ـ", WITH_I]],
  "2fs": [["truncated", "ـܳܐ", WITH_I]],
  "2mp": [["truncated", "ـܰܐ", WITH_U]],
  "2fp": [["truncated", "ـܳܝ̈ܶܢ", WITH_A]],
};

/** ܓܰܠܳܝܗ̱ܝ */
const IMPERATIVE_IN_A: PersonHosts = {
  ...IMPERATIVE_IN_I,
  "2ms": [["truncated", "ـ", WITH_A]],
};

export const PERSON_HOSTS: Record<
  FiniteTense,
  Partial<Record<Termination, PersonHosts>>
> = {
  perfect: { consonant: PERFECT, a: PERFECT_IN_A, i: PERFECT_IN_I },
  imperfect: { consonant: IMPERFECT, e: IMPERFECT_IN_E },
  imperative: { consonant: IMPERATIVE, a: IMPERATIVE_IN_A, i: IMPERATIVE_IN_I },
};

/** ܡܶܩܛܠܶܗ, ܡܶܓܠܝܶܗ and ܡܩܰܛܳܠܽܘܬܶܗ */
export const INFINITIVE_HOSTS: Partial<Record<Termination, SuffixHost[]>> = {
  consonant: [
    ["beforeVowel", "ـ", AFTER_CONSONANT],
    ["full", "ـ", HEAVY_SUFFIXES],
  ],
  a: [
    ["beforeVowel", "ـ", AFTER_CONSONANT],
    ["truncated", "ـܳ", HEAVY_SUFFIXES],
  ],
  u: [["full", "ـܬ", AFTER_INFINITIVE_TAW]],
};
