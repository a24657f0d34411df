import { createStoredSession } from "../../../test/fakes/drills";
import { gradeScore, scoreSession } from "./results";

it("scores only the answers whose question still exists", () => {
  const session = createStoredSession(["a", "b", "removed"], {
    answers: [0, 3, 1],
  });
  const correctIndexes = { a: 0, b: 1 };

  const score = scoreSession(
    session,
    (questionId) => correctIndexes[questionId]
  );

  expect(score).toEqual({
    answeredCount: 2,
    correctCount: 1,
    wrongAnswers: [{ questionId: "b", optionIndex: 3 }],
  });
});

it.each([
  [10, "perfect"],
  [7, "good"],
  [6, "low"],
])("grades %i of 10 as %s", (correctCount, expectedGrade) => {
  expect(gradeScore({ answeredCount: 10, correctCount })).toBe(expectedGrade);
});
