import fc from "fast-check";
import {
  applyNativeEdit,
  createEditorState,
  deleteBackward,
  exceedsLimit,
  getSelectionOrText,
  insertCharacter,
  selectRange,
} from "./editor-state";

const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;
const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };

function createSelection(text, start, end) {
  return selectRange(createEditorState(text), { start, end });
}

describe("insertCharacter", () => {
  it("inserts at the caret", () => {
    expect(insertCharacter(createEditorState("ac", 1), "b")).toEqual({
      text: "abc",
      selection: { start: 2, end: 2 },
    });
  });

  it("replaces the selection", () => {
    expect(insertCharacter(createSelection("abcd", 1, 3), "x").text).toBe(
      "axd"
    );
  });

  it.each([
    ["seyame", "\u0308", "\u0712\u0308\u0736"],
    ["the upper dot", "\u0307", "\u0712\u0307\u0736"],
  ])("stores %s before the vowel", (_name, mark, expectedText) => {
    expect(insertCharacter(createEditorState("\u0712\u0736"), mark)).toEqual({
      text: expectedText,
      selection: { start: 3, end: 3 },
    });
  });

  it("does not move seyame to the previous letter's vowel", () => {
    const state = createEditorState("\u0712\u0736\u072A");

    expect(insertCharacter(state, "\u0308").text).toBe(
      "\u0712\u0736\u072A\u0308"
    );
  });

  it("inserts a letter after the marks that follow the caret", () => {
    const state = createEditorState("\u0712\u0308\u0736", 1);

    expect(insertCharacter(state, "\u0710").text).toBe(
      "\u0712\u0308\u0736\u0710"
    );
  });

  it("replaces a selected letter together with its marks", () => {
    const state = createSelection("\u0712\u0736\u0710", 0, 1);

    expect(insertCharacter(state, "\u0721").text).toBe("\u0721\u0710");
  });
});

describe("deleteBackward", () => {
  it("deletes a mark and keeps its letter", () => {
    expect(deleteBackward(createEditorState("\u0712\u0736")).text).toBe(
      "\u0712"
    );
  });

  it("deletes both halves of a surrogate pair", () => {
    expect(deleteBackward(createEditorState("a😀")).text).toBe("a");
  });

  it("deletes the selection alone", () => {
    expect(deleteBackward(createSelection("abcd", 1, 3)).text).toBe("ad");
  });

  it("does nothing at the start of the text", () => {
    expect(deleteBackward(createEditorState("ab", 0)).text).toBe("ab");
  });
});

describe("applyNativeEdit", () => {
  it("keeps the mark order of pasted text", () => {
    expect(
      applyNativeEdit(createEditorState(""), "\u0712\u0736\u0308").text
    ).toBe("\u0712\u0736\u0308");
  });

  it.each([
    ["a paste", "abxycd", 4],
    ["a backward deletion", "acd", 1],
    ["a forward deletion", "abd", 2],
  ])("infers the caret after %s", (_name, text, expectedIndex) => {
    expect(
      applyNativeEdit(createEditorState("abcd", 2), text).selection.start
    ).toBe(expectedIndex);
  });
});

it("orders a selection that was made backwards", () => {
  expect(getSelectionOrText(createSelection("abcd", 3, 1))).toBe("bc");
});

it("allows shortening text that is over the limit", () => {
  expect(
    exceedsLimit(createEditorState("abcd"), createEditorState("abc"), 2)
  ).toBe(false);
});

describe("any sequence of edits", () => {
  const keyArbitrary = fc.constantFrom(
    "ܐ",
    "ܒ",
    "\u0730",
    "\u0308",
    "\u0307",
    " ",
    "\n"
  );
  const textArbitrary = fc.string({
    unit: fc.oneof(
      keyArbitrary,
      fc.constantFrom("a", "😀", "😁", "\u200D", "\uFE0F")
    ),
  });
  const indexArbitrary = fc.integer({ min: -2, max: 20 });
  const editArbitrary = fc.oneof(
    keyArbitrary.map((key) => (state) => insertCharacter(state, key)),
    fc.constant(deleteBackward),
    textArbitrary.map((text) => (state) => applyNativeEdit(state, text)),
    fc
      .record({ start: indexArbitrary, end: indexArbitrary })
      .map((selection) => (state) => selectRange(state, selection))
  );
  const stateArbitrary = fc
    .tuple(textArbitrary, fc.array(editArbitrary, { maxLength: 30 }))
    .map(([text, edits]) =>
      edits.reduce(
        (state, applyEdit) => applyEdit(state),
        createEditorState(text)
      )
    );

  it("splits no surrogate pair", () => {
    fc.assert(
      fc.property(stateArbitrary, ({ text }) => {
        expect(text).not.toMatch(LONE_SURROGATE_PATTERN);
      }),
      PROPERTY_OPTIONS
    );
  });

  it("keeps the selection ordered and in range", () => {
    fc.assert(
      fc.property(stateArbitrary, ({ text, selection }) => {
        expect(selection.start).toBeGreaterThanOrEqual(0);
        expect(selection.end).toBeGreaterThanOrEqual(selection.start);
        expect(selection.end).toBeLessThanOrEqual(text.length);
      }),
      PROPERTY_OPTIONS
    );
  });

  it("gives a new letter none of the existing marks", () => {
    fc.assert(
      fc.property(stateArbitrary, (state) => {
        expect(insertCharacter(state, "ܡ").text).not.toMatch(/ܡ\p{M}/u);
      }),
      PROPERTY_OPTIONS
    );
  });
});
