import type { createStore, WritableAtom } from "jotai";
import {
  applyNativeEdit,
  createEditorState,
  deleteBackward,
  type EditorState,
  exceedsLimit,
  insertCharacter,
  type Selection,
  selectRange,
} from "@/lib/editor/editor-state";

export type TextAtom = WritableAtom<string, [string], void>;

export interface Edit {
  /** The input already shows a "native" edit. A "refused" one exceeded the limit. */
  kind: "programmatic" | "native" | "refused";
  /** The text after the edit. */
  text: string;
}

/** The one `{ text, selection }` state that the keys and the native input both update. */
export interface SyriacEditor {
  applyNativeEdit(text: string): void;
  deleteBackward(): void;
  getLastEdit(): Edit;
  getState(): EditorState;
  insertCharacter(character: string): void;
  /** Records a selection that the input already shows, and notifies no listener. */
  selectRange(selection: Selection): void;
  subscribe(onEdit: () => void): () => void;
  subscribeToRefusals(onRefusal: () => void): () => void;
}

/** Text written to `textAtom` from elsewhere replaces the state, with the caret at its end. */
export function createSyriacEditor(
  store: ReturnType<typeof createStore>,
  textAtom: TextAtom,
  maxLength: number
): SyriacEditor {
  const listeners = new Set<() => void>();
  let state = createEditorState(store.get(textAtom));
  let lastEdit: Edit = { kind: "programmatic", text: state.text };

  function publishState(nextState: EditorState, kind: Edit["kind"]): void {
    state = nextState;
    lastEdit = { kind, text: state.text };
    for (const listener of listeners) {
      listener();
    }
  }

  function commitEdit(nextState: EditorState, kind: Edit["kind"]): void {
    if (exceedsLimit(state, nextState, maxLength)) {
      publishState(state, "refused");
      return;
    }
    publishState(nextState, kind);
    store.set(textAtom, nextState.text);
    // `textAtom` may rewrite the text to its previous value, which notifies no subscriber.
    readTextAtom();
  }

  function readTextAtom(): void {
    const text = store.get(textAtom);
    if (text !== state.text) {
      publishState(createEditorState(text), "programmatic");
    }
  }

  return {
    getState: () => state,
    getLastEdit: () => lastEdit,
    insertCharacter: (character) =>
      commitEdit(insertCharacter(state, character), "programmatic"),
    deleteBackward: () => commitEdit(deleteBackward(state), "programmatic"),
    applyNativeEdit: (text) =>
      commitEdit(applyNativeEdit(state, text), "native"),
    selectRange(selection) {
      state = selectRange(state, selection);
    },
    subscribe(onEdit) {
      listeners.add(onEdit);
      const unsubscribeFromAtom = store.sub(textAtom, readTextAtom);
      readTextAtom();
      return () => {
        listeners.delete(onEdit);
        unsubscribeFromAtom();
      };
    },
    subscribeToRefusals(onRefusal) {
      function handleEdit(): void {
        if (lastEdit.kind === "refused") {
          onRefusal();
        }
      }
      listeners.add(handleEdit);
      return () => listeners.delete(handleEdit);
    },
  };
}
