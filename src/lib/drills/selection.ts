import { type RandomSource, sampleItems } from "@/lib/random";

const SESSION_QUESTION_COUNT = 10;

/** Draws the questions of one session from `topicQuestionIds`. */
export function selectQuestionIds(
  topicQuestionIds: string[],
  random: RandomSource
): string[] {
  return sampleItems(topicQuestionIds, SESSION_QUESTION_COUNT, random);
}
