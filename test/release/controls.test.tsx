import {
  isHiddenFromAccessibility,
  screen,
} from "@testing-library/react-native";
import { getQuestionIds } from "@/content/course";
import { createMistake } from "../fakes/drills";
import { createEntry } from "../fakes/lookup";
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from "../support/render-app";

const CONTROL_ROLE_PATTERN = /^(button|checkbox|link|radio|switch|tab)$/;

/** Each path is a tab, then the buttons that lead from it to a screen. */
const SCREEN_PATHS = {
  Keyboard: ["Keyboard"],
  Dictionary: ["Dictionary"],
  Lexicon: ["Dictionary", /^ܡܠܟܐ/],
  Drills: ["Drills"],
  Question: ["Drills", /^Pronouns/],
  Mistakes: ["Drills", /^Mistakes/, "Select"],
  "Typing lesson": ["Drills", /^Typing practice/, "Start lesson 1"],
  Deck: ["Grammar", /^Pronouns/],
  Settings: ["Grammar", "Settings"],
  Sources: ["Grammar", "Settings", /^Manage sources/],
  "Source form": ["Grammar", "Settings", /^Manage sources/, "Add source"],
};

it.each(
  Object.entries(SCREEN_PATHS)
)("gives every control on %s a role and a name", async (_screenName, [
  tabName,
  ...buttonNames
]) => {
  await renderApp({
    entries: [createEntry()],
    mistakes: [createMistake(getQuestionIds("pronouns")[0])],
  });
  await openTab(tabName);
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
    await advanceTime(500);
  }

  const pressableViews = screen.root
    .findAll(
      ({ type, props }) => type === "View" && props.onClick !== undefined
    )
    .filter((view) => !isHiddenFromAccessibility(view));
  const namedControls = screen.getAllByRole(CONTROL_ROLE_PATTERN, {
    name: /\p{L}/u,
  });

  expect(pressableViews.length).toBeGreaterThan(0);
  expect(
    pressableViews.filter((view) => !namedControls.includes(view)).length
  ).toBe(0);
});
