import { cpSync, readFileSync, rmSync } from "node:fs";
import { AndroidConfig } from "expo/config-plugins";
import { beforeAll, describe, expect, test } from "vitest";
import { version } from "../../package.json";
import { runExpo } from "../../scripts/expo-cli.mjs";

const FOLDER = ".output/prebuild";
const read = (path) => readFileSync(`${FOLDER}/${path}`, "utf8").replace(/>\s+</g, "><");

// In a copy, so that a developer's own android/ and ios/ are left alone.
beforeAll(() => {
  rmSync(FOLDER, { recursive: true, force: true });
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(name, `${FOLDER}/${name}`, { recursive: true });
  }
  runExpo(["prebuild", "--no-install"], { cwd: FOLDER, stdio: "pipe" });
});

describe("Android", () => {
  const manifestOf = (sourceSet) =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      `${FOLDER}/android/app/src/${sourceSet}/AndroidManifest.xml`,
    );

  /** As Gradle merges them: the build type's manifest overrides the main one. */
  async function permissionsOf(buildType) {
    const granted = new Set();
    for (const sourceSet of ["main", buildType]) {
      for (const { $ } of (await manifestOf(sourceSet)).manifest["uses-permission"]) {
        granted[$["tools:node"] === "remove" ? "delete" : "add"](
          $["android:name"].split(".").pop(),
        );
      }
    }
    return [...granted];
  }

  test("a release asks only to vibrate, and a debug build still reaches Metro", async () => {
    expect(await permissionsOf("release")).toEqual(["VIBRATE"]);
    expect(await permissionsOf("debug")).toContain("INTERNET");
  });

  test("there is no cloud backup, and the screen rotates without a restart", async () => {
    const [application] = (await manifestOf("main")).manifest.application;
    expect(application.$["android:allowBackup"]).toBe("false");
    expect(application.activity[0].$).toMatchObject({
      "android:screenOrientation": "unspecified",
      "android:configChanges": expect.stringMatching(/orientation.*uiMode/),
    });
  });

  test("it has its id, its version, a monochrome icon and a dark splash", () => {
    expect(read("android/app/build.gradle")).toContain("applicationId 'app.fourlane.board'");
    expect(read("android/app/build.gradle")).toContain(`versionName "${version}"`);
    expect(read("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain(
      "<monochrome",
    );
    expect(read("android/app/src/main/res/values-night/colors.xml")).toContain(
      '"splashscreen_background">#141716',
    );
  });
});

// Expo generates no iOS project on Windows.
describe.skipIf(process.platform === "win32")("iOS", () => {
  test("it runs on iPhone and iPad under its id", () => {
    const project = read("ios/Fourlane.xcodeproj/project.pbxproj");
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.fourlane\.board/);
  });

  test("it rotates, follows the system's theme and asks for no permission", () => {
    const info = read("ios/Fourlane/Info.plist");
    expect(info).toContain(`<key>CFBundleShortVersionString</key><string>${version}<`);
    expect(info).toContain("<key>UIUserInterfaceStyle</key><string>Automatic<");
    expect(info.match(/UIInterfaceOrientationLandscape/g)).toHaveLength(4);
    expect(info).not.toContain("UsageDescription");
  });

  test("its splash has a dark ground too", () => {
    const { colors } = JSON.parse(
      read("ios/Fourlane/Images.xcassets/SplashScreenBackground.colorset/Contents.json"),
    );
    expect(colors.map(({ color }) => Math.round(color.components.red * 255))).toEqual([0xff, 0x14]);
  });
});
