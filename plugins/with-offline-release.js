const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** `blockedPermissions` would take INTERNET from debug builds too, which need it to reach Metro. */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    "android",
    (project) => {
      const folder = join(project.modRequest.platformProjectRoot, "app/src/release");
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return project;
    },
  ]);
};
