import { getQuestion, getQuestionIds } from "../../src/content/course";
import { stripMarkup } from "../../src/lib/syriac/text-runs";
import {
  createAttempt,
  createMistake,
  createStoredSession,
} from "../../test/fakes/drills";
import { defineScene } from "../support/scenes";

const suffixQuestions = getQuestionIds("suffixes").map((id) =>
  getQuestion(id, "en")
);
// The last two ask for a meaning and for a form.
const sessionQuestions = [
  ...suffixQuestions.filter(({ subject }) => subject).slice(0, 9),
  suffixQuestions.find(({ subject }) => !subject),
];
const sessionIds = sessionQuestions.map(({ id }) => id);

const PROGRESS = {
  attempts: [
    ...getQuestionIds("alphabet").slice(0, 64),
    ...getQuestionIds("vowels").slice(0, 18),
    ...getQuestionIds("pronouns").slice(0, 10),
  ].map((id) => createAttempt(id)),
  mistakes: [
    createMistake(sessionIds[3], { timesMissed: 2 }),
    createMistake(getQuestionIds("pronouns")[8]),
    createMistake(getQuestionIds("pronouns")[14]),
    createMistake(getQuestionIds("alphabet")[12], { timesMissed: 3 }),
    createMistake(getQuestionIds("adjectives").at(-20)),
    createMistake(getQuestionIds("numbers")[5]),
    createMistake(getQuestionIds("alphabet")[3], { status: "mastered" }),
  ],
  sessions: [
    createStoredSession(sessionIds, {
      answers: sessionQuestions.map(({ correctIndex }, index) =>
        index < 8 ? correctIndex : null
      ),
    }),
  ],
};

function defineDrillsScene(sceneName, collections, runScene) {
  defineScene(sceneName, collections, async (scene) => {
    const { page, translateMessage, uiLocale } = scene;

    function answerQuestion(questionId, isCorrect) {
      const { correctIndex, options } = getQuestion(questionId, uiLocale);
      const name = stripMarkup(
        options.at(isCorrect ? correctIndex : correctIndex - 1)
      );
      return page.getByRole("button", { name, exact: true }).click();
    }

    await page.getByRole("tab", { name: translateMessage("Drills") }).click();
    await runScene({ ...scene, answerQuestion });
  });
}

defineDrillsScene(
  "drills empty",
  {},
  async ({ page, captureState, pressButton }) => {
    await captureState("drills-empty");
    await pressButton("Questions you miss collect here");
    await captureState("mistakes-empty");
    await page.getByRole("radio").last().click();
    await captureState("mistakes-mastered-empty");
    await pressButton("Back");
    await pressButton("Settings");
    await pressButton("Reset drill progress");
    await captureState("settings-reset-dialog");
  }
);

defineDrillsScene(
  "drills session",
  PROGRESS,
  async ({ page, answerQuestion, captureState, pressButton }) => {
    await captureState("drills");
    await page.getByRole("button", { name: "64" }).first().click();
    await captureState("drills-resume-dialog");
    await pressButton("Resume");
    await captureState("question");
    await answerQuestion(sessionIds[8], false);
    await captureState("question-wrong");
    await pressButton("Next");
    await captureState("question-forms");
    await answerQuestion(sessionIds[9], false);
    await pressButton("Next");
    await captureState("session-result");
  }
);

defineDrillsScene(
  "drills perfect session",
  PROGRESS,
  async ({ answerQuestion, captureState, pressButton }) => {
    await pressButton("Continue where you left off");
    await answerQuestion(sessionIds[8], true);
    await pressButton("Next");
    await answerQuestion(sessionIds[9], true);
    await captureState("question-correct");
    await pressButton("Next");
    await captureState("session-result-perfect");
  }
);

defineDrillsScene(
  "drills mistakes",
  PROGRESS,
  async ({ page, captureState, pressButton }) => {
    const rows = page.getByTestId("mistake");

    await pressButton("Read why, then drill them again");
    await rows.first().waitFor();
    await captureState("mistakes");
    await pressButton("Select");
    await rows.nth(0).click();
    await rows.nth(1).click();
    await captureState("mistakes-selection");
    await pressButton("Cancel");
    await rows.first().click();
    await captureState("mistake-detail");
    await pressButton("Mark mastered");
    await page.getByRole("row", { selected: true }).scrollIntoViewIfNeeded();
    await captureState("mistake-detail-mastered");
  }
);
