import type { WordForm } from "@/lib/morphology/entry";
import {
  DOTLESS_DALATH_RISH,
  stripCombiningMarks,
} from "@/lib/syriac/characters";
import type { EntryIndex } from "./entry-index";
import { findForms } from "./find-forms";
import { getReadingCost } from "./likelihood";
import { filterByTypedMarks } from "./typed-marks";

const MAX_DOTLESS_COUNT = 4;

/** Reads each dotless letter both ways. A word with more than MAX_DOTLESS_COUNT matches nothing. */
function listSpellings(letters: string): string[] {
  const [head = "", ...tails] = letters.split(DOTLESS_DALATH_RISH);
  if (tails.length > MAX_DOTLESS_COUNT) {
    return [];
  }
  let spellings = [head];
  for (const tail of tails) {
    spellings = spellings.flatMap((start) =>
      ["ܕ", "ܪ"].map((letter) => start + letter + tail)
    );
  }
  return spellings;
}

/** Variants of one cell that differ only in their marks, such as ܗܘܳܐ and ܗ̱ܘܳܐ, are one reading. */
function isFirstOfItsCell(
  form: WordForm,
  index: number,
  forms: WordForm[]
): boolean {
  return (
    index ===
    forms.findIndex(
      ({ entry, parse }) => entry === form.entry && parse === form.parse
    )
  );
}

/** Every form that `word` can be, likeliest first. `word` comes from `parseLookupInput`. */
export function findReadings(index: EntryIndex, word: string): WordForm[] {
  const forms = listSpellings(stripCombiningMarks(word)).flatMap((letters) =>
    findForms(index, letters)
  );
  return filterByTypedMarks(forms, word)
    .map((form) => ({
      form,
      score: (form.entry.frequency ?? 0) - getReadingCost(form, word),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ form }) => form)
    .filter(isFirstOfItsCell);
}
