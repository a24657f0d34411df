import type { LocalizedText } from "@/lib/locale";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import type { CourseText } from "./course-text";

// A definition inflects nothing until its `build` function is called.

export interface TableContent {
  headings: CourseText[];
  rows: CourseText[][];
}

interface CardContent {
  body: CourseText;
  columnScriptStyles?: (ScriptStyle | null)[];
  table: TableContent;
}

export interface CardDefinition {
  build: () => CardContent;
  id: string;
  title: LocalizedText;
}

export interface OptionContent {
  /** A sentence that says what the option really is. */
  note: CourseText;
  text: CourseText;
}

export interface QuestionContent {
  /** `note` defaults to `explanation`. */
  answer: { note?: CourseText; text: CourseText };
  /** The card of the same topic that teaches the answer. */
  cardId: string;
  /** Exactly three. */
  distractors: OptionContent[];
  explanation: CourseText;
  instruction: CourseText;
  subject?: CourseText;
  /** Defaults to the table of the card `cardId`. */
  table?: TableContent;
}

export interface QuestionDefinition {
  build: () => QuestionContent;
  /** Unique in the topic. The stored question id is derived from it, so it never changes. */
  key: string;
}

export interface TopicDefinition {
  emblem: string;
  groupTitle: LocalizedText;
  id: string;
  listCards: () => CardDefinition[];
  listQuestions: () => QuestionDefinition[];
  summary: LocalizedText;
  title: LocalizedText;
}
