import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";
import { toast } from "sonner-native";
import { App } from "@/App";
import { createFakeServices } from "../fakes/services";

function captureListeners(eventEmitter) {
  const listeners = new Set();
  jest
    .spyOn(eventEmitter, "addEventListener")
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return listeners;
}

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

const consoleErrorSpy = jest.spyOn(console, "error");

afterEach(() => {
  expect(consoleErrorSpy).not.toHaveBeenCalled();
});

beforeEach(() => {
  consoleErrorSpy.mockClear();
  jest.useFakeTimers({ now: new Date("2027-01-09T09:00:00Z") });
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderAppWithServices(services) {
  // The toast library keeps its queue in module state, which a real start would not have.
  toast.dismiss();
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Renders the whole app on fakes. `collections` maps a collection name to its stored data. */
export function renderApp(collections = {}) {
  return renderAppWithServices(createFakeServices(collections));
}

export async function changeAppState(status) {
  act(() => {
    for (const listener of [...appStateListeners]) {
      listener(status);
    }
  });
  await advanceTime(0);
}

/** Sends the app to the background, unmounts it and starts it on the same services. */
export async function restartApp(services) {
  await changeAppState("background");
  screen.unmount();
  await renderAppWithServices(services);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

export function pressButton(name) {
  return pressControl("button", name);
}

/** The role of a tab differs between the platforms, so it is found by its label. */
export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(50);
}

export async function pressHardwareBack() {
  act(() => {
    [...backListeners].reverse().some((listener) => listener());
  });
  await advanceTime(50);
}

/** Text query options that ignore the invisible marks which the app adds for display. */
export const IGNORE_DIRECTION_MARKS = {
  normalizer: (text) => text.replace(/[\u200E\u200F\u2060]/g, "").trim(),
};
