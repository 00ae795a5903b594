import { readFileSync } from "node:fs";
import { launchChromium } from "@test/browser/support/chromium.mjs";

const SQUARE = "#tile { rx: 0 }";
const NO_TILE = "#tile { display: none }";
/** Launchers cut an icon to their own shape, so the lanes shrink into the part that always shows. */
const lanesAt = (scale) => `#lanes { transform-origin: center; scale: ${scale} }`;

const ICONS = [
  ["assets/icon.png", 1024, SQUARE],
  ["assets/icon-rounded.png", 1024, ""],
  ["assets/icon-foreground.png", 1024, NO_TILE + lanesAt(0.62)],
  ["assets/icon-monochrome.png", 1024, `${NO_TILE + lanesAt(0.62)} rect { fill: white }`],
  ["public/icons/rounded-192.png", 192, ""],
  ["public/icons/rounded-512.png", 512, ""],
  ["public/icons/maskable-512.png", 512, SQUARE + lanesAt(0.8)],
  ["public/icons/full-bleed-180.png", 180, SQUARE],
];

const svg = readFileSync("assets/icon.svg", "utf8");
const browser = await launchChromium();
for (const [path, size, css] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
