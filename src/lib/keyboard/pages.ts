import type { FunctionKeyKind, Key, KeyboardLayout } from "./types";

const LETTER_PAGE_INDEX = 0;
const SHIFT_PAGE_INDEX = 1;
const DOUBLE_TAP_INTERVAL_MS = 350;

export interface PageState {
  pageIndex: number;
  shiftMode: "off" | "once" | "locked";
  /** When `shiftMode` became "once". */
  shiftTimeMs?: number;
}

export const INITIAL_PAGE_STATE: PageState = {
  pageIndex: LETTER_PAGE_INDEX,
  shiftMode: "off",
};

export function getFirstSymbolPageIndex(layout: KeyboardLayout): number {
  return layout.hasShiftPage ? SHIFT_PAGE_INDEX + 1 : LETTER_PAGE_INDEX + 1;
}

export function isSymbolPage(
  layout: KeyboardLayout,
  pageIndex: number
): boolean {
  return pageIndex >= getFirstSymbolPageIndex(layout);
}

function applyShift(state: PageState, timeMs: number): PageState {
  if (state.shiftMode === "off") {
    return {
      pageIndex: SHIFT_PAGE_INDEX,
      shiftMode: "once",
      shiftTimeMs: timeMs,
    };
  }
  const isDoubleTap =
    state.shiftTimeMs !== undefined &&
    timeMs - state.shiftTimeMs <= DOUBLE_TAP_INTERVAL_MS;
  return isDoubleTap
    ? { pageIndex: SHIFT_PAGE_INDEX, shiftMode: "locked" }
    : INITIAL_PAGE_STATE;
}

/** Returns `state` itself when a key of `keyKind` leaves the page unchanged. */
export function getNextPageState(
  layout: KeyboardLayout,
  state: PageState,
  keyKind: Key["kind"],
  timeMs: number
): PageState {
  const firstSymbolPageIndex = getFirstSymbolPageIndex(layout);
  switch (keyKind) {
    case "shift":
      return applyShift(state, timeMs);
    case "page":
      return isSymbolPage(layout, state.pageIndex)
        ? INITIAL_PAGE_STATE
        : { pageIndex: firstSymbolPageIndex, shiftMode: "off" };
    case "more": {
      const isLastPage = state.pageIndex === layout.pages.length - 1;
      return {
        pageIndex: isLastPage ? firstSymbolPageIndex : state.pageIndex + 1,
        shiftMode: "off",
      };
    }
    case "space":
    case "return":
      return state.shiftMode === "locked" ? state : INITIAL_PAGE_STATE;
    case "character":
      return state.shiftMode === "once" ? INITIAL_PAGE_STATE : state;
    default:
      return state;
  }
}

function selectPageKey(
  layout: KeyboardLayout,
  pageIndex: number,
  targetPageIndex: number
): FunctionKeyKind {
  const isOnSymbolPage = isSymbolPage(layout, pageIndex);
  if (isOnSymbolPage !== isSymbolPage(layout, targetPageIndex)) {
    return "page";
  }
  return isOnSymbolPage ? "more" : "shift";
}

/** The key that types `character`, or else the key that leads toward its page. */
export function findNextKey(
  layout: KeyboardLayout,
  pageIndex: number,
  character: string
): Key {
  if (character === " " || character === "\n") {
    return { kind: character === " " ? "space" : "return" };
  }
  const definitions = layout.pages.map((page) =>
    page.find(({ codepoint }) => codepoint === character)
  );
  const definition = definitions[pageIndex];
  if (definition) {
    return { kind: "character", definition };
  }
  const targetPageIndex = definitions.findIndex(Boolean);
  if (targetPageIndex === -1) {
    throw new Error(`layout ${layout.id} has no key for "${character}"`);
  }
  return { kind: selectPageKey(layout, pageIndex, targetPageIndex) };
}

/** Identifies a key within its page. */
export function getKeyId(key: Key): string {
  return key.kind === "character" ? key.definition.codepoint : key.kind;
}
