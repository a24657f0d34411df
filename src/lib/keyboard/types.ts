import type { LayoutId } from "@/lib/schemas/settings";

export interface KeyDef {
  /** The one character that the key inserts. */
  codepoint: string;
  /** The text drawn on the key, in a Syriac font. Empty for an invisible character. */
  label: string;
  longPress: string[];
  widthUnits: number;
}

export interface KeyboardLayout {
  /** The number of distinct characters on `pages`. */
  charCount: number;
  /** When true, `pages[1]` is the Shift page. The remaining pages are symbol pages. */
  hasShiftPage: boolean;
  id: LayoutId;
  name: string;
  /** The character keys of each page, row by row from the top left. */
  pages: KeyDef[][];
  /** For each page, the number of character keys in each of its four rows. */
  rowLengths: number[][];
}

/** "page" switches between letters and symbols; "more" opens the next symbol page. */
export type FunctionKeyKind =
  | "shift"
  | "backspace"
  | "space"
  | "return"
  | "page"
  | "more";

export type Key =
  | { kind: "character"; definition: KeyDef }
  | { kind: FunctionKeyKind };

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  height: number;
  width: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** `frame` is the touch area. The frames of a page tile the keyboard without gaps. */
export type PositionedKey = Key & { frame: Frame; slotId: string };
