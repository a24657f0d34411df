import type { LexiconEntry, PartOfSpeech } from "@/lib/morphology/entry";
import { listNominalEntries } from "./nominals";
import { COMMON_VERBS } from "./verbs/common-verbs";
import { CORE_VERBS } from "./verbs/core-verbs";
import { OCCASIONAL_VERBS } from "./verbs/occasional-verbs";
import { RARE_VERBS } from "./verbs/rare-verbs";

let lexicon: LexiconEntry[] | undefined;
let entriesByKey: Map<string, LexiconEntry> | undefined;

export function getLexicon(): LexiconEntry[] {
  lexicon ??= [
    ...listNominalEntries(),
    ...CORE_VERBS,
    ...COMMON_VERBS,
    ...OCCASIONAL_VERBS,
    ...RARE_VERBS,
  ];
  return lexicon;
}

function createEntryKey(
  lemma: string,
  partOfSpeech: PartOfSpeech,
  homographIndex?: number
): string {
  return `${partOfSpeech} ${lemma}${homographIndex ?? ""}`;
}

/** Throws for an unknown entry: the arguments come from content, never from the user. */
export function getEntry(
  lemma: string,
  partOfSpeech: PartOfSpeech,
  homographIndex?: number
): LexiconEntry {
  entriesByKey ??= new Map(
    getLexicon().map((item) => [
      createEntryKey(item.lemma, item.partOfSpeech, item.homographIndex),
      item,
    ])
  );
  const key = createEntryKey(lemma, partOfSpeech, homographIndex);
  const entry = entriesByKey.get(key);
  if (!entry) {
    throw new Error(`the lexicon has no ${key}`);
  }
  return entry;
}
