import { expect } from "@playwright/test";
import { openApp, test } from "../support/fixtures";
import { typeText } from "../support/keyboard";
import { completeTargets } from "../support/typing";

test("plays a typing lesson to its result", async ({ page }) => {
  await openApp(page);
  await page.getByRole("tab", { name: "Drills" }).click();
  await page.getByRole("button", { name: "Typing practice" }).click();
  await page.getByRole("button", { name: "Start lesson 1" }).click();

  await typeText(page, "ܩ");
  await completeTargets(page, 8);

  await expect(
    page.getByRole("heading", { name: "Lesson complete" })
  ).toBeVisible();
  await expect(page.getByText("missed once")).toBeVisible();
});
