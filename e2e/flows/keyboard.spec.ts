import { expect } from "@playwright/test";
import { getButton } from "../support/controls";
import { openApp, test } from "../support/fixtures";
import { getKey, typeText } from "../support/keyboard";

function getInput(page) {
  return page.getByRole("textbox", { name: "Syriac text" });
}

async function getTouchPoint(page, keyId, id) {
  const { x, y, width, height } = await getKey(page, keyId).boundingBox();
  return { id, x: x + width / 2, y: y + height / 2 };
}

test.beforeEach(({ page }) => openApp(page));

test("copies a word typed on the keys", async ({ page }) => {
  await typeText(page, "ܡܰܠܟܳܐ܀");

  await page.getByRole("button", { name: "Copy" }).click();

  await expect(page.getByText("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "ܡܰܠܟܳܐ܀"
  );
});

test("types at a caret that a hardware key has moved", async ({ page }) => {
  await page.keyboard.insertText("ܡ");
  await typeText(page, "ܐ");
  await page.keyboard.press("Home");

  await typeText(page, "ܝܘ");

  await expect(getInput(page)).toHaveValue("ܝܘܡܐ");
});

test("replaces a word selected in the text area", async ({ page }) => {
  await typeText(page, "ܡܠܟܐ ܛܒܐ");
  const { width } = await getInput(page).boundingBox();
  await getInput(page).dblclick({ position: { x: width - 40, y: 36 } });

  await typeText(page, "ܐܒܐ");

  await expect(getInput(page)).toHaveValue("ܐܒܐ ܛܒܐ");
});

test("shows the pressed key's glyph in the preview", async ({ page }) => {
  await getKey(page, "ܡ").hover();

  await page.mouse.down();

  await expect(page.getByTestId("press-preview").getByText("ܡ")).toBeInViewport(
    { ratio: 0.5 }
  );
});

test("types overlapping touches in order", async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const alaph = await getTouchPoint(page, "ܐ", 1);
  const beth = await getTouchPoint(page, "ܒ", 2);
  const sendTouches = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  await sendTouches("touchStart", [alaph]);
  await sendTouches("touchStart", [alaph, beth]);
  await sendTouches("touchEnd", [beth]);
  await sendTouches("touchEnd", []);

  await expect(getInput(page)).toHaveValue("ܐܒ");
});

test("opens Settings while a toast is shown", async ({ page }) => {
  await typeText(page, "ܐ");
  await getButton(page, "Clear").click();
  await getButton(page, "Undo").hover();

  // Without `force`, Playwright would wait until a covering toast has closed.
  await getButton(page, "Settings").click({ force: true });

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
