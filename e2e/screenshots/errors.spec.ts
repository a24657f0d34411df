import { createEntry } from "../../test/fakes/lookup";
import { defineScene } from "../support/scenes";

defineScene("read error", { entries: "not a list" }, ({ captureState }) =>
  captureState("error-read")
);

defineScene("write error", {}, async ({ page, captureState, findControl }) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Injected write failure");
    };
  });
  await findControl("radio", "Universal").click();
  await page.getByRole("alert").first().waitFor();
  await captureState("error-write");
});

defineScene(
  "render error",
  { entries: [createEntry()] },
  async ({ page, captureState, findControl }) => {
    // The development build logs a caught error and covers the app with an overlay.
    await page.addStyleTag({
      content: "body > :not(#root) { display: none !important; }",
    });
    await page.evaluate(() => {
      console.error = () => undefined;
      Date.prototype.toDateString = () => {
        throw new Error("Injected render error");
      };
    });
    await findControl("tab", "Dictionary").click();
    await findControl("button", "Start again").waitFor();
    await captureState("error-recovery");
  }
);
