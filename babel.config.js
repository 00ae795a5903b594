module.exports = {
  presets: ["babel-preset-expo"],
  // Beyond its root, the plugin wraps components only in files that import Unistyles. That leaves
  // the files built on `plain-styles.ts` free of its cost.
  plugins: [["react-native-unistyles/plugin", { root: "src/app" }]],
};
