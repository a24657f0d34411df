const TIMESTAMP = "2027-01-08T09:00:00.000Z";

export function createAttempt(questionId, overrides = {}) {
  return { questionId, correct: true, at: TIMESTAMP, ...overrides };
}

export function createMistake(questionId, overrides = {}) {
  return {
    questionId,
    topicId: questionId.split(".")[0],
    status: "open",
    timesMissed: 1,
    lastMissedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createStoredSession(questionIds, overrides = {}) {
  return {
    id: "stored-session",
    questionIds,
    answers: questionIds.map(() => null),
    startedAt: TIMESTAMP,
    finishedAt: null,
    ...overrides,
  };
}
