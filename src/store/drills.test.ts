import { createStore } from "jotai";
import { getDrillTopics, getQuestionIds } from "@/content/course";
import { serializeStoredValue } from "@/lib/storage/stored-format";
import { createAttempt, createMistake } from "../../test/fakes/drills";
import {
  answerQuestionAtom,
  attemptsCollection,
  mistakesCollection,
  sessionsAtom,
  startSessionAtom,
} from "./drills";

const MAX_KEY_SIZE = 1_500_000;
const courseQuestionIds = getDrillTopics("en").flatMap(({ id }) =>
  getQuestionIds(id)
);
const [questionId] = courseQuestionIds;

function createStoreInSession(mistakes = []) {
  const store = createStore();
  store.set(mistakesCollection.valueAtom, mistakes);
  store.set(startSessionAtom, "session", [questionId]);
  return store;
}

function answerQuestion(store, isCorrect) {
  store.set(answerQuestionAtom, {
    sessionId: "session",
    questionIndex: 0,
    question: { id: questionId, topicId: "alphabet", correctIndex: 0 },
    optionIndex: isCorrect ? 0 : 1,
  });
}

it("records only the first answer to a question", () => {
  const store = createStoreInSession();

  answerQuestion(store, true);
  answerQuestion(store, false);

  expect(store.get(attemptsCollection.valueAtom)).toMatchObject([
    { correct: true },
  ]);
  expect(store.get(mistakesCollection.valueAtom)).toEqual([]);
});

it.each([
  "open",
  "mastered",
])("leaves a mistake with status %s unchanged after a right answer", (status) => {
  const mistakes = [createMistake(questionId, { status })];
  const store = createStoreInSession(mistakes);

  answerQuestion(store, true);

  expect(store.get(mistakesCollection.valueAtom)).toBe(mistakes);
});

describe("the stored size", () => {
  it("is under 1.5 MB for 5 attempts at every question", () => {
    const attempts = courseQuestionIds.flatMap((id) =>
      new Array(5).fill(createAttempt(id, { correct: false }))
    );

    expect(serializeStoredValue(attempts).length).toBeLessThan(MAX_KEY_SIZE);
  });

  it("is under 1.5 MB for a mistake on every question", () => {
    const mistakes = courseQuestionIds.map((id) =>
      createMistake(id, { status: "mastered", timesMissed: 1000 })
    );

    expect(serializeStoredValue(mistakes).length).toBeLessThan(MAX_KEY_SIZE);
  });

  it("is under 1.5 MB after 100 sessions of the whole course", () => {
    const store = createStore();
    const finishSession = (session) => ({
      ...session,
      finishedAt: session.startedAt,
    });

    for (let index = 0; index < 100; index += 1) {
      store.set(startSessionAtom, `session-${index}`, courseQuestionIds);
      store.set(sessionsAtom, store.get(sessionsAtom).map(finishSession));
    }

    expect(serializeStoredValue(store.get(sessionsAtom)).length).toBeLessThan(
      MAX_KEY_SIZE
    );
  });
});
