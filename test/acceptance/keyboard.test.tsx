import { screen, within } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { StyleSheet } from "react-native";
import { getDraftInput, getDraftText, renderDraft } from "../keyboard/actions";
import {
  getKey,
  pressKey,
  pressKeyElement,
  typeText,
} from "../support/keyboard-input";
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from "../support/render-app";

function listFontFamilies(container) {
  const syriacTexts = within(container).getAllByText(/[\u0710-\u072C]/);
  return [
    ...new Set(
      syriacTexts.map(({ props }) => StyleSheet.flatten(props.style).fontFamily)
    ),
  ];
}

function listCharacterKeys() {
  return screen.getAllByTestId(/^key-.$/);
}

describe("check 1: switching to Estrangela", () => {
  beforeEach(async () => {
    await renderApp();
    await typeText("ܡܰܠܟܳܐ");
  });

  it("redraws the draft", async () => {
    expect(getDraftInput()).toHaveStyle({ fontFamily: "Serto" });

    await pressControl("radio", "Estrangela");

    expect(getDraftInput()).toHaveStyle({ fontFamily: "Estrangela" });
  });

  it("redraws the keys", async () => {
    await pressControl("radio", "Estrangela");

    expect(listFontFamilies(screen.getByTestId("syriac-keyboard"))).toEqual([
      "Estrangela",
    ]);
  });

  it("redraws the grammar examples", async () => {
    await pressControl("radio", "Estrangela");

    await openTab("Grammar");
    await pressButton(/^The alphabet/);

    expect(listFontFamilies(screen.getAllByRole("row").at(-1))).toEqual([
      "Estrangela",
    ]);
  });

  it("leaves the copied text unchanged", async () => {
    await pressControl("radio", "Estrangela");

    await pressButton("Copy");

    expect(await getStringAsync()).toBe("\u0721\u0730\u0720\u071F\u0733\u0710");
  });
});

it('check 2: the Quick key in the QWERTY "b" position inserts beth', async () => {
  await renderApp();
  const keyIndex = "qwertyuiopasdfghjkl'zxcvbnm".indexOf("b");

  pressKeyElement(listCharacterKeys()[keyIndex]);

  expect(getDraftText()).toBe("\u0712");
});

it("check 3: the pages of the Universal layout type 120 distinct codepoints", async () => {
  await renderApp();
  await pressControl("radio", "Universal");
  const pageKeySequences = [
    [],
    ["Shift", "Shift"],
    ["Punctuation and signs"],
    [/^More signs/],
    [/^More signs/],
  ];

  for (const pageKeyNames of pageKeySequences) {
    for (const name of pageKeyNames) {
      await pressKey(name);
    }
    for (const key of listCharacterKeys()) {
      pressKeyElement(key);
    }
  }

  expect(getKey("More signs, page 3 of 3")).toBeOnTheScreen();
  expect(new Set(getDraftText()).size).toBe(120);
});

it("check 4: Copy puts the draft on the clipboard and shows a toast", async () => {
  await renderDraft("ܫܠܳܡܳܐ");

  await pressButton("Copy");

  expect(await getStringAsync()).toBe("ܫܠܳܡܳܐ");
  expect(screen.getByText("Copied")).toBeOnTheScreen();
});
