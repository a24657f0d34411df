import { execFileSync } from "node:child_process";

// Introspection applies the config plugins without writing native projects.
const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1" },
    }
  )
)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

it("turns Android backup off", () => {
  expect(application.$["android:allowBackup"]).toBe("false");
});

it("adds only the internet and vibration permissions on Android", () => {
  const permissionNames = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);

  expect(permissionNames.sort()).toEqual([
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
});

it("removes the Wi-Fi permission that NetInfo's manifest requests", () => {
  expect(manifest["uses-permission"]).toContainEqual({
    $: {
      "android:name": "android.permission.ACCESS_WIFI_STATE",
      "tools:node": "remove",
    },
  });
});

it("opts out of Android WebView metrics", () => {
  expect(application["meta-data"]).toContainEqual({
    $: {
      "android:name": "android.webkit.WebView.MetricsOptOut",
      "android:value": "true",
    },
  });
});

it("requests no permission on iOS", () => {
  const permissionKeys = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription")
  );

  expect(permissionKeys).toEqual([]);
});
