import { generateSW } from "workbox-build";

/** Caches a built app whole, so that any route starts without a network. */
export function writeServiceWorker(folder) {
  return generateSW({
    swDest: `${folder}/service-worker.js`,
    globDirectory: folder,
    globPatterns: ["**/*.{html,js,ttf,png,ico,webmanifest}"],
    // The fonts are exported under assets/node_modules, which is ignored by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: "/index.html",
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
}
