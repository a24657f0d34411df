import { atom } from "jotai";
import { hasQuestion } from "@/content/course";
import type { Question } from "@/lib/course/types";
import { recordAttempt } from "@/lib/drills/attempts";
import {
  filterMistakes,
  recordWrongAnswer,
  setMistakeStatus,
  sortMistakes,
} from "@/lib/drills/mistakes";
import { collectDrillProgress } from "@/lib/drills/progress";
import {
  addSession,
  createSession,
  findResumableSession,
  recordSessionAnswer,
} from "@/lib/drills/sessions";
import {
  attemptSchema,
  type MistakeStatus,
  mistakeSchema,
  sessionSchema,
} from "@/lib/schemas/drills";
import { createListFormat } from "@/lib/storage/list-format";
import { createCollection } from "./persistence/collection";
import { resetTypingProgressAtom } from "./typing";

// A full list is about 1 MB. Serializing it in the next task lets an answer's feedback be drawn first.
const ATTEMPTS_WRITE_DELAY_MS = 1;

export const attemptsCollection = createCollection(
  "attempts",
  createListFormat(
    attemptSchema,
    ({ questionId, at }) => `${questionId}/${at}`
  ),
  ATTEMPTS_WRITE_DELAY_MS
);

export const mistakesCollection = createCollection(
  "mistakes",
  createListFormat(mistakeSchema, ({ questionId }) => questionId)
);

export const sessionsCollection = createCollection(
  "sessions",
  createListFormat(sessionSchema, ({ id }) => id)
);

const attemptsAtom = attemptsCollection.valueAtom;
const storedMistakesAtom = mistakesCollection.valueAtom;
export const sessionsAtom = sessionsCollection.valueAtom;

const availableMistakesAtom = atom((get) =>
  get(storedMistakesAtom).filter(({ questionId }) => hasQuestion(questionId))
);

/** The mistakes whose question still exists, most recently missed first. */
export const mistakesAtom = atom((get) =>
  sortMistakes(get(availableMistakesAtom))
);

export const openMistakeCountAtom = atom(
  (get) =>
    filterMistakes(get(availableMistakesAtom), {
      status: "open",
      topicId: null,
    }).length
);

export const drillProgressAtom = atom((get) =>
  collectDrillProgress(get(attemptsAtom), get(storedMistakesAtom))
);

export const resumableSessionAtom = atom((get) =>
  findResumableSession(get(sessionsAtom), hasQuestion)
);

export const startSessionAtom = atom(
  null,
  (get, set, sessionId: string, questionIds: string[]) => {
    const timestamp = new Date().toISOString();
    const session = createSession(sessionId, questionIds, timestamp);
    set(sessionsAtom, addSession(get(sessionsAtom), session));
  }
);

interface Answer {
  optionIndex: number;
  question: Pick<Question, "correctIndex" | "id" | "topicId">;
  questionIndex: number;
  sessionId: string;
}

/** Returns false, and records nothing, if the session already has an answer at `questionIndex`. */
export const answerQuestionAtom = atom(
  null,
  (get, set, { optionIndex, question, questionIndex, sessionId }: Answer) => {
    const sessions = get(sessionsAtom);
    const session = sessions.find(({ id }) => id === sessionId);
    if (!session || session.answers[questionIndex] !== null) {
      return false;
    }

    const timestamp = new Date().toISOString();
    const answeredSession = recordSessionAnswer(
      session,
      { optionIndex, questionIndex, timestamp },
      hasQuestion
    );
    set(
      sessionsAtom,
      sessions.map((item) => (item === session ? answeredSession : item))
    );

    const correct = optionIndex === question.correctIndex;
    const attempt = { questionId: question.id, correct, at: timestamp };
    set(attemptsAtom, recordAttempt(get(attemptsAtom), attempt));
    if (!correct) {
      set(
        storedMistakesAtom,
        recordWrongAnswer(get(storedMistakesAtom), question, timestamp)
      );
    }
    return true;
  }
);

export const setMistakeStatusAtom = atom(
  null,
  (get, set, questionIds: string[], status: MistakeStatus) => {
    set(
      storedMistakesAtom,
      setMistakeStatus(get(storedMistakesAtom), questionIds, status)
    );
  }
);

export const resetDrillProgressAtom = atom(null, (_get, set) => {
  set(attemptsCollection.isClearedAtom, true);
  set(attemptsAtom, []);
  set(mistakesCollection.isClearedAtom, true);
  set(storedMistakesAtom, []);
  set(sessionsCollection.isClearedAtom, true);
  set(sessionsAtom, []);
  set(resetTypingProgressAtom);
});
