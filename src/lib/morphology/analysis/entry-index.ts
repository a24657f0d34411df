import type { LexiconEntry } from "@/lib/morphology/entry";
import type { NominalEntry } from "@/lib/morphology/nominal/types";
import type { VerbEntry } from "@/lib/morphology/verb/types";
import { extractSkeleton } from "./skeleton";

type EntriesByKey = Map<string, LexiconEntry[]>;

export interface EntryIndex {
  /** Keyed by the first letter, which no ending changes, and the skeleton of the stem. */
  nominals: EntriesByKey;
  /** Keyed by the skeleton of the root. */
  verbs: EntriesByKey;
}

const PREFIX_PATTERN = /^[ܡܢ]?ܬ?/;
const ENDING_LETTERS = "ܗܟܢܬ";
/** The taw of an Eth- stem as it is written after a sibilant: ܐܫܬܡܥ, ܐܙܕܩܦ. */
const INFIXED_TAW_PATTERN = /^(.[ܙܣܨܫ])[ܕܛܬ]/;

/** Walks every field, so that an irregular stem is indexed wherever an entry states it. */
function collectSyriacTexts(fields: object, texts: string[]): string[] {
  for (const value of Object.values(fields)) {
    if (typeof value === "string" && value >= "ܐ") {
      texts.push(value);
    } else if (typeof value === "object" && value && !("en" in value)) {
      collectSyriacTexts(value, texts);
    }
  }
  return texts;
}

function addEntry(
  entriesByKey: EntriesByKey,
  key: string,
  entry: LexiconEntry
): void {
  const entries = entriesByKey.get(key);
  if (entries) {
    entries.push(entry);
  } else {
    entriesByKey.set(key, [entry]);
  }
}

function addVerb(verbs: EntriesByKey, entry: VerbEntry): void {
  const { root, quadriliteralRoot, irregularParts } = entry;
  addEntry(verbs, extractSkeleton(root), entry);
  // A first nun assimilates after a prefix.
  if (root.startsWith("ܢ")) {
    addEntry(verbs, extractSkeleton(root.slice(1)), entry);
  }
  if (quadriliteralRoot) {
    addEntry(verbs, extractSkeleton(quadriliteralRoot), entry);
  }
  for (const text of irregularParts
    ? collectSyriacTexts(irregularParts, [])
    : []) {
    addEntry(verbs, extractSkeleton(text).replace(PREFIX_PATTERN, ""), entry);
  }
}

function addNominal(nominals: EntriesByKey, entry: NominalEntry): void {
  for (const text of collectSyriacTexts(entry, [])) {
    const skeleton = extractSkeleton(text);
    // The absolute state drops a feminine taw.
    const stem = skeleton.endsWith("ܬ") ? skeleton.slice(0, -1) : skeleton;
    addEntry(nominals, text[0] + stem, entry);
  }
}

export function buildEntryIndex(entries: LexiconEntry[]): EntryIndex {
  const index: EntryIndex = { nominals: new Map(), verbs: new Map() };
  for (const entry of entries) {
    if (entry.partOfSpeech === "verb") {
      addVerb(index.verbs, entry);
    } else {
      addNominal(index.nominals, entry);
    }
  }
  return index;
}

/** `skeleton`, and what remains as each letter that an ending can add is removed. */
function listStems(skeleton: string): string[] {
  const stems = [skeleton];
  let stem = skeleton;
  while (stem && ENDING_LETTERS.includes(stem.slice(-1))) {
    stem = stem.slice(0, -1);
    stems.push(stem);
  }
  return stems;
}

function listRoots(letters: string): string[] {
  const skeleton = extractSkeleton(letters);
  const [prefix = ""] = PREFIX_PATTERN.exec(skeleton) ?? [];
  const roots: string[] = [];
  for (let start = 0; start <= prefix.length; start += 1) {
    roots.push(...listStems(skeleton.slice(start)));
  }
  return roots;
}

/** A superset of the entries that have a form spelled `letters`. Inflects nothing. */
export function findCandidateEntries(
  { nominals, verbs }: EntryIndex,
  letters: string
): LexiconEntry[] {
  const roots = listRoots(letters);
  if (INFIXED_TAW_PATTERN.test(letters)) {
    roots.push(...listRoots(letters.replace(INFIXED_TAW_PATTERN, "$1")));
  }
  const stems = listStems(extractSkeleton(letters));
  return [
    ...new Set([
      ...stems.flatMap((stem) => nominals.get(letters[0] + stem) ?? []),
      ...roots.flatMap((root) => verbs.get(root) ?? []),
    ]),
  ];
}
