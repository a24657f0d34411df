import type { Attempt } from "@/lib/schemas/drills";
import { compareNewestFirst } from "@/lib/timestamps";

const MAX_ATTEMPTS_PER_QUESTION = 5;

/** Appends `attempt`, and drops the oldest attempts of its question that exceed the limit. */
export function recordAttempt(
  attempts: Attempt[],
  attempt: Attempt
): Attempt[] {
  const expiredAttempts = attempts
    .filter(({ questionId }) => questionId === attempt.questionId)
    .sort((first, second) => compareNewestFirst(first.at, second.at))
    .slice(MAX_ATTEMPTS_PER_QUESTION - 1);

  const updatedAttempts = attempts.concat(attempt);
  for (const expiredAttempt of expiredAttempts) {
    updatedAttempts.splice(updatedAttempts.indexOf(expiredAttempt), 1);
  }
  return updatedAttempts;
}
