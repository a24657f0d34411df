import { computeResult } from "./result";
import {
  createRun,
  getDisplayedText,
  getTargetStatus,
  pauseRun,
  startNextTarget,
  typeCharacter,
} from "./run";

/** Types one character a second. */
function typeKeys(run, keys, startTimeMs = 0) {
  return [...keys].reduce(
    (currentRun, key, index) =>
      typeCharacter(currentRun, key, startTimeMs + 1000 * index),
    run
  );
}

function getResult(run) {
  return computeResult(run.typedCharacters, run.elapsedMs);
}

describe("typeCharacter", () => {
  it("does not insert a wrong key", () => {
    expect(typeKeys(createRun(["abc"]), "ac").typedText).toBe("a");
  });

  it.each([
    "\u0712\u0308\u0736",
    "\u0712\u0736\u0308",
  ])("accepts the marks of one letter in any order (%#)", (keys) => {
    const run = typeKeys(createRun(["\u0712\u0308\u0736"]), keys);

    expect(run.typedText).toBe("\u0712\u0308\u0736");
  });

  it("refuses the next letter while a mark is missing", () => {
    const run = typeKeys(createRun(["\u0712\u0736\u0710"]), "\u0712\u0710");

    expect(getTargetStatus(run)).toBe("missed");
  });

  it("refuses the mark of a later letter", () => {
    const run = typeKeys(
      createRun(["\u0712\u0730\u0721\u0733"]),
      "\u0712\u0733"
    );

    expect(getTargetStatus(run)).toBe("missed");
  });

  it("counts no miss after the target is complete", () => {
    expect(typeKeys(createRun(["a"]), "ax").missCount).toBe(0);
  });
});

it.each([
  ["joined inside a word", "\u0721", "\u0721\u200D"],
  ["final at the end of a word", "\u0721\u0722", "\u0721\u0722"],
])("displays the last typed letter %s", (_title, keys, expectedText) => {
  const run = typeKeys(createRun(["\u0721\u0722 \u0710"]), keys);

  expect(getDisplayedText(run)).toBe(expectedText);
});

describe("the clock", () => {
  it("starts at the first key", () => {
    expect(typeKeys(createRun(["abc"]), "abc", 50_000).elapsedMs).toBe(2000);
  });

  it("does not count a pause", () => {
    const pausedRun = pauseRun(typeKeys(createRun(["abcd"]), "ab"), 1500);

    expect(typeKeys(pausedRun, "cd", 90_000).elapsedMs).toBe(2500);
  });

  it("does not count the display of a completed target", () => {
    const run = startNextTarget(typeKeys(createRun(["a", "b"]), "a"), 600);

    expect(typeKeys(run, "b", 1000).elapsedMs).toBe(400);
  });

  it("does not run backwards", () => {
    const run = typeKeys(createRun(["ab"]), "a", 5000);

    expect(typeKeys(run, "b", 0).elapsedMs).toBe(0);
  });
});

describe("computeResult", () => {
  it("gives the share of correct presses", () => {
    expect(getResult(typeKeys(createRun(["abc"]), "axbc")).accuracy).toBe(75);
  });

  it("gives 60 characters a minute for one a second", () => {
    expect(
      getResult(typeKeys(createRun(["abc"]), "abc")).charactersPerMinute
    ).toBe(60);
  });

  it("lists the expected keys that were missed, most missed first", () => {
    expect(
      getResult(typeKeys(createRun(["abc"]), "xabxxc")).missedKeys
    ).toEqual([
      { character: "c", missCount: 2 },
      { character: "a", missCount: 1 },
    ]);
  });
});
