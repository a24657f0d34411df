import fc from "fast-check";
import { createRun, typeCharacter } from "@/lib/typing/run";
import { draftTextAtom } from "@/store/draft";
import {
  answerQuestionAtom,
  attemptsCollection,
  mistakesCollection,
  sessionsAtom,
  startSessionAtom,
} from "@/store/drills";
import { grammarProgressAtom, recordCardReadAtom } from "@/store/grammar";
import {
  entriesCollection,
  recordLookupAtom,
  setFavoriteAtom,
} from "@/store/lookup-entries";
import { loadStore } from "@/store/persistence/load-store";
import { addSourceAtom, sourcesAtom } from "@/store/sources";
import { finishLessonAtom, typingRecordsAtom } from "@/store/typing";
import { createMemoryStorage } from "../fakes/memory-storage";

jest.useFakeTimers();

const SETTLE_DURATION_MS = 2000;

function answerWrongly(store, questionId) {
  store.set(startSessionAtom, questionId, [questionId]);
  store.set(answerQuestionAtom, {
    sessionId: questionId,
    questionIndex: 0,
    question: { id: questionId, topicId: "alphabet", correctIndex: 0 },
    optionIndex: 1,
  });
}

/** Per storage key, a user action that stores a unique `marker`, and the atom that then contains it. */
const USER_ACTIONS = {
  "qanyo.draft": {
    valueAtom: draftTextAtom,
    storeMarker: (store, marker) =>
      store.set(draftTextAtom, store.get(draftTextAtom) + marker),
  },
  "qanyo.entries": {
    valueAtom: entriesCollection.valueAtom,
    storeMarker: (store, marker) =>
      store.set(
        setFavoriteAtom,
        store.set(recordLookupAtom, marker, "sedra"),
        true
      ),
  },
  "qanyo.sources": {
    valueAtom: sourcesAtom,
    storeMarker: (store, name) =>
      store.set(addSourceAtom, {
        name,
        urlTemplate: "https://example.org/{word}",
        keepVowels: false,
      }),
  },
  "qanyo.grammarProgress": {
    valueAtom: grammarProgressAtom,
    storeMarker: (store, topicId) =>
      store.set(recordCardReadAtom, { topicId, lastCardIndex: 1 }),
  },
  "qanyo.attempts": {
    valueAtom: attemptsCollection.valueAtom,
    storeMarker: answerWrongly,
  },
  "qanyo.sessions": { valueAtom: sessionsAtom, storeMarker: answerWrongly },
  "qanyo.typingProgress": {
    valueAtom: typingRecordsAtom,
    storeMarker: (store, lessonId) =>
      store.set(
        finishLessonAtom,
        lessonId,
        typeCharacter(createRun(["ܐ"]), "ܐ", 0)
      ),
  },
  "qanyo.mistakes": {
    valueAtom: mistakesCollection.valueAtom,
    storeMarker: answerWrongly,
  },
};

const storageKeys = Object.keys(USER_ACTIONS);

const stepsArbitrary = fc.array(
  fc.record({
    kind: fc.oneof(
      fc.constant("act"),
      fc.constantFrom(
        "restart",
        "restart",
        "failReads",
        "failWrites",
        "corrupt"
      )
    ),
    storageKey: fc.constantFrom(...storageKeys),
    failingKeys: fc.subarray(storageKeys),
  }),
  { minLength: 30, maxLength: 60 }
);

/** Runs `steps`, and records the markers whose write reported no error and the texts that were corrupted. */
async function runSteps(steps) {
  const storage = createMemoryStorage();
  const onWriteError = jest.fn();
  const storageKeysByMarker = new Map();
  const corruptTexts = new Map();
  let { store } = await loadStore(storage, onWriteError);

  const stepHandlers = {
    async act({ storageKey }, marker) {
      onWriteError.mockClear();
      USER_ACTIONS[storageKey].storeMarker(store, marker);
      await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
      if (onWriteError.mock.calls.length === 0) {
        storageKeysByMarker.set(marker, storageKey);
      }
    },
    async restart() {
      ({ store } = await loadStore(storage, onWriteError));
    },
    failReads({ failingKeys }) {
      storage.shouldFailRead = (key) => failingKeys.includes(key);
    },
    failWrites({ failingKeys }) {
      storage.shouldFailWrite = (key) =>
        failingKeys.some((failingKey) => key.startsWith(failingKey));
    },
    async corrupt({ storageKey }, marker) {
      const corruptText = `${storage.items.get(storageKey)}${marker}`;
      storage.items.set(storageKey, corruptText);
      corruptTexts.set(marker, corruptText);
      await stepHandlers.restart();
    },
  };

  for (const [stepIndex, step] of steps.entries()) {
    await stepHandlers[step.kind](step, `<${stepIndex}>`);
  }
  storage.shouldFailRead = () => false;
  await stepHandlers.restart();
  return {
    corruptTexts: [...corruptTexts.values()],
    storage,
    storageKeysByMarker,
    store,
  };
}

function checkRandomRuns(assertOutcome) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) =>
      assertOutcome(await runSteps(steps))
    ),
    { seed: 20_270_109, numRuns: 60 }
  );
}

it("loads every acknowledged write whose stored text was not corrupted", () =>
  checkRandomRuns(({ corruptTexts, storageKeysByMarker, store }) => {
    for (const [marker, storageKey] of storageKeysByMarker) {
      if (!corruptTexts.some((text) => text.includes(marker))) {
        expect(
          JSON.stringify(store.get(USER_ACTIONS[storageKey].valueAtom))
        ).toContain(marker);
      }
    }
  }));

it("never destroys a corrupt value", () =>
  checkRandomRuns(({ corruptTexts, storage }) => {
    const allStoredText = [...storage.items.values()].join("\n");
    for (const corruptText of corruptTexts) {
      expect(allStoredText).toContain(corruptText);
    }
  }));
