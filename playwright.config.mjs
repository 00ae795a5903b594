import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/browser/support/chromium.mjs";

export default defineConfig({
  testDir: "test/browser",
  outputDir: ".output/browser",
  globalSetup: "./test/browser/support/serve-build.mjs",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: process.env.FOURLANE_URL,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    locale: "en-US",
    timezoneId: "UTC",
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    serviceWorkers: "block",
  },
});
