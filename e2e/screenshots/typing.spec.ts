import { typeText } from "../support/keyboard";
import { defineScene } from "../support/scenes";
import { completeTargets, readTarget } from "../support/typing";

const typingProgress = [
  {
    kind: "lesson",
    lessonId: "letters-1",
    bestAccuracy: 97,
    bestCharactersPerMinute: 42,
  },
  {
    kind: "lesson",
    lessonId: "letters-2",
    bestAccuracy: 94,
    bestCharactersPerMinute: 56,
  },
  { kind: "key", character: "ܕ", missRate: 0.4 },
  { kind: "key", character: "ܢ", missRate: 0.2 },
];

async function openLessonList({ page, translateMessage }) {
  await page.getByRole("tab", { name: translateMessage("Drills") }).click();
  await page
    .getByRole("button", { name: translateMessage("Typing practice") })
    .click();
}

defineScene("typing-start", {}, async (scene) => {
  const { page, captureState } = scene;
  await openLessonList(scene);
  await captureState("typing-lessons-empty");

  await page
    .getByRole("button", { name: /Short phrases|عبارات قصيرة/ })
    .click();
  await typeText(page, (await readTarget(page)).slice(0, 10));
  await captureState("typing-phrase");
  await page.locator('[data-testid^="key-"][aria-selected="true"]').waitFor();
  await captureState("typing-hint");
});

defineScene("typing-lesson", { typingProgress }, async (scene) => {
  const { page, captureState } = scene;
  await openLessonList(scene);
  await captureState("typing-lessons");

  await page
    .getByRole("button", { name: /Five common letters|خمسة حروف شائعة/ })
    .click();
  await typeText(page, `ܩܩ${(await readTarget(page))[0]}ܩ`);
  await captureState("typing-miss");

  await completeTargets(page, 8);
  await captureState("typing-result");
});
