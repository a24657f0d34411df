import { sumNumbers } from "@/lib/numbers";
import type {
  KeyRecord,
  LessonRecord,
  TypingRecord,
} from "@/lib/schemas/typing";
import type { TypingResult } from "./result";
import type { TypedCharacter } from "./run";

// One miss makes a key weak, and four correct presses in a row clear it.
const LATEST_PRESS_WEIGHT = 0.2;
const WEAK_MISS_RATE = 0.1;
const MAX_WEAK_KEY_COUNT = 4;

export function getRecordKey(record: TypingRecord): string {
  return record.kind === "lesson" ? record.lessonId : record.character;
}

export function findLessonRecord(
  records: TypingRecord[],
  lessonId: string
): LessonRecord | undefined {
  return records
    .filter((record) => record.kind === "lesson")
    .find((record) => record.lessonId === lessonId);
}

function listKeyRecords(records: TypingRecord[]): KeyRecord[] {
  return records.filter((record) => record.kind === "key");
}

export function recordLessonResult(
  records: TypingRecord[],
  lessonId: string,
  { accuracy, charactersPerMinute }: TypingResult
): TypingRecord[] {
  const previousRecord = findLessonRecord(records, lessonId);
  return [
    ...records.filter((record) => record !== previousRecord),
    {
      kind: "lesson",
      lessonId,
      bestAccuracy: Math.max(accuracy, previousRecord?.bestAccuracy ?? 0),
      bestCharactersPerMinute: Math.max(
        charactersPerMinute,
        previousRecord?.bestCharactersPerMinute ?? 0
      ),
    },
  ];
}

export function recordKeyPresses(
  records: TypingRecord[],
  typedCharacters: TypedCharacter[]
): TypingRecord[] {
  const keyRecords = new Map(
    listKeyRecords(records).map((record) => [record.character, record])
  );
  for (const { character, missCount } of typedCharacters) {
    const previousRate = keyRecords.get(character)?.missRate ?? 0;
    const latestRate = missCount > 0 ? 1 : 0;
    const missRate =
      previousRate + LATEST_PRESS_WEIGHT * (latestRate - previousRate);
    keyRecords.set(character, { kind: "key", character, missRate });
  }
  return [
    ...records.filter((record) => record.kind === "lesson"),
    ...keyRecords.values(),
  ];
}

/** The entries of `taughtCharacters` that are missed most, weakest first. */
export function listWeakCharacters(
  records: TypingRecord[],
  taughtCharacters: string[]
): string[] {
  return listKeyRecords(records)
    .filter(
      ({ character, missRate }) =>
        missRate >= WEAK_MISS_RATE && taughtCharacters.includes(character)
    )
    .sort((first, second) => second.missRate - first.missRate)
    .slice(0, MAX_WEAK_KEY_COUNT)
    .map(({ character }) => character);
}

interface ProgressSummary {
  /** The mean of the completed lessons' best accuracies. */
  accuracy: number;
  completedCount: number;
  /** The index of the first lesson without a result, or -1. */
  nextLessonIndex: number;
}

export function summarizeProgress(
  records: TypingRecord[],
  lessonIds: string[]
): ProgressSummary {
  const lessonRecords = lessonIds.map((id) => findLessonRecord(records, id));
  const completedRecords = lessonRecords.filter((item) => item !== undefined);
  const accuracySum = sumNumbers(
    completedRecords.map(({ bestAccuracy }) => bestAccuracy)
  );
  return {
    accuracy: Math.floor(accuracySum / Math.max(completedRecords.length, 1)),
    completedCount: completedRecords.length,
    nextLessonIndex: lessonRecords.indexOf(undefined),
  };
}

export function listPracticedCharacters(records: TypingRecord[]): string[] {
  return listKeyRecords(records).map(({ character }) => character);
}
