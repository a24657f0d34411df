import { sumNumbers } from "@/lib/numbers";
import type { TypedCharacter } from "./run";

const MS_PER_MINUTE = 60_000;
const MAX_MISSED_KEY_COUNT = 3;

export interface TypingResult {
  /** The percentage of key presses that were correct, rounded down. */
  accuracy: number;
  charactersPerMinute: number;
  /** The keys missed most, with their total miss counts, in descending order. */
  missedKeys: TypedCharacter[];
}

export interface LessonOutcome {
  lessonId: string;
  /** In characters per minute. Null after the first run of a lesson. */
  previousBestSpeed: number | null;
  result: TypingResult;
}

function listMissedKeys(typedCharacters: TypedCharacter[]): TypedCharacter[] {
  const missCounts = new Map<string, number>();
  for (const { character, missCount } of typedCharacters) {
    missCounts.set(character, (missCounts.get(character) ?? 0) + missCount);
  }
  return [...missCounts]
    .map(([character, missCount]) => ({ character, missCount }))
    .filter(({ missCount }) => missCount > 0)
    .sort((first, second) => second.missCount - first.missCount);
}

export function computeResult(
  typedCharacters: TypedCharacter[],
  elapsedMs: number
): TypingResult {
  const correctCount = typedCharacters.length;
  const missedKeys = listMissedKeys(typedCharacters);
  const missCount = sumNumbers(missedKeys.map((key) => key.missCount));
  // The first key starts the clock, so it takes no time.
  const timedCount = correctCount - 1;

  return {
    accuracy: Math.floor((100 * correctCount) / (correctCount + missCount)),
    charactersPerMinute:
      elapsedMs === 0
        ? 0
        : Math.round((timedCount * MS_PER_MINUTE) / elapsedMs),
    missedKeys: missedKeys.slice(0, MAX_MISSED_KEY_COUNT),
  };
}

/** The first run of a lesson has no `previousBestSpeed` to exceed. */
export function isNewBestSpeed(
  speed: number,
  previousBestSpeed: number | null
): boolean {
  return previousBestSpeed !== null && speed > previousBestSpeed;
}
