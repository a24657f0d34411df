import { fireEvent, screen } from "@testing-library/react-native";
import { formatTimestamp } from "@/lib/format-timestamp";
import { createEntries, createEntry } from "../fakes/lookup";
import { advanceTime, pressButton, pressControl } from "../support/render-app";
import {
  listEntryLabels,
  lookUpText,
  queryEntryRows,
  renderDictionary,
} from "./actions";

// Each render of a row formats one timestamp, so the calls count the renders.
jest.mock("@/lib/format-timestamp", () => ({
  formatTimestamp: jest.fn(
    jest.requireActual("@/lib/format-timestamp").formatTimestamp
  ),
}));

async function swipeFirstRow() {
  fireEvent(queryEntryRows()[0], "swipeableOpen");
  await advanceTime(50);
}

it.each([
  ["History", "No lookups yet — type a word above."],
  ["Favorites", "Star a word to keep it here."],
])("shows the empty state of %s", async (listName, expectedMessage) => {
  await renderDictionary();

  await pressControl("radio", listName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it("lists the newest entry first", async () => {
  const newerEntry = createEntry({
    id: "newer",
    word: "ܫܠܡܐ",
    lookedUpAt: "2027-01-08T12:00:00.000Z",
  });

  await renderDictionary({ entries: [createEntry(), newerEntry] });

  expect(listEntryLabels().map((label) => label.split(",")[0])).toEqual([
    "ܫܠܡܐ",
    "ܡܠܟܐ",
  ]);
});

it("treats the same marks in another order as the same word", async () => {
  const { storage } = await renderDictionary({
    entries: [createEntry({ word: "ܡܠܟ\u0308\u0736ܐ" })],
  });

  await lookUpText("ܡܠܟ\u0736\u0308ܐ");

  expect(storage.readCollection("entries")).toHaveLength(1);
});

it("shows the gloss of a word with one dictionary form", async () => {
  await renderDictionary({ entries: [createEntry({ word: "ܡܠܟܘܬܗ" })] });

  expect(queryEntryRows()[0]).toHaveTextContent(/^kingdom/);
});

it.each([
  ["its own source", "wiktionary", /^https:\/\/en\.wiktionary\.org\//],
  [
    "the default source if its own was deleted",
    "deleted",
    /^https:\/\/sedra\./,
  ],
])("opens a pressed entry in %s", async (_source, sourceId, expectedUrl) => {
  const { lexiconOpener } = await renderDictionary({
    entries: [createEntry({ sourceId })],
  });

  await pressButton(/^ܡܠܟܐ, /);

  expect(lexiconOpener.openedUrls).toEqual([
    expect.stringMatching(expectedUrl),
  ]);
});

it("deletes a swiped entry", async () => {
  const { storage } = await renderDictionary({ entries: createEntries(2) });

  await swipeFirstRow();

  expect(storage.readCollection("entries")).toMatchObject([{ id: "entry-1" }]);
});

it("deletes an entry through its accessibility action", async () => {
  const { storage } = await renderDictionary({ entries: [createEntry()] });

  fireEvent(queryEntryRows()[0], "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await advanceTime(50);

  expect(storage.readCollection("entries")).toEqual([]);
});

it("restores a deleted favorite with Undo", async () => {
  const entries = createEntries(2, { favorite: true });
  const { storage } = await renderDictionary({ entries });
  await swipeFirstRow();

  await pressButton("Undo");

  expect(storage.readCollection("entries")).toEqual(entries);
});

it("restores a star that was removed in Favorites with Undo", async () => {
  await renderDictionary({ entries: [createEntry({ favorite: true })] });
  await pressControl("radio", "Favorites");
  await pressButton("Remove ܡܠܟܐ from Favorites");

  await pressButton("Undo");

  expect(queryEntryRows()).toHaveLength(1);
});

it("refuses the 5,001st favorite with a message", async () => {
  const { storage } = await renderDictionary({
    entries: [createEntry(), ...createEntries(5000, { favorite: true })],
  });

  await pressButton("Add ܡܠܟܐ to Favorites");

  expect(
    screen.getByText(/^You can keep up to 5000 favorites/)
  ).toBeOnTheScreen();
  expect(storage.readCollection("entries")[0].favorite).toBe(false);
});

it.each([
  ["500 entries", createEntries(499)],
  ["5,000 favorites", createEntries(4999, { favorite: true })],
])("re-renders only the starred row among %s", async (_size, otherEntries) => {
  await renderDictionary({ entries: [createEntry(), ...otherEntries] });
  await advanceTime(1000);
  formatTimestamp.mockClear();

  await pressButton("Add ܡܠܟܐ to Favorites");

  expect(formatTimestamp).toHaveBeenCalledTimes(1);
});
