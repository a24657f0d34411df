import { createSource } from "../../test/fakes/lookup";
import { defineScene } from "../support/scenes";

const sources = [
  createSource({ id: "cal", builtIn: true, hidden: true, order: 2 }),
  createSource({ name: "Seminar word list, Syriac Institute 2027", order: 0 }),
];

defineScene(
  "sources",
  { sources },
  async ({ page, captureState, translateMessage }) => {
    const findControl = (role, message) =>
      page.getByRole(role, { name: translateMessage(message) });

    await findControl("button", "Settings").click();
    await findControl("button", "Manage sources").click();
    await captureState("sources");
    await page.getByTestId("delete-source").click();
    await captureState("sources-delete-dialog");
    await findControl("button", "Cancel").click();
    await findControl("button", "Add source").click();
    await captureState("source-form-empty");
    await findControl("textbox", "URL template").fill("https://example.org/");
    await findControl("button", "Save").click();
    await captureState("source-form-errors");
    await findControl("textbox", "Name").fill("Class glossary");
    await findControl("textbox", "URL template").fill(
      "https://example.org/glossary?q={word}"
    );
    await findControl("switch", "Keep vowels").click();
    await captureState("source-form-filled");
    await findControl("button", "Back").click();
    await captureState("source-form-discard-dialog");
  }
);
