import { screen } from "@testing-library/react-native";
import { playErrorHaptic } from "@/services/haptics";
import { getKey, pressKey, typeText } from "../support/keyboard-input";
import {
  advanceTime,
  changeAppState,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from "../support/render-app";

jest.mock("@/services/haptics");

const FIRST_LESSON_RECORD = {
  kind: "lesson",
  lessonId: "letters-1",
  bestAccuracy: 96,
  bestCharactersPerMinute: 20,
};

function readSyriacText(testId) {
  return screen
    .getByTestId(testId)
    .children.join("")
    .replace(/\u200D|\u200F/g, "");
}

async function openLessonList(typingProgress = []) {
  const services = await renderApp({ typingProgress });
  await openTab("Drills");
  await pressButton(/^Typing practice/);
  return services;
}

async function startFirstLesson(typingProgress?) {
  const services = await openLessonList(typingProgress);
  await pressButton(/^Five common letters/);
  return services;
}

/** Types the eight targets, in under a second on the lesson's clock. */
async function completeLesson(layoutId?) {
  for (let index = 0; index < 8; index += 1) {
    const typedLength = readSyriacText("typed-text").length;
    await typeText(
      readSyriacText("typing-target").slice(typedLength),
      layoutId
    );
    await advanceTime(600);
  }
  await advanceTime(300);
}

describe("a lesson", () => {
  it("shows the typed text under the target", async () => {
    await startFirstLesson();
    const [firstLetter] = readSyriacText("typing-target");

    await typeText(firstLetter);

    expect(readSyriacText("typed-text")).toBe(firstLetter);
  });

  describe("after a wrong key", () => {
    beforeEach(async () => {
      await startFirstLesson();
      playErrorHaptic.mockClear();
      await pressKey("qoph");
    });

    it("inserts nothing", () => {
      expect(readSyriacText("typed-text")).toBe("");
    });

    it("shows a cue", () => {
      expect(screen.getByText(/^Not that key/)).toBeOnTheScreen();
    });

    it("plays the error haptic", () => {
      expect(playErrorHaptic).toHaveBeenCalledTimes(1);
    });
  });

  it.each([
    ["a miss", () => pressKey("qoph")],
    ["a pause", () => advanceTime(3000)],
  ])("lights up the correct key after %s", async (_name, triggerHint) => {
    await startFirstLesson();
    const key = screen.getByTestId(`key-${readSyriacText("typing-target")[0]}`);
    expect(key).not.toBeSelected();

    await triggerHint();

    expect(key).toBeSelected();
  });

  it("lights up Shift first for a vowel of the Universal layout", async () => {
    await openLessonList();
    await pressControl("radio", "Universal");
    await pressButton(/^The vowels a and ā/);
    const [leadingLetters] = readSyriacText("typing-target").split(/\p{M}/u);

    await typeText(leadingLetters, "universal");
    await advanceTime(3000);

    expect(getKey("Shift")).toBeSelected();
  });

  it("lights up the page key first on a symbol page", async () => {
    await startFirstLesson();

    await pressKey("Punctuation and signs");
    await pressKey("comma");

    expect(getKey("Letters")).toBeSelected();
  });

  it.each([
    ["Quick", "quick"],
    ["Universal", "universal"],
    ["Arabic", "arabic"],
  ])("with every kind of sign can be completed on the %s keys", async (layoutName, layoutId) => {
    await openLessonList();
    await pressControl("radio", layoutName);
    await pressButton(/^Dots and silent letters/);

    await completeLesson(layoutId);

    expect(screen.getByText("100%")).toBeOnTheScreen();
  });
});

describe("the result", () => {
  it("does not count time in the background", async () => {
    const { storage } = await startFirstLesson();
    await typeText(readSyriacText("typing-target")[0]);

    await changeAppState("background");
    await advanceTime(60_000);
    await changeAppState("active");
    await completeLesson();

    const lessonRecord = storage.readCollection("typingProgress").at(-1);
    expect(lessonRecord.bestCharactersPerMinute).toBeGreaterThan(500);
  });

  it("announces a new personal best", async () => {
    await startFirstLesson([FIRST_LESSON_RECORD]);

    await completeLesson();

    expect(
      screen.getByRole("heading", { name: "A new personal best" })
    ).toBeOnTheScreen();
  });

  it("lists a missed key", async () => {
    await startFirstLesson();
    await pressKey("qoph");

    await completeLesson();

    expect(screen.getByText("missed once")).toBeOnTheScreen();
  });

  it("adds no missed key to Mistakes", async () => {
    const { storage } = await startFirstLesson();
    await pressKey("qoph");

    await completeLesson();

    expect(storage.readCollection("mistakes")).toBeUndefined();
  });

  it("leads to the next lesson", async () => {
    await startFirstLesson();
    await completeLesson();

    await pressButton("Next lesson");

    expect(screen.getByText("Dalath, mim, he, taw")).toBeOnTheScreen();
    expect(getKey("mim")).toBeOnTheScreen();
  });
});

describe("progress", () => {
  it("shows on the Drills tab after a restart", async () => {
    const services = await startFirstLesson();
    await completeLesson();

    await restartApp(services);
    await openTab("Drills");

    expect(
      screen.getByText("Lesson 2 of 12 · 100% accurate")
    ).toBeOnTheScreen();
  });

  it("offers a lesson built from the weakest keys", async () => {
    await openLessonList([{ kind: "key", character: "ܡ", missRate: 0.5 }]);

    await pressButton("Your weakest keys, mim");

    expect(readSyriacText("typing-target")).toContain("ܡ");
  });

  it("is named in the confirm step of Reset drill progress", async () => {
    await renderApp();
    await pressButton("Settings");

    await pressButton(/^Reset drill progress/);

    expect(screen.getByText(/typing practice/)).toBeOnTheScreen();
  });

  it("is cleared by Reset drill progress", async () => {
    const { storage } = await renderApp({
      typingProgress: [FIRST_LESSON_RECORD],
    });
    await pressButton("Settings");
    await pressButton(/^Reset drill progress/);

    await pressButton("Reset");

    expect(storage.readCollection("typingProgress")).toEqual([]);
  });
});
