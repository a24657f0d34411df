import type { Frame, KeyDef } from "./types";

const PREVIEW_SCALE = 1.4;
const MAX_OPTION_WIDTH = 46;
const MENU_HEIGHT = 62;
const EDGE_MARGIN = 2;

/** The row of alternates that a long press opens. */
export interface AlternateMenu {
  /** From left to right, in equal shares of `frame`. */
  characters: string[];
  frame: Frame;
  selectedIndex: number;
}

function clampLeft(left: number, width: number, keyboardWidth: number): number {
  return Math.max(
    Math.min(left, keyboardWidth - width - EDGE_MARGIN),
    EDGE_MARGIN
  );
}

export function getPreviewFrame(keyFrame: Frame, keyboardWidth: number): Frame {
  const width = keyFrame.width * PREVIEW_SCALE;
  const height = keyFrame.height * PREVIEW_SCALE;
  const left = keyFrame.left - (width - keyFrame.width) / 2;
  return {
    left: clampLeft(left, width, keyboardWidth),
    top: keyFrame.top - height,
    width,
    height,
  };
}

/** The key's own character is selected above the key; the alternates extend toward the middle. */
export function openAlternateMenu(
  { codepoint, longPress }: KeyDef,
  keyFrame: Frame,
  keyboardWidth: number
): AlternateMenu {
  const characters = [codepoint, ...longPress];
  const keyRight = keyFrame.left + keyFrame.width;
  const extendsLeft = keyRight > keyboardWidth - keyFrame.left;
  const availableWidth = extendsLeft ? keyRight : keyboardWidth - keyFrame.left;
  const width = Math.min(
    characters.length * MAX_OPTION_WIDTH,
    availableWidth - EDGE_MARGIN
  );
  if (extendsLeft) {
    characters.reverse();
  }
  const left = extendsLeft ? keyRight - width : keyFrame.left;
  return {
    characters,
    selectedIndex: characters.indexOf(codepoint),
    frame: {
      left: clampLeft(left, width, keyboardWidth),
      top: keyFrame.top - MENU_HEIGHT,
      width,
      height: MENU_HEIGHT,
    },
  };
}

export function findOptionIndex(
  { characters, frame }: AlternateMenu,
  x: number
): number {
  const index = Math.floor(
    ((x - frame.left) / frame.width) * characters.length
  );
  return Math.min(Math.max(index, 0), characters.length - 1);
}
