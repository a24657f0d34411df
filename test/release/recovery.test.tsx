import { screen } from "@testing-library/react-native";
import { openTab, pressButton, renderApp } from "../render-app";

jest.mock("@/screens/GrammarScreen", () => ({
  GrammarScreen() {
    throw new Error("Injected render error");
  },
}));

beforeEach(async () => {
  await renderApp({
    draft: { text: "ܡܠܟܐ", layout: "quick", updatedAt: null },
  });
  // React logs an error that a boundary has caught.
  console.error.mockImplementationOnce(() => undefined);
  await openTab("Grammar");
  console.error.mockClear();
});

it("shows the recovery screen after a render error", () => {
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

it("returns from the recovery screen with the draft intact", async () => {
  await pressButton("Start again");

  expect(screen.getByDisplayValue("ܡܠܟܐ")).toBeOnTheScreen();
});
