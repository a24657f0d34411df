import type { ScriptStyle } from "@/lib/syriac/script-style";

// Course text is in one interface language and may embed Syriac words.
// `*asterisks*` mark italics, and a blank line separates paragraphs.

export interface DrillTopic {
  cardCount: number;
  /** One to three Syriac letters for the topic's tile. */
  emblem: string;
  /** Consecutive topics with the same `groupTitle` form one section of a list. */
  groupTitle: string;
  id: string;
  order: number;
  summary: string;
  title: string;
}

export interface ExampleTable {
  /** Row 0 holds the column headings. A cell is either all Syriac or course text. */
  table: string[][];
  /** Has the shape of `table`; a cell without a transliteration is empty. */
  transliterations: string[][];
}

export interface GrammarCard extends ExampleTable {
  body: string;
  /** Per column, a script style that overrides the setting, for cards that compare the two. */
  columnScriptStyles?: (ScriptStyle | null)[];
  title: string;
}

export interface GrammarTopic {
  cards: GrammarCard[];
  id: string;
  title: string;
}

export interface CardReference {
  cardIndex: number;
  topicId: string;
}

export interface Question {
  /** The card of topic `topicId` that teaches the answer. */
  cardIndex: number;
  correctIndex: number;
  /** The rule behind the answer, in one or two sentences. */
  explanation: string;
  /** ASCII, at most 48 characters, and unaffected by other content. */
  id: string;
  /** The part of `prompt` that asks the question. */
  instruction: string;
  /** Per option, a sentence that says what the option really is. */
  optionNotes: string[];
  /** Exactly four; either all Syriac or all course text. */
  options: string[];
  /** The table that contains the answer; `highlightedRowIndex` indexes `table`. */
  paradigm: (ExampleTable & { highlightedRowIndex: number | null }) | null;
  /** The whole question: `subject`, if any, and `instruction`. */
  prompt: string;
  /** The Syriac that the question asks about. */
  subject: string | null;
  topicId: string;
}
