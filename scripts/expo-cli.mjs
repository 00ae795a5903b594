import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command line with no call to Expo's servers. */
export function runExpo(args, options = {}) {
  execFileSync(process.execPath, [cli, ...args], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_ENV: "production" },
    ...options,
  });
}
