import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "@playwright/test";

/** The Chromium named by CHROMIUM_PATH, on the PATH, or installed by Playwright. */
export function findChromium() {
  const onPath = process.env.PATH.split(delimiter).map((folder) => join(folder, "chromium"));
  return [process.env.CHROMIUM_PATH ?? "", ...onPath, chromium.executablePath()].find(existsSync);
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}
