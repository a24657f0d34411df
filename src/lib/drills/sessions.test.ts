import { createStoredSession } from "../../../test/fakes/drills";
import {
  addSession,
  findResumableSession,
  findUnansweredIndex,
  recordSessionAnswer,
} from "./sessions";

const hasQuestion = (questionId) => questionId !== "removed";

function createFinishedSessions(sessionCount, questionCount) {
  return Array.from({ length: sessionCount }, (_, index) =>
    createStoredSession(new Array(questionCount).fill("a"), {
      id: `finished-${index}`,
      startedAt: new Date(index).toISOString(),
      finishedAt: new Date(index).toISOString(),
    })
  );
}

describe("addSession", () => {
  const newSession = createStoredSession(["a"], { id: "new" });

  it("replaces an unfinished session", () => {
    const sessions = addSession([createStoredSession(["b"])], newSession);

    expect(sessions).toMatchObject([{ id: "new" }]);
  });

  it("keeps the newest 100 sessions", () => {
    const sessions = addSession(createFinishedSessions(100, 10), newSession);

    expect(sessions).toHaveLength(100);
    expect(sessions.at(-1).id).toBe("finished-1");
  });

  it("keeps fewer sessions when they are very long", () => {
    const sessions = addSession(createFinishedSessions(5, 1200), newSession);

    expect(sessions.map(({ id }) => id)).toEqual([
      "new",
      "finished-4",
      "finished-3",
    ]);
  });
});

describe("recordSessionAnswer", () => {
  const answer = { questionIndex: 0, optionIndex: 2, timestamp: "2027-02-01" };

  it("leaves the session unfinished while a question remains", () => {
    const session = recordSessionAnswer(
      createStoredSession(["a", "b"]),
      answer,
      hasQuestion
    );

    expect(session).toMatchObject({ answers: [2, null], finishedAt: null });
  });

  it("finishes the session when only removed questions remain", () => {
    const session = recordSessionAnswer(
      createStoredSession(["a", "removed"]),
      answer,
      hasQuestion
    );

    expect(session.finishedAt).toBe("2027-02-01");
  });
});

it("skips answered and removed questions", () => {
  const session = createStoredSession(["a", "removed", "b"], {
    answers: [0, null, null],
  });

  expect(findUnansweredIndex(session, hasQuestion)).toBe(2);
});

it("does not resume a session whose remaining questions were removed", () => {
  const session = createStoredSession(["a", "removed"], { answers: [0, null] });

  expect(findResumableSession([session], hasQuestion)).toBeUndefined();
});

it("resumes the newer of two unfinished sessions", () => {
  const sessions = [
    createStoredSession(["a"], { id: "older", startedAt: "2026" }),
    createStoredSession(["a"], { id: "newer", startedAt: "2027" }),
  ];

  expect(findResumableSession(sessions, hasQuestion).id).toBe("newer");
});
