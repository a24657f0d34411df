import type { LexiconEntry } from "@/lib/morphology/entry";
import { getVerbClass } from "@/lib/morphology/verb/verb-class";
import { stripCombiningMarks } from "@/lib/syriac/characters";
import { buildComparisonKey } from "./comparison-key";
import type { ReferenceLexeme, Verdict } from "./types";

/** The lexemes that Sedra spells like each entry's lemma. */
export type Reference = Map<LexiconEntry, ReferenceLexeme[]>;

function listKeys({ vocalizedHeadword, forms }: ReferenceLexeme): string[] {
  const keys = forms.map((form) =>
    buildComparisonKey(form.text, form.procliticCount)
  );
  return vocalizedHeadword
    ? [buildComparisonKey(vocalizedHeadword), ...keys]
    : keys;
}

function hasLemma(lexeme: ReferenceLexeme, { lemma }: LexiconEntry): boolean {
  // A verb without a Peal is filed under its unvocalized root.
  return (
    lemma === lexeme.headword ||
    listKeys(lexeme).includes(buildComparisonKey(lemma))
  );
}

function groupLexemes(
  lexemes: ReferenceLexeme[],
  listGroupKeys: (lexeme: ReferenceLexeme) => string[]
): Map<string, ReferenceLexeme[]> {
  const groups = new Map<string, ReferenceLexeme[]>();
  for (const lexeme of lexemes) {
    for (const key of new Set(listGroupKeys(lexeme))) {
      groups.set(key, [...(groups.get(key) ?? []), lexeme]);
    }
  }
  return groups;
}

/** Sedra files some hollow verbs under their root, and the others under their perfect. */
function listHeadwords(entry: LexiconEntry): string[] {
  const letters = stripCombiningMarks(entry.lemma);
  return entry.partOfSpeech === "verb" && getVerbClass(entry) === "hollow"
    ? [letters, entry.root]
    : [letters];
}

/**
 * Pairs each entry with the lexemes that have its lemma as a form, preferring
 * those whose headword it is. Failing both, the headword's letters alone decide.
 */
export function buildReference(
  entries: LexiconEntry[],
  lexemes: ReferenceLexeme[]
): Reference {
  const byHeadword = groupLexemes(lexemes, ({ headword }) => [headword]);
  const byFormKey = groupLexemes(lexemes, listKeys);
  const reference: Reference = new Map();
  for (const entry of entries) {
    const isVerb = entry.partOfSpeech === "verb";
    const isSameKind = (lexeme: ReferenceLexeme) =>
      (lexeme.isVerb ?? isVerb) === isVerb;
    const homographs = listHeadwords(entry)
      .flatMap((headword) => byHeadword.get(headword) ?? [])
      .filter(isSameKind);
    const choices = [
      // The vowels of a verb's headword vary with the stem that a lexicon cites.
      homographs.filter((lexeme) => isVerb || hasLemma(lexeme, entry)),
      (byFormKey.get(buildComparisonKey(entry.lemma)) ?? []).filter(isSameKind),
    ];
    reference.set(
      entry,
      choices.find((choice) => choice.length > 0) ?? homographs
    );
  }
  return reference;
}

/** A headword with another number of vowels is another stem, another word or not fully vocalized. */
function isComparable(headword: string, lemma: string): boolean {
  return (
    stripCombiningMarks(headword) === stripCombiningMarks(lemma) &&
    buildComparisonKey(headword).length === buildComparisonKey(lemma).length
  );
}

export function verifyLemma(
  entry: LexiconEntry,
  reference: Reference
): Verdict {
  const lexemes = reference.get(entry) ?? [];
  if (lexemes.some((lexeme) => hasLemma(lexeme, entry))) {
    return { status: "attested", evidence: [] };
  }
  const evidence = lexemes
    .flatMap(({ vocalizedHeadword }) => vocalizedHeadword ?? [])
    .filter((headword) => isComparable(headword, entry.lemma));
  return {
    status: evidence.length > 0 ? "contradicted" : "unattested",
    evidence,
  };
}
