import type { LexiconEntry } from "./entry";
import { inflectNominal } from "./nominal/inflect-nominal";
import type { Parse } from "./parse";
import { attachProclitics } from "./proclitics";
import { inflectVerb } from "./verb/inflect";

/**
 * Returns the vocalized texts of one cell with `parse.proclitics` attached,
 * textbook form first, or [] where `entry` has no such cell.
 */
export function inflectEntry(entry: LexiconEntry, parse: Parse): string[] {
  const { proclitics } = parse;
  const texts =
    entry.partOfSpeech === "verb"
      ? inflectVerb(entry, parse)
      : inflectNominal(entry, parse);
  return proclitics
    ? texts.map((text) => attachProclitics(text, proclitics))
    : texts;
}
