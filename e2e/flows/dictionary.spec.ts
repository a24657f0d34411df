import { expect } from "@playwright/test";
import { createEntries } from "../../test/fakes/lookup";
import { getButton } from "../support/controls";
import { openApp, test } from "../support/fixtures";
import { typeText } from "../support/keyboard";

async function openDictionary(page, collections = {}) {
  await openApp(page, collections);
  await page.getByRole("tab", { name: "Dictionary" }).click();
}

test("a word that is typed, looked up and starred survives a reload", async ({
  page,
}) => {
  await openDictionary(page);
  await page.getByRole("textbox", { name: "Word to look up" }).click();

  await typeText(page, "ܡܰܠܟܳܐ");
  await getButton(page, "Look up").click();
  await getButton(page, "Add ܡܰܠܟܳܐ to Favorites").click();
  await getButton(page, "Close").click();
  await page.reload();
  await page.getByRole("tab", { name: "Dictionary" }).click();
  await page.getByRole("radio", { name: "Favorites" }).click();

  await expect(getButton(page, /^ܡܰܠܟܳܐ, /)).toBeVisible();
});

test("Undo brings a swiped row back to its position", async ({ page }) => {
  await openDictionary(page, { entries: createEntries(40) });
  const row = getButton(page, /^ܒ, /);
  const box = await row.boundingBox();

  await page.mouse.move(box.x + 250, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + 50, box.y + 30, { steps: 10 });
  await page.mouse.up();
  await getButton(page, "Undo").click();

  await expect.poll(() => row.boundingBox()).toEqual(box);
});
