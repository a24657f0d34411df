import type { LexiconEntry, WordForm } from "@/lib/morphology/entry";
import { inflectEntry } from "@/lib/morphology/inflect";
import type { Parse, Proclitic } from "@/lib/morphology/parse";
import { attachProclitics } from "@/lib/morphology/proclitics";
import { listCandidateParses } from "./candidate-parses";
import { type EntryIndex, findCandidateEntries } from "./entry-index";
import { createHost, type Host } from "./host";
import { listProcliticSplits } from "./proclitic-splits";

/** A narrower and faster class than \p{M}, since generated forms have only these marks. */
const GENERATED_MARKS_PATTERN = /[\u0307\u0308\u0331\u0730-\u073D]/g;

/** A letter with seyame and a vowel. */
const MAX_MARKED_LETTER_LENGTH = 3;

/** The prepositions beth and lamadh govern no finite verb, personal pronoun or conjunction. */
function acceptsProclitics(
  entry: LexiconEntry,
  parse: Parse,
  proclitics: Proclitic[]
): boolean {
  const last = proclitics.at(-1);
  if (last !== "beth" && last !== "lamadh") {
    return true;
  }
  return !(
    parse.person ||
    parse.enclitic ||
    entry.partOfSpeech === "conjunction"
  );
}

function findEntryForms(
  entry: LexiconEntry,
  host: Host,
  proclitics: Proclitic[]
): WordForm[] {
  const isSpelledLikeHost = (text: string) =>
    text.includes(host.lastLetter, text.length - MAX_MARKED_LETTER_LENGTH) &&
    text.replace(GENERATED_MARKS_PATTERN, "") === host.letters;
  const forms: WordForm[] = [];
  for (const hostParse of listCandidateParses(entry, host)) {
    if (!acceptsProclitics(entry, hostParse, proclitics)) {
      continue;
    }
    const texts = inflectEntry(entry, hostParse).filter(isSpelledLikeHost);
    if (texts.length === 0) {
      continue;
    }
    const parse =
      proclitics.length > 0 ? { ...hostParse, proclitics } : hostParse;
    for (const text of texts) {
      forms.push({ text: attachProclitics(text, proclitics), entry, parse });
    }
  }
  return forms;
}

/**
 * Every form that the inflectors generate with exactly `letters`, which has no
 * marks. The variants of one cell share their `parse` object.
 */
export function findForms(index: EntryIndex, letters: string): WordForm[] {
  return listProcliticSplits(letters).flatMap(({ proclitics, hostLetters }) => {
    const host = createHost(hostLetters);
    return findCandidateEntries(index, hostLetters).flatMap((entry) =>
      findEntryForms(entry, host, proclitics)
    );
  });
}
