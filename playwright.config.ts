import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./e2e/support/chromium";

const PREVIEW_URL = "http://localhost:8081";

export default defineConfig({
  fullyParallel: true,
  reporter: "list",
  // The first request waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    deviceScaleFactor: 2,
    launchOptions: { executablePath: findChromiumPath() },
    permissions: ["clipboard-read", "clipboard-write"],
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots" },
  ],
  webServer: {
    command: "npm run dev",
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    url: PREVIEW_URL,
  },
});
