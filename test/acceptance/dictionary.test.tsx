import { screen } from "@testing-library/react-native";
import {
  fillField,
  focusQueryField,
  listEntryLabels,
  lookUpText,
  queryEntryRows,
  renderDictionary,
  renderSources,
} from "../dictionary/actions";
import { createEntry } from "../fakes/lookup";
import { typeText } from "../support/keyboard-input";
import {
  openTab,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
} from "../support/render-app";

it("check 5: a lookup opens the encoded URL and adds one History entry", async () => {
  const { lexiconOpener } = await renderDictionary();
  await focusQueryField();

  await typeText("ܡܰܠܟܳܐ");
  await pressButton("Look up");
  await pressButton("Close");

  expect(lexiconOpener.openedUrls).toEqual([
    "https://sedra.bethmardutho.org/api/word/%DC%A1%DC%A0%DC%9F%DC%90.html",
  ]);
  expect(listEntryLabels()).toEqual([expect.stringMatching(/^ܡܰܠܟܳܐ, /)]);
});

it("check 6: a repeated lookup updates the time of its one entry", async () => {
  const { storage } = await renderDictionary({ entries: [createEntry()] });

  await lookUpText("ܡܠܟܐ");
  await pressButton("Close");

  expect(queryEntryRows()).toHaveLength(1);
  expect(storage.readCollection("entries")).toMatchObject([
    { id: "entry", lookedUpAt: expect.stringMatching(/^2027-01-09T09:00/) },
  ]);
});

it("check 7: a template without {word} shows an error and is not saved", async () => {
  const { storage } = await renderSources();
  await pressButton("Add source");
  await fillField("Name", "My lexicon");
  await fillField("URL template", "https://example.org/search");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "The template must contain {word} where the word goes"
  );
  expect(storage.readCollection("sources")).toBeUndefined();
});

it("check 8: a starred entry is listed in Favorites, also after a restart", async () => {
  const services = await renderDictionary({
    entries: [createEntry(), createEntry({ id: "other", word: "ܫܠܡܐ" })],
  });

  await pressButton("Add ܡܠܟܐ to Favorites");
  await pressControl("radio", "Favorites");
  const labelsBeforeRestart = listEntryLabels();
  await restartApp(services);
  await openTab("Dictionary");
  await pressControl("radio", "Favorites");

  expect(labelsBeforeRestart).toEqual([expect.stringMatching(/^ܡܠܟܐ, /)]);
  expect(listEntryLabels()).toEqual([expect.stringMatching(/^ܡܠܟܐ, /)]);
});

it("check 12: offline, cards display and a lookup is recorded with the offline message", async () => {
  const { connectivity, storage } = await renderApp();
  connectivity.isOffline = true;

  await openTab("Grammar");
  await pressButton(/^The alphabet/);
  const cardRowCount = screen.getAllByRole("row").length;
  await pressHardwareBack();
  await openTab("Dictionary");
  await lookUpText("ܡܠܟܐ");

  expect(cardRowCount).toBeGreaterThan(1);
  expect(storage.readCollection("entries")).toMatchObject([{ word: "ܡܠܟܐ" }]);
  expect(screen.getByRole("alert")).toHaveTextContent(
    "You're offline — the lexicon needs internet. Saved to History."
  );
});
