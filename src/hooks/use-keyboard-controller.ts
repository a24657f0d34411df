import {
  type RefObject,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import type { GestureResponderHandlers } from "react-native";
import { positionKeys } from "@/lib/keyboard/geometry";
import {
  getNextPageState,
  INITIAL_PAGE_STATE,
  type PageState,
} from "@/lib/keyboard/pages";
import {
  createTouchTracker,
  type KeyPress,
} from "@/lib/keyboard/touch-tracker";
import type {
  Key,
  KeyboardLayout,
  PositionedKey,
  Size,
} from "@/lib/keyboard/types";
import { playTapHaptic } from "@/services/haptics";
import {
  createKeyboardResponder,
  type KeyboardResponder,
} from "@/services/keyboard-responder";

export interface KeyboardCallbacks {
  onDelete?: () => void;
  onInsert: (character: string) => void;
  /** Turns Return into a search key. */
  onSubmit?: () => void;
}

export interface KeyActions {
  activateKey(key: Key, alternate?: string): void;
  locateKeyboard: KeyboardResponder["locateKeyboard"];
}

export interface PressDisplay {
  showPress(press: KeyPress | null): void;
}

interface KeyboardController {
  actions: KeyActions;
  keys: PositionedKey[];
  pageState: PageState;
  pressDisplayRef: RefObject<PressDisplay | null>;
  responderProps: GestureResponderHandlers;
}

function emitKey(
  { onInsert, onDelete, onSubmit }: KeyboardCallbacks,
  key: Key,
  alternate?: string
): void {
  if (key.kind === "character") {
    onInsert(alternate ?? key.definition.codepoint);
  } else if (key.kind === "space") {
    onInsert(" ");
  } else if (key.kind === "backspace") {
    onDelete?.();
  } else if (key.kind === "return" && onSubmit) {
    onSubmit();
  } else if (key.kind === "return") {
    onInsert("\n");
  }
}

/** The page state and touch handling of one layout. `actions` is stable while `size` is. */
export function useKeyboardController(
  layout: KeyboardLayout,
  { width, height }: Size,
  callbacks: KeyboardCallbacks
): KeyboardController {
  const [pageState, setPageState] = useState(INITIAL_PAGE_STATE);
  // The next touch can arrive before a page change has rendered.
  const pageStateRef = useRef(pageState);
  const callbacksRef = useRef(callbacks);
  const pressDisplayRef = useRef<PressDisplay>(null);

  useLayoutEffect(() => {
    callbacksRef.current = callbacks;
  });

  const getPageKeys = useMemo(() => {
    const keysByPage: PositionedKey[][] = [];
    return (pageIndex: number) => {
      keysByPage[pageIndex] ??= positionKeys(layout, pageIndex, {
        width,
        height,
      });
      return keysByPage[pageIndex];
    };
  }, [layout, width, height]);

  const activateKey = useCallback(
    (key: Key, alternate?: string) => {
      const state = pageStateRef.current;
      const nextState = getNextPageState(layout, state, key.kind, Date.now());
      if (nextState !== state) {
        pageStateRef.current = nextState;
        setPageState(nextState);
      }
      emitKey(callbacksRef.current, key, alternate);
    },
    [layout]
  );

  const { tracker, actions, responderProps } = useMemo(() => {
    const touchTracker = createTouchTracker({
      keyboardWidth: width,
      getKeys: () => getPageKeys(pageStateRef.current.pageIndex),
      onActivate: activateKey,
      onPressChange(press) {
        pressDisplayRef.current?.showPress(press);
        if (press) {
          playTapHaptic();
        }
      },
    });
    const { handlers, locateKeyboard } = createKeyboardResponder(touchTracker);
    return {
      tracker: touchTracker,
      actions: { activateKey, locateKeyboard },
      responderProps: handlers,
    };
  }, [width, getPageKeys, activateKey]);

  useEffect(() => tracker.cancelTouches, [tracker]);

  return {
    keys: getPageKeys(pageState.pageIndex),
    pageState,
    actions,
    responderProps,
    pressDisplayRef,
  };
}
