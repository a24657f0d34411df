import { screen } from "@testing-library/react-native";
import {
  createAttempt,
  createMistake,
  createStoredSession,
} from "../fakes/drills";
import { createFakeServices } from "../fakes/services";
import { pressButton, renderAppWithServices } from "../support/render-app";
import { QUESTION_IDS, renderDrills } from "./actions";

const [questionId] = QUESTION_IDS;
const collections = {
  attempts: [createAttempt(questionId)],
  mistakes: [createMistake(questionId)],
  sessions: [createStoredSession([questionId])],
};

function readDrillRecords(storage) {
  return Object.keys(collections).flatMap(storage.readCollection);
}

async function answerResetDialog(buttonName) {
  await pressButton("Settings");
  await pressButton(/^Reset drill progress/);
  await pressButton(buttonName);
}

it("deletes every attempt, mistake and session", async () => {
  const { storage } = await renderDrills(collections);

  await answerResetDialog("Reset");
  await pressButton("Back");

  expect(readDrillRecords(storage)).toEqual([]);
  expect(screen.getByText("Mistakes (0)")).toBeOnTheScreen();
});

it("deletes nothing when it is canceled", async () => {
  const { storage } = await renderDrills(collections);

  await answerResetDialog("Cancel");

  expect(readDrillRecords(storage)).toHaveLength(3);
});

it("does not write History, Favorites, Sources or any other key", async () => {
  const { storage } = await renderDrills(collections);
  const setItemSpy = jest.spyOn(storage, "setItem");

  await answerResetDialog("Reset");

  expect(setItemSpy.mock.calls.map(([key]) => key).sort()).toEqual([
    "qanyo.attempts",
    "qanyo.mistakes",
    "qanyo.sessions",
    "qanyo.typingProgress",
  ]);
});

it("does not bring back records that were unreadable at start-up", async () => {
  const services = createFakeServices(collections);
  services.storage.shouldFailRead = () => true;
  await renderAppWithServices(services);
  services.storage.shouldFailRead = () => false;

  await answerResetDialog("Reset");

  expect(readDrillRecords(services.storage)).toEqual([]);
});
