import { act, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { getGrammarTopic } from "@/content/course";
import {
  getCourseText,
  pressTopic,
  readCurrentQuestion,
} from "../drills/actions";
import { createSettings } from "../fakes/settings";
import {
  advanceTime,
  IGNORE_DIRECTION_MARKS,
  openTab,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
} from "../support/render-app";

const topic = getGrammarTopic("pronouns", "en");
const [firstCard, secondCard] = topic.cards;

async function renderDeck(collections) {
  const services = await renderApp(collections);
  await openTab("Grammar");
  await pressTopic(topic);
  return services;
}

async function swipeDeck(translationX) {
  act(() => {
    fireGestureHandler(getByGestureTestId("deck-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
  });
  await advanceTime(50);
}

it("opens a deck at its first card", async () => {
  await renderDeck();

  expect(getCourseText(firstCard.title)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Previous card" })).toBeDisabled();
});

it("shows the next card and its number on Next card", async () => {
  await renderDeck();

  await pressButton("Next card");

  expect(getCourseText(secondCard.title)).toBeOnTheScreen();
  expect(screen.getByText(/^2 of \d+$/)).toBeOnTheScreen();
});

it("advances on a swipe to the left in English", async () => {
  await renderDeck();

  await swipeDeck(-400);

  expect(getCourseText(secondCard.title)).toBeOnTheScreen();
});

it("advances on a swipe to the right in Arabic", async () => {
  const { storage } = await renderApp();
  await openTab("Grammar");
  await pressButton("Settings");
  await pressControl("radio", "العربية");
  await pressHardwareBack();
  await pressTopic(getGrammarTopic("pronouns", "ar"));

  await swipeDeck(400);

  expect(storage.readCollection("grammarProgress")).toEqual([
    { topicId: "pronouns", lastCardIndex: 1 },
  ]);
});

it("stays on the first card after a swipe backward", async () => {
  await renderDeck();

  await swipeDeck(400);

  expect(getCourseText(firstCard.title)).toBeOnTheScreen();
});

it("reopens a deck at the last card read after a restart", async () => {
  const services = await renderDeck();
  await pressButton("Next card");

  await restartApp(services);
  await openTab("Grammar");
  await pressTopic(topic);

  expect(getCourseText(secondCard.title)).toBeOnTheScreen();
});

it("opens the last card when the remembered card no longer exists", async () => {
  await renderDeck({
    grammarProgress: [
      { topicId: "removed-topic", lastCardIndex: 1 },
      { topicId: "pronouns", lastCardIndex: 99 },
    ],
  });

  expect(getCourseText(topic.cards.at(-1).title)).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 0],
])("with showTranslit %s shows a form's transliteration %i times", async (showTranslit, expectedCount) => {
  await renderDeck({ settings: createSettings({ showTranslit }) });

  expect(
    screen.queryAllByText(
      firstCard.transliterations[1][1],
      IGNORE_DIRECTION_MARKS
    )
  ).toHaveLength(expectedCount);
});

it("redraws the table when the script is switched", async () => {
  await renderDeck();

  await pressButton("Switch to Estrangela");

  expect(
    getCourseText(firstCard.table[1][1], within(screen.getAllByRole("row")[0]))
  ).toHaveStyle({ fontFamily: "Estrangela" });
});

it("starts a session of its topic on Drill this topic", async () => {
  const { storage } = await renderDeck();

  await pressButton("Drill this topic");

  expect(readCurrentQuestion(storage).topicId).toBe("pronouns");
});

it("opens a deck and its drill while offline", async () => {
  const services = await renderApp();
  services.connectivity.isOffline = true;

  await openTab("Grammar");
  await pressTopic(topic);
  await pressButton("Drill this topic");

  expect(screen.getAllByTestId("option")).toHaveLength(4);
});
