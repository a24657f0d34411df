import type { Tense, VerbStem } from "@/lib/morphology/parse";
import { buildPrincipalParts } from "./principal-parts";
import { reduceFinalVowel } from "./sound-rules";
import type { PrincipalPartWithBases, VerbEntry } from "./types";

/** The last sound of a principal part, which selects its table of endings. */
export type Termination = "consonant" | "a" | "e" | "i" | "u" | "ay";

/** The shapes that one principal part takes before its endings. */
export interface Bases {
  /** ܩܰܛܠ in ܩܰܛܠܶܗ */
  beforeSuffix: string;
  /** ܩܶܛܠ in ܩܶܛܠܰܬ, and ܓܰܠܝ in ܓܰܠܝܰܬ */
  beforeVowel: string;
  /** ܩܛܰܠ in ܩܛܰܠܬ */
  full: string;
  termination: Termination;
  /** Without the final vowel of a third-weak form: ܓܠ in ܓܠܰܝܬ */
  truncated: string;
}

export type BaseName = Exclude<keyof Bases, "termination">;

type BasesByStem = Partial<Record<VerbStem, Partial<Record<Tense, Bases[]>>>>;

const VOWEL_TERMINATIONS = new Map<string, Termination>([
  ["\u0733ܐ", "a"],
  ["\u0736ܐ", "e"],
  ["\u073Aܝ", "i"],
  ["\u073Dܘ", "u"],
  ["\u0730ܝ", "ay"],
]);

const basesCache = new WeakMap<VerbEntry, BasesByStem>();

function deriveBases(part: PrincipalPartWithBases): Bases {
  const { full } = part;
  const termination = VOWEL_TERMINATIONS.get(full.slice(-2)) ?? "consonant";
  const endsInConsonant = termination === "consonant";
  const truncated = endsInConsonant ? full : full.slice(0, -2);
  const beforeVowel =
    part.beforeVowel ??
    (endsInConsonant ? reduceFinalVowel(full) : `${truncated}ܝ`);
  const beforeSuffix = part.beforeSuffix ?? beforeVowel;
  return { full, truncated, beforeVowel, beforeSuffix, termination };
}

/** Returns the bases of the textbook form and then of each variant. Memoized. */
export function getBases(
  entry: VerbEntry,
  stem: VerbStem,
  tense: Tense
): Bases[] {
  let basesByStem = basesCache.get(entry);
  if (!basesByStem) {
    basesByStem = {};
    basesCache.set(entry, basesByStem);
  }
  basesByStem[stem] ??= {};
  const basesByTense = basesByStem[stem];
  basesByTense[tense] ??= buildPrincipalParts(entry, stem, tense).map(
    deriveBases
  );
  return basesByTense[tense];
}
