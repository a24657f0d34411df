import type { LexiconEntry, WordForm } from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import type { Parse } from "@/lib/morphology/parse";

export interface InflectedCell {
  /** The textbook form. */
  form: WordForm;
  variants: WordForm[];
}

/** Throws where `entry` has no such cell, so that a card never shows a gap. */
export function inflectCell(entry: LexiconEntry, parse: Parse): InflectedCell {
  const [form, ...variants] = inflectEntry(entry, parse).map((text) => ({
    text,
    entry,
    parse,
  }));
  if (!form) {
    throw new Error(
      `entry ${entry.lemma} has no form for parse ${JSON.stringify(parse)}`
    );
  }
  return { form, variants };
}

export function getForm(entry: LexiconEntry, parse: Parse = {}): WordForm {
  return inflectCell(entry, parse).form;
}
