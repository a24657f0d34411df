import { screen } from "@testing-library/react-native";
import { FAKE_TIMEOUT_MS } from "../fakes/lexicon-opener";
import { advanceTime, pressButton, pressControl } from "../support/render-app";
import { lookUpText, queryEntryRows, renderDictionary } from "./actions";

const OFFLINE_MESSAGE =
  "You're offline — the lexicon needs internet. Saved to History.";

const setOffline = ({ connectivity }) => {
  connectivity.isOffline = true;
};
const setUnreachable = ({ lexiconOpener }) => lexiconOpener.setToFail();
const setNotFound = ({ lexiconOpener }) => lexiconOpener.setToFail(404);
const setServerError = ({ lexiconOpener }) => lexiconOpener.setToFail(503);
const setSlow = ({ lexiconOpener }) => lexiconOpener.setToTimeOut();

async function renderLookup(configureServices?) {
  const services = await renderDictionary();
  configureServices?.(services);
  await lookUpText("ܡܠܟܘܬܗ");
  await advanceTime(50);
  return services;
}

it("shows a loading bar while a page is slow", async () => {
  await renderLookup(setSlow);

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

it("removes the loading bar once the page has loaded", async () => {
  await renderLookup();

  expect(screen.getByText("Lexicon page")).toBeOnTheScreen();
  expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen();
});

it.each([
  ["offline", setOffline, OFFLINE_MESSAGE],
  ["unreachable", setUnreachable, OFFLINE_MESSAGE],
  ["timed-out", setSlow, "SEDRA took too long to answer"],
  ["refused", setServerError, "SEDRA couldn't show this page"],
  ["not-found", setNotFound, "SEDRA has no entry for this word"],
])("explains the %s lookup and offers Retry", async (_kind, configureServices, expectedMessage) => {
  await renderLookup(configureServices);

  await advanceTime(FAKE_TIMEOUT_MS);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it.each([
  ["slow", setSlow],
  ["refused", setServerError],
])("keeps the entry when a %s page is closed", async (_kind, configureServices) => {
  await renderLookup(configureServices);

  await pressButton("Close");

  expect(queryEntryRows()).toHaveLength(1);
});

it("shows the status of a refused page", async () => {
  await renderLookup(setServerError);

  expect(screen.getByText(/^Error 503\./)).toBeOnTheScreen();
});

it("opens no page while offline", async () => {
  const { lexiconOpener } = await renderLookup(setOffline);

  expect(lexiconOpener.openedUrls).toEqual([]);
});

it("loads the page on Retry", async () => {
  const { lexiconOpener } = await renderLookup(setUnreachable);
  lexiconOpener.setToSucceed();

  await pressButton("Retry");
  await advanceTime(50);

  expect(screen.getByText("Lexicon page")).toBeOnTheScreen();
});

it.each([
  ["offline", setOffline],
  ["no-entry", setNotFound],
])("shows the dictionary form in the %s view", async (_kind, configureServices) => {
  await renderLookup(configureServices);

  expect(
    screen.getByRole("button", { name: /ܡܰܠܟܽܘܬܳܐ: kingdom/ })
  ).toBeOnTheScreen();
});

it("opens another source with one press", async () => {
  const { lexiconOpener } = await renderLookup(setNotFound);

  await pressControl("radio", "Wiktionary");

  expect(decodeURI(lexiconOpener.openedUrls[1])).toBe(
    "https://en.wiktionary.org/wiki/ܡܠܟܘܬܗ#Classical_Syriac"
  );
});

it("closes with one press after a change of source", async () => {
  await renderLookup();
  await pressControl("radio", "Wiktionary");

  await pressButton("Close");

  expect(screen.getByRole("heading", { name: "Dictionary" })).toBeOnTheScreen();
});

it("stars the word from the header", async () => {
  const { storage } = await renderLookup();

  await pressButton("Add ܡܠܟܘܬܗ to Favorites");

  expect(storage.readCollection("entries")).toMatchObject([{ favorite: true }]);
});
