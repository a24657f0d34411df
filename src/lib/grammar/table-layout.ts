import type { ExampleTable } from "@/lib/course/types";
import {
  estimateSyriacWidth,
  fitSyriacFontSize,
  isSyriacOnly,
} from "@/lib/syriac/text-width";

export const COLUMN_GAP = 10;

const MAX_FONT_SIZE = 30;
const MIN_UNSTACKED_FONT_SIZE = 28;
// Average character widths of the system font, in points.
const TEXT_CHARACTER_WIDTH = 8.5;
const TRANSLITERATION_CHARACTER_WIDTH = 7;
const MAX_TEXT_LINE_COUNT = 2;

export interface TableLayout {
  /** The columns that stand side by side. `weight` is a share of the row's width. */
  columns: { columnIndex: number; weight: number }[];
  /** The text columns that take a line of their own above `columns`. */
  stackedColumnIndexes: number[];
  syriacFontSize: number;
}

interface Column {
  columnIndex: number;
  heading: string;
  syriacCells: string[];
  textCells: string[];
  transliterations: string[];
}

function listColumns({ table, transliterations }: ExampleTable): Column[] {
  const [headings = [], ...rows] = table;
  return headings.map((heading, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? "");
    return {
      columnIndex,
      heading,
      syriacCells: cells.filter(isSyriacOnly),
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

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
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
    ...column.syriacCells.map(
      (cell) => estimateSyriacWidth(cell) * syriacFontSize
    )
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
  const totalMinWidth = sumValues(sizes.map(({ minWidth }) => minWidth));
  const totalMaxWidth = sumValues(sizes.map(({ maxWidth }) => maxWidth));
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
    stackedColumnIndexes: [],
    syriacFontSize,
  };
}

/** Gives the whole width to the Syriac columns, in which phrases wrap between words. */
function computeStackedLayout(
  columns: Column[],
  tableWidth: number
): TableLayout {
  const syriacColumns = columns.filter(
    ({ syriacCells }) => syriacCells.length > 0
  );
  const columnWidth =
    (tableWidth + COLUMN_GAP) / Math.max(1, syriacColumns.length) - COLUMN_GAP;
  const words = splitWords(columns.flatMap(({ syriacCells }) => syriacCells));
  return {
    columns: syriacColumns.map(({ columnIndex }) => ({
      columnIndex,
      weight: 1,
    })),
    stackedColumnIndexes: columns
      .filter((column) => !syriacColumns.includes(column))
      .map(({ columnIndex }) => columnIndex),
    syriacFontSize: fitSyriacFontSize(words, columnWidth, MAX_FONT_SIZE),
  };
}

/** Fits `exampleTable` into `tableWidth` without breaking a Syriac word. */
export function computeTableLayout(
  exampleTable: ExampleTable,
  tableWidth: number
): TableLayout {
  const columns = listColumns(exampleTable);
  return (
    computeUnstackedLayout(columns, tableWidth, MAX_FONT_SIZE) ??
    computeUnstackedLayout(columns, tableWidth, MIN_UNSTACKED_FONT_SIZE) ??
    computeStackedLayout(columns, tableWidth)
  );
}
