import { createEntries, createEntry } from "../../../test/fakes/lookup";
import { recordLookup, restoreEntry, sortNewestFirst } from "./history";

const newEntry = createEntry({
  id: "new",
  lookedUpAt: "2027-01-09T09:00:00.000Z",
});

function listIds(entries) {
  return entries.map(({ id }) => id);
}

describe("recordLookup", () => {
  it("changes only the time of a repeated lookup", () => {
    const entries = [createEntry({ id: "old", favorite: true })];

    expect(recordLookup(entries, newEntry)).toMatchObject([
      { id: "old", favorite: true, lookedUpAt: "2027-01-09T09:00:00.000Z" },
    ]);
  });

  it.each([
    ["another source", { sourceId: "cal" }],
    ["other vowels", { word: "ܡܶܠܟܳܐ" }],
  ])("adds an entry for the same letters with %s", (_difference, overrides) => {
    const entries = [createEntry({ id: "old", ...overrides })];

    expect(listIds(recordLookup(entries, newEntry))).toEqual(["new", "old"]);
  });

  it("drops nothing for the 500th entry", () => {
    expect(recordLookup(createEntries(499), newEntry)).toHaveLength(500);
  });

  it("drops the oldest non-favorite for the 501st entry", () => {
    const entries = createEntries(500);
    entries[499].favorite = true;

    const ids = listIds(recordLookup(entries, newEntry));

    expect(ids.slice(498)).toEqual(["entry-497", "entry-499"]);
  });

  it("keeps the new lookup when favorites fill the history", () => {
    const entries = createEntries(500, { favorite: true });

    expect(recordLookup(entries, newEntry)).toHaveLength(501);
  });
});

describe("restoreEntry", () => {
  it("returns the entry to its position", () => {
    const [first, second, third] = createEntries(3);

    expect(listIds(restoreEntry([first, third], second))).toEqual([
      "entry-0",
      "entry-1",
      "entry-2",
    ]);
  });

  it("keeps the latest lookup when favorites fill the history", () => {
    const [deletedEntry, ...favorites] = createEntries(500, { favorite: true });

    const entries = restoreEntry([newEntry, ...favorites], deletedEntry);

    expect(listIds(entries).slice(0, 2)).toEqual(["new", "entry-0"]);
  });

  it("stays within 500 entries after a lookup since the deletion", () => {
    const [deletedEntry, ...otherEntries] = createEntries(500);

    const entries = restoreEntry([newEntry, ...otherEntries], deletedEntry);

    expect(entries).toHaveLength(500);
  });

  it("gives the star to a lookup that was repeated since the deletion", () => {
    const deletedEntry = createEntry({ id: "old", favorite: true });

    expect(restoreEntry([newEntry], deletedEntry)).toMatchObject([
      { id: "new", favorite: true },
    ]);
  });
});

it("sorts entries that were stored out of order", () => {
  const [first, second, third] = createEntries(3);

  expect(listIds(sortNewestFirst([second, third, first]))).toEqual([
    "entry-0",
    "entry-1",
    "entry-2",
  ]);
});
