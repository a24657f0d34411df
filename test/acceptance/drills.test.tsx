import { screen, within } from "@testing-library/react-native";
import {
  answerQuestion,
  FIRST_TOPIC,
  getCourseText,
  pressMistake,
  pressTopic,
  QUESTION_IDS,
  renderDrills,
  renderMistakes,
} from "../drills/actions";
import { createMistake } from "../fakes/drills";
import { pressButton, pressControl } from "../support/render-app";

const mistakeIds = QUESTION_IDS.slice(0, 3);
const openMistakes = mistakeIds.map((questionId) => createMistake(questionId));

it("check 9: a wrong answer becomes a mistake with its answer and explanation", async () => {
  const { storage } = await renderDrills();
  await pressTopic(FIRST_TOPIC);

  const question = await answerQuestion(storage, { isCorrect: false });
  await pressButton("Close");
  await pressButton(/^Mistakes \(1\)/);
  await pressMistake(0);

  const answerCard = within(screen.getByTestId("correct-answer"));
  expect(
    getCourseText(question.options[question.correctIndex], answerCard)
  ).toBeOnTheScreen();
  expect(getCourseText(question.explanation)).toBeOnTheScreen();
});

it("check 10: mastering 2 of 3 mistakes leaves 1 open and lists 2 as mastered", async () => {
  await renderMistakes(openMistakes);

  await pressButton("Select");
  await pressMistake(0);
  await pressMistake(1);
  await pressButton("Mark mastered");
  await pressControl("radio", "Mastered (2)");

  expect(screen.getByRole("radio", { name: "Open (1)" })).toBeOnTheScreen();
  expect(screen.getAllByTestId("mistake")).toHaveLength(2);
});

it("check 11: Drill selected starts a session of exactly the selected questions", async () => {
  const { storage } = await renderMistakes(openMistakes);

  await pressButton("Select");
  await pressButton("Select all");
  await pressButton("Drill selected");

  const [session] = storage.readCollection("sessions");
  expect(session.questionIds.sort()).toEqual([...mistakeIds].sort());
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});
