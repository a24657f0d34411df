import { getKey, typeText } from "../support/keyboard";
import { defineScene } from "../support/scenes";

const draft = {
  text: "ܐܰܒܽܘܢ ܕܒܰܫܡܰܝܳܐ ܢܶܬܩܰܕܰܫ ܫܡܳܟ. ܬܺܐܬܶܐ ܡܰܠܟܽܘܬܳܟ",
  layout: "quick",
  updatedAt: "2027-01-09T09:00:00.000Z",
};

defineScene("keyboard-empty", {}, async ({ captureState }) => {
  await captureState("keyboard-empty");
});

defineScene(
  "keyboard-draft",
  { draft },
  async ({ page, captureState, findControl }) => {
    await typeText(page, ".");
    await captureState("keyboard-quick");

    await getKey(page, "ܡ").hover();
    await page.mouse.down();
    await captureState("keyboard-preview");
    await getKey(page, "\u0736").hover();
    await page.getByTestId("alternate-menu").waitFor();
    await getKey(page, "ܪ").hover();
    await captureState("keyboard-alternates");
    await page.mouse.up();

    await findControl("button", "Copy").click();
    await captureState("keyboard-copied");
    await findControl("button", "Clear").click();
    await captureState("keyboard-cleared");
  }
);

defineScene(
  "keyboard-pages",
  { draft },
  async ({ page, captureState, translateMessage }) => {
    const selectLayout = (message) =>
      page.getByRole("radio", { name: translateMessage(message) }).click();

    await getKey(page, "shift").click();
    await captureState("keyboard-quick-shift");
    await selectLayout("Arabic");
    await captureState("keyboard-arabic");
    await selectLayout("Universal");
    await captureState("keyboard-universal");
    await getKey(page, "shift").dblclick();
    await captureState("keyboard-universal-shift-locked");
    await getKey(page, "page").click();
    await captureState("keyboard-punctuation");
    await getKey(page, "more").click();
    await captureState("keyboard-rare-signs");
    await getKey(page, "more").click();
    await captureState("keyboard-garshuni");
  }
);
