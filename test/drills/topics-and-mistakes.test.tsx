import { fireEvent, screen, within } from "@testing-library/react-native";
import { getQuestion, getQuestionIds } from "@/content/course";
import { renderQuestion } from "@/lib/course/render";
import {
  createAttempt,
  createMistake,
  createStoredSession,
} from "../fakes/drills";
import {
  advanceTime,
  pressButton,
  pressControl,
  pressHardwareBack,
} from "../render-app";
import {
  FIRST_TOPIC,
  getCourseText,
  pressMistake,
  pressTopic,
  QUESTION_IDS,
  renderDrills,
  renderMistakes,
  resumeSession,
  SECOND_TOPIC,
} from "./actions";

jest.mock("@/lib/course/render", () => {
  const renderModule = jest.requireActual("@/lib/course/render");
  return {
    ...renderModule,
    renderQuestion: jest.fn(renderModule.renderQuestion),
  };
});

const [firstId, secondId, thirdId] = QUESTION_IDS;
const removedId = `${FIRST_TOPIC.id}.removed`;

describe("the Drills tab", () => {
  it("builds no question", async () => {
    const questionId = QUESTION_IDS[40];
    renderQuestion.mockClear();

    await renderDrills({
      mistakes: [createMistake(questionId)],
      sessions: [createStoredSession([questionId])],
    });

    expect(renderQuestion).not.toHaveBeenCalled();
  });

  it("counts distinct answered questions and mastered mistakes", async () => {
    await renderDrills({
      attempts: [firstId, firstId, secondId].map((id) => createAttempt(id)),
      mistakes: [
        createMistake(firstId, { status: "mastered" }),
        createMistake(secondId),
      ],
    });

    expect(
      screen.getByText(/^2 of \d+ answered · 1 mastered$/)
    ).toBeOnTheScreen();
  });

  it("does not count questions or topics that no longer exist", async () => {
    await renderDrills({
      attempts: [createAttempt(removedId)],
      mistakes: [
        createMistake(removedId, { status: "mastered" }),
        createMistake("removed-topic.a"),
      ],
    });

    expect(screen.getByText("Mistakes (0)")).toBeOnTheScreen();
    expect(screen.queryByText(/^1 of|1 mastered$/)).not.toBeOnTheScreen();
  });

  it("starts one session of 10 questions on a double tap on a topic", async () => {
    await renderDrills();
    const topicCard = screen.getByText(FIRST_TOPIC.title);

    fireEvent.press(topicCard);
    fireEvent.press(topicCard);
    await advanceTime(50);

    expect(screen.getByText("1 of 10")).toBeOnTheScreen();
    expect(
      screen.queryByText("Resume", { includeHiddenElements: true })
    ).not.toBeOnTheScreen();
  });
});

describe("an unfinished session", () => {
  const collections = {
    attempts: [createAttempt(firstId)],
    sessions: [
      createStoredSession([firstId, removedId, secondId, thirdId], {
        answers: [0, null, null, null],
      }),
    ],
  };

  it("is offered on the Drills tab", async () => {
    await renderDrills(collections);

    expect(screen.getByText(/ · question 2 of 3$/)).toBeOnTheScreen();
  });

  it("resumes past a question that no longer exists", async () => {
    await renderDrills(collections);

    await resumeSession();

    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  it("can be resumed instead of starting a topic", async () => {
    await renderDrills(collections);

    await pressTopic(SECOND_TOPIC);
    await pressButton("Resume");

    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  it("keeps its attempts when a new session replaces it", async () => {
    const { storage } = await renderDrills(collections);

    await pressTopic(SECOND_TOPIC);
    await pressButton("Start new drill");

    expect(screen.getByText("1 of 10")).toBeOnTheScreen();
    expect(storage.readCollection("attempts")).toHaveLength(1);
  });
});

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
