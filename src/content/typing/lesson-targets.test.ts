import { LAYOUT_IDS } from "@/lib/schemas/settings";
import { createRun, typeCharacter } from "@/lib/typing/run";
import { listKeyIds } from "../../../test/support/key-sequence";
import { selectLessonTargets, selectWeakKeyTargets } from "./lesson-targets";
import { listTaughtCharacters, TYPING_LESSONS } from "./lessons";

const RANDOM_VALUES = [0, 0.2, 0.4, 0.6, 0.8, 0.99];

function listTexts(lessonId, randomValue) {
  return selectLessonTargets(lessonId, () => randomValue).map(
    ({ text }) => text
  );
}

function listAllTexts(lessonId) {
  return RANDOM_VALUES.flatMap((value) => listTexts(lessonId, value));
}

function typeOnLayout(text, layoutId) {
  return listKeyIds(text, layoutId)
    .map((keyId) => (keyId === "space" ? " " : keyId))
    .filter((keyId) => keyId.length === 1)
    .reduce(
      (run, character) => typeCharacter(run, character, 0),
      createRun([text])
    );
}

describe.each(TYPING_LESSONS)("lesson $id", ({ id, focusGroups }) => {
  it("has eight distinct targets", () => {
    const targetCounts = RANDOM_VALUES.map(
      (value) => new Set(listTexts(id, value)).size
    );

    expect(targetCounts).toEqual([8, 8, 8, 8, 8, 8]);
  });

  it("practices each of its characters in every run", () => {
    for (const value of RANDOM_VALUES) {
      expect([...listTexts(id, value).join("")]).toEqual(
        expect.arrayContaining([...focusGroups.join("")])
      );
    }
  });

  it.each(LAYOUT_IDS)("can be completed in the %s layout", (layoutId) => {
    const incompleteTexts = listAllTexts(id).filter(
      (text) => typeOnLayout(text, layoutId).typedText !== text
    );

    expect(incompleteTexts).toEqual([]);
  });
});

it("uses only its five letters in the first lesson", () => {
  expect(listAllTexts("letters-1").join("")).toMatch(/^[ܐܘܢܝܠ]+$/);
});

it("uses no vowel but a and ā in the first vowel lesson", () => {
  const marks = listAllTexts("vowels-1").join("").match(/\p{M}/gu);

  expect(new Set(marks)).toEqual(new Set(["\u0730", "\u0733"]));
});

it("puts each hard or soft dot directly after its letter", () => {
  expect(listAllTexts("signs")).toContain(
    "\u071F\u0741\u072C\u0742\u0733\u0712\u0742\u0733\u0710"
  );
});

describe("the weak-key lesson", () => {
  it("starts with a target for any taught character", () => {
    const characters = listTaughtCharacters();

    const unpracticedCharacters = characters.filter(
      (character) =>
        !selectWeakKeyTargets(
          [character],
          characters,
          () => 0
        )[0].text.includes(character)
    );

    expect(unpracticedCharacters).toEqual([]);
  });

  it("uses only the characters that the learner has met", () => {
    const targets = selectWeakKeyTargets(["ܡ"], ["ܡ"], () => 0.5);

    expect(targets.map(({ text }) => text).join("")).toMatch(/^[ܐܘܢܝܠܡ]+$/);
  });
});
