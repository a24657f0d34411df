import { containsPoint, findKeyAt } from "./geometry";
import {
  type AlternateMenu,
  findOptionIndex,
  openAlternateMenu,
} from "./popups";
import type { Key, Point, PositionedKey } from "./types";

const LONG_PRESS_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 60;
/** A thumb rolls as it lifts, so a touch keeps its key until it is this far outside. */
const SLIDE_MARGIN = 10;
const TOUCH_DOWN_KINDS: Key["kind"][] = ["shift", "backspace", "page", "more"];

export interface KeyPress {
  key: PositionedKey;
  menu?: AlternateMenu;
  touchId: string;
}

interface TouchTrackerOptions {
  /** Read at each touch, since the previous key may have changed the page. */
  getKeys(): PositionedKey[];
  keyboardWidth: number;
  /** `alternate` is the character selected in the key's menu. */
  onActivate(key: Key, alternate?: string): void;
  onPressChange(press: KeyPress | null): void;
}

export interface TouchTracker {
  cancelTouches(): void;
  endTouch(touchId: string): void;
  moveTouch(touchId: string, point: Point): void;
  startTouch(touchId: string, point: Point): void;
}

/**
 * Turns touches into key activations. A key is committed on release or when
 * the next touch starts, so overlapping touches type in the order they began.
 */
export function createTouchTracker({
  getKeys,
  keyboardWidth,
  onActivate,
  onPressChange,
}: TouchTrackerOptions): TouchTracker {
  // iOS repeats the changed touches of one event for each of their targets.
  const startedTouchIds = new Set<string>();
  let press: KeyPress | null = null;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function setPress(nextPress: KeyPress | null): void {
    clearTimeout(holdTimer);
    press = nextPress;
    onPressChange(press);
  }

  function repeatKey(key: Key): void {
    holdTimer = setTimeout(() => repeatKey(key), REPEAT_INTERVAL_MS);
    onActivate(key);
  }

  function beginPress(touchId: string, key: PositionedKey): void {
    setPress({ touchId, key });
    if (key.kind === "backspace") {
      holdTimer = setTimeout(() => repeatKey(key), LONG_PRESS_DELAY_MS);
    }
    if (key.kind === "character" && key.definition.longPress.length > 0) {
      holdTimer = setTimeout(() => {
        const menu = openAlternateMenu(
          key.definition,
          key.frame,
          keyboardWidth
        );
        setPress({ touchId, key, menu });
      }, LONG_PRESS_DELAY_MS);
    }
    if (TOUCH_DOWN_KINDS.includes(key.kind)) {
      onActivate(key);
    }
  }

  function commitPress(): void {
    if (!press) {
      return;
    }
    const { key, menu } = press;
    setPress(null);
    if (!TOUCH_DOWN_KINDS.includes(key.kind)) {
      onActivate(key, menu?.characters[menu.selectedIndex]);
    }
  }

  function slidePress({ touchId, key, menu }: KeyPress, point: Point): void {
    if (menu) {
      const selectedIndex = findOptionIndex(menu, point.x);
      if (selectedIndex !== menu.selectedIndex) {
        setPress({ touchId, key, menu: { ...menu, selectedIndex } });
      }
      return;
    }
    if (containsPoint(key.frame, point, SLIDE_MARGIN)) {
      return;
    }
    const nextKey = findKeyAt(getKeys(), point);
    if (key.kind === "character" && nextKey?.kind === "character") {
      beginPress(touchId, nextKey);
    }
  }

  return {
    startTouch(touchId, point) {
      if (startedTouchIds.has(touchId)) {
        return;
      }
      startedTouchIds.add(touchId);
      commitPress();
      const key = findKeyAt(getKeys(), point);
      if (key) {
        beginPress(touchId, key);
      }
    },
    moveTouch(touchId, point) {
      if (press?.touchId === touchId) {
        slidePress(press, point);
      }
    },
    endTouch(touchId) {
      startedTouchIds.delete(touchId);
      if (press?.touchId === touchId) {
        commitPress();
      }
    },
    cancelTouches() {
      startedTouchIds.clear();
      if (press) {
        setPress(null);
      }
    },
  };
}
