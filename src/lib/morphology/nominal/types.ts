import type { LocalizedText } from "@/lib/locale";
import type { FrequencyBand } from "@/lib/morphology/frequency";
import type { Gender, Parse, PersonKey } from "@/lib/morphology/parse";
import type { SuffixSet } from "./paradigms";

/** The texts of each person's cell, textbook form first. */
export type PersonTable = Partial<Record<PersonKey, string[]>>;

/** One cell of a word that has no paradigm table, textbook form first. */
export interface StatedCell {
  parse: Parse;
  texts: string[];
}

interface EntryBase {
  frequency?: FrequencyBand;
  gloss: LocalizedText;
  homographIndex?: number;
  lemma: string;
  /** Other spellings of `lemma`, inflected by the same rules. */
  spellings?: string[];
}

/**
 * The forms of a noun that its lemma does not always predict. An omitted part
 * is derived where a safe rule exists; otherwise its cells are empty.
 */
export interface PrincipalParts {
  /** Absolute singular; `null` where the language does not use it. */
  absolute?: string | null;
  /** The stem before -y, -kun, -ken, -hun and -hen, with its helping vowel. */
  closedStem?: string;
  /** Construct singular; `null` where the language does not use it. */
  construct?: string | null;
  /** Cells that replace the derived ones. */
  irregularCells?: StatedCell[];
  /** Emphatic plurals, the usual one first; empty for a word with no plural. */
  plurals?: string[];
  /** Irregular suffixed forms of the singular, which replace the derived ones. */
  suffixedForms?: PersonTable;
}

/** `lemma` is the emphatic singular, or the emphatic plural (with seyame) of a plural-only noun. */
export interface NounEntry extends EntryBase, PrincipalParts {
  gender: Gender | "common";
  partOfSpeech: "noun";
}

/** `lemma` and the principal parts are masculine. */
export interface AdjectiveEntry extends EntryBase, PrincipalParts {
  /** Feminine emphatic singular, where it is irregular. */
  feminine?: string;
  femininePlurals?: string[];
  partOfSpeech: "adjective";
}

export interface PronounEntry extends EntryBase {
  /** Omitted when the pronoun has one form. */
  cells?: StatedCell[];
  partOfSpeech: "pronoun";
}

export interface NumeralEntry extends EntryBase {
  /** The form used with feminine nouns. Omitted when one form serves both genders. */
  feminine?: string;
  feminineSpellings?: string[];
  /** The form used with masculine nouns, where the lexica file the numeral under its feminine. */
  masculine?: string;
  partOfSpeech: "numeral";
  suffixedForms?: PersonTable;
  value: number;
}

/** An uninflected word, which takes pronominal suffixes if it has `suffixStems`. */
export interface ParticleEntry extends EntryBase {
  closedStem?: string;
  partOfSpeech: "preposition" | "conjunction" | "adverb" | "particle";
  suffixedForms?: PersonTable;
  /** Whether it takes the suffixes of a singular noun (the default) or of a plural noun. */
  suffixSet?: SuffixSet;
  /** The stem before a suffix, in each of its spellings. */
  suffixStems?: string[];
}

export interface NameEntry extends EntryBase {
  partOfSpeech: "name";
}

export type NominalEntry =
  | NounEntry
  | AdjectiveEntry
  | PronounEntry
  | NumeralEntry
  | ParticleEntry
  | NameEntry;
