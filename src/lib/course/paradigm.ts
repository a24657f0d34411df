import { type CourseText, prose } from "./course-text";
import type {
  QuestionContent,
  QuestionDefinition,
  TableContent,
} from "./definitions";
import { selectDistractors } from "./distractors";

export interface ParadigmRow {
  /** Overrides `Paradigm.cardId`. */
  cardId?: string;
  form: CourseText;
  meaning: CourseText;
  /** Overrides the option note "<form> means <meaning>." */
  note?: CourseText;
  /** Why this form has this meaning; becomes the question's explanation. */
  rule: CourseText;
  /** Other right forms of this row. They are compared but never shown. */
  variants?: CourseText[];
}

export interface RowDefinition {
  build: () => ParadigmRow;
  /** The row appears in tables and as a wrong option, but is never an answer. */
  isDistractorOnly?: boolean;
  /** Unique in the paradigm, and part of the question key. */
  key: string;
}

/** Named after what the options show. */
type Direction = "meaning" | "form";

/** A set of neighboring forms, each of which is a distractor for the others. */
interface Paradigm {
  cardId: string;
  createFormInstruction?: (meaning: CourseText) => CourseText;
  /** Defaults to both directions. */
  directions?: Direction[];
  /** Overrides the table headings "Meaning" and "Form". */
  headings?: CourseText[];
  /** Unique in the topic, and part of the question key. */
  key: string;
  meaningInstruction?: CourseText;
  rows: RowDefinition[];
}

const DEFAULT_HEADINGS: CourseText[] = [
  { en: "Meaning", ar: "المعنى" },
  { en: "Form", ar: "الصيغة" },
];

const DEFAULT_DIRECTIONS: Direction[] = ["meaning", "form"];

const DEFAULT_MEANING_INSTRUCTION: CourseText = {
  en: "What does this form mean?",
  ar: "ما معنى هذه الصيغة؟",
};

function createDefaultFormInstruction(meaning: CourseText): CourseText {
  return {
    en: prose`Which form means “${meaning}”?`,
    ar: prose`أيّ صيغة تعني «${meaning}»؟`,
  };
}

function createDefaultNote({ form, meaning }: ParadigmRow): CourseText {
  return {
    en: prose`The Syriac for “${meaning}” is ${form}.`,
    ar: prose`«${meaning}» بالسريانية: ${form}.`,
  };
}

export function buildParadigmTable(
  definitions: RowDefinition[],
  headings: CourseText[] = DEFAULT_HEADINGS
): TableContent {
  const rows = definitions.map((definition) => definition.build());
  return { headings, rows: rows.map((row) => [row.meaning, row.form]) };
}

/** Keeps the rows `keys` out of the answers, for forms that no text attests. */
export function markDistractorOnly(
  definitions: RowDefinition[],
  keys: string[]
): RowDefinition[] {
  return definitions.map((definition) =>
    keys.includes(definition.key)
      ? { ...definition, isDistractorOnly: true }
      : definition
  );
}

/** Builds the options and explanation of a question whose answer is the row `answerKey`. */
export function buildOptions(
  definitions: RowDefinition[],
  answerKey: string,
  direction: Direction,
  seed: string = answerKey
): Pick<QuestionContent, "answer" | "distractors" | "explanation"> {
  const rows = definitions.map(({ key, build }) => ({ ...build(), key }));
  const answer = rows.find((row) => row.key === answerKey);
  if (!answer) {
    throw new Error(`no row has key ${answerKey}`);
  }
  const createOption = (row: ParadigmRow) => ({
    text: row[direction],
    note: row.note ?? createDefaultNote(row),
  });
  return {
    answer: createOption(answer),
    distractors: selectDistractors(rows, answer, seed).map(createOption),
    explanation: answer.rule,
  };
}

function buildQuestion(
  paradigm: Paradigm,
  answerRow: RowDefinition,
  direction: Direction,
  questionKey: string
): QuestionContent {
  const {
    meaningInstruction = DEFAULT_MEANING_INSTRUCTION,
    createFormInstruction = createDefaultFormInstruction,
  } = paradigm;
  const answer = answerRow.build();
  const prompt =
    direction === "meaning"
      ? { subject: answer.form, instruction: meaningInstruction }
      : { instruction: createFormInstruction(answer.meaning) };

  return {
    ...prompt,
    ...buildOptions(paradigm.rows, answerRow.key, direction, questionKey),
    cardId: answer.cardId ?? paradigm.cardId,
    table: buildParadigmTable(paradigm.rows, paradigm.headings),
  };
}

/** Declares one question per row and direction, without building any row. */
export function listParadigmQuestions(
  paradigm: Paradigm
): QuestionDefinition[] {
  const answerRows = paradigm.rows.filter((row) => !row.isDistractorOnly);
  return (paradigm.directions ?? DEFAULT_DIRECTIONS).flatMap((direction) =>
    answerRows.map((row) => {
      const key = `${paradigm.key}/${row.key}/${direction}`;
      return { key, build: () => buildQuestion(paradigm, row, direction, key) };
    })
  );
}
