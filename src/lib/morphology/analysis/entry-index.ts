import type { LexiconEntry } from "@/lib/morphology/entry";

/** Entries by the skeleton of each Syriac string that they state. */
export type EntryIndex = Map<string, LexiconEntry[]>;

/** Marks, and the letters that inflection adds, drops or assimilates: ܐ ܗ ܘ ܝ ܢ ܬ. */
const UNSTABLE_CHARACTERS_PATTERN = /[^ܒܓܕܙܚܛܟܠܡܣܥܦܨܩܪܫ]+/g;
/** A geminate radical, or the taw of an Eth- stem as it is written after zayn or sadhe. */
const REDUNDANT_LETTERS_PATTERN = /(ܙ)[ܙܕ]+|(ܨ)[ܨܛ]+|(.)\3+/g;
const SYRIAC_INITIAL_PATTERN = /^[ܐ-ܬ]/;

/** The letters that all forms of a word share, apart from a prefixed mim and a suffixed kaph. */
function extractSkeleton(text: string): string {
  return text
    .replace(UNSTABLE_CHARACTERS_PATTERN, "")
    .replace(REDUNDANT_LETTERS_PATTERN, "$1$2$3");
}

/** Walks every field, so that an irregular stem is indexed wherever an entry states it. */
function collectSyriacTexts(fields: object, texts: string[]): string[] {
  for (const value of Object.values(fields)) {
    if (typeof value === "string" && SYRIAC_INITIAL_PATTERN.test(value)) {
      texts.push(value);
    } else if (typeof value === "object" && value !== null) {
      collectSyriacTexts(value, texts);
    }
  }
  return texts;
}

export function buildEntryIndex(entries: LexiconEntry[]): EntryIndex {
  const index: EntryIndex = new Map();
  for (const entry of entries) {
    for (const text of collectSyriacTexts(entry, [])) {
      const skeleton = extractSkeleton(text);
      const bucket = index.get(skeleton);
      if (!bucket) {
        index.set(skeleton, [entry]);
      } else if (bucket.at(-1) !== entry) {
        bucket.push(entry);
      }
    }
  }
  return index;
}

/** A superset of the entries that have a form spelt `letters`. Inflects nothing. */
export function findCandidateEntries(
  index: EntryIndex,
  letters: string
): LexiconEntry[] {
  const skeleton = extractSkeleton(letters);
  const skeletons = [skeleton];
  if (letters.startsWith("ܡ")) {
    skeletons.push(skeleton.slice(1));
  }
  if (skeleton.endsWith("ܟ")) {
    skeletons.push(...skeletons.map((item) => item.slice(0, -1)));
  }
  return [...new Set(skeletons.flatMap((item) => index.get(item) ?? []))];
}
