import { act, screen } from "@testing-library/react-native";
import { Linking, NativeModules, Platform } from "react-native";
import nativeWebViewModule from "react-native-webview/lib/NativeRNCWebViewModule";
import { Commands } from "react-native-webview/lib/RNCWebViewNativeComponent";
import { deviceServices } from "@/services/device-services";
import { createFakeServices } from "../fakes/services";
import {
  advanceTime,
  openTab,
  pressButton,
  pressHardwareBack,
  renderAppWithServices,
} from "../support/render-app";
import { lookUpText } from "./actions";

// The JavaScript of NetInfo and of the WebView runs; only their native sides are replaced.
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo")
);
jest.mock("react-native-webview/lib/RNCWebViewNativeComponent", () => ({
  __esModule: true,
  default: (props) =>
    require("react").createElement(require("react-native").View, {
      ...props,
      testID: "web-view",
    }),
  Commands: { goBack: jest.fn(), injectJavaScript: jest.fn() },
}));

const LOOKUP_URL = "https://sedra.bethmardutho.org/api/word/%DC%A1%DC%A2.html";
const LINK_URL = "https://example.org/linked";

const START = ["onLoadingStart"];
const FINISH = ["onLoadingFinish"];
const COMPLETE = ["onLoadingProgress", { progress: 1 }];
const ERROR = ["onLoadingError", { code: -2, description: "net::ERR_FAILED" }];
const NOT_FOUND = ["onHttpError", { statusCode: 404 }];
const EVENT_ORDERS = {
  ios: {
    success: [START, COMPLETE, FINISH],
    networkError: [START, COMPLETE, ERROR],
    notFound: [START, NOT_FOUND, COMPLETE, FINISH],
    crash: [START, FINISH, ["onContentProcessDidTerminate"]],
  },
  android: {
    success: [START, FINISH, COMPLETE],
    networkError: [FINISH, ERROR, START, COMPLETE],
    notFound: [NOT_FOUND, START, FINISH, COMPLETE],
    crash: [START, FINISH, ["onRenderProcessGone", { didCrash: true }]],
  },
}[Platform.OS];

const fetchMock = jest.fn(() => Promise.resolve({ status: 204 }));

function queryWebViews() {
  return screen.queryAllByTestId("web-view");
}

/** Delivers `events` in one batch, as the native side does within a frame. */
function emitEvents(...events) {
  const [{ props }] = queryWebViews();
  act(() => {
    for (const [handlerName, fields] of events) {
      props[handlerName]({
        nativeEvent: {
          url: LOOKUP_URL,
          canGoBack: false,
          lockIdentifier: 1,
          ...fields,
        },
        persist: jest.fn(),
        isDefaultPrevented: () => false,
      });
    }
  });
}

async function renderLookup(
  networkState = { type: "wifi", isConnected: true }
) {
  const { connectivity, lexiconOpener } = deviceServices;
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(networkState);
  await renderAppWithServices({
    ...createFakeServices(),
    connectivity,
    lexiconOpener,
  });
  await openTab("Dictionary");
  await lookUpText("ܡܢ");
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = fetchMock;
});

it("requests nothing but the lookup URL", async () => {
  await renderLookup();

  emitEvents(...EVENT_ORDERS.success);
  await advanceTime(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
  expect(queryWebViews().map(({ props }) => props.newSource.uri)).toEqual([
    LOOKUP_URL,
  ]);
});

it("keeps no cookies", async () => {
  await renderLookup();

  expect(queryWebViews()[0].props).toMatchObject({
    incognito: true,
    thirdPartyCookiesEnabled: false,
  });
});

it("shows the offline message when NetInfo reports no network", async () => {
  await renderLookup({ type: "none", isConnected: false });

  expect(screen.getByRole("alert")).toHaveTextContent(/^You're offline/);
});

it("removes the loading bar after a successful load", async () => {
  await renderLookup();

  emitEvents(...EVENT_ORDERS.success);

  expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen();
});

it.each([
  ["networkError", /^You're offline/],
  ["notFound", /^SEDRA has no entry/],
  ["crash", /^The page stopped working/],
])("shows the error view after the events of %s", async (orderName, expectedMessage) => {
  await renderLookup();

  emitEvents(...EVENT_ORDERS[orderName]);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

it("does not take a broken link in the page for a missing entry", async () => {
  await renderLookup();

  emitEvents(FINISH, ["onHttpError", { statusCode: 404, url: LINK_URL }]);

  expect(screen.getByRole("alert")).toHaveTextContent(
    /couldn't show this page/
  );
});

it("times out when the WebView emits nothing", async () => {
  await renderLookup();

  await advanceTime(15_000);

  expect(screen.getByRole("alert")).toHaveTextContent(/took too long/);
});

it("keeps waiting for a slow page that makes progress", async () => {
  await renderLookup();
  await advanceTime(10_000);

  emitEvents(["onLoadingProgress", { progress: 0.3 }]);
  await advanceTime(10_000);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 30 });
});

it("keeps a nearly loaded page that stalls", async () => {
  await renderLookup();

  emitEvents(["onLoadingProgress", { progress: 0.9 }]);
  await advanceTime(15_000);

  expect(queryWebViews()).toHaveLength(1);
});

it("loads the URL in a new WebView on Retry", async () => {
  await renderLookup();
  emitEvents(...EVENT_ORDERS.crash);

  await pressButton("Retry");

  expect(queryWebViews()[0].props.newSource.uri).toBe(LOOKUP_URL);
});

it.each([
  [LINK_URL, true],
  ["http://example.org/", false],
  ["mailto:editor@example.org", false],
])("answers a request for %s with %s, inside the app", async (url, isAllowed) => {
  await renderLookup();

  emitEvents(FINISH, ["onShouldStartLoadWithRequest", { url }]);

  expect(
    nativeWebViewModule.shouldStartLoadWithLockIdentifier
  ).toHaveBeenCalledWith(isAllowed, 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it("explains a lookup that redirects to http", async () => {
  await renderLookup();

  emitEvents(["onShouldStartLoadWithRequest", { url: "http://example.org/" }]);

  expect(screen.getByRole("alert")).toHaveTextContent(/was blocked$/);
});

it("opens only an https pop-up, in the same page", async () => {
  await renderLookup();

  emitEvents(
    ["onOpenWindow", { targetUrl: "http://example.org/" }],
    ["onOpenWindow", { targetUrl: LINK_URL }]
  );

  expect(
    Commands.injectJavaScript.mock.calls.map(([, script]) => script)
  ).toEqual(['location.assign("https://example.org/linked"); true;']);
});

it("goes back in the page before it closes the browser", async () => {
  await renderLookup();
  emitEvents(FINISH, ["onLoadingFinish", { url: LINK_URL, canGoBack: true }]);

  await pressHardwareBack();

  expect(Commands.goBack).toHaveBeenCalledTimes(1);
  expect(queryWebViews()).toHaveLength(1);
});
