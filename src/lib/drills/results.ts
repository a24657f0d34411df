import type { Attempt, Mistake, Session } from "@/lib/schemas/drills";

const GOOD_SCORE_RATIO = 0.7;

export interface WrongAnswer {
  optionIndex: number;
  questionId: string;
}

export interface SessionScore {
  answeredCount: number;
  correctCount: number;
  wrongAnswers: WrongAnswer[];
}

export interface TopicProgress {
  /** Distinct questions attempted. */
  answeredCount: number;
  /** Mistakes with status `mastered`. */
  masteredCount: number;
  questionCount: number;
}

/** `getCorrectIndex` returns undefined for a question that no longer exists, which is not counted. */
export function scoreSession(
  { answers, questionIds }: Session,
  getCorrectIndex: (questionId: string) => number | undefined
): SessionScore {
  const wrongAnswers: WrongAnswer[] = [];
  let answeredCount = 0;
  for (const [index, questionId] of questionIds.entries()) {
    const optionIndex = answers[index] ?? null;
    const correctIndex = getCorrectIndex(questionId);
    if (optionIndex === null || correctIndex === undefined) {
      continue;
    }
    answeredCount += 1;
    if (optionIndex !== correctIndex) {
      wrongAnswers.push({ optionIndex, questionId });
    }
  }
  return {
    answeredCount,
    correctCount: answeredCount - wrongAnswers.length,
    wrongAnswers,
  };
}

export function gradeScore({
  answeredCount,
  correctCount,
}: SessionScore): "perfect" | "good" | "low" {
  if (correctCount === answeredCount) {
    return "perfect";
  }
  return correctCount / answeredCount >= GOOD_SCORE_RATIO ? "good" : "low";
}

/** Maps each topic id of `questionIdsByTopic` to its counts. Other question ids are not counted. */
export function countTopicProgress(
  questionIdsByTopic: Map<string, string[]>,
  attempts: Attempt[],
  mistakes: Mistake[]
): Map<string, TopicProgress> {
  const answeredIds = new Set(attempts.map(({ questionId }) => questionId));
  const masteredIds = new Set(
    mistakes
      .filter(({ status }) => status === "mastered")
      .map(({ questionId }) => questionId)
  );

  const progressByTopic = new Map<string, TopicProgress>();
  for (const [topicId, questionIds] of questionIdsByTopic) {
    progressByTopic.set(topicId, {
      answeredCount: questionIds.filter((id) => answeredIds.has(id)).length,
      masteredCount: questionIds.filter((id) => masteredIds.has(id)).length,
      questionCount: questionIds.length,
    });
  }
  return progressByTopic;
}
