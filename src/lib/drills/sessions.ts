import type { Session } from "@/lib/schemas/drills";
import { compareNewestFirst } from "@/lib/timestamps";

const MAX_FINISHED_SESSION_COUNT = 100;
// One "Drill selected" session can hold the whole course, so a session count alone does not bound the size.
const MAX_FINISHED_QUESTION_COUNT = 3000;

/** A stored session may refer to questions that the bundled course no longer has. */
type HasQuestion = (questionId: string) => boolean;

export function createSession(
  id: string,
  questionIds: string[],
  timestamp: string
): Session {
  return {
    id,
    questionIds,
    answers: questionIds.map(() => null),
    startedAt: timestamp,
    finishedAt: null,
  };
}

function sortSessions(sessions: Session[]): Session[] {
  return [...sessions].sort((first, second) =>
    compareNewestFirst(first.startedAt, second.startedAt)
  );
}

/**
 * Replaces any unfinished session with `newSession`, and drops the oldest
 * finished sessions so that the limits hold once `newSession` is finished too.
 */
export function addSession(
  sessions: Session[],
  newSession: Session
): Session[] {
  const finishedSessions = sortSessions(sessions)
    .filter(({ finishedAt }) => finishedAt !== null)
    .slice(0, MAX_FINISHED_SESSION_COUNT - 1);

  const keptSessions = [newSession];
  let questionCount = newSession.questionIds.length;
  for (const session of finishedSessions) {
    questionCount += session.questionIds.length;
    if (questionCount > MAX_FINISHED_QUESTION_COUNT) {
      break;
    }
    keptSessions.push(session);
  }
  return keptSessions;
}

/** Returns the indexes of the `questionIds` that can be asked. */
export function listAvailableIndexes(
  questionIds: string[],
  hasQuestion: HasQuestion
): number[] {
  return questionIds.flatMap((questionId, index) =>
    hasQuestion(questionId) ? [index] : []
  );
}

/** Returns the index of the next question to ask, or null if none is left. */
export function findUnansweredIndex(
  { answers, questionIds }: Session,
  hasQuestion: HasQuestion
): number | null {
  const unansweredIndex = questionIds.findIndex(
    (questionId, index) => answers[index] === null && hasQuestion(questionId)
  );
  return unansweredIndex === -1 ? null : unansweredIndex;
}

export function findResumableSession(
  sessions: Session[],
  hasQuestion: HasQuestion
): Session | undefined {
  return sortSessions(sessions).find(
    (session) =>
      session.finishedAt === null &&
      findUnansweredIndex(session, hasQuestion) !== null
  );
}

/** The last answer finishes the session, even if the result screen is never opened. */
export function recordSessionAnswer(
  session: Session,
  answer: { optionIndex: number; questionIndex: number; timestamp: string },
  hasQuestion: HasQuestion
): Session {
  const answers = [...session.answers];
  answers[answer.questionIndex] = answer.optionIndex;
  const isFinished =
    findUnansweredIndex({ ...session, answers }, hasQuestion) === null;
  return {
    ...session,
    answers,
    finishedAt: isFinished ? answer.timestamp : null,
  };
}
