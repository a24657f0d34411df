import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from "../support/render-app";

export async function renderDictionary(collections = {}) {
  const services = await renderApp(collections);
  await openTab("Dictionary");
  return services;
}

export async function renderSources(collections = {}) {
  const services = await renderDictionary(collections);
  await pressButton(/^Source: /);
  await pressButton("Manage sources");
  return services;
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(50);
}

export function pasteQuery(text) {
  return fillField("Word to look up", text);
}

export async function lookUpText(text) {
  await pasteQuery(text);
  await pressButton("Look up");
}

export async function focusQueryField() {
  fireEvent(screen.getByLabelText("Word to look up"), "focus");
  await advanceTime(50);
}

export function queryEntryRows() {
  return screen.queryAllByHintText("Looks the word up again");
}

export function listEntryLabels() {
  return queryEntryRows().map((row) =>
    // Recent ICU versions put a narrow no-break space before AM and PM.
    row.props.accessibilityLabel.replace("\u202F", " ")
  );
}
