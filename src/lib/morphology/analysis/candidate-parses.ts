import type { LexiconEntry } from "@/lib/morphology/entry";
import { listPossibleParses } from "@/lib/morphology/nominal/parses";
import {
  type Parse,
  PERSON_KEYS,
  type PersonKey,
} from "@/lib/morphology/parse";
import { listVerbParses } from "@/lib/morphology/verb/parses";
import type { VerbEntry } from "@/lib/morphology/verb/types";

// These filters only save calls to the inflectors, which decide every match. A
// test analyzes generated forms, and fails if a filter rejects a real one.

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
  letters: string;
  suffixes: PersonKey[];
}

export function createHost(letters: string): Host {
  return {
    letters,
    suffixes: PERSON_KEYS.filter((key) => SUFFIX_PATTERNS[key].test(letters)),
    enclitics: PERSON_KEYS.filter((key) =>
      ENCLITIC_PATTERNS[key]?.test(letters)
    ),
  };
}

function getImperfectPrefix(person: PersonKey | undefined): string {
  if (person === "1cs") {
    return "ܐ";
  }
  return person === "3fs" || person?.startsWith("2") ? "ܬ" : "ܢ";
}

function canStartWith(
  { stem, tense, person }: Parse,
  initial: string
): boolean {
  if (tense === "imperfect") {
    return initial === getImperfectPrefix(person);
  }
  if (tense === "perfect" || tense === "imperative") {
    return (
      initial === "ܐ" ||
      stem === "peal" ||
      stem === "pael" ||
      stem === "quadriliteral"
    );
  }
  return initial === "ܡ" || (stem === "peal" && tense !== "infinitive");
}

function listVerbCandidates(entry: VerbEntry, host: Host): Parse[] {
  const initial = host.letters.charAt(0);
  const parses: Parse[] = [];
  for (const parse of listVerbParses(entry)) {
    const isRegular = !(parse.stem && entry.irregularParts?.[parse.stem]);
    if (isRegular && !canStartWith(parse, initial)) {
      continue;
    }
    parses.push(parse);
    for (const suffix of parse.state ? [] : host.suffixes) {
      parses.push({ ...parse, suffix });
    }
    for (const enclitic of parse.state === "absolute" ? host.enclitics : []) {
      parses.push({ ...parse, enclitic });
    }
  }
  return parses;
}

/** A superset of the parses in which `entry` is spelt like `host`. Inflects nothing. */
export function listCandidateParses(entry: LexiconEntry, host: Host): Parse[] {
  if (entry.partOfSpeech === "verb") {
    return listVerbCandidates(entry, host);
  }
  if (entry.partOfSpeech === "pronoun") {
    return listPossibleParses(entry);
  }
  return listPossibleParses(entry).filter(
    ({ suffix, enclitic }) =>
      (!suffix || host.suffixes.includes(suffix)) &&
      (!enclitic || host.enclitics.includes(enclitic))
  );
}
