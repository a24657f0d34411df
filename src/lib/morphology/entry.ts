import type { LocalizedText } from "@/lib/locale";
import type { NominalEntry } from "@/lib/morphology/nominal/types";
import type { Parse } from "@/lib/morphology/parse";
import type { VerbEntry } from "@/lib/morphology/verb/types";
import { SEYAME } from "@/lib/syriac/characters";

export type LexiconEntry = VerbEntry | NominalEntry;

export type PartOfSpeech = LexiconEntry["partOfSpeech"];

/** One vocalized form, with the entry and the parse that generate it. */
export interface WordForm {
  entry: LexiconEntry;
  parse: Parse;
  text: string;
}

/** A form that a card or a question displays. */
export interface ShownForm {
  form: WordForm;
  /** True for a question's correct option, or the subject that the option describes. */
  isAnswer: boolean;
  /** `topicId/cardId`, or a question id. */
  location: string;
}

/** For a verb, the gloss of the stem that `form` is in. */
export function getGloss({ entry, parse }: WordForm): LocalizedText {
  if (entry.partOfSpeech === "verb" && parse.stem) {
    return entry.stemGlosses?.[parse.stem] ?? entry.gloss;
  }
  return entry.gloss;
}

/** The parse of the form that `entry.gloss` translates. */
export function getCitationParse(entry: LexiconEntry): Parse {
  switch (entry.partOfSpeech) {
    case "verb":
      return { stem: entry.stems[0], tense: "perfect", person: "3ms" };
    case "noun":
      return {
        number: entry.lemma.includes(SEYAME) ? "plural" : "singular",
        state: "emphatic",
      };
    case "adjective":
      return { gender: "masculine", number: "singular", state: "emphatic" };
    default:
      return {};
  }
}
