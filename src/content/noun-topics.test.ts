import { getGrammarTopic, getQuestion, getQuestionIds } from "./course";

function findExample(topicId: string, meaning: string): string {
  return getGrammarTopic(topicId, "en")
    .cards.flatMap(({ table }) => table)
    .find((row) => row[0] === meaning)[1];
}

it.each([
  ["pronouns", "he is there", "ܬܰܡܳܢ ܗ̱ܽܘ"],
  ["pronouns", "she is there", "ܬܰܡܳܢ ܗ̱ܺܝ"],
  ["adjectives", "the king is good", "ܛܳܒ ܗ̱ܽܘ ܡܰܠܟܳܐ"],
])("vocalizes the enclitic after a consonant in %s: %s", (topicId, meaning, expected) => {
  expect(findExample(topicId, meaning)).toBe(expected);
});

it("drops the vowel of the enclitic after a vowel", () => {
  expect(findExample("adjectives", "the queen is good")).toBe("ܛܳܒܳܐ ܗ̱ܝ ܡܰܠܟܬܳܐ");
});

it("never offers both how and how many, which ܟܡܳܐ can both mean", () => {
  const options = getQuestionIds("demonstratives")
    .map((id) => getQuestion(id, "en"))
    .filter((question) => question.options.includes("how many"))
    .flatMap((question) => question.options);

  expect(options).toContain("why");
  expect(options).not.toContain("how");
});
