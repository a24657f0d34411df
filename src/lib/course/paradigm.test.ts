import { renderText } from "./course-text";
import { listParadigmQuestions, markDistractorOnly } from "./paradigm";

function createRows() {
  return ["a", "b", "c", "d"].map((key) => ({
    key,
    build: jest.fn(() => ({
      form: `form ${key}`,
      meaning: `meaning ${key}`,
      rule: `rule ${key}`,
    })),
  }));
}

function listQuestions(rows = createRows()) {
  return listParadigmQuestions({ key: "model", cardId: "card", rows });
}

function buildQuestion(key: string) {
  return listQuestions()
    .find((question) => question.key === key)
    .build();
}

it("builds no row while it lists questions", () => {
  const rows = createRows();

  listQuestions(rows);

  expect(rows.flatMap((row) => row.build.mock.calls)).toEqual([]);
});

it("asks for the meaning of a form", () => {
  expect(buildQuestion("model/b/meaning")).toMatchObject({
    subject: "form b",
    answer: { text: "meaning b" },
    explanation: "rule b",
  });
});

it("asks for the form of a meaning", () => {
  const question = buildQuestion("model/b/form");

  expect(renderText(question.instruction, "en")).toBe(
    "Which form means “meaning b”?"
  );
  expect(question.answer.text).toBe("form b");
});

it("says what a wrong option really is", () => {
  const { distractors } = buildQuestion("model/b/form");

  const option = distractors.find(({ text }) => text === "form c");

  expect(renderText(option.note, "en")).toBe(
    "The Syriac for “meaning c” is form c."
  );
});

it("asks nothing about a distractor-only row", () => {
  const rows = markDistractorOnly(createRows(), ["a", "b", "c"]);

  const keys = listQuestions(rows).map((question) => question.key);

  expect(keys).toEqual(["model/d/meaning", "model/d/form"]);
});
