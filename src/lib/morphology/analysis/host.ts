import { PERSON_KEYS, type PersonKey } from "@/lib/morphology/parse";
import { extractSkeleton } from "./skeleton";

const SUFFIX_PATTERNS: Record<PersonKey, RegExp> = {
  "3ms": /ܗܝ?$/,
  "3fs": /ܗ$/,
  "2ms": /ܟ$/,
  "2fs": /ܟܝ$/,
  "1cs": /ܝ$/,
  "3mp": /ܗܘܢ$/,
  "3fp": /ܗܝܢ$/,
  "2mp": /ܟܘܢ$/,
  "2fp": /ܟܝܢ$/,
  "1cp": /ܢ$/,
};

const ENCLITIC_PATTERNS: Partial<Record<PersonKey, RegExp>> = {
  "2ms": /ܬ$/,
  "2fs": /ܬܝ$/,
  "1cs": /ܢܐ$/,
  "2mp": /ܬܘܢ$/,
  "2fp": /ܬܝܢ$/,
  "1cp": /ܢܢ$/,
};

/** A word without its proclitics, and the pronouns that its last letters could spell. */
export interface Host {
  enclitics: PersonKey[];
  lastLetter: string;
  letters: string;
  skeleton: string;
  suffixes: PersonKey[];
}

export function createHost(letters: string): Host {
  return {
    letters,
    lastLetter: letters.slice(-1),
    skeleton: extractSkeleton(letters),
    suffixes: PERSON_KEYS.filter((key) => SUFFIX_PATTERNS[key].test(letters)),
    enclitics: PERSON_KEYS.filter((key) =>
      ENCLITIC_PATTERNS[key]?.test(letters)
    ),
  };
}
