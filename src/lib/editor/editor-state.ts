import { clampNumber } from "@/lib/numbers";
import { isCombiningMark, SEYAME, UPPER_DOT } from "@/lib/syriac/characters";

/** UTF-16 offsets, as a native text input reports them. */
export interface Selection {
  end: number;
  start: number;
}

export interface EditorState {
  selection: Selection;
  text: string;
}

const VOWEL_PATTERN = /[\u0730-\u073F]/;
const MAX_SINGLE_UNIT_CODEPOINT = 0xff_ff;

function isInsideSurrogatePair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > MAX_SINGLE_UNIT_CODEPOINT;
}

function clampToCodepoint(text: string, index: number): number {
  const clampedIndex = clampNumber(index, 0, text.length);
  return isInsideSurrogatePair(text, clampedIndex)
    ? clampedIndex + 1
    : clampedIndex;
}

function skipMarks(text: string, startIndex: number): number {
  let index = startIndex;
  while (isCombiningMark(text.charAt(index))) {
    index += 1;
  }
  return index;
}

/** The index of the first vowel among the marks that end at `caretIndex`, or `caretIndex`. */
function findFirstVowelIndex(text: string, caretIndex: number): number {
  let vowelIndex = caretIndex;
  let index = caretIndex - 1;
  while (isCombiningMark(text.charAt(index))) {
    if (VOWEL_PATTERN.test(text.charAt(index))) {
      vowelIndex = index;
    }
    index -= 1;
  }
  return vowelIndex;
}

export function createEditorState(
  text: string,
  caretIndex = text.length
): EditorState {
  return { text, selection: { start: caretIndex, end: caretIndex } };
}

/** Android reports a selection made backwards with `start` after `end`. */
export function selectRange(
  { text }: EditorState,
  { start, end }: Selection
): EditorState {
  return {
    text,
    selection: {
      start: clampToCodepoint(text, Math.min(start, end)),
      end: clampToCodepoint(text, Math.max(start, end)),
    },
  };
}

/** Replaces the selection with `character`, keeping every other letter with its marks. */
export function insertCharacter(
  { text, selection }: EditorState,
  character: string
): EditorState {
  const end = skipMarks(text, selection.end);
  const start = selection.start === selection.end ? end : selection.start;
  // The fonts overprint these two marks unless they precede the vowel.
  const insertionIndex =
    character === SEYAME || character === UPPER_DOT
      ? findFirstVowelIndex(text, start)
      : start;

  return createEditorState(
    text.slice(0, insertionIndex) +
      character +
      text.slice(insertionIndex, start) +
      text.slice(end),
    start + character.length
  );
}

/** Deletes the selection, or the codepoint before the caret. */
export function deleteBackward({ text, selection }: EditorState): EditorState {
  let { start } = selection;
  if (start === selection.end && start > 0) {
    start -= isInsideSurrogatePair(text, start - 1) ? 2 : 1;
  }
  return createEditorState(
    text.slice(0, start) + text.slice(selection.end),
    start
  );
}

/** Takes `text` unchanged from a paste or a hardware key, and infers the caret. */
export function applyNativeEdit(state: EditorState, text: string): EditorState {
  const { start, end } = state.selection;
  const lengthChange = text.length - state.text.length;
  // Forward deletion leaves the caret in position, so no selection event corrects it.
  const isForwardDeletion =
    start === end &&
    lengthChange < 0 &&
    text.startsWith(state.text.slice(0, start));
  const caretIndex = isForwardDeletion ? start : end + lengthChange;
  return createEditorState(text, clampToCodepoint(text, caretIndex));
}

/** Text that is already over `maxLength` may still be shortened. */
export function exceedsLimit(
  state: EditorState,
  nextState: EditorState,
  maxLength: number
): boolean {
  return nextState.text.length > Math.max(maxLength, state.text.length);
}

/** The selected text, or the whole text when nothing is selected. */
export function getSelectionOrText({ text, selection }: EditorState): string {
  return text.slice(selection.start, selection.end) || text;
}
