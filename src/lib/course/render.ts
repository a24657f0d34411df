import type { Locale } from "@/lib/locale";
import { renderText, transliterateText } from "./course-text";
import type {
  CardDefinition,
  QuestionContent,
  QuestionDefinition,
  TableContent,
  TopicDefinition,
} from "./definitions";
import { hashText } from "./hash";
import type { ExampleTable, GrammarCard, Question } from "./types";

const ID_SEPARATOR = ".";
const ID_RADIX = 36;
const OPTION_COUNT = 4;

export function createQuestionId(topicId: string, questionKey: string): string {
  return topicId + ID_SEPARATOR + hashText(questionKey).toString(ID_RADIX);
}

export function parseTopicId(questionId: string): string {
  return questionId.split(ID_SEPARATOR)[0] ?? "";
}

/** Stored sessions index the options, so the result depends on `questionId` alone. */
export function computeCorrectIndex(questionId: string): number {
  return hashText(questionId) % OPTION_COUNT;
}

export function getCardIndex(topic: TopicDefinition, cardId: string): number {
  const cardIndex = topic.listCards().findIndex((card) => card.id === cardId);
  if (cardIndex === -1) {
    throw new Error(`topic ${topic.id} has no card with id ${cardId}`);
  }
  return cardIndex;
}

function renderTable(content: TableContent, locale: Locale): ExampleTable {
  const rows = [content.headings, ...content.rows];
  return {
    table: rows.map((row) => row.map((cell) => renderText(cell, locale))),
    transliterations: rows.map((row) => row.map(transliterateText)),
  };
}

export function renderCard(card: CardDefinition, locale: Locale): GrammarCard {
  const { body, table, columnScriptStyles } = card.build();
  return {
    title: card.title[locale],
    body: renderText(body, locale),
    ...renderTable(table, locale),
    columnScriptStyles,
  };
}

/** Prefers the row that contains every one of `cells` to a row that contains some. */
function findRowIndex(table: string[][], cells: string[]): number | null {
  const matchCounts = table.map((row, rowIndex) =>
    rowIndex === 0 ? 0 : cells.filter((cell) => row.includes(cell)).length
  );
  const maxMatchCount = Math.max(...matchCounts);
  return maxMatchCount === 0 ? null : matchCounts.indexOf(maxMatchCount);
}

function renderParadigm(
  content: QuestionContent,
  card: CardDefinition | undefined,
  locale: Locale
): Question["paradigm"] {
  const tableContent = content.table ?? card?.build().table;
  if (!tableContent) {
    return null;
  }
  const paradigm = renderTable(tableContent, locale);
  const answerCells = [content.answer.text, content.subject].flatMap((text) =>
    text ? [renderText(text, locale)] : []
  );
  return {
    ...paradigm,
    highlightedRowIndex: findRowIndex(paradigm.table, answerCells),
  };
}

export function renderQuestion(
  topic: TopicDefinition,
  definition: QuestionDefinition,
  locale: Locale
): Question {
  const id = createQuestionId(topic.id, definition.key);
  const content = definition.build();
  const cardIndex = getCardIndex(topic, content.cardId);
  const instruction = renderText(content.instruction, locale);
  const subject = content.subject ? renderText(content.subject, locale) : null;

  const correctIndex = computeCorrectIndex(id);
  const options = [...content.distractors];
  options.splice(correctIndex, 0, {
    note: content.explanation,
    ...content.answer,
  });

  return {
    id,
    topicId: topic.id,
    prompt: subject ? `${subject}\n${instruction}` : instruction,
    subject,
    instruction,
    options: options.map((option) => renderText(option.text, locale)),
    correctIndex,
    explanation: renderText(content.explanation, locale),
    optionNotes: options.map((option) => renderText(option.note, locale)),
    cardIndex,
    paradigm: renderParadigm(content, topic.listCards()[cardIndex], locale),
  };
}
