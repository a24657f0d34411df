import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { createFakeServices } from "../fakes/services";
import { createSettings } from "../fakes/settings";
import { getKey, typeText } from "../support/keyboard-input";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  renderAppWithServices,
  restartApp,
} from "../support/render-app";
import {
  createDraft,
  getDraftInput,
  getDraftText,
  renderDraft,
  selectByTouch,
  sendSelectionEvent,
} from "./actions";

describe("the text area", () => {
  it("asks for no system keyboard", async () => {
    await renderApp();

    expect(getDraftInput().props).toMatchObject({
      inputMode: "none",
      multiline: true,
      showSoftInputOnFocus: false,
    });
  });

  it("says what to do while it is empty", async () => {
    await renderApp();

    expect(
      screen.getByText(/^Type below/, {
        includeHiddenElements: true,
      })
    ).toBeOnTheScreen();
  });

  it("types at the caret that a touch has set", async () => {
    await renderDraft("ܡܐ");
    selectByTouch(1);

    await typeText("ܠܟ");

    expect(getDraftText()).toBe("ܡܠܟܐ");
  });

  it("moves the native caret after a key", async () => {
    const { setInputSelection } = await renderDraft("ܡܐ");
    selectByTouch(0, 2);

    await typeText("ܠ");

    expect(setInputSelection.mock.lastCall.slice(1)).toEqual([1, 1]);
  });

  it("ignores the late selection event of an earlier key", async () => {
    await renderApp();
    await typeText("ܐܒ");

    sendSelectionEvent(1);
    await typeText("ܓ");

    expect(getDraftText()).toBe("ܐܒܓ");
  });

  it("keeps the caret through a script switch", async () => {
    await renderDraft("ܡܐ");
    selectByTouch(1);

    await pressControl("radio", "Estrangela");
    sendSelectionEvent(0);
    await typeText("ܝ");

    expect(getDraftText()).toBe("ܡܝܐ");
  });

  it("continues after pasted text, which it stores unchanged", async () => {
    await renderApp();

    fireEvent.changeText(getDraftInput(), "a😀 \u0712\u0736\u0308");
    await typeText("\u0710\n");

    expect(getDraftText()).toBe("a😀 \u0712\u0736\u0308\u0710\n");
  });

  it("refuses a paste past the limit with a message", async () => {
    await renderDraft("ܐ");

    fireEvent.changeText(getDraftInput(), "ܐ".repeat(100_001));
    await advanceTime(50);

    expect(getDraftText()).toBe("ܐ");
    expect(screen.getByText(/up to 100,000 characters/)).toBeOnTheScreen();
  });

  it("accepts keys up to the limit and no further", async () => {
    await renderDraft("ܐ".repeat(99_999));

    await typeText("ܒܓ");

    expect(getDraftText().slice(99_999)).toBe("ܒ");
  });

  it("re-renders no key for a keystroke", async () => {
    await renderDraft("ܐ");
    const previousProps = getKey("gamal").props;

    await typeText("ܒ");

    expect(getKey("gamal").props).toBe(previousProps);
  });
});

describe("the toolbar", () => {
  it.each(["Copy", "Clear"])("disables %s on an empty draft", async (name) => {
    await renderApp();

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  it("empties the draft on Clear", async () => {
    await renderDraft("ܡܠܟܐ");

    await pressButton("Clear");

    expect(getDraftText()).toBe("");
  });

  it("restores cleared text with Undo", async () => {
    await renderDraft("ܡܠܟܐ");
    await pressButton("Clear");

    await pressButton("Undo");

    expect(getDraftText()).toBe("ܡܠܟܐ");
  });

  it("reports a failed copy", async () => {
    await renderDraft("ܡܠܟܐ");
    setStringAsync.mockRejectedValueOnce(
      new Error("Injected clipboard failure")
    );

    await pressButton("Copy");

    expect(screen.getByText(/^Couldn't copy/)).toBeOnTheScreen();
  });

  it("looks up the whole text when nothing is selected", async () => {
    const { lexiconOpener } = await renderDraft("ܐܒ");

    await pressButton("Look up");

    expect(lexiconOpener.openedUrls).toEqual([
      expect.stringContaining("/%DC%90%DC%92."),
    ]);
  });

  it("looks up the selected word", async () => {
    const { lexiconOpener } = await renderDraft("ܐܒ ܠܐ");
    selectByTouch(3, 5);

    await pressButton("Look up");

    expect(lexiconOpener.openedUrls).toEqual([
      expect.stringContaining("/%DC%A0%DC%90."),
    ]);
  });
});

describe("the stored draft", () => {
  it("is written once for a burst of keys", async () => {
    const { storage } = await renderApp();
    const setItemSpy = jest.spyOn(storage, "setItem");

    await typeText("ܡܠ");
    await typeText("ܟܐ");
    await advanceTime(500);

    expect(setItemSpy).toHaveBeenCalledTimes(1);
    expect(storage.readCollection("draft")).toEqual({
      text: "ܡܠܟܐ",
      layout: "quick",
      updatedAt: "2027-01-09T09:00:00.050Z",
    });
  });

  it("is unchanged by a script switch", async () => {
    const { storage } = await renderDraft("ܡܰܠܟܳܐ");

    await pressControl("radio", "Estrangela");
    await advanceTime(500);

    expect(storage.readCollection("draft").text).toBe("ܡܰܠܟܳܐ");
  });

  it("survives a restart right after a key", async () => {
    const services = await renderApp();
    await typeText("ܡܠܟܐ");

    await restartApp(services);

    expect(getDraftText()).toBe("ܡܠܟܐ");
  });

  it("starts in the default layout", async () => {
    await renderApp({ settings: createSettings({ defaultLayout: "arabic" }) });

    expect(screen.getByRole("radio", { name: "Arabic" })).toBeChecked();
  });

  it("keeps its own layout after a restart", async () => {
    const services = await renderApp();
    await pressControl("radio", "Universal");

    await restartApp(services);

    expect(screen.getByRole("radio", { name: "Universal" })).toBeChecked();
  });

  it("switches to a new default layout at once", async () => {
    await renderDraft("ܐ", "universal");
    await pressButton("Settings");

    await pressControl("radio", "Arabic");
    await pressButton("Back");

    expect(getKey("Space")).toHaveTextContent("Arabic");
  });

  it("keeps both texts when it becomes readable after start-up", async () => {
    const services = createFakeServices({ draft: createDraft("ܐܒܐ") });
    services.storage.shouldFailRead = () => true;
    await renderAppWithServices(services);
    services.storage.shouldFailRead = () => false;

    await typeText("ܒܪ");
    await advanceTime(500);
    await typeText("ܐ");
    await restartApp(services);

    expect(getDraftText()).toBe("ܐܒܐ\nܒܪܐ");
  });
});
