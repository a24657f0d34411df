import type { LexiconEntry, WordForm } from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import { listPossibleParses } from "@/lib/morphology/nominal/parses";
import { type Parse, PERSON_KEYS } from "@/lib/morphology/parse";
import { listVerbParses } from "@/lib/morphology/verb/parses";

function listParses(entry: LexiconEntry): Parse[] {
  if (entry.partOfSpeech !== "verb") {
    return listPossibleParses(entry);
  }
  return listVerbParses(entry).flatMap((parse) => [
    parse,
    ...PERSON_KEYS.map((person) =>
      parse.state
        ? { ...parse, enclitic: person }
        : { ...parse, suffix: person }
    ),
  ]);
}

/** Every form and variant of `entry`, with each suffix and enclitic but no proclitic. */
export function listEntryForms(entry: LexiconEntry): WordForm[] {
  return listParses(entry).flatMap((parse) =>
    inflectEntry(entry, parse).map((text) => ({ text, entry, parse }))
  );
}
