import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";

export function createDraft(text, layout = "quick") {
  return { text, layout, updatedAt: "2027-01-08T09:00:00.000Z" };
}

export function renderDraft(text, layout?) {
  return renderApp({ draft: createDraft(text, layout) });
}

export function getDraftInput() {
  return screen.getByLabelText("Syriac text");
}

export function getDraftText() {
  return getDraftInput().props.value;
}

export function sendSelectionEvent(start, end = start) {
  fireEvent(getDraftInput(), "selectionChange", {
    nativeEvent: { selection: { start, end } },
  });
}

/** Touches the text area, then reports the selection that the touch made. */
export function selectByTouch(start, end = start) {
  let ancestor = getDraftInput();
  while (!ancestor.props.onStartShouldSetResponderCapture) {
    ancestor = ancestor.parent;
  }
  act(() => {
    ancestor.props.onStartShouldSetResponderCapture();
  });
  sendSelectionEvent(start, end);
}
