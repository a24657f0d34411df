import type { Question } from "@/lib/course/types";
import { LOCALES } from "@/lib/locale";
import {
  containsSyriacLetter,
  stripCombiningMarks,
} from "@/lib/syriac/characters";
import { listQuestions } from "../../test/support/list-questions";
import { getQuestionIds } from "./course";
import { TOPICS } from "./topics";

/** The score of a learner who always guesses among the options with the highest `getRank`. */
function computeGuessScore(
  questions: Question[],
  getRank: (option: string, index: number) => number
): number {
  const scores = questions.map(({ options, correctIndex }) => {
    const ranks = options.map(getRank);
    const maxRank = Math.max(...ranks);
    return ranks[correctIndex] === maxRank
      ? 1 / ranks.filter((rank) => rank === maxRank).length
      : 0;
  });
  return scores.reduce((sum, score) => sum + score) / questions.length;
}

describe.each(LOCALES)("the course in %s", (locale) => {
  function findPrompts(isInvalid: (question: Question) => boolean): string[] {
    return listQuestions(locale)
      .filter(isInvalid)
      .map(({ id, prompt }) => `${id} ${prompt}`);
  }

  it("gives every question four distinct options", () => {
    expect(
      findPrompts(
        ({ options }) => options.length !== 4 || new Set(options).size !== 4
      )
    ).toEqual([]);
  });

  it("never marks an option wrong that is right for the same prompt elsewhere", () => {
    const answers = new Set(
      listQuestions(locale).map(
        ({ prompt, options, correctIndex }) => prompt + options[correctIndex]
      )
    );

    const prompts = findPrompts(
      ({ prompt, options }) =>
        options.filter((option) => answers.has(prompt + option)).length !== 1
    );

    expect(prompts).toEqual([]);
  });

  it("never asks the same question twice in a topic", () => {
    const keys = listQuestions(locale).map(
      ({ topicId, prompt, options, correctIndex }) =>
        `${topicId} ${prompt} ${options[correctIndex]}`
    );

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual(
      []
    );
  });

  it("never mixes Syriac options with other options", () => {
    expect(
      findPrompts(
        ({ options }) => new Set(options.map(containsSyriacLetter)).size !== 1
      )
    ).toEqual([]);
  });

  it("keeps prose out of every subject", () => {
    expect(
      findPrompts(({ subject }) =>
        /[a-z\u0621-\u063F\u0641-\u064A]/i.test(subject ?? "")
      )
    ).toEqual([]);
  });

  it.each([
    ["longest", (option) => stripCombiningMarks(option).length],
    ["shortest", (option) => -stripCombiningMarks(option).length],
  ])("gives under 30%% to a learner who picks the %s option", (_name, getRank) => {
    expect(computeGuessScore(listQuestions(locale), getRank)).toBeLessThan(0.3);
  });
});

it("has at least 1,200 questions", () => {
  expect(listQuestions("en").length).toBeGreaterThanOrEqual(1200);
});

it.each(TOPICS)("gives every question of $id its own id", (topic) => {
  expect(getQuestionIds(topic.id).length).toBe(topic.listQuestions().length);
});

it("keeps question ids within 48 ASCII characters", () => {
  expect(
    listQuestions("en").filter(({ id }) => !/^[a-z0-9.-]{1,48}$/.test(id))
  ).toEqual([]);
});

it.each([
  0, 1, 2, 3,
])("puts under 30%% of the answers at index %i", (guessIndex) => {
  const score = computeGuessScore(listQuestions("en"), (_option, index) =>
    Number(index === guessIndex)
  );

  expect(score).toBeLessThan(0.3);
});

it("orders Syriac options alike in both languages", () => {
  const [english, arabic] = LOCALES.map((locale) =>
    listQuestions(locale).map(({ options }) =>
      options.filter(containsSyriacLetter)
    )
  );

  expect(arabic).toEqual(english);
});
