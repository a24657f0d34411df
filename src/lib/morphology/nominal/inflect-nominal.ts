import type { Gender, Parse } from "@/lib/morphology/parse";
import { addEnclitic, declineAdjective } from "./adjectives";
import { buildDeclension, type Declension } from "./declension";
import { removeSeyame } from "./stems";
import { addSuffix } from "./suffixes";
import type {
  AdjectiveEntry,
  NominalEntry,
  NounEntry,
  NumeralEntry,
  ParticleEntry,
  StatedCell,
} from "./types";

type DeclinedEntry = NounEntry | AdjectiveEntry;

/** One declension per spelling. Nouns are cached under "masculine". */
const declensionCaches: Record<Gender, WeakMap<DeclinedEntry, Declension[]>> = {
  masculine: new WeakMap(),
  feminine: new WeakMap(),
};

function listSpellings(entry: NominalEntry): string[] {
  return entry.spellings ? [entry.lemma, ...entry.spellings] : [entry.lemma];
}

function getDeclensions(entry: DeclinedEntry, gender: Gender): Declension[] {
  let declensions = declensionCaches[gender].get(entry);
  if (!declensions) {
    declensions = listSpellings(entry).map((lemma) =>
      entry.partOfSpeech === "noun"
        ? buildDeclension(lemma, entry, entry.gender === "feminine")
        : declineAdjective(entry, lemma, gender)
    );
    declensionCaches[gender].set(entry, declensions);
  }
  return declensions;
}

function isSameCell(first: Parse, second: Parse): boolean {
  return (
    first.suffix === second.suffix &&
    first.state === second.state &&
    first.number === second.number &&
    first.gender === second.gender &&
    first.person === second.person &&
    first.enclitic === second.enclitic
  );
}

function findStatedTexts(
  cells: StatedCell[] | undefined,
  parse: Parse
): string[] | undefined {
  return cells?.find((cell) => isSameCell(cell.parse, parse))?.texts;
}

function selectTexts(declension: Declension, parse: Parse): string[] {
  if (!parse.number) {
    return [];
  }
  if (parse.enclitic) {
    return addEnclitic(declension, parse);
  }
  const forms = declension[parse.number];
  if (parse.suffix) {
    return (
      forms.suffixedForms?.[parse.suffix] ??
      addSuffix(forms.suffixBases, parse.suffix)
    );
  }
  return parse.state ? forms[parse.state] : [];
}

function inflectDeclinedEntry(
  entry: DeclinedEntry,
  { enclitic, gender, number, state, suffix }: Parse
): string[] {
  const isNoun = entry.partOfSpeech === "noun";
  if (isNoun ? enclitic : !gender) {
    return [];
  }
  // A noun's gender is fixed, and a suffixed form has no state.
  const cell = {
    enclitic,
    gender: isNoun ? undefined : gender,
    number,
    state: suffix ? undefined : state,
    suffix,
  };
  const statedTexts = findStatedTexts(entry.irregularCells, cell);
  if (statedTexts) {
    return statedTexts;
  }
  const texts: string[] = [];
  for (const declension of getDeclensions(entry, cell.gender ?? "masculine")) {
    for (const text of selectTexts(declension, cell)) {
      if (!texts.includes(text)) {
        texts.push(text);
      }
    }
  }
  return texts;
}

function inflectNumeral(
  entry: NumeralEntry,
  { gender, suffix }: Parse
): string[] {
  if (suffix) {
    return entry.suffixedForms?.[suffix] ?? [];
  }
  if (!entry.feminine || gender === "masculine") {
    return entry.masculine ? [entry.masculine] : listSpellings(entry);
  }
  return gender ? [entry.feminine, ...(entry.feminineSpellings ?? [])] : [];
}

function inflectParticle(entry: ParticleEntry, { suffix }: Parse): string[] {
  if (!suffix) {
    return listSpellings(entry);
  }
  const statedTexts = entry.suffixedForms?.[suffix];
  if (statedTexts || !entry.suffixStems) {
    return statedTexts ?? [];
  }
  const { closedStem, suffixSet = "singular" } = entry;
  const bases = entry.suffixStems.map((stem) => ({
    stem,
    closedStem: closedStem ?? stem,
    suffixSet,
  }));
  return addSuffix(bases, suffix).map(removeSeyame);
}

/**
 * Returns the vocalized texts of one cell, textbook form first, or [] where
 * `entry` has no such cell or its vowels are unknown. Ignores `parse.proclitics`.
 */
export function inflectNominal(entry: NominalEntry, parse: Parse): string[] {
  if (parse.tense) {
    return [];
  }
  if (entry.partOfSpeech === "pronoun" && entry.cells) {
    return findStatedTexts(entry.cells, parse) ?? [];
  }
  if (parse.person) {
    return [];
  }
  if (entry.partOfSpeech === "noun" || entry.partOfSpeech === "adjective") {
    return inflectDeclinedEntry(entry, parse);
  }
  if (parse.enclitic || parse.number || parse.state) {
    return [];
  }
  if (entry.partOfSpeech === "numeral") {
    return inflectNumeral(entry, parse);
  }
  if (parse.gender) {
    return [];
  }
  if (entry.partOfSpeech === "pronoun" || entry.partOfSpeech === "name") {
    return parse.suffix ? [] : listSpellings(entry);
  }
  return inflectParticle(entry, parse);
}
