import { fireEvent, screen } from "@testing-library/react-native";
import { getDrillTopics, getQuestion, getQuestionIds } from "@/content/course";
import { stripMarkup } from "@/lib/syriac/text-runs";
import {
  advanceTime,
  IGNORE_DIRECTION_MARKS,
  openTab,
  pressButton,
  renderApp,
} from "../support/render-app";

const DOUBLE_TAP_INTERVAL_MS = 300;

export const [FIRST_TOPIC, SECOND_TOPIC] = getDrillTopics("en");
export const QUESTION_IDS = getQuestionIds(FIRST_TOPIC.id);

export async function renderDrills(collections) {
  const services = await renderApp(collections);
  await openTab("Drills");
  return services;
}

export async function renderMistakes(mistakes) {
  const services = await renderDrills({ mistakes });
  await pressButton(/^Mistakes \(/);
  return services;
}

/** Presses a button and waits until the screen that it opens accepts touches. */
export async function pressAndSettle(name) {
  await pressButton(name);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export function pressTopic(topic) {
  return pressAndSettle(new RegExp(`^${topic.title},`));
}

export function resumeSession() {
  return pressAndSettle(/^Continue where you left off/);
}

/** Returns the first unanswered question of the stored session. */
export function readCurrentQuestion(storage) {
  const [{ answers, questionIds }] = storage.readCollection("sessions");
  return getQuestion(questionIds[answers.indexOf(null)], "en");
}

export function getWrongIndex({ correctIndex }) {
  return correctIndex === 0 ? 1 : 0;
}

export function getOption(question, optionIndex) {
  return screen.getByRole("button", {
    name: stripMarkup(question.options[optionIndex]),
  });
}

/** Answers the current question and returns it. */
export async function answerQuestion(storage, { isCorrect }) {
  const question = readCurrentQuestion(storage);
  fireEvent.press(
    getOption(
      question,
      isCorrect ? question.correctIndex : getWrongIndex(question)
    )
  );
  await advanceTime(50);
  return question;
}

export function getCourseText(text, container = screen) {
  return container.getByText(stripMarkup(text), IGNORE_DIRECTION_MARKS);
}

export async function pressMistake(rowIndex, eventName = "press") {
  fireEvent(screen.getAllByTestId("mistake")[rowIndex], eventName);
  await advanceTime(50);
}
