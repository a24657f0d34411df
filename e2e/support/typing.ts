import { expect } from "@playwright/test";
import { typeText } from "./keyboard";

async function readSyriacText(page, testId) {
  const text = await page.getByTestId(testId).textContent();
  return text.replace(/\u200D|\u200F/g, "");
}

export function readTarget(page) {
  return readSyriacText(page, "typing-target");
}

/** Types the rest of `targetCount` targets, waiting for each to be replaced. */
export async function completeTargets(page, targetCount) {
  for (let index = 0; index < targetCount; index += 1) {
    const targetText = await readTarget(page);
    const typedText = await readSyriacText(page, "typed-text");
    await typeText(page, targetText.slice(typedText.length));
    await expect(
      page.getByTestId("typed-text").filter({ hasText: targetText })
    ).toHaveCount(0);
  }
}
