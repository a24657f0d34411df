import { screen } from "@testing-library/react-native";
import { FullWindowOverlay } from "react-native-screens";
import { renderDictionary, renderSources } from "../dictionary/actions";
import { renderDraft } from "../keyboard/actions";
import { getLastAnnouncement } from "../support/announcements";
import {
  openTab,
  pressButton,
  pressHardwareBack,
  renderApp,
} from "../support/render-app";

describe("a sheet", () => {
  it("announces its title", async () => {
    await renderDictionary();

    await pressButton(/^Source: /);

    expect(getLastAnnouncement()).toBe("Look up in");
  });

  it("hides the screen under it", async () => {
    await renderDictionary();

    await pressButton(/^Source: /);

    expect(screen.queryByLabelText("Word to look up")).not.toBeOnTheScreen();
  });

  it("exposes the screen again when it closes", async () => {
    await renderDictionary();
    await pressButton(/^Source: /);

    await pressHardwareBack();

    expect(screen.getByLabelText("Word to look up")).toBeOnTheScreen();
  });
});

it("shows a toast without the overlay that is modal to VoiceOver", async () => {
  await renderDraft("ܡܠܟܐ");

  await pressButton("Clear");

  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(0);
});

it("speaks the reading progress of a grammar topic", async () => {
  await renderApp({
    grammarProgress: [{ topicId: "pronouns", lastCardIndex: 1 }],
  });

  await openTab("Grammar");

  expect(
    screen.getByRole("button", { name: /^Pronouns,/ })
  ).toHaveAccessibilityValue({ text: /^Card 2 of / });
});

it("speaks the host and status of a source", async () => {
  await renderSources();

  await pressButton("Hide Wiktionary");

  expect(
    screen.getByRole("radio", { name: "Wiktionary" })
  ).toHaveAccessibilityValue({ text: "en.wiktionary.org, Hidden" });
});
