import { screen } from "@testing-library/react-native";
import { createEntry, createSource } from "../fakes/lookup";
import { createSettings } from "../fakes/settings";
import { pressButton, pressControl } from "../support/render-app";
import {
  fillField,
  listEntryLabels,
  lookUpText,
  renderDictionary,
  renderSources,
} from "./actions";

const HIDDEN_BUILT_INS = ["sedra", "wiktionary", "cal"].map((id, order) =>
  createSource({ id, order, builtIn: true, hidden: true })
);

async function listPickerSources() {
  await pressButton(/^Source: /);
  return screen
    .getAllByRole("radio", { name: /SEDRA|Wiktionary|CAL|My lexicon/ })
    .map(({ props }) => props.accessibilityLabel);
}

describe("the source picker", () => {
  it.each([
    [
      "Wiktionary",
      "https://en.wiktionary.org/wiki/%DC%A1%DC%A0%DC%9F%DC%90#Classical_Syriac",
    ],
    [
      "CAL headwords",
      "https://cal.huc.edu/browseSKEYheaders.php?first3=%22%DC%A1%DC%A0%DC%9F%22",
    ],
  ])("sends the lookup to %s", async (sourceName, expectedUrl) => {
    const { lexiconOpener } = await renderDictionary();
    await pressButton("Source: SEDRA");

    await pressControl("radio", sourceName);
    await lookUpText("ܡܰܠܟܳܐ");

    expect(lexiconOpener.openedUrls).toEqual([expectedUrl]);
  });

  it("sends the vowels to a source that keeps them", async () => {
    const { lexiconOpener } = await renderDictionary({
      sources: [createSource({ keepVowels: true })],
      settings: createSettings({ defaultSourceId: "custom" }),
    });

    await lookUpText("ܡܶܢ");

    expect(lexiconOpener.openedUrls).toEqual([
      "https://example.org/search?q=%DC%A1%DC%B6%DC%A2",
    ]);
  });

  it("lists the default source first", async () => {
    await renderSources();

    await pressControl("radio", "CAL headwords");
    await pressButton("Back");

    expect(await listPickerSources()).toEqual([
      "CAL headwords",
      "SEDRA",
      "Wiktionary",
    ]);
  });

  it("follows the order of the Sources screen", async () => {
    await renderSources();

    await pressButton("Move CAL headwords up");
    await pressButton("Back");

    expect(await listPickerSources()).toEqual([
      "SEDRA",
      "CAL headwords",
      "Wiktionary",
    ]);
  });

  it("leaves out a hidden source", async () => {
    await renderSources();

    await pressButton("Hide Wiktionary");
    await pressButton("Back");

    expect(await listPickerSources()).toEqual(["SEDRA", "CAL headwords"]);
  });
});

describe("the Sources screen", () => {
  it("offers no deletion of a built-in source", async () => {
    await renderSources();

    expect(
      screen.queryByRole("button", { name: /^Delete/ })
    ).not.toBeOnTheScreen();
  });

  it("makes the first visible source the default when the default is hidden", async () => {
    const { storage } = await renderSources();

    await pressButton("Hide SEDRA");

    expect(storage.readCollection("settings").defaultSourceId).toBe(
      "wiktionary"
    );
  });

  it("makes the first visible source the default when the default is deleted", async () => {
    const { storage } = await renderSources({
      sources: [createSource()],
      settings: createSettings({ defaultSourceId: "custom" }),
    });

    await pressButton("Delete My lexicon");
    await pressButton("Delete");

    expect(storage.readCollection("settings").defaultSourceId).toBe("sedra");
  });

  it.each([
    "Hide My lexicon",
    "Delete My lexicon",
  ])("refuses %j for the last visible source", async (buttonName) => {
    await renderSources({ sources: [...HIDDEN_BUILT_INS, createSource()] });

    await pressButton(buttonName);

    expect(
      screen.getByText("At least one source must stay visible.")
    ).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "My lexicon" })).toBeChecked();
  });

  it("shows a hidden source again", async () => {
    await renderSources({ sources: [...HIDDEN_BUILT_INS, createSource()] });

    await pressButton("Show SEDRA");
    await pressButton("Back");

    expect(await listPickerSources()).toContain("SEDRA");
  });

  it("keeps the entries of a deleted source", async () => {
    await renderSources({
      sources: [createSource()],
      entries: [createEntry({ sourceId: "custom" })],
    });

    await pressButton("Delete My lexicon");
    await pressButton("Delete");
    await pressButton("Back");

    expect(listEntryLabels()).toEqual([
      expect.stringContaining("Deleted source"),
    ]);
  });

  it("refuses the 101st source with a message", async () => {
    await renderSources({
      sources: Array.from({ length: 97 }, (_, index) =>
        createSource({ id: `source-${index}` })
      ),
    });

    await pressButton("Add source");

    expect(
      screen.getByText(/^You can keep up to 100 sources/)
    ).toBeOnTheScreen();
  });

  it("edits a source in place", async () => {
    const { storage } = await renderSources({ sources: [createSource()] });
    await pressButton("Edit My lexicon");

    await fillField("Name", "Glossary");
    await pressControl("switch", "Keep vowels");
    await pressButton("Save");

    expect(storage.readCollection("sources").slice(3)).toMatchObject([
      { id: "custom", name: "Glossary", keepVowels: true },
    ]);
  });
});
