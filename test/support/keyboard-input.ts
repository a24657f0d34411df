import { act, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { listKeyIds } from "./key-sequence";
import { advanceTime } from "./render-app";

const KEYBOARD_ORIGIN = { x: 12, y: 520 };

function getKeyboard() {
  return screen.getByTestId("syriac-keyboard");
}

export function getKey(name) {
  return within(getKeyboard()).getByLabelText(name);
}

function createTouch(identifier, key, offset) {
  const { left, top, width, height } = key.props.style;
  const locationX = width / 2 + offset.x;
  const locationY = height / 2 + offset.y;
  return {
    identifier,
    locationX,
    locationY,
    pageX: KEYBOARD_ORIGIN.x + left + locationX,
    pageY: KEYBOARD_ORIGIN.y + top + locationY,
  };
}

/** Sends touches to the keyboard as the responder system does on the current platform. */
export function createTouchScreen(keyboard = getKeyboard()) {
  const touches = new Map();

  function sendEvent(element, handlerName, changedTouches) {
    const nativeEvent = {
      ...changedTouches[0],
      changedTouches,
      touches: [...touches.values()],
    };
    act(() => {
      element.props[handlerName]({ nativeEvent });
    });
  }

  function addTouch(key, offset) {
    // Both platforms reuse the identifier of a lifted finger.
    let identifier = 0;
    while (touches.has(identifier)) {
      identifier += 1;
    }
    const touch = createTouch(identifier, key, offset);
    const [firstTouch] = touches.values();
    if (Platform.OS === "android" && firstTouch) {
      touch.locationX = firstTouch.locationX;
      touch.locationY = firstTouch.locationY;
    }
    touches.set(identifier, touch);
    return touch;
  }

  /** Lands one finger on each of `keys` in the same frame. */
  function startTouches(keys, offset = { x: 0, y: 0 }) {
    if (Platform.OS === "android" && keys.length > 1) {
      return keys.flatMap((key) => startTouches([key], offset));
    }
    const isFirstEvent = touches.size === 0;
    const changedTouches = keys.map((key) => addTouch(key, offset));
    if (isFirstEvent) {
      sendEvent(keys[0], "onStartShouldSetResponderCapture", changedTouches);
    }
    // iOS sends the whole list once for each target.
    for (const _key of keys) {
      sendEvent(keyboard, "onResponderStart", changedTouches);
    }
    return changedTouches;
  }

  return {
    startTouches,
    /** `offset` is the distance from the center of `key`. */
    startTouch: (key, offset?) => startTouches([key], offset)[0],
    moveTouch(touch, distanceX) {
      touch.pageX += distanceX;
      sendEvent(keyboard, "onResponderMove", [touch]);
    },
    endTouch(touch) {
      touches.delete(touch.identifier);
      sendEvent(keyboard, "onResponderEnd", [touch]);
      if (touches.size === 0) {
        sendEvent(keyboard, "onResponderRelease", [touch]);
      }
    },
    cancelTouches() {
      const changedTouches = [...touches.values()];
      touches.clear();
      sendEvent(keyboard, "onResponderEnd", changedTouches);
      sendEvent(keyboard, "onResponderTerminate", changedTouches);
    },
  };
}

export function pressKeyElement(key, keyboard?) {
  const touchScreen = createTouchScreen(keyboard);
  touchScreen.endTouch(touchScreen.startTouch(key));
}

/** Presses the on-screen key whose spoken name is `name`. */
export async function pressKey(name) {
  pressKeyElement(getKey(name));
  await advanceTime(50);
}

/** Types `text` on the on-screen keys, starting from the letter page. */
export async function typeText(text, layoutId = "quick") {
  const keyboard = getKeyboard();
  for (const keyId of listKeyIds(text, layoutId)) {
    pressKeyElement(within(keyboard).getByTestId(`key-${keyId}`), keyboard);
  }
  await advanceTime(50);
}
