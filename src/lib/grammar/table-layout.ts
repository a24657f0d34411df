import type { ExampleTable } from "@/lib/course/types";
import { sumNumbers } from "@/lib/numbers";
import type { ScriptStyle } from "@/lib/syriac/script-style";
import { estimateSyriacWidth, isSyriacOnly } from "@/lib/syriac/text-width";

export const COLUMN_GAP = 10;

const MAX_FONT_SIZE = 30;
const MIN_UNSTACKED_FONT_SIZE = 28;
const MIN_FONT_SIZE = 24;
// Average character widths of the system font, in points.
const TEXT_CHARACTER_WIDTH = 8.5;
const TRANSLITERATION_CHARACTER_WIDTH = 7;
const MAX_TEXT_LINE_COUNT = 2;

interface TableLayout {
  /** The columns that stand side by side. `weight` is a share of the row's width. */
  columns: { columnIndex: number; weight: number }[];
  /** True if even `columns` are too wide, so that each takes its own line. */
  isStaggered: boolean;
  /** The text columns that take a line of their own above `columns`. */
  stackedColumnIndexes: number[];
  syriacFontSize: number;
}

interface Column {
  /** The width in em of the widest Syriac cell, or 0 in a text column. */
  cellWidth: number;
  columnIndex: number;
  heading: string;
  textCells: string[];
  transliterations: string[];
  /** The width in em of the widest Syriac word, or 0 in a text column. */
  wordWidth: number;
}

function listColumns(
  { table, transliterations }: ExampleTable,
  scriptStyle: ScriptStyle
): Column[] {
  const [headings = [], ...rows] = table;
  return headings.map((heading, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? "");
    const syriacCells = cells.filter(isSyriacOnly);
    return {
      columnIndex,
      heading,
      cellWidth: getMaxWidth(syriacCells, scriptStyle),
      wordWidth: getMaxWidth(splitWords(syriacCells), scriptStyle),
      textCells: cells.filter((cell) => !isSyriacOnly(cell)),
      transliterations: transliterations.map((row) => row[columnIndex] ?? ""),
    };
  });
}

function splitWords(texts: string[]): string[] {
  return texts.flatMap((text) => text.split(" "));
}

function getMaxLength(texts: string[]): number {
  return Math.max(0, ...texts.map((text) => text.length));
}

function getMaxWidth(texts: string[], scriptStyle: ScriptStyle): number {
  return Math.max(
    0,
    ...texts.map((text) => estimateSyriacWidth(text, scriptStyle))
  );
}

/** At `minWidth` only course text wraps, and at `maxWidth` nothing does. */
function measureColumn(
  column: Column,
  syriacFontSize: number
): { maxWidth: number; minWidth: number } {
  const texts = [column.heading, ...column.textCells];
  const textWidth = getMaxLength(texts) * TEXT_CHARACTER_WIDTH;
  const minWidth = Math.max(
    textWidth / MAX_TEXT_LINE_COUNT,
    getMaxLength(splitWords(texts)) * TEXT_CHARACTER_WIDTH,
    getMaxLength(column.transliterations) * TRANSLITERATION_CHARACTER_WIDTH,
    column.cellWidth * syriacFontSize
  );
  return { minWidth, maxWidth: Math.max(minWidth, textWidth) };
}

/** Returns null if the columns do not fit `tableWidth` side by side. */
function computeUnstackedLayout(
  columns: Column[],
  tableWidth: number,
  syriacFontSize: number
): TableLayout | null {
  const sizes = columns.map((column) => measureColumn(column, syriacFontSize));
  const totalMinWidth = sumNumbers(sizes.map(({ minWidth }) => minWidth));
  const totalMaxWidth = sumNumbers(sizes.map(({ maxWidth }) => maxWidth));
  const contentWidth = tableWidth - COLUMN_GAP * (columns.length - 1);
  if (totalMinWidth > contentWidth) {
    return null;
  }
  const growthRatio =
    totalMaxWidth > contentWidth
      ? (contentWidth - totalMinWidth) / (totalMaxWidth - totalMinWidth)
      : 1;
  return {
    columns: sizes.map(({ minWidth, maxWidth }, columnIndex) => ({
      columnIndex,
      weight: minWidth + (maxWidth - minWidth) * growthRatio,
    })),
    isStaggered: false,
    stackedColumnIndexes: [],
    syriacFontSize,
  };
}

/** Gives the whole width to the Syriac columns, in which phrases wrap between words. */
function computeStackedLayout(
  columns: Column[],
  tableWidth: number
): TableLayout {
  const syriacColumns = columns.filter(({ wordWidth }) => wordWidth > 0);
  const wordWidths = syriacColumns.map(({ wordWidth }) => wordWidth);
  const contentWidth = tableWidth - COLUMN_GAP * (syriacColumns.length - 1);
  const sideBySideFontSize = contentWidth / sumNumbers(wordWidths);
  const isStaggered = sideBySideFontSize < MIN_FONT_SIZE;
  const fontSize = isStaggered
    ? tableWidth / Math.max(...wordWidths)
    : sideBySideFontSize;
  return {
    columns: syriacColumns.map(({ columnIndex, wordWidth }) => ({
      columnIndex,
      weight: wordWidth * fontSize,
    })),
    isStaggered,
    stackedColumnIndexes: columns
      .filter(({ wordWidth }) => wordWidth === 0)
      .map(({ columnIndex }) => columnIndex),
    syriacFontSize: Math.min(MAX_FONT_SIZE, Math.floor(fontSize)),
  };
}

/** Fits `exampleTable` into `tableWidth` without breaking a Syriac word. */
export function computeTableLayout(
  exampleTable: ExampleTable,
  tableWidth: number,
  scriptStyle: ScriptStyle
): TableLayout {
  const columns = listColumns(exampleTable, scriptStyle);
  return (
    computeUnstackedLayout(columns, tableWidth, MAX_FONT_SIZE) ??
    computeUnstackedLayout(columns, tableWidth, MIN_UNSTACKED_FONT_SIZE) ??
    computeStackedLayout(columns, tableWidth)
  );
}
