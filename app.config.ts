import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";
import { description, version } from "./package.json";

const APPLICATION_ID = "app.qanyo.mobile";

const config: ExpoConfig = {
  name: "Qanyo",
  slug: "qanyo",
  description,
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: "#3646c8",
    },
    allowBackup: false,
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    // The app mirrors its own root view, so that a language change needs no restart.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#ffffff",
        dark: {
          image: "./assets/images/splash-icon.png",
          backgroundColor: "#080b1a",
        },
      },
    ],
  ],
};

// Android's WebView sends usage metrics unless the manifest opts out.
export default withAndroidManifest(config, (manifestConfig) => {
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
    "android.webkit.WebView.MetricsOptOut",
    "true"
  );
  return manifestConfig;
});
