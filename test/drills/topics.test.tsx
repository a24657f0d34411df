import { fireEvent, screen } from "@testing-library/react-native";
import { renderQuestion } from "@/lib/course/render";
import {
  createAttempt,
  createMistake,
  createStoredSession,
} from "../fakes/drills";
import { advanceTime, pressButton } from "../support/render-app";
import {
  FIRST_TOPIC,
  pressTopic,
  QUESTION_IDS,
  renderDrills,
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
