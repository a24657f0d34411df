import type { LocalizedText } from "@/lib/locale";
import type { Parse, VerbStem } from "@/lib/morphology/parse";

export type VerbClass =
  | "strong"
  | "firstNun"
  | "firstAlaph"
  | "firstYudh"
  | "secondAlaph"
  | "hollow"
  | "geminate"
  | "thirdWeak"
  | "firstNunThirdWeak"
  | "firstAlaphThirdWeak"
  | "firstYudhThirdWeak";

/** The vowel after the second radical in the Peal imperfect and imperative. */
export type ThemeVowel = "a" | "e" | "u";

/**
 * The forms of one stem from which all others follow: the masculine singular of
 * each tense. Before a vowel, a form drops the short vowel of its last syllable;
 * the optional bases are given only where that rule does not hold.
 */
export interface PrincipalParts {
  /** Also the only participle of an Eth- stem. */
  activeParticiple: string;
  activeParticipleBeforeVowel?: string;
  imperative: string;
  /** The base of the masculine plural imperative with an object suffix. */
  imperativeBeforeSuffix?: string;
  imperativeVariant?: string;
  imperfect: string;
  imperfectBeforeVowel?: string;
  /** Without the proclitic lamadh. */
  infinitive: string;
  passiveParticiple?: string;
  perfect: string;
  /** The base of the 3ms and 3mp with an object suffix. */
  perfectBeforeSuffix?: string;
  /** The base of the 3fs and 1cs. */
  perfectBeforeVowel?: string;
}

/** One cell that does not follow from the principal parts. */
export interface IrregularVerbForm {
  /** The textbook form first. Empty for a cell that the verb lacks. */
  forms: string[];
  parse: Parse;
}

export interface VerbEntry {
  /** The meaning in every stem that `stemGlosses` does not cover. */
  gloss: LocalizedText;
  homographIndex?: number;
  irregularForms?: IrregularVerbForm[];
  /** Principal parts that replace those of the verb's class. */
  irregularParts?: Partial<Record<VerbStem, Partial<PrincipalParts>>>;
  /** The dictionary headword. It is the Peal perfect where `stems` has the Peal. */
  lemma: string;
  partOfSpeech: "verb";
  /** Three or four radicals: hollow ܩܘܡ, geminate ܥܠܠ, third-weak ܓܠܝ. */
  root: string;
  /** An Eth- stem that is not listed is the passive of its active stem. */
  stemGlosses?: Partial<Record<VerbStem, LocalizedText>>;
  /** The stems in use, the most frequent first. */
  stems: VerbStem[];
  /** Defaults to "a" for a perfect in e or a final guttural or rish, else to "u". */
  themeVowel?: ThemeVowel;
  /** Set only where the radicals suggest another class, as in the strong ܪܘܙ. */
  verbClass?: VerbClass;
}
