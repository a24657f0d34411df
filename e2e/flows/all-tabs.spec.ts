import { expect } from "@playwright/test";
import { getQuestion, getQuestionIds } from "../../src/content/course";
import { createStoredSession } from "../../test/fakes/drills";
import { getButton, getControl } from "../support/controls";
import { openApp, test } from "../support/fixtures";
import { typeText } from "../support/keyboard";

const question = getQuestion(getQuestionIds("pronouns")[0], "en");
const wrongOption = question.options.at(question.correctIndex - 1);

test("the work done in all four tabs survives a restart", async ({ page }) => {
  const openTab = (name) => getControl(page, "tab", name).click();
  await openApp(page, { sessions: [createStoredSession([question.id])] });

  await typeText(page, "ܡܰܠܟܳܐ");
  await getButton(page, "Look up").click();
  await getButton(page, "Add ܡܰܠܟܳܐ to Favorites").click();
  await getButton(page, "Close").click();
  await openTab("Drills");
  await getButton(page, /^Continue where you left off/).click();
  await getButton(page, wrongOption).click();
  await getButton(page, "Next").click();
  await getButton(page, "Done").click();
  await openTab("Grammar");
  await getButton(page, /^Pronouns/).click();
  await getButton(page, "Next card").click();
  await page.getByText(/^2 of \d+$/).waitFor();
  await page.reload();

  await expect(page.getByRole("textbox")).toHaveValue("ܡܰܠܟܳܐ");
  await openTab("Dictionary");
  await expect(getButton(page, "Remove ܡܰܠܟܳܐ from Favorites")).toBeVisible();
  await openTab("Drills");
  await expect(page.getByText("Mistakes (1)")).toBeVisible();
  await openTab("Grammar");
  await expect(page.getByText(/^Card 2 of \d+$/)).toBeVisible();
});
