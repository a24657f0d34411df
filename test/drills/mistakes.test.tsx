import { screen, within } from "@testing-library/react-native";
import { getQuestion, getQuestionIds } from "@/content/course";
import { createMistake } from "../fakes/drills";
import {
  pressButton,
  pressControl,
  pressHardwareBack,
} from "../support/render-app";
import {
  FIRST_TOPIC,
  getCourseText,
  pressMistake,
  QUESTION_IDS,
  renderMistakes,
  SECOND_TOPIC,
} from "./actions";

const [firstId, secondId] = QUESTION_IDS;

describe("Mistakes", () => {
  it("shows the empty state", async () => {
    await renderMistakes([]);

    expect(screen.getByText("No mistakes — nice work.")).toBeOnTheScreen();
  });

  it("shows a row's topic, date and miss count", async () => {
    const lastMissedAt = new Date(2027, 0, 5).toISOString();

    await renderMistakes([
      createMistake(firstId, { lastMissedAt, timesMissed: 3 }),
    ]);

    expect(
      screen.getByText(`${FIRST_TOPIC.title} · Jan 5 · missed 3 times`)
    ).toBeOnTheScreen();
  });

  it("filters by topic", async () => {
    const otherTopicId = getQuestionIds(SECOND_TOPIC.id)[0];
    await renderMistakes(
      [firstId, secondId, otherTopicId].map((id) => createMistake(id))
    );

    await pressControl("radio", SECOND_TOPIC.title);

    expect(screen.getAllByTestId("mistake")).toHaveLength(1);
  });

  it("does not act on a selected mistake that the filter hides", async () => {
    const otherTopicId = getQuestionIds(SECOND_TOPIC.id)[0];
    const { storage } = await renderMistakes([
      createMistake(firstId),
      createMistake(otherTopicId),
    ]);
    await pressButton("Select");
    await pressButton("Select all");

    await pressControl("radio", SECOND_TOPIC.title);
    await pressButton("Mark mastered");

    expect(storage.readCollection("mistakes")).toMatchObject([
      { status: "open" },
      { status: "mastered" },
    ]);
  });

  it("selects a row on a long press", async () => {
    await renderMistakes([createMistake(firstId), createMistake(secondId)]);

    await pressMistake(0, "longPress");

    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1);
  });

  it("leaves selection mode before the screen on the back button", async () => {
    await renderMistakes([createMistake(firstId)]);
    await pressButton("Select");

    await pressHardwareBack();

    expect(screen.getByRole("button", { name: "Select" })).toBeOnTheScreen();
  });

  it("drills more than 10 selected questions", async () => {
    await renderMistakes(
      QUESTION_IDS.slice(0, 25).map((id) => createMistake(id))
    );
    await pressButton("Select");
    await pressButton("Select all");

    await pressButton("Drill selected");

    expect(screen.getByText("1 of 25")).toBeOnTheScreen();
  });

  it("highlights the row of the right answer in the detail", async () => {
    const { correctIndex, options } = getQuestion(firstId, "en");
    await renderMistakes([createMistake(firstId)]);

    await pressMistake(0);

    const row = within(screen.getByRole("row", { selected: true }));
    expect(getCourseText(options[correctIndex], row)).toBeOnTheScreen();
  });

  it.each([
    ["open", "Mark mastered", "Mastered (1)"],
    ["mastered", "Reopen", "Open (1)"],
  ])("changes status %s with %s in the detail", async (status, buttonName, expectedFilter) => {
    await renderMistakes([createMistake(firstId, { status })]);
    await pressControl("radio", /\(1\)$/);
    await pressMistake(0);

    await pressButton(buttonName);
    await pressButton("Back");

    expect(
      screen.getByRole("radio", { name: expectedFilter })
    ).toBeOnTheScreen();
  });
});
