import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { messages as arabicMessages } from "@/locales/ar.po";
import { messages as englishMessages } from "@/locales/en.po";
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from "../support/render-app";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "ar" }],
}));

function getInheritedDirection(element) {
  return (
    StyleSheet.flatten(element.props.style)?.direction ??
    getInheritedDirection(element.parent)
  );
}

function listPlaceholders(compiledMessage) {
  return [compiledMessage]
    .flat()
    .filter(Array.isArray)
    .map(([name]) => name)
    .sort();
}

it("starts in Arabic on an Arabic device", async () => {
  await renderApp();

  expect(screen.getByRole("button", { name: "الإعدادات" })).toBeOnTheScreen();
});

it("mirrors the interface", async () => {
  await renderApp();

  expect(
    getInheritedDirection(screen.getByRole("button", { name: "نسخ" }))
  ).toBe("rtl");
});

it("does not mirror the keyboard", async () => {
  await renderApp();

  expect(getInheritedDirection(screen.getByTestId("key-ܒ"))).toBe("ltr");
});

it("switches the language without a restart", async () => {
  await renderApp();
  await pressButton("الإعدادات");

  await pressControl("radio", "English");

  expect(
    getInheritedDirection(screen.getByRole("heading", { name: "Settings" }))
  ).toBe("ltr");
});

it("uses the Arabic plural form for 3 to 10", async () => {
  await renderApp();

  await openTab("القواعد");

  expect(
    screen.queryAllByText(/\b[3-9] بطاقات/, { includeHiddenElements: true })
  ).not.toHaveLength(0);
});

it("keeps the placeholders of every message in its translation", () => {
  for (const [id, message] of Object.entries(englishMessages)) {
    expect(listPlaceholders(arabicMessages[id])).toEqual(
      listPlaceholders(message)
    );
  }
});
