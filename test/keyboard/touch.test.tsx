import { fireEvent, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { playTapHaptic } from "@/services/haptics";
import {
  createTouchScreen,
  getKey,
  pressKey,
  typeText,
} from "../support/keyboard-input";
import { advanceTime, pressControl, renderApp } from "../support/render-app";
import { getDraftText, renderDraft } from "./actions";

jest.mock("@/services/haptics");

const KEY_NAMES = { a: "alaph", b: "beth", c: "gamal" };

/** In `sequence`, "a+" lands a finger on key a, and "a-" lifts it. */
function playTouchSequence(sequence) {
  const touchScreen = createTouchScreen();
  const touches = {};
  for (const [keyLetter, action] of sequence.split(" ")) {
    if (action === "+") {
      touches[keyLetter] = touchScreen.startTouch(getKey(KEY_NAMES[keyLetter]));
    } else {
      touchScreen.endTouch(touches[keyLetter]);
    }
  }
}

function getPreviewOpacity() {
  const preview = screen.getByTestId("press-preview", {
    includeHiddenElements: true,
  });
  return getAnimatedStyle(preview).opacity;
}

describe("on an empty draft", () => {
  let touchScreen: ReturnType<typeof createTouchScreen>;

  beforeEach(async () => {
    await renderApp();
    touchScreen = createTouchScreen();
  });

  it.each([
    ["a+ b+ a- b-", "ܐܒ"],
    ["a+ b+ b- a-", "ܐܒ"],
    ["a+ b+ a- c+ b- c-", "ܐܒܓ"],
  ])("types the overlapping touches %s in order", (sequence, expectedText) => {
    playTouchSequence(sequence);

    expect(getDraftText()).toBe(expectedText);
  });

  it("types two keys touched in the same frame once each", () => {
    const touches = touchScreen.startTouches([getKey("alaph"), getKey("beth")]);

    touches.forEach(touchScreen.endTouch);

    expect(getDraftText()).toBe("ܐܒ");
  });

  it("types only the next touch after a canceled one", async () => {
    touchScreen.startTouch(getKey("alaph"));

    touchScreen.cancelTouches();
    await pressKey("beth");

    expect(getDraftText()).toBe("ܒ");
  });

  it("gives a touch between two keys to the nearer one", () => {
    const key = getKey("beth");
    const offset = { x: key.props.style.width / 2 - 0.5, y: 0 };

    touchScreen.endTouch(touchScreen.startTouch(key, offset));

    expect(getDraftText()).toBe("ܒ");
  });

  it.each([
    ["keeps the key when the finger rolls just off it", 4, "ܒ"],
    ["types the neighbor that the finger slides onto", 20, "ܢ"],
  ])("%s", (_title, distancePastEdge, expectedText) => {
    const key = getKey("beth");
    const touch = touchScreen.startTouch(key);

    touchScreen.moveTouch(touch, key.props.style.width / 2 + distancePastEdge);
    touchScreen.endTouch(touch);

    expect(getDraftText()).toBe(expectedText);
  });

  it("previews a key only while it is pressed", async () => {
    const touch = touchScreen.startTouch(getKey("beth"));
    await advanceTime(50);
    expect(getPreviewOpacity()).toBe(1);

    touchScreen.endTouch(touch);
    await advanceTime(50);

    expect(getPreviewOpacity()).toBe(0);
  });

  it("plays one haptic per key", async () => {
    playTapHaptic.mockClear();

    await typeText("ܐܒ");

    expect(playTapHaptic).toHaveBeenCalledTimes(2);
  });

  it.each([
    ["its own character without a slide", 0, "\u0730"],
    ["the alternate that the finger slides to", 90, "\u0732"],
  ])("types from a long press %s", async (_title, distanceX, expectedText) => {
    const touch = touchScreen.startTouch(getKey("pthaha"));
    await advanceTime(400);

    touchScreen.moveTouch(touch, distanceX);
    touchScreen.endTouch(touch);

    expect(getDraftText()).toBe(expectedText);
  });

  it("releases Shift after one character", async () => {
    await pressKey("Shift");

    await pressKey("linea occultans");

    expect(getKey("beth")).toBeOnTheScreen();
  });

  it("locks Shift on a double tap", async () => {
    await pressKey("Shift");
    await pressKey("Shift");

    await pressKey("linea occultans");

    expect(getKey("linea occultans")).toBeOnTheScreen();
  });

  it("releases Shift on a slow second tap", async () => {
    await pressKey("Shift");
    await advanceTime(500);

    await pressKey("Shift");

    expect(getKey("beth")).toBeOnTheScreen();
  });

  it("applies Shift to the first of two overlapping touches", async () => {
    await pressKey("Shift");
    const keys = [getKey("final semkath"), getKey("superscript alaph")];

    touchScreen.startTouches(keys).forEach(touchScreen.endTouch);

    expect(getDraftText()).toBe("\u0724\u0710");
  });

  it("returns from the punctuation page after a space", async () => {
    await pressKey("Punctuation and signs");

    await pressKey("Space");

    expect(getKey("beth")).toBeOnTheScreen();
  });

  it("keeps its height on another layout and page", async () => {
    const { height } = screen.getByTestId("syriac-keyboard").props.style;

    await pressControl("radio", "Arabic");
    await pressKey("Punctuation and signs");

    expect(screen.getByTestId("syriac-keyboard")).toHaveStyle({ height });
  });

  it.each([
    ["Quick", /š/],
    ["Arabic", /ش/],
  ])("captions shin on the %s layout", async (layoutName, expectedCaption) => {
    await pressControl("radio", layoutName);

    expect(getKey("shin")).toHaveTextContent(expectedCaption);
  });

  it("types a key on a screen reader's tap", () => {
    fireEvent(screen.getByRole("button", { name: "beth" }), "accessibilityTap");

    expect(getDraftText()).toBe("ܒ");
  });

  it("offers a key and its alternates as screen reader actions", () => {
    const key = getKey("semkath");

    for (const { name } of key.props.accessibilityActions) {
      fireEvent(key, "accessibilityAction", {
        nativeEvent: { actionName: name },
      });
    }

    expect(getDraftText()).toBe("\u0723\u0724");
  });
});

describe("Backspace", () => {
  it("deletes one codepoint", async () => {
    await renderDraft("\u0721\u0730");

    await pressKey("Backspace");

    expect(getDraftText()).toBe("\u0721");
  });

  it("repeats until it is released", async () => {
    await renderDraft("abcdefgh");
    const touchScreen = createTouchScreen();

    const touch = touchScreen.startTouch(getKey("Backspace"));
    await advanceTime(520);
    touchScreen.endTouch(touch);
    await advanceTime(1000);

    expect(getDraftText()).toBe("abcd");
  });
});
