import type { Selection } from "./editor-state";

const SETTLE_DURATION_MS = 1000;

/** Separates the user's selection events from late reports of programmatic edits. */
interface SelectionFilter {
  acceptEvent(selection: Selection, timeMs: number): boolean;
  recordProgrammaticSelection(selection: Selection, timeMs: number): void;
  /** A touch on the input or a native edit makes events count again. */
  recordUserInput(): void;
}

/**
 * Arrow keys and screen readers move the caret with neither a touch nor an
 * edit, so events also count again once the input has settled. `expectsEcho`
 * is true where the input reports programmatic selections (Android): there it
 * has not settled before it has reported the last one.
 */
export function createSelectionFilter(expectsEcho: boolean): SelectionFilter {
  let pending: { selection: Selection; timeMs: number } | null = null;
  let reportedSelection: Selection = { start: 0, end: 0 };
  let isAwaitingEcho = false;

  function isReported({ start, end }: Selection): boolean {
    return start === reportedSelection.start && end === reportedSelection.end;
  }

  return {
    recordProgrammaticSelection(selection, timeMs) {
      pending = { selection, timeMs };
      // Setting the selection that the input already has emits no event.
      isAwaitingEcho ||= expectsEcho && !isReported(selection);
    },
    recordUserInput() {
      pending = null;
      isAwaitingEcho = false;
    },
    acceptEvent(selection, timeMs) {
      reportedSelection = selection;
      if (pending === null) {
        return true;
      }
      if (isAwaitingEcho) {
        isAwaitingEcho = !isReported(pending.selection);
        return false;
      }
      return timeMs - pending.timeMs >= SETTLE_DURATION_MS;
    },
  };
}
