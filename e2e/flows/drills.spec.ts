import { expect } from "@playwright/test";
import { getGrammarTopic, getQuestion } from "../../src/content/course";
import { stripMarkup } from "../../src/lib/syriac/text-runs";
import { getButton } from "../support/controls";
import { openApp, test } from "../support/fixtures";

const { title: topicTitle } = getGrammarTopic("suffixes", "en");

test.use({ viewport: { width: 320, height: 568 } });

function readCollection(page, name) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key)).data,
    `qanyo.${name}`
  );
}

test("double taps through a session, then masters its mistake", async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole("tab", { name: "Drills" }).click();

  await page.getByRole("button", { name: topicTitle }).dblclick();
  const [session] = await readCollection(page, "sessions");
  for (const [index, questionId] of session.questionIds.entries()) {
    const { correctIndex, options } = getQuestion(questionId, "en");
    const option = options.at(index === 0 ? correctIndex - 1 : correctIndex);
    await getButton(page, stripMarkup(option)).dblclick();
    await expect(getButton(page, "See the card")).toBeInViewport();
    await getButton(page, "Next").dblclick();
  }
  await expect(page.getByText("9/10")).toBeVisible();
  await getButton(page, "Review mistakes").click();
  await page.getByTestId("mistake").click();
  await getButton(page, "Mark mastered").click();
  await page.reload();
  await page.getByRole("tab", { name: "Drills" }).click();

  await expect(
    page.getByText(/^10 of \d+ answered · 1\smastered$/)
  ).toBeVisible();
  expect(await readCollection(page, "attempts")).toHaveLength(10);
});

test("swipes to the next card and finds it again after a restart", async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole("tab", { name: "Grammar" }).click();
  await page.getByRole("button", { name: topicTitle }).click();
  await page.getByRole("row").first().waitFor();

  await page.mouse.move(270, 200);
  await page.mouse.down();
  await page.mouse.move(50, 200, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
  await page.reload();
  await page.getByRole("tab", { name: "Grammar" }).click();

  await expect(page.getByText(/^Card 2 of \d+$/)).toBeVisible();
});
