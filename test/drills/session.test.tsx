import { fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { getGrammarTopic } from "@/content/course";
import { createStoredSession } from "../fakes/drills";
import { getLastAnnouncement } from "../support/announcements";
import {
  advanceTime,
  openTab,
  pressButton,
  restartApp,
} from "../support/render-app";
import {
  answerQuestion,
  getCourseText,
  getOption,
  getWrongIndex,
  pressAndSettle,
  QUESTION_IDS,
  readCurrentQuestion,
  renderDrills,
  resumeSession,
} from "./actions";

let services: Awaited<ReturnType<typeof renderDrills>>;
let storage: typeof services.storage;

function listOptionLabels() {
  return screen
    .getAllByTestId("option")
    .map(({ props }) => props.accessibilityLabel);
}

beforeEach(async () => {
  services = await renderDrills({
    sessions: [createStoredSession([QUESTION_IDS.at(-1), QUESTION_IDS[0]])],
  });
  storage = services.storage;
  await resumeSession();
});

describe("the options", () => {
  it("are shuffled again for each showing", async () => {
    const orders = new Set();

    // Six equal orders have a probability of 24^-5.
    for (let showing = 0; showing < 6 && orders.size < 2; showing += 1) {
      orders.add(listOptionLabels().join());
      await pressButton("Close");
      await resumeSession();
    }

    expect(orders.size).toBe(2);
  });

  it("keep their order when the script is switched", async () => {
    const expectedLabels = listOptionLabels();

    await pressButton("Switch to Estrangela");

    expect(listOptionLabels()).toEqual(expectedLabels);
  });
});

describe.each([
  ["a right answer", true, "success", /^Correct$/],
  ["a wrong answer", false, "error", /^Not quite/],
])("%s", (_title, isCorrect, expectedHapticType, expectedVerdict) => {
  beforeEach(() => answerQuestion(storage, { isCorrect }));

  it("shows its verdict", () => {
    expect(
      screen.getByRole("heading", { name: expectedVerdict })
    ).toBeOnTheScreen();
  });

  it("plays its haptic", () => {
    expect(notificationAsync).toHaveBeenLastCalledWith(expectedHapticType);
  });

  it("is announced", () => {
    expect(getLastAnnouncement()).toMatch(expectedVerdict);
  });
});

describe("an answer", () => {
  it("labels the right and the chosen option in words", async () => {
    await answerQuestion(storage, { isCorrect: false });

    expect(screen.getByLabelText(/, correct answer$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/, your answer, wrong$/)).toBeOnTheScreen();
  });

  it("shows the rule", async () => {
    const question = await answerQuestion(storage, { isCorrect: true });

    expect(getCourseText(question.explanation)).toBeOnTheScreen();
  });

  it("shows what the chosen option really is", async () => {
    const question = await answerQuestion(storage, { isCorrect: false });

    expect(
      getCourseText(question.optionNotes[getWrongIndex(question)])
    ).toBeOnTheScreen();
  });

  it("links to the card that teaches it", async () => {
    const { cardIndex, topicId } = await answerQuestion(storage, {
      isCorrect: true,
    });

    await pressButton("See the card");

    expect(
      getCourseText(getGrammarTopic(topicId, "en").cards[cardIndex].title)
    ).toBeOnTheScreen();
  });

  it("is stored as an index into the bundled options", async () => {
    const { correctIndex } = await answerQuestion(storage, { isCorrect: true });

    expect(storage.readCollection("sessions")[0].answers).toEqual([
      correctIndex,
      null,
    ]);
  });

  it("is neither asked nor counted again after a restart", async () => {
    await answerQuestion(storage, { isCorrect: false });

    await restartApp(services);
    await openTab("Drills");
    await resumeSession();

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
    expect(storage.readCollection("attempts")).toHaveLength(1);
  });
});

describe("a double tap", () => {
  it("on an option records one attempt", async () => {
    const option = getOption(readCurrentQuestion(storage), 0);

    fireEvent.press(option);
    fireEvent.press(option);
    await advanceTime(50);

    expect(storage.readCollection("attempts")).toHaveLength(1);
  });

  it("on Next leaves the following question unanswered", async () => {
    await answerQuestion(storage, { isCorrect: true });

    await pressButton("Next");
    await pressButton("Next");

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
    expect(storage.readCollection("sessions")[0].answers[1]).toBeNull();
  });

  it("on the last Next does not dismiss the result", async () => {
    await answerQuestion(storage, { isCorrect: true });
    await pressButton("Next");
    await answerQuestion(storage, { isCorrect: true });

    await pressButton("Next");
    await pressButton("Done");

    expect(screen.getByText("2/2")).toBeOnTheScreen();
  });
});

it("returns from a linked card into a new session of its topic", async () => {
  await answerQuestion(storage, { isCorrect: true });
  await pressButton("See the card");

  await pressButton("Drill this topic");
  await pressButton("Start new drill");

  expect(screen.getByText("1 of 10")).toBeOnTheScreen();
});

describe("the result", () => {
  beforeEach(async () => {
    await answerQuestion(storage, { isCorrect: true });
    await pressButton("Next");
    await answerQuestion(storage, { isCorrect: false });
    await pressAndSettle("Next");
  });

  it("shows the score and the wrong items", () => {
    expect(screen.getByText("1/2")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /You chose/ })).toHaveLength(
      1
    );
  });

  it("opens the detail of a wrong item", async () => {
    await pressButton(/You chose/);

    expect(screen.getByText("Correct answer")).toBeOnTheScreen();
  });

  it("opens Mistakes on Review mistakes", async () => {
    await pressButton("Review mistakes");

    expect(screen.getByRole("radio", { name: "Open (1)" })).toBeOnTheScreen();
  });

  it("returns to Drills with nothing to resume on Done", async () => {
    await pressButton("Done");

    expect(screen.getByText(/^2 of \d+ answered/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Continue where/)).not.toBeOnTheScreen();
  });
});
