import {
  findCard,
  getCorrectIndex,
  getDrillTopics,
  getGrammarTopic,
  getQuestion,
  getQuestionIds,
  hasQuestion,
} from "./course";

const HIS_KING_ID = "suffixes.dt0koe3";

it("lists the topics in teaching order", () => {
  expect(getDrillTopics("en").map((topic) => topic.id)).toEqual([
    "alphabet",
    "vowels",
    "pronouns",
    "demonstratives",
    "noun-states",
    "adjectives",
    "suffixes",
    "prepositions",
    "numbers",
    "peal-perfect",
    "peal-imperfect",
    "participles",
    "pael-aphel",
    "eth-stems",
    "weak-verbs",
    "object-suffixes",
    "vocabulary",
  ]);
});

it("lists question ids without inflecting a word", () => {
  const inflectEntry = jest.fn();

  jest.isolateModules(() => {
    jest.doMock("@/lib/morphology/inflect", () => ({ inflectEntry }));
    const course = require("./course");
    for (const topic of course.getDrillTopics("en")) {
      course.getQuestionIds(topic.id);
    }
    jest.dontMock("@/lib/morphology/inflect");
  });

  expect(inflectEntry).not.toHaveBeenCalled();
});

it("keeps the prompt and option order of a stored question id", () => {
  expect(getQuestion(HIS_KING_ID, "en")).toMatchObject({
    prompt: "ܡܰܠܟܶܗ\nWhat does this form mean?",
    options: [
      "your (m. sg.) king",
      "her king",
      "his king",
      "your (m. pl.) king",
    ],
    correctIndex: 2,
  });
});

it("gives the correct index of a stored question id", () => {
  expect(getCorrectIndex(HIS_KING_ID)).toBe(2);
});

it("gives the same options in the same order in Arabic", () => {
  expect(getQuestion(HIS_KING_ID, "ar").options).toEqual([
    "مَلِككَ",
    "مَلِكها",
    "مَلِكه",
    "مَلِككم",
  ]);
});

it("highlights the answer's row in the paradigm", () => {
  const { table, highlightedRowIndex } = getQuestion(
    HIS_KING_ID,
    "en"
  ).paradigm;

  expect(table[highlightedRowIndex]).toEqual(["his king", "ܡܰܠܟܶܗ"]);
});

it("links a question to the card that teaches it", () => {
  const { cardIndex } = getQuestion(HIS_KING_ID, "en");

  expect(getGrammarTopic("suffixes", "en").cards[cardIndex].title).toBe(
    "On a singular noun"
  );
});

it("transliterates the Syriac cells of a table only", () => {
  const { cardIndex } = findCard("adjectives", "attributive");

  const { transliterations } = getGrammarTopic("adjectives", "en").cards[
    cardIndex
  ];

  expect(transliterations[1]).toEqual(["", "malkā ṭābā"]);
});

it.each([
  "suffixes.removed",
  "removed.abc",
  "",
  "constructor",
])("has no question with the unknown id %p", (questionId) => {
  expect(hasQuestion(questionId)).toBe(false);
  expect(getCorrectIndex(questionId)).toBeUndefined();
  expect(getQuestion(questionId, "en")).toBeUndefined();
});

it("has no content for an unknown topic", () => {
  expect(getQuestionIds("removed")).toEqual([]);
  expect(getGrammarTopic("removed", "en")).toBeUndefined();
});

it("throws for a link to an unknown card", () => {
  expect(() => findCard("suffixes", "removed")).toThrow(
    "topic suffixes has no card with id removed"
  );
});

it("puts the eastern dots for i, o and u on the vowel letter", () => {
  const { cardIndex } = findCard("vowels", "eastern");

  const { table } = getGrammarTopic("vowels", "en").cards[cardIndex];

  expect(table.slice(-3).map((row) => row[2])).toEqual([
    "ܒܝ\u073C",
    "ܒܘ\u073F",
    "ܒܘ\u073C",
  ]);
});
