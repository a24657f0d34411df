import { clampNumber } from "@/lib/numbers";
import type {
  Frame,
  KeyboardLayout,
  KeyDef,
  PositionedKey,
  Size,
} from "./types";

// Shares of the keyboard's height.
const PREVIEW_WIDTH_RATIO = 0.25;
const PREVIEW_HEIGHT_RATIO = 0.35;

const MAX_OPTION_WIDTH = 46;
const MENU_HEIGHT = 62;
const EDGE_MARGIN = 2;

/** Where the preview appears, and which entry of the layout's `pages` it shows. */
export interface PreviewPosition {
  keyIndex: number;
  left: number;
  pageIndex: number;
  top: number;
}

/** The row of alternates that a long press opens. */
export interface AlternateMenu {
  /** From left to right, in equal shares of `frame`. */
  characters: string[];
  frame: Frame;
  selectedIndex: number;
}

function clampLeft(left: number, width: number, keyboardWidth: number): number {
  return clampNumber(left, EDGE_MARGIN, keyboardWidth - width - EDGE_MARGIN);
}

export function getPreviewSize(keyboardSize: Size): Size {
  return {
    width: Math.round(keyboardSize.height * PREVIEW_WIDTH_RATIO),
    height: Math.round(keyboardSize.height * PREVIEW_HEIGHT_RATIO),
  };
}

/** Returns null for a key without a glyph. */
export function findPreviewPosition(
  layout: KeyboardLayout,
  key: PositionedKey,
  keyboardSize: Size
): PreviewPosition | null {
  if (key.kind !== "character" || key.definition.label === "") {
    return null;
  }
  const { width, height } = getPreviewSize(keyboardSize);
  const left = key.frame.left - (width - key.frame.width) / 2;
  const pageIndex = layout.pages.findIndex((page) =>
    page.includes(key.definition)
  );
  return {
    left: clampLeft(left, width, keyboardSize.width),
    top: key.frame.top - height,
    pageIndex,
    keyIndex: layout.pages[pageIndex]?.indexOf(key.definition) ?? 0,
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
  return clampNumber(index, 0, characters.length - 1);
}
