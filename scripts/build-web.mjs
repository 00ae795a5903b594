import { generateSW } from "workbox-build";
import { runExpo } from "./expo-cli.mjs";

const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1", EXPO_UNSTABLE_TREE_SHAKING: "1" };

runExpo(["export", "--platform", "web", ...process.argv.slice(2)], { env: TREE_SHAKING });

await generateSW({
  swDest: "dist/service-worker.js",
  globDirectory: "dist",
  globPatterns: ["**/*.{html,js,ttf,png,svg,webmanifest}"],
  // The fonts are exported under assets/node_modules, which is ignored by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  navigateFallback: "/index.html",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
