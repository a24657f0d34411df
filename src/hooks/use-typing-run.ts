import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import {
  createRun,
  isLastTarget,
  pauseRun,
  startNextTarget,
  type TypingRun,
  typeCharacter,
} from "@/lib/typing/run";
import { playErrorHaptic, playSuccessHaptic } from "@/services/haptics";

const HINT_DELAY_MS = 3000;
const COMPLETED_TARGET_DELAY_MS = 600;

interface TypingRunControls {
  /** The character whose key lights up, after a miss or a pause. */
  hintCharacter: string | undefined;
  run: TypingRun;
  typeKey(character: string): void;
}

export function useTypingRun(
  targetTexts: string[],
  onFinish: (run: TypingRun) => void
): TypingRunControls {
  const [run, setRun] = useState(() => createRun(targetTexts));
  const [idleRun, setIdleRun] = useState<TypingRun | null>(null);
  const isTargetComplete = run.remainingText === "";

  const leaveTarget = useEffectEvent(() => {
    if (isLastTarget(run)) {
      playSuccessHaptic();
      onFinish(run);
    } else {
      setRun(startNextTarget(run, Date.now()));
    }
  });

  useEffect(() => {
    if (isTargetComplete) {
      const timer = setTimeout(leaveTarget, COMPLETED_TARGET_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isTargetComplete]);

  useEffect(() => {
    const timer = setTimeout(() => setIdleRun(run), HINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [run]);

  useEffect(() => {
    if (run.missCount > 0) {
      playErrorHaptic();
    }
  }, [run.missCount]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") {
        const timeMs = Date.now();
        setRun((currentRun) => pauseRun(currentRun, timeMs));
      }
    });
    return () => subscription.remove();
  }, []);

  const typeKey = useCallback((character: string) => {
    const timeMs = Date.now();
    setRun((currentRun) => typeCharacter(currentRun, character, timeMs));
  }, []);

  const needsHint = run.missCount > 0 || idleRun === run;
  return {
    run,
    typeKey,
    hintCharacter: needsHint ? run.remainingText[0] : undefined,
  };
}
