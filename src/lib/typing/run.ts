import { createEditorState, insertCharacter } from "@/lib/editor/editor-state";
import {
  containsSyriacLetter,
  isCombiningMark,
  stripCombiningMarks,
} from "@/lib/syriac/characters";

const ZERO_WIDTH_JOINER = "\u200D";

/** One character of a target, once it has been typed. */
export interface TypedCharacter {
  character: string;
  /** The number of wrong keys pressed before it. */
  missCount: number;
}

/** The state of one lesson while it is being typed. */
export interface TypingRun {
  /** Null while the clock is stopped: before the first key, and after a pause. */
  clockTimeMs: number | null;
  elapsedMs: number;
  /** The number of wrong keys since the last correct one. */
  missCount: number;
  remainingText: string;
  targetIndex: number;
  targetTexts: string[];
  typedCharacters: TypedCharacter[];
  /** The typed part of the current target. */
  typedText: string;
}

export type TargetStatus = "typing" | "missed" | "complete";

export function createRun(targetTexts: string[]): TypingRun {
  return {
    targetTexts,
    targetIndex: 0,
    typedText: "",
    remainingText: targetTexts[0] ?? "",
    typedCharacters: [],
    missCount: 0,
    elapsedMs: 0,
    clockTimeMs: null,
  };
}

/** The next letter, or every mark that the last letter still lacks. */
function listExpectedCharacters(remainingText: string): string[] {
  const characters = [...remainingText];
  const letterIndex = characters.findIndex((item) => !isCombiningMark(item));
  return letterIndex === -1
    ? characters
    : characters.slice(0, Math.max(letterIndex, 1));
}

function advanceClock(run: TypingRun, timeMs: number): TypingRun {
  // The device's clock can be set back during a lesson.
  const intervalMs = Math.max(timeMs - (run.clockTimeMs ?? timeMs), 0);
  return { ...run, elapsedMs: run.elapsedMs + intervalMs, clockTimeMs: timeMs };
}

/** A wrong `character` is counted and not inserted. A completed target ignores keys. */
export function typeCharacter(
  run: TypingRun,
  character: string,
  timeMs: number
): TypingRun {
  const { remainingText, typedText, typedCharacters, missCount } = run;
  if (remainingText === "") {
    return run;
  }
  if (!listExpectedCharacters(remainingText).includes(character)) {
    return { ...advanceClock(run, timeMs), missCount: missCount + 1 };
  }
  return {
    ...advanceClock(run, timeMs),
    typedText: insertCharacter(createEditorState(typedText), character).text,
    remainingText: remainingText.replace(character, ""),
    typedCharacters: [...typedCharacters, { character, missCount }],
    missCount: 0,
  };
}

/** Stops the clock until the next key. */
export function pauseRun(run: TypingRun, timeMs: number): TypingRun {
  return { ...advanceClock(run, timeMs), clockTimeMs: null };
}

export function getTargetStatus(run: TypingRun): TargetStatus {
  if (run.remainingText === "") {
    return "complete";
  }
  return run.missCount > 0 ? "missed" : "typing";
}

/** The typed text for display: inside a word, its last letter takes the joined form that it has in the target. */
export function getDisplayedText({
  typedText,
  remainingText,
}: TypingRun): string {
  const nextCharacter = stripCombiningMarks(remainingText).charAt(0);
  const isInsideWord = typedText !== "" && containsSyriacLetter(nextCharacter);
  return isInsideWord ? typedText + ZERO_WIDTH_JOINER : typedText;
}

export function isLastTarget(run: TypingRun): boolean {
  return run.targetIndex >= run.targetTexts.length - 1;
}

/** The time for which the completed target was displayed does not count. */
export function startNextTarget(run: TypingRun, timeMs: number): TypingRun {
  const targetIndex = run.targetIndex + 1;
  return {
    ...run,
    targetIndex,
    typedText: "",
    remainingText: run.targetTexts[targetIndex] ?? "",
    clockTimeMs: run.clockTimeMs === null ? null : timeMs,
  };
}
