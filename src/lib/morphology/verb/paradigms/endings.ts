import type { PersonKey } from "@/lib/morphology/parse";
import type { BaseName, Termination } from "@/lib/morphology/verb/bases";

/** A base and what follows it. The tatweel in `text` stands for the base. */
export type Ending = [base: BaseName, text: string];

/** The textbook ending of each person, and then its variants. */
type PersonEndings = Partial<Record<PersonKey, Ending[]>>;

/** ܩܛܰܠ */
const PERFECT: PersonEndings = {
  "3ms": [["full", "ـ"]],
  "3fs": [["beforeVowel", "ـܰܬ"]],
  "2ms": [["full", "ـܬ"]],
  "2fs": [["full", "ـܬܝ"]],
  "1cs": [["beforeVowel", "ـܶܬ"]],
  "3mp": [
    ["full", "ـܘ"],
    ["full", "ـܽܘܢ"],
  ],
  "3fp": [
    ["full", "ـܝ̈"],
    ["full", "ـ"],
    ["full", "ـܶܝ̈ܢ"],
  ],
  "2mp": [["full", "ـܬܽܘܢ"]],
  "2fp": [
    ["full", "ـܬܶܝ̈ܢ"],
    ["full", "ـܬܶܝܢ"],
  ],
  "1cp": [
    ["full", "ـܢ"],
    ["full", "ـܢܰܢ"],
  ],
};

/** ܓܠܳܐ */
const PERFECT_IN_A: PersonEndings = {
  "3ms": [["full", "ـ"]],
  "3fs": [["truncated", "ـܳܬ"]],
  "2ms": [["truncated", "ـܰܝܬ"]],
  "2fs": [["truncated", "ـܰܝܬܝ"]],
  "1cs": [["truncated", "ـܺܝܬ"]],
  "3mp": [
    ["truncated", "ـܰܘ"],
    ["truncated", "ـܰܐܽܘܢ"],
  ],
  "3fp": [
    ["truncated", "ـܰܝ̈"],
    ["truncated", "ـܰܝܶܝ̈ܢ"],
  ],
  "2mp": [["truncated", "ـܰܝܬܽܘܢ"]],
  "2fp": [
    ["truncated", "ـܰܝܬܶܝ̈ܢ"],
    ["truncated", "ـܰܝܬܶܝܢ"],
  ],
  "1cp": [
    ["truncated", "ـܰܝܢ"],
    ["truncated", "ـܰܝܢܰܢ"],
  ],
};

/** ܓܰܠܺܝ */
const PERFECT_IN_I: PersonEndings = {
  ...PERFECT,
  "1cs": [["full", "ـܬ"]],
  "3mp": [["full", "ـܘ"]],
  "3fp": [
    ["truncated", "ـܺܝ̈"],
    ["full", "ـ"],
  ],
};

/** ܢܶܩܛܽܘܠ */
const IMPERFECT: PersonEndings = {
  "3ms": [["full", "ـ"]],
  "3fs": [
    ["full", "ـ"],
    ["full", "ـܝ"],
  ],
  "2ms": [["full", "ـ"]],
  "2fs": [["beforeVowel", "ـܺܝܢ"]],
  "1cs": [["full", "ـ"]],
  "3mp": [["beforeVowel", "ـܽܘܢ"]],
  "3fp": [["beforeVowel", "ـ̈ܳܢ"]],
  "2mp": [["beforeVowel", "ـܽܘܢ"]],
  "2fp": [["beforeVowel", "ـ̈ܳܢ"]],
  "1cp": [["full", "ـ"]],
};

/** ܢܶܓܠܶܐ */
const IMPERFECT_IN_E: PersonEndings = {
  ...IMPERFECT,
  "3fs": [["full", "ـ"]],
  "2fs": [["truncated", "ـܶܝܢ"]],
  "3mp": [["truncated", "ـܽܘܢ"]],
  "2mp": [["truncated", "ـܽܘܢ"]],
};

/** ܩܛܽܘܠ */
const IMPERATIVE: PersonEndings = {
  "2ms": [["full", "ـ"]],
  "2fs": [["full", "ـܝ"]],
  "2mp": [
    ["full", "ـܘ"],
    ["full", "ـܽܘܢ"],
  ],
  "2fp": [
    ["full", "ـܶܝ̈ܢ"],
    ["full", "ـܝ̈"],
  ],
};

/** ܓܠܺܝ and ܓܰܠܳܐ */
const WEAK_IMPERATIVE: PersonEndings = {
  "2ms": [["full", "ـ"]],
  "2fs": [["truncated", "ـܳܝ"]],
  "2mp": [
    ["truncated", "ـܰܘ"],
    ["truncated", "ـܰܐܽܘܢ"],
  ],
  "2fp": [["truncated", "ـܳܝܶܝ̈ܢ"]],
};

/** ܐܶܬܓܠܰܝ, which is also vocalized ܐܶܬܓܰܠܝ */
const IMPERATIVE_IN_AY: PersonEndings = {
  ...WEAK_IMPERATIVE,
  "2ms": [
    ["full", "ـ"],
    ["beforeVowel", "ـ"],
  ],
};

export type FiniteTense = "perfect" | "imperfect" | "imperative";

export const PERSON_ENDINGS: Record<
  FiniteTense,
  Partial<Record<Termination, PersonEndings>>
> = {
  perfect: { consonant: PERFECT, a: PERFECT_IN_A, i: PERFECT_IN_I },
  imperfect: { consonant: IMPERFECT, e: IMPERFECT_IN_E },
  imperative: {
    consonant: IMPERATIVE,
    a: WEAK_IMPERATIVE,
    i: WEAK_IMPERATIVE,
    ay: IMPERATIVE_IN_AY,
  },
};

export const IMPERFECT_PREFIXES: Record<PersonKey, string> = {
  "3ms": "ܢ",
  "3fs": "ܬ",
  "2ms": "ܬ",
  "2fs": "ܬ",
  "1cs": "ܐ",
  "3mp": "ܢ",
  "3fp": "ܢ",
  "2mp": "ܬ",
  "2fp": "ܬ",
  "1cp": "ܢ",
};
