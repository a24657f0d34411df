import type { NominalEntry } from "@/lib/morphology/nominal/types";
import type { Parse } from "@/lib/morphology/parse";
import type { VerbEntry } from "@/lib/morphology/verb/types";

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
