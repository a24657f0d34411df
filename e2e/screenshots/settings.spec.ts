import { defineScene } from "../support/scenes";

defineScene(
  "settings",
  {},
  async ({ page, captureState, translateMessage }) => {
    const findButton = (message) =>
      page.getByRole("button", { name: translateMessage(message) });

    await findButton("Settings").click();
    await captureState("settings");
    await findButton("About Qanyo").click();
    await captureState("about");
    await findButton("Read the font license").click();
    await captureState("about-license-sheet");
  }
);
