import { screen } from "@testing-library/react-native";
import { renderDraft } from "../keyboard/actions";
import { pressKey, typeText } from "../support/keyboard-input";
import {
  openTab,
  pressButton,
  pressControl,
  pressHardwareBack,
} from "../support/render-app";
import {
  focusQueryField,
  lookUpText,
  pasteQuery,
  renderDictionary,
} from "./actions";

function listSentWords({ openedUrls }) {
  return openedUrls.map(
    (url) => decodeURIComponent(url).match(/[\u0700-\u074F]+/)[0]
  );
}

describe("the field", () => {
  it.each([
    ["", "Enter a Syriac word"],
    ["malka", "Enter a Syriac word"],
    ["ܡ".repeat(41), "That word is too long. The limit is 40 characters."],
  ])("refuses %j with a message", async (text, expectedMessage) => {
    const { storage } = await renderDictionary();

    await lookUpText(text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(storage.readCollection("entries")).toBeUndefined();
  });

  it("removes the message at the next edit", async () => {
    await renderDictionary();
    await pressButton("Look up");

    await pasteQuery("ܡ");

    expect(screen.queryByText("Enter a Syriac word")).not.toBeOnTheScreen();
  });

  it("looks up the first typed word with the keyboard's Search key", async () => {
    const { lexiconOpener } = await renderDictionary();
    await focusQueryField();
    await typeText("ܡܢ ܠܐ");

    await pressKey("Search");

    expect(listSentWords(lexiconOpener)).toEqual(["ܡܢ"]);
  });

  it("offers the words of a pasted verse as chips", async () => {
    const { lexiconOpener } = await renderDictionary();
    await pasteQuery("1 ܒܪܫܝܬ [ܐܝܬܘܗܝ] ܗܘܐ܂");

    await pressControl("radio", "ܐܝܬܘܗܝ");
    await pressButton("Look up");

    expect(listSentWords(lexiconOpener)).toEqual(["ܐܝܬܘܗܝ"]);
  });

  it.each([
    ["its button", () => pressButton("Hide keyboard")],
    ["the back button", pressHardwareBack],
    ["a sub-tab", () => pressControl("radio", "Favorites")],
  ])("dismisses the keyboard with %s", async (_control, dismissKeyboard) => {
    await renderDictionary();
    await focusQueryField();

    await dismissKeyboard();

    expect(screen.queryByTestId("syriac-keyboard")).not.toBeOnTheScreen();
  });
});

describe("Look up on the Keyboard tab", () => {
  it("opens the lexicon at once for one word", async () => {
    const { lexiconOpener } = await renderDraft("ܡܰܠܟܳܐ.");

    await pressButton("Look up");

    expect(listSentWords(lexiconOpener)).toEqual(["ܡܠܟܐ"]);
  });

  it("leaves the learner in the Dictionary after Close", async () => {
    await renderDraft("ܡܰܠܟܳܐ.");
    await pressButton("Look up");

    await pressButton("Close");

    expect(screen.getByLabelText("Word to look up")).toHaveDisplayValue("ܡܰܠܟܳܐ");
  });

  it("opens the lexicon again for the same text", async () => {
    const { lexiconOpener } = await renderDraft("ܡܢ");
    await pressButton("Look up");
    await pressButton("Close");
    await openTab("Keyboard");

    await pressButton("Look up");

    expect(listSentWords(lexiconOpener)).toEqual(["ܡܢ", "ܡܢ"]);
  });

  it("shows the first of several words in the field and the others as chips", async () => {
    await renderDraft("ܫܠܡܐ ܠܟܘܢ");

    await pressButton("Look up");

    expect(screen.getByLabelText("Word to look up")).toHaveDisplayValue("ܫܠܡܐ");
    expect(screen.getByRole("radio", { name: "ܠܟܘܢ" })).toBeOnTheScreen();
  });

  it("asks for a Syriac word when the draft is empty", async () => {
    await renderDraft("");

    await pressButton("Look up");

    expect(screen.getByText("Enter a Syriac word")).toBeOnTheScreen();
  });
});

describe("the analysis card", () => {
  it("shows the dictionary form, meaning and parse as the learner types", async () => {
    await renderDictionary();
    await focusQueryField();

    await typeText("ܘܒܡܠܟܘܬܗ");

    expect(
      screen.getByRole("button", { name: /ܡܰܠܟܽܘܬܳܐ: kingdom/ })
    ).toBeOnTheScreen();
    expect(
      screen.getAllByRole("link").map(({ props }) => props.accessibilityLabel)
    ).toEqual(["and", "in", "noun, feminine singular", "his"]);
  });

  it("looks up the dictionary form when pressed", async () => {
    const { lexiconOpener } = await renderDictionary();
    await pasteQuery("ܘܒܡܠܟܘܬܗ");

    await pressButton(/^Look up the dictionary form/);

    expect(listSentWords(lexiconOpener)).toEqual(["ܡܠܟܘܬܐ"]);
  });

  it("leaves Look up sending the word as typed", async () => {
    const { lexiconOpener } = await renderDictionary();

    await lookUpText("ܘܒܡܠܟܘܬܗ");

    expect(listSentWords(lexiconOpener)).toEqual(["ܘܒܡܠܟܘܬܗ"]);
  });

  it("shows further readings after one press", async () => {
    await renderDictionary();
    await pasteQuery("ܘܒܡܠܟܘܬܗ");

    await pressButton(/more reading/);

    expect(screen.getAllByRole("link", { name: "her" })[0]).toBeOnTheScreen();
  });

  it("links a part of the parse to its grammar card", async () => {
    await renderDictionary();
    await pasteQuery("ܘܒܡܠܟܘܬܗ");

    await pressControl("link", "his");

    expect(
      screen.getByRole("heading", { name: /On a singular noun/ })
    ).toBeOnTheScreen();
  });

  it("shows both pills of a repeated proclitic", async () => {
    await renderDictionary();

    await pasteQuery("ܕܕܡܠܟܘܬܐ");

    expect(screen.getAllByRole("link", { name: "of, that" })).toHaveLength(2);
  });

  it("says so for a word that the lexicon lacks", async () => {
    await renderDictionary();

    await pasteQuery("ܨܨܨܨ");

    expect(screen.getByText(/^Not among the words/)).toBeOnTheScreen();
  });
});
