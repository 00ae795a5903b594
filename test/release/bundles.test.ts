import { readdirSync, readFileSync } from "node:fs";
import { beforeAll, expect, test } from "vitest";
import { runExpo } from "../../scripts/expo-cli.mjs";

const FOLDER = ".output/bundles";
const HERMES_MAGIC = "c61fbc03c103191f";
/** React Native ships no Hermes compiler for Linux on Arm. */
const hasHermes = !(process.platform === "linux" && process.arch === "arm64");

function bundleFile(platform, extension) {
  const folder = `${FOLDER}/_expo/static/js/${platform}`;
  return readFileSync(`${folder}/${readdirSync(folder).find((name) => name.endsWith(extension))}`);
}

beforeAll(() => {
  runExpo(
    ["export", "--source-maps", "--output-dir", FOLDER, ...(hasHermes ? [] : ["--no-bytecode"])],
    { stdio: "pipe" },
  );
});

test.runIf(hasHermes).each(["ios", "android"])(
  "the %s bundle compiles to Hermes bytecode",
  (platform) => {
    expect(bundleFile(platform, ".hbc").toString("hex", 0, 8)).toBe(HERMES_MAGIC);
  },
);

test.each(["ios", "android", "web"])(
  "the %s bundle holds the app and no test or tool",
  (platform) => {
    const { sources } = JSON.parse(bundleFile(platform, ".map"));
    const own = sources.filter((source) => !source.includes("node_modules"));
    expect(own).toContain(
      platform === "web" ? "/src/platform/files.web.ts" : "/src/platform/files.ts",
    );
    expect(own.filter((source) => /^\/(test|dev)\/|\.test\./.test(source))).toEqual([]);
  },
);
