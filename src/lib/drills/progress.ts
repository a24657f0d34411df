import type { Attempt, Mistake } from "@/lib/schemas/drills";

interface DrillProgress {
  /** The questions that have an attempt. */
  answeredIds: Set<string>;
  /** The questions whose mistake has status `mastered`. */
  masteredIds: Set<string>;
}

export function collectDrillProgress(
  attempts: Attempt[],
  mistakes: Mistake[]
): DrillProgress {
  const masteredMistakes = mistakes.filter(
    ({ status }) => status === "mastered"
  );
  return {
    answeredIds: new Set(attempts.map(({ questionId }) => questionId)),
    masteredIds: new Set(masteredMistakes.map(({ questionId }) => questionId)),
  };
}

/** A stored id that is not among `topicQuestionIds` is not counted. */
export function countTopicProgress(
  { answeredIds, masteredIds }: DrillProgress,
  topicQuestionIds: string[]
): { answeredCount: number; masteredCount: number } {
  return {
    answeredCount: topicQuestionIds.filter((id) => answeredIds.has(id)).length,
    masteredCount: topicQuestionIds.filter((id) => masteredIds.has(id)).length,
  };
}
