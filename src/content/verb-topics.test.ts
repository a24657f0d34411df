import type { Question } from "@/lib/course/types";
import { LOCALES } from "@/lib/locale";
import { describeReadings } from "./analysis/readings";
import {
  getDrillTopics,
  getGrammarTopic,
  getQuestion,
  getQuestionIds,
} from "./course";

function listVerbQuestions(): Question[] {
  return getDrillTopics("en")
    .filter(({ groupTitle }) => groupTitle === "Verbs")
    .flatMap(({ id }) => getQuestionIds(id))
    .map((id) => getQuestion(id, "en"));
}

it("names in an explanation only an ending that the inflected form has", () => {
  const claims = listVerbQuestions().flatMap(
    ({ instruction, explanation, paradigm }) => {
      const ending = explanation.match(/(?:ending|suffix) \*-(.+?)\*/)?.[1];
      return ending && instruction === "What does this form mean?"
        ? [
            {
              ending,
              word: paradigm.transliterations[paradigm.highlightedRowIndex][1],
            },
          ]
        : [];
    }
  );

  expect(claims.length).toBeGreaterThan(100);
  expect(claims.filter(({ word, ending }) => !word.endsWith(ending))).toEqual(
    []
  );
});

it("offers exactly one dictionary form that the analyzer derives the subject from", () => {
  const questions = listVerbQuestions().filter(({ instruction }) =>
    instruction.startsWith("Under which verb")
  );

  const validOptions = questions.map(({ subject, options }) => {
    const lemmas = describeReadings(subject, "en").map(({ lemma }) => lemma);
    return options.filter((option) => lemmas.includes(option));
  });

  expect(questions.length).toBeGreaterThan(20);
  expect(validOptions).toEqual(
    questions.map(({ options, correctIndex }) => [options[correctIndex]])
  );
});

it.each([
  ["ܢܶܟܬܽܘܒ", "he will write", "we will write"],
  ["ܟܬܰܒ", "he wrote", "they (f.) wrote"],
  ["ܫܒܰܩܬܶܗ", "she left him", "I left him"],
])("offers only one meaning of %s: %s or %s", (subject, ...meanings) => {
  const matchCounts = listVerbQuestions()
    .filter(({ prompt }) => prompt === `${subject}\nWhat does this form mean?`)
    .map(
      ({ options }) =>
        options.filter((option) => meanings.includes(option)).length
    );

  expect(new Set(matchCounts)).toEqual(new Set([1]));
});

it.each([
  ["ܐܰܫܠܶܡ", "Aphel imperfect"],
  ["ܐܶܬܟܬܶܒ", "Ethpeel imperfect"],
])("does not mark the first-person reading of %s wrong: %s", (subject, reading) => {
  const question = listVerbQuestions().find(
    ({ prompt }) => prompt === `${subject}\nWhich form of the verb is this?`
  );

  expect(question.options).not.toContain(reading);
});

it.each(
  LOCALES
)("shares no %s gloss between the words of a vocabulary card", (locale) => {
  const sharedGlosses = getGrammarTopic("vocabulary", locale).cards.flatMap(
    ({ table }) =>
      table
        .flatMap(([meaning]) => meaning.split(/[,،] /))
        .filter((gloss, index, glosses) => glosses.indexOf(gloss) !== index)
  );

  expect(sharedGlosses).toEqual([]);
});
