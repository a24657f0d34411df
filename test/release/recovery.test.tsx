import { screen } from "@testing-library/react-native";
import { loadFonts } from "@/services/fonts";
import { renderDraft } from "../keyboard/actions";
import { openTab, pressButton, renderApp } from "../support/render-app";

jest.mock("@/screens/GrammarScreen", () => ({
  GrammarScreen() {
    throw new Error("Injected render error");
  },
}));

jest.mock("@/services/fonts", () => {
  const fontsModule = jest.requireActual("@/services/fonts");
  return { ...fontsModule, loadFonts: jest.fn(fontsModule.loadFonts) };
});

describe("a render error", () => {
  beforeEach(async () => {
    await renderDraft("ܡܠܟܐ");
    // React logs an error that a boundary has caught.
    console.error.mockImplementationOnce(() => undefined);
    await openTab("Grammar");
    console.error.mockClear();
  });

  it("shows the recovery screen", () => {
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  it("returns from the recovery screen with the draft intact", async () => {
    await pressButton("Start again");

    expect(screen.getByDisplayValue("ܡܠܟܐ")).toBeOnTheScreen();
  });
});

it("starts with a message when the fonts fail to load", async () => {
  loadFonts.mockRejectedValueOnce(new Error("Injected font failure"));

  await renderApp();

  expect(screen.getByText(/fonts couldn't be loaded/)).toBeOnTheScreen();
});
