import type {
  QuestionDefinition,
  TopicDefinition,
} from "@/lib/course/definitions";
import {
  computeCorrectIndex,
  createQuestionId,
  getCardIndex,
  parseTopicId,
  renderCard,
  renderQuestion,
} from "@/lib/course/render";
import type {
  CardReference,
  DrillTopic,
  GrammarTopic,
  Question,
} from "@/lib/course/types";
import type { Locale } from "@/lib/locale";
import { TOPICS } from "./topics";

const definitionCache = new Map<string, Map<string, QuestionDefinition>>();
const questionCache = new Map<string, Question>();
const grammarTopicCache = new Map<string, GrammarTopic>();

function getOrCreate<Value>(
  cache: Map<string, Value>,
  key: string,
  createValue: () => Value
): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

function findTopic(topicId: string): TopicDefinition | undefined {
  return TOPICS.find((topic) => topic.id === topicId);
}

function getDefinitionsById(
  topic: TopicDefinition
): Map<string, QuestionDefinition> {
  return getOrCreate(definitionCache, topic.id, () => {
    const definitionsById = new Map<string, QuestionDefinition>();
    for (const definition of topic.listQuestions()) {
      definitionsById.set(
        createQuestionId(topic.id, definition.key),
        definition
      );
    }
    return definitionsById;
  });
}

export function getDrillTopics(locale: Locale): DrillTopic[] {
  return TOPICS.map((topic, order) => ({
    id: topic.id,
    title: topic.title[locale],
    order,
    summary: topic.summary[locale],
    groupTitle: topic.groupTitle[locale],
    emblem: topic.emblem,
    cardCount: topic.listCards().length,
  }));
}

/** Inflects nothing. Returns [] for an unknown `topicId`. */
export function getQuestionIds(topicId: string): string[] {
  const topic = findTopic(topicId);
  return topic ? [...getDefinitionsById(topic).keys()] : [];
}

export function hasQuestion(questionId: string): boolean {
  const topic = findTopic(parseTopicId(questionId));
  return topic !== undefined && getDefinitionsById(topic).has(questionId);
}

/** Builds no question. */
export function getCorrectIndex(questionId: string): number | undefined {
  return hasQuestion(questionId) ? computeCorrectIndex(questionId) : undefined;
}

export function getQuestion(
  questionId: string,
  locale: Locale
): Question | undefined {
  const topic = findTopic(parseTopicId(questionId));
  const definition = topic && getDefinitionsById(topic).get(questionId);
  if (!(topic && definition)) {
    return;
  }
  return getOrCreate(questionCache, `${locale}/${questionId}`, () =>
    renderQuestion(topic, definition, locale)
  );
}

export function getGrammarTopic(
  topicId: string,
  locale: Locale
): GrammarTopic | undefined {
  const topic = findTopic(topicId);
  if (!topic) {
    return;
  }
  return getOrCreate(grammarTopicCache, `${locale}/${topicId}`, () => ({
    id: topicId,
    title: topic.title[locale],
    cards: topic.listCards().map((card) => renderCard(card, locale)),
  }));
}

/** Throws for an unknown `topicId` or `cardId`: both come from code, never from storage. */
export function findCard(topicId: string, cardId: string): CardReference {
  const topic = findTopic(topicId);
  if (!topic) {
    throw new Error(`no topic has id ${topicId}`);
  }
  return { topicId, cardIndex: getCardIndex(topic, cardId) };
}
