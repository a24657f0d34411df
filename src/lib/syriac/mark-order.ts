import { QUSHSHAYA, RUKKAKHA, SEYAME, UPPER_DOT } from "./characters";

const DOT_MARKS = [SEYAME, UPPER_DOT, QUSHSHAYA, RUKKAKHA];
const MARK_SEQUENCE_PATTERN = /\p{M}{2,}/gu;

function sortMarks(marks: string): string {
  const dotMarks = DOT_MARKS.filter((mark) => marks.includes(mark));
  const distinctMarks = [...new Set(marks)].sort();
  return [...new Set([...dotMarks, ...distinctMarks])].join("");
}

/**
 * Gives the marks on each letter one order, without repeats. Dots come before
 * vowels, because the fonts overprint them otherwise.
 */
export function normalizeMarkOrder(text: string): string {
  return text.replace(MARK_SEQUENCE_PATTERN, sortMarks);
}
