import { atom } from "jotai";
import {
  selectLessonTargets,
  selectWeakKeyTargets,
} from "@/content/typing/lesson-targets";
import {
  listLessonIds,
  listTaughtCharacters,
  WEAK_KEYS_LESSON_ID,
} from "@/content/typing/lessons";
import { typingRecordSchema } from "@/lib/schemas/typing";
import { createListFormat } from "@/lib/storage/list-format";
import {
  findLessonRecord,
  getRecordKey,
  listPracticedCharacters,
  listWeakCharacters,
  recordKeyPresses,
  recordLessonResult,
  summarizeProgress,
} from "@/lib/typing/progress";
import { computeResult, type LessonOutcome } from "@/lib/typing/result";
import type { TypingRun } from "@/lib/typing/run";
import { createCollection } from "./persistence/collection";

export const typingCollection = createCollection(
  "typingProgress",
  createListFormat(typingRecordSchema, getRecordKey)
);

export const typingRecordsAtom = typingCollection.valueAtom;

export const typingSummaryAtom = atom((get) =>
  summarizeProgress(get(typingRecordsAtom), listLessonIds())
);

export const weakCharactersAtom = atom((get) =>
  listWeakCharacters(get(typingRecordsAtom), listTaughtCharacters())
);

export const selectTypingTargetsAtom = atom(
  null,
  (get, _set, lessonId: string) => {
    if (lessonId !== WEAK_KEYS_LESSON_ID) {
      return selectLessonTargets(lessonId, Math.random);
    }
    const practicedCharacters = listPracticedCharacters(get(typingRecordsAtom));
    return selectWeakKeyTargets(
      get(weakCharactersAtom),
      practicedCharacters,
      Math.random
    );
  }
);

export const finishLessonAtom = atom(
  null,
  (get, set, lessonId: string, run: TypingRun): LessonOutcome => {
    const records = recordKeyPresses(
      get(typingRecordsAtom),
      run.typedCharacters
    );
    const result = computeResult(run.typedCharacters, run.elapsedMs);
    const previousRecord = findLessonRecord(records, lessonId);
    set(typingRecordsAtom, recordLessonResult(records, lessonId, result));
    return {
      lessonId,
      result,
      previousBestSpeed: previousRecord?.bestCharactersPerMinute ?? null,
    };
  }
);

export const resetTypingProgressAtom = atom(null, (_get, set) => {
  set(typingCollection.isClearedAtom, true);
  set(typingRecordsAtom, []);
});
