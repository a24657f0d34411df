import type { Parse, PersonKey, Tense, VerbStem } from "@/lib/morphology/parse";
import { isCombiningMark, PTHAHA, RBASA } from "@/lib/syriac/characters";
import { type Bases, getBases } from "./bases";
import {
  type Ending,
  type FiniteTense,
  IMPERFECT_PREFIXES,
  PERSON_ENDINGS,
} from "./paradigms/endings";
import { PARTICIPLE_ENDINGS } from "./paradigms/participle-endings";
import {
  INFINITIVE_HOSTS,
  PERSON_HOSTS,
  type SuffixHost,
} from "./paradigms/suffix-hosts";
import { joinEnding } from "./sound-rules";
import type { VerbEntry } from "./types";

function attachEndings(bases: Bases, endings: Ending[] = []): string[] {
  return endings.map(([baseName, ending]) =>
    joinEnding(bases[baseName], ending)
  );
}

function attachSuffix(
  bases: Bases,
  suffix: PersonKey,
  hosts: SuffixHost[] = []
): string[] {
  const forms: string[] = [];
  for (const [baseName, ending, suffixes] of hosts) {
    for (const suffixText of suffixes[suffix] ?? []) {
      forms.push(joinEnding(bases[baseName], joinEnding(ending, suffixText)));
    }
  }
  return forms;
}

/** Replaces the nun that every imperfect base starts with by the prefix of `person`. */
function replacePrefix(
  form: string,
  stem: VerbStem,
  person: PersonKey
): string {
  const prefix = IMPERFECT_PREFIXES[person];
  if (person !== "1cs") {
    return prefix + form.slice(1);
  }
  // Alaph cannot stand without a vowel: ܐܶܩܽܘܡ, and in the Aphel ܐܰܩܺܝܡ.
  if (!isCombiningMark(form.charAt(1))) {
    return prefix + (stem === "aphel" ? PTHAHA : RBASA) + form.slice(1);
  }
  // The prefix and a radical alaph are written as one letter: ܐܺܡܰܪ.
  return prefix + form.charAt(1) + form.slice(form[2] === prefix ? 3 : 2);
}

function inflectFinite(
  bases: Bases,
  stem: VerbStem,
  tense: FiniteTense,
  { enclitic, person, suffix }: Parse
): string[] {
  // A first or second person cannot be its own object.
  const isReflexive = suffix?.[0] === person?.[0] && !person?.startsWith("3");
  if (!person || enclitic || isReflexive) {
    return [];
  }
  const forms = suffix
    ? attachSuffix(
        bases,
        suffix,
        PERSON_HOSTS[tense][bases.termination]?.[person]
      )
    : attachEndings(bases, PERSON_ENDINGS[tense][bases.termination]?.[person]);
  return tense === "imperfect"
    ? forms.map((form) => replacePrefix(form, stem, person))
    : forms;
}

function inflectInfinitive(
  bases: Bases,
  { enclitic, suffix }: Parse
): string[] {
  if (enclitic) {
    return [];
  }
  return suffix
    ? attachSuffix(bases, suffix, INFINITIVE_HOSTS[bases.termination])
    : [bases.full];
}

function inflectParticiple(
  bases: Bases,
  { enclitic, gender, number, state = "absolute", suffix }: Parse
): string[] {
  if (!(gender && number) || suffix || (enclitic && state !== "absolute")) {
    return [];
  }
  const cells = PARTICIPLE_ENDINGS[bases.termination]?.[gender][number];
  return attachEndings(bases, cells?.[enclitic ?? state]);
}

function inflectBases(
  bases: Bases,
  stem: VerbStem,
  tense: Tense,
  parse: Parse
): string[] {
  if (tense === "infinitive") {
    return inflectInfinitive(bases, parse);
  }
  if (tense === "activeParticiple" || tense === "passiveParticiple") {
    return inflectParticiple(bases, parse);
  }
  return inflectFinite(bases, stem, tense, parse);
}

function findIrregularForms(
  entry: VerbEntry,
  parse: Parse
): string[] | undefined {
  if (parse.suffix || parse.enclitic) {
    return;
  }
  return entry.irregularForms?.find(
    ({ stem, tense, person }) =>
      stem === parse.stem && tense === parse.tense && person === parse.person
  )?.forms;
}

/**
 * Returns the vocalized textbook form of `parse` and then its variants, or []
 * where `entry` has no such form. Ignores `parse.proclitics`, so an infinitive
 * has no lamadh.
 */
export function inflectVerb(entry: VerbEntry, parse: Parse): string[] {
  const { stem, tense } = parse;
  if (!(stem && tense && entry.stems.includes(stem))) {
    return [];
  }
  const irregularForms = findIrregularForms(entry, parse);
  if (irregularForms) {
    return [...irregularForms];
  }
  const forms: string[] = [];
  for (const bases of getBases(entry, stem, tense)) {
    for (const form of inflectBases(bases, stem, tense, parse)) {
      if (!forms.includes(form)) {
        forms.push(form);
      }
    }
  }
  return forms;
}
