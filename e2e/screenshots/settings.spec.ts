import { defineScene } from "../support/scenes";

defineScene("settings", {}, async ({ captureState, pressButton }) => {
  await pressButton("Settings");
  await captureState("settings");
  await pressButton("About Qanyo");
  await captureState("about");
  await pressButton("Read the font license");
  await captureState("about-license-sheet");
});
