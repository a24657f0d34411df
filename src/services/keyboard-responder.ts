import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  NativeTouchEvent,
} from "react-native";
import type { TouchTracker } from "@/lib/keyboard/touch-tracker";
import type { Frame, Point } from "@/lib/keyboard/types";

export interface KeyboardResponder {
  handlers: GestureResponderHandlers;
  /** Derives the keyboard's page position from the first touch of a gesture, on the key at `keyFrame`. */
  locateKeyboard(event: GestureResponderEvent, keyFrame: Frame): void;
}

/**
 * Feeds `tracker` from the responder events of the one view around the keys.
 * Android reports later fingers with the target and location of the first, so
 * touches are located by their page coordinates. `measureInWindow` can differ
 * from those by the height of a header, so nothing is measured.
 */
export function createKeyboardResponder(
  tracker: TouchTracker
): KeyboardResponder {
  let origin: Point | undefined;

  function getPoint({ pageX, pageY }: NativeTouchEvent): Point {
    return { x: pageX - (origin?.x ?? 0), y: pageY - (origin?.y ?? 0) };
  }

  function endTouches({ nativeEvent }: GestureResponderEvent): void {
    for (const touch of nativeEvent.changedTouches) {
      tracker.endTouch(touch.identifier);
    }
  }

  return {
    locateKeyboard({ nativeEvent }, keyFrame) {
      // When two fingers land at once on iOS, the location may belong to the other key.
      if (nativeEvent.changedTouches.length === 1 || !origin) {
        origin = {
          x: nativeEvent.pageX - nativeEvent.locationX - keyFrame.left,
          y: nativeEvent.pageY - nativeEvent.locationY - keyFrame.top,
        };
      }
    },
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderStart({ nativeEvent }) {
        for (const touch of nativeEvent.changedTouches) {
          tracker.startTouch(touch.identifier, getPoint(touch));
        }
      },
      onResponderMove({ nativeEvent }) {
        for (const touch of nativeEvent.changedTouches) {
          tracker.moveTouch(touch.identifier, getPoint(touch));
        }
      },
      onResponderEnd(event) {
        // A canceled touch also ends; only the release or termination that follows tells them apart.
        if (event.nativeEvent.touches.length > 0) {
          endTouches(event);
        }
      },
      onResponderRelease(event) {
        endTouches(event);
        // A finger that rests outside the keyboard sends no further event here.
        tracker.cancelTouches();
      },
      onResponderTerminate: tracker.cancelTouches,
    },
  };
}
