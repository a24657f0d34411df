import type { Question } from "@/lib/course/types";
import type { Mistake, MistakeStatus } from "@/lib/schemas/drills";
import { compareNewestFirst } from "@/lib/timestamps";

export interface MistakeFilter {
  status: MistakeStatus;
  /** Null matches every topic. */
  topicId: string | null;
}

/** Creates or reopens the mistake of `question`, and moves it to the front. */
export function recordWrongAnswer(
  mistakes: Mistake[],
  question: Pick<Question, "id" | "topicId">,
  timestamp: string
): Mistake[] {
  const previousMistake = mistakes.find(
    ({ questionId }) => questionId === question.id
  );
  return [
    {
      questionId: question.id,
      topicId: question.topicId,
      status: "open",
      timesMissed: (previousMistake?.timesMissed ?? 0) + 1,
      lastMissedAt: timestamp,
    },
    ...mistakes.filter((mistake) => mistake !== previousMistake),
  ];
}

export function setMistakeStatus(
  mistakes: Mistake[],
  questionIds: string[],
  status: MistakeStatus
): Mistake[] {
  const questionIdSet = new Set(questionIds);
  return mistakes.map((mistake) =>
    questionIdSet.has(mistake.questionId) ? { ...mistake, status } : mistake
  );
}

export function filterMistakes(
  mistakes: Mistake[],
  { status, topicId }: MistakeFilter
): Mistake[] {
  return mistakes.filter(
    (mistake) =>
      mistake.status === status &&
      (topicId === null || mistake.topicId === topicId)
  );
}

/** Returns a copy of `mistakes` with the most recently missed first. */
export function sortMistakes(mistakes: Mistake[]): Mistake[] {
  return [...mistakes].sort((first, second) =>
    compareNewestFirst(first.lastMissedAt, second.lastMissedAt)
  );
}
