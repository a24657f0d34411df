import { createSelectionFilter } from "./selection-filter";

const STALE_CARET = { start: 1, end: 1 };
const CURRENT_CARET = { start: 2, end: 2 };

function createFilterAfterEdit(expectsEcho) {
  const filter = createSelectionFilter(expectsEcho);
  filter.recordProgrammaticSelection(CURRENT_CARET, 0);
  return filter;
}

it("rejects an event of any age before the last edit has been reported", () => {
  const filter = createFilterAfterEdit(true);

  expect(filter.acceptEvent(STALE_CARET, 60_000)).toBe(false);
});

it("rejects an event that closely follows the report of the last edit", () => {
  const filter = createFilterAfterEdit(true);

  filter.acceptEvent(CURRENT_CARET, 10);

  expect(filter.acceptEvent(STALE_CARET, 20)).toBe(false);
});

it("accepts an event once the input has settled", () => {
  const filter = createFilterAfterEdit(true);

  filter.acceptEvent(CURRENT_CARET, 10);

  expect(filter.acceptEvent(STALE_CARET, 1000)).toBe(true);
});

it("settles by time alone on a platform that reports no edits", () => {
  const filter = createFilterAfterEdit(false);

  expect(filter.acceptEvent(STALE_CARET, 1000)).toBe(true);
});

it("does not await the report of a selection that the input already had", () => {
  const filter = createFilterAfterEdit(true);
  filter.acceptEvent(CURRENT_CARET, 10);

  filter.recordProgrammaticSelection(CURRENT_CARET, 20);

  expect(filter.acceptEvent(STALE_CARET, 2000)).toBe(true);
});

it("accepts an event at once after user input", () => {
  const filter = createFilterAfterEdit(true);

  filter.recordUserInput();

  expect(filter.acceptEvent(STALE_CARET, 1)).toBe(true);
});
