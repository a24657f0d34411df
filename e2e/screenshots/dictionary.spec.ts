import { createEntry } from "../../test/fakes/lookup";
import { typeText } from "../support/keyboard";
import { defineScene } from "../support/scenes";

const HOUR_MS = 3_600_000;
const VERSE = "ܛܽܘܒܰܝܗܽܘܢ ܠܡܶܣܟ̈ܺܢܶܐ ܒܪܽܘܚ: ܕܕܺܝܠܗܽܘܢ ܗ̱ܝ ܡܰܠܟܽܘܬܳܐ ܕܰܫܡܰܝܳܐ܂";

const entries = [
  { word: "ܟܬܳܒܳܐ", favorite: true },
  { word: "ܫܠܳܡܳܐ", sourceId: "wiktionary" },
  { word: "ܢܽܘܗܪܳܐ", favorite: true },
  { word: "ܘܰܠܬ݂ܰܠܡ̈ܺܝܕ݂ܰܘܗ̱ܝ", sourceId: "cal" },
  { word: "ܦܝܠܘܣܘܦܘܬܐ", sourceId: "deleted" },
  { word: "ܠܰܚܡܳܐ" },
].map((overrides, index) =>
  createEntry({
    id: `entry-${index}`,
    lookedUpAt: new Date(Date.now() - index ** 3 * HOUR_MS).toISOString(),
    ...overrides,
  })
);

async function openDictionary({ findControl }) {
  await findControl("tab", "Dictionary").click();
  return { findControl, field: findControl("textbox", "Word to look up") };
}

defineScene("dictionary empty", {}, async (scene) => {
  const { captureState } = scene;
  const { findControl, field } = await openDictionary(scene);

  await captureState("dictionary-empty");
  await findControl("radio", "Favorites").click();
  await findControl("button", "Look up").click();
  await captureState("dictionary-input-error");
  await field.fill("ܐ");
  await findControl("button", "Clear the word").click();
  await captureState("dictionary-keyboard");
});

defineScene("dictionary filled", { entries }, async (scene) => {
  const { page, captureState } = scene;
  const { findControl, field } = await openDictionary(scene);

  await field.click();
  await typeText(page, "ܘܒܡܠܟܘܬܗ");
  await captureState("dictionary-typing");
  await findControl("button", "Hide keyboard").click();
  await captureState("dictionary-history");
  await page.getByTestId("more-readings").click();
  await captureState("dictionary-readings-sheet");
  await findControl("button", "Close").click();
  await field.fill("ܘܕܢܫܬܡܥܘܢ");
  await captureState("dictionary-typing-verb");
  await field.fill(VERSE);
  await findControl("button", "Hide keyboard").click();
  await captureState("dictionary-passage");
  await findControl("button", "Remove these words").click();
  await findControl("button", "Clear the word").click();
  await findControl("radio", "Favorites").click();
  await captureState("dictionary-favorites");
  await page.getByRole("button", { name: /SEDRA$/ }).click();
  await captureState("dictionary-source-sheet");
});

defineScene("dictionary swipe", { entries }, async (scene) => {
  const { page, captureState, uiLocale } = scene;
  await openDictionary(scene);
  const box = await page.getByRole("button", { name: /^ܫܠܳܡܳܐ/ }).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + (uiLocale === "ar" ? 130 : -130), y, { steps: 10 });
  await captureState("dictionary-swipe");
  await page.mouse.up();
  await page.getByRole("alert").waitFor();
  await captureState("dictionary-undo");
});

defineScene("lexicon", {}, async (scene) => {
  const { page, captureState } = scene;
  const { findControl, field } = await openDictionary(scene);
  const simulateResult = (name) =>
    page.getByRole("button", { name, exact: true }).click();

  await field.fill("ܘܰܒܡܰܠܟܽܘܬܶܗ");
  await findControl("button", "Look up").click();
  await captureState("lexicon-loaded");
  await simulateResult("Slow page");
  await captureState("lexicon-loading");
  for (const [name, stateName] of [
    ["No entry", "lexicon-no-entry"],
    ["Server error", "lexicon-http-error"],
    ["Timeout", "lexicon-timeout"],
    ["Blocked", "lexicon-blocked"],
    ["Crashed", "lexicon-crashed"],
    ["Unreachable", "lexicon-offline"],
  ]) {
    await simulateResult(name);
    await captureState(stateName);
    await findControl("button", "Retry").click();
  }
});
