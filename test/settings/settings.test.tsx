import { screen } from "@testing-library/react-native";
import { createEntry } from "../fakes/lookup";
import {
  openTab,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
} from "../support/render-app";

it.each([
  "Keyboard",
  "Dictionary",
  "Drills",
  "Grammar",
])("opens Settings from the %s tab", async (tabName) => {
  await renderApp();
  await openTab(tabName);

  await pressButton("Settings");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

// A browser lays the header out correctly either way, so no screenshot shows this.
it("keeps the script switch from growing over the Settings button", async () => {
  await renderApp();

  const { className } = screen.getByRole("radio", { name: "Serto" }).props;

  expect(className.split(" ")).not.toContain("grow");
});

it("keeps the script style after a restart", async () => {
  const services = await renderApp();
  await pressButton("Settings");

  await pressControl("radio", "Estrangela");
  await restartApp(services);

  expect(screen.getByRole("radio", { name: "Estrangela" })).toBeChecked();
});

it("redraws a hidden screen when the script is switched", async () => {
  await renderApp({ entries: [createEntry({ word: "ܫܠܡܐ" })] });
  await openTab("Dictionary");
  await pressButton("Settings");

  await pressControl("radio", "Estrangela");

  expect(screen.getByText(/ܫܠܡܐ/, { includeHiddenElements: true })).toHaveStyle(
    { fontFamily: "Estrangela" }
  );
});

it("opens Sources from Manage sources", async () => {
  await renderApp();
  await pressButton("Settings");

  await pressButton(/^Manage sources/);

  expect(screen.getByRole("heading", { name: "Sources" })).toBeOnTheScreen();
});

it("stores the transliteration setting", async () => {
  const { storage } = await renderApp();
  await pressButton("Settings");

  await pressControl("switch", "Show transliteration");

  expect(storage.readCollection("settings").showTranslit).toBe(false);
});

it("shows an error when a setting cannot be written", async () => {
  const { storage } = await renderApp();
  storage.shouldFailWrite = () => true;

  await pressControl("radio", "Estrangela");

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
});

describe("the font license sheet", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton("Settings");
    await pressButton(/^About Qanyo/);
    await pressButton("Read the font license");
  });

  it("shows the license text", () => {
    expect(screen.getByText(/^SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });

  it("closes on the back button without leaving the screen", async () => {
    await pressHardwareBack();

    expect(screen.queryByText(/^SIL OPEN FONT LICENSE/)).not.toBeOnTheScreen();
    expect(screen.getByText("Your privacy")).toBeOnTheScreen();
  });
});
