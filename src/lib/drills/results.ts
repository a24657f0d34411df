import type { Session } from "@/lib/schemas/drills";

const GOOD_SCORE_RATIO = 0.7;

export type ScoreGrade = "perfect" | "good" | "low";

export interface WrongAnswer {
  optionIndex: number;
  questionId: string;
}

export interface SessionScore {
  answeredCount: number;
  correctCount: number;
  wrongAnswers: WrongAnswer[];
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
}: SessionScore): ScoreGrade {
  if (correctCount === answeredCount) {
    return "perfect";
  }
  return correctCount / answeredCount >= GOOD_SCORE_RATIO ? "good" : "low";
}
