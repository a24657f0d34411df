import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useStore } from "jotai";
import { useState } from "react";
import { getQuestionIds } from "@/content/course";
import { selectQuestionIds } from "@/lib/drills/selection";
import { resumableSessionAtom, startSessionAtom } from "@/store/drills";

export interface SessionLauncher {
  cancelRequest(): void;
  /** Starts the requested session in place of the unfinished one. */
  confirmRequest(): void;
  /** True while a requested session waits for the learner's choice in `ResumeDialog`. */
  hasPendingRequest: boolean;
  requestSession(questionIds: string[]): void;
  requestTopicSession(topicId: string): void;
  resumeSession(): void;
}

export function useSessionLauncher(): SessionLauncher {
  const navigation = useNavigation();
  const store = useStore();
  const [pendingQuestionIds, setPendingQuestionIds] = useState<string[]>();

  function openSession(sessionId: string): void {
    setPendingQuestionIds(undefined);
    // `pop` returns to the Question screen under a deck that was opened from it.
    navigation.navigate("Question", { sessionId }, { pop: true });
  }

  function startSession(questionIds: string[]): void {
    const sessionId = randomUUID();
    // Navigating first keeps the outgoing screen from showing the new session.
    openSession(sessionId);
    store.set(startSessionAtom, sessionId, questionIds);
  }

  function requestSession(questionIds: string[]): void {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) {
      return;
    }
    if (store.get(resumableSessionAtom)) {
      setPendingQuestionIds(questionIds);
    } else {
      startSession(questionIds);
    }
  }

  return {
    hasPendingRequest: pendingQuestionIds !== undefined,
    requestSession,
    requestTopicSession(topicId) {
      requestSession(selectQuestionIds(getQuestionIds(topicId), Math.random));
    },
    cancelRequest() {
      setPendingQuestionIds(undefined);
    },
    confirmRequest() {
      if (pendingQuestionIds) {
        startSession(pendingQuestionIds);
      }
    },
    resumeSession() {
      const session = store.get(resumableSessionAtom);
      if (session) {
        openSession(session.id);
      }
    },
  };
}
