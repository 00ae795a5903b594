function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["<rootDir>/test/phone/*.test.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/native-modules.ts"],
    transformIgnorePatterns: [untransformed.replace("(?!(", "(?!(nanoid|"), ...others],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  testTimeout: 300_000,
  verbose: true,
};
