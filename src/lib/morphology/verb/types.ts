import type { LocalizedText } from "@/lib/locale";
import type { FrequencyBand } from "@/lib/morphology/frequency";
import type { PersonKey, Tense, VerbStem } from "@/lib/morphology/parse";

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
 * Before a vowel, a form of two or more syllables drops the short vowel of its
 * last syllable. A base is spelled out only where that rule does not hold.
 */
export interface PrincipalPartWithBases {
  /** Before an object suffix that starts with a vowel. Defaults to `beforeVowel`. */
  beforeSuffix?: string;
  beforeVowel?: string;
  full: string;
}

/** The masculine singular of one tense, or the infinitive without lamadh. */
export type PrincipalPart = string | PrincipalPartWithBases;

/**
 * The forms of one stem from which all others follow. An array holds the
 * textbook form and then its variants, and is empty for a tense that the verb
 * lacks. The one participle of an Eth- stem is its `activeParticiple`.
 */
type PrincipalParts = Partial<Record<Tense, PrincipalPart | PrincipalPart[]>>;

export type StemTable = Partial<Record<VerbStem, PrincipalParts>>;

/** The principal parts of a model verb. */
export interface Paradigm {
  /** Has no mim or taw, which could not be told from the prefixes. */
  modelRoot: string;
  stems: StemTable;
  /** Restricts the paradigm to verbs with this theme vowel. */
  themeVowel?: ThemeVowel;
}

/** One finite form, without object suffix, that the endings do not produce. */
interface IrregularVerbForm {
  /** The textbook form first. */
  forms: string[];
  person: PersonKey;
  stem: VerbStem;
  tense: Tense;
}

export interface VerbEntry {
  frequency?: FrequencyBand;
  /** The meaning of the first of `stems`. */
  gloss: LocalizedText;
  homographIndex?: number;
  irregularForms?: IrregularVerbForm[];
  /** Principal parts that replace those of the verb's class. */
  irregularParts?: StemTable;
  /**
   * The headword in the lexica: the Peal perfect where the verb has one, and
   * otherwise the perfect of another stem or the unvocalized root.
   */
  lemma: string;
  partOfSpeech: "verb";
  /** The four letters of a Shaphel or Palpel that is filed under `root`. */
  quadriliteralRoot?: string;
  /** Three or four radicals: hollow ܩܘܡ, geminate ܥܠܠ, third-weak ܓܠܝ. */
  root: string;
  /** The meanings that differ from `gloss`. */
  stemGlosses?: Partial<Record<VerbStem, LocalizedText>>;
  /** The stems in use, the most frequent first. */
  stems: [VerbStem, ...VerbStem[]];
  /** Defaults to "a" for a perfect in e or a final guttural or rish, else to "u". */
  themeVowel?: ThemeVowel;
  /** Set only where the radicals suggest another class, as in the strong ܪܘܙ. */
  verbClass?: VerbClass;
}
