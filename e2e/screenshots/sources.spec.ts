import { createSource } from "../../test/fakes/lookup";
import { defineScene } from "../support/scenes";

const sources = [
  createSource({ id: "cal", builtIn: true, hidden: true, order: 2 }),
  createSource({ name: "Seminar word list, Syriac Institute 2027", order: 0 }),
];

defineScene(
  "sources",
  { sources },
  async ({ page, captureState, findControl, pressButton }) => {
    await pressButton("Settings");
    await pressButton("Manage sources");
    await captureState("sources");
    await page.getByTestId("delete-source").click();
    await captureState("sources-delete-dialog");
    await pressButton("Cancel");
    await pressButton("Add source");
    await captureState("source-form-empty");
    await findControl("textbox", "URL template").fill("https://example.org/");
    await pressButton("Save");
    await captureState("source-form-errors");
    await findControl("textbox", "Name").fill("Class glossary");
    await findControl("textbox", "URL template").fill(
      "https://example.org/glossary?q={word}"
    );
    await findControl("switch", "Keep vowels").click();
    await captureState("source-form-filled");
    await pressButton("Back");
    await captureState("source-form-discard-dialog");
  }
);
