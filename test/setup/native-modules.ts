jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);

// Only the native module is replaced, so that the library's own event handling runs.
jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

// The preset's native mock lacks the Android haptic types.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en" }]),
}));

jest.mock("expo-clipboard", () => {
  let clipboardText = "";
  return {
    getStringAsync: jest.fn(() => Promise.resolve(clipboardText)),
    setStringAsync: jest.fn((text) => {
      clipboardText = text;
      return Promise.resolve(true);
    }),
  };
});

// Uniwind's variables exist only in a Metro build.
jest.mock("uniwind", () => ({
  LayoutDirection: ({ children }) => children,
  useCSSVariable: (names) => names.map(() => "#000000"),
}));

jest.mock(
  "@gorhom/bottom-sheet",
  () => require("../fakes/bottom-sheet").bottomSheetModule
);

// FlashList renders no row until it has measured its container.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const containerLayout = { x: 0, y: 0, width: 390, height: 800 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
    ),
    measureFirstChildLayout: () => containerLayout,
    measureItemLayout: () => ({ ...containerLayout, height: 80 }),
    measureParentSize: () => containerLayout,
  };
});
