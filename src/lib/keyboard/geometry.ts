import { clampNumber, sumNumbers } from "@/lib/numbers";
import { isSymbolPage } from "./pages";
import type {
  Frame,
  Key,
  KeyboardLayout,
  Point,
  PositionedKey,
  Size,
} from "./types";

const ROW_COUNT = 4;
const ROW_WIDTH_UNITS = 10;
const WIDE_KEY_UNITS = 1.5;
const MIN_ROW_HEIGHT = 44;
const MAX_ROW_HEIGHT = 57;
const ROW_TO_WINDOW_RATIO = 0.072;

/** The distance from a key's touch area to its visible cap. */
export const CAP_INSET: Point = { x: 2, y: 3 };

/** The height depends on the window alone, so that no page or layout changes it. */
export function getKeyboardHeight(windowHeight: number): number {
  const rowHeight = Math.round(windowHeight * ROW_TO_WINDOW_RATIO);
  return ROW_COUNT * clampNumber(rowHeight, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
}

export function getCapSize({ width, height }: Size): Size {
  return { width: width - 2 * CAP_INSET.x, height: height - 2 * CAP_INSET.y };
}

function buildRows(layout: KeyboardLayout, pageIndex: number): Key[][] {
  const remainingKeys = (layout.pages[pageIndex] ?? []).map(
    (definition): Key => ({ kind: "character", definition })
  );
  const [first = [], second = [], third = [], bottom = []] = (
    layout.rowLengths[pageIndex] ?? []
  ).map((rowLength) => remainingKeys.splice(0, rowLength));

  if (isSymbolPage(layout, pageIndex)) {
    third.unshift({ kind: "more" });
  } else if (layout.hasShiftPage) {
    third.unshift({ kind: "shift" });
  }
  return [
    first,
    second,
    [...third, { kind: "backspace" }],
    [
      { kind: "page" },
      ...bottom.slice(0, -1),
      { kind: "space" },
      ...bottom.slice(-1),
      { kind: "return" },
    ],
  ];
}

function sumWidthUnits(keys: Key[], row: Key[]): number {
  return sumNumbers(keys.map((key) => getWidthUnits(key, row)));
}

function getWidthUnits(key: Key, row: Key[]): number {
  if (key.kind === "character") {
    return key.definition.widthUnits;
  }
  if (key.kind === "space") {
    const otherKeys = row.filter((otherKey) => otherKey !== key);
    return ROW_WIDTH_UNITS - sumWidthUnits(otherKeys, row);
  }
  return row.length < ROW_WIDTH_UNITS ? WIDE_KEY_UNITS : 1;
}

/** Adds the function keys to a page, and stretches each row across `keyboardSize`. */
export function positionKeys(
  layout: KeyboardLayout,
  pageIndex: number,
  keyboardSize: Size
): PositionedKey[] {
  const height = keyboardSize.height / ROW_COUNT;
  return buildRows(layout, pageIndex).flatMap((row, rowIndex) => {
    const unitWidth = keyboardSize.width / sumWidthUnits(row, row);
    let left = 0;
    return row.map((key, columnIndex) => {
      const width = getWidthUnits(key, row) * unitWidth;
      const frame = { left, top: rowIndex * height, width, height };
      left += width;
      const slotId =
        key.kind === "character" ? `${rowIndex}-${columnIndex}` : key.kind;
      return { ...key, frame, slotId };
    });
  });
}

export function containsPoint(
  { left, top, width, height }: Frame,
  { x, y }: Point,
  margin: number
): boolean {
  return (
    y >= top - margin &&
    y <= top + height + margin &&
    x >= left - margin &&
    x <= left + width + margin
  );
}

/** Returns undefined for a point outside the keyboard. */
export function findKeyAt(
  keys: PositionedKey[],
  point: Point
): PositionedKey | undefined {
  return keys.find(({ frame }) => containsPoint(frame, point, 0));
}
