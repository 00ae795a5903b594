export const SWATCHES = {
  Red: "#CC3D3D",
  Orange: "#E8792B",
  Amber: "#F2B53A",
  Lime: "#9BC53D",
  Green: "#24804F",
  Teal: "#0F7F86",
  Sky: "#4DB5E8",
  Blue: "#2F6BDB",
  Violet: "#7C4DFF",
  Pink: "#C2357F",
  Brown: "#8A6248",
  Slate: "#64707D",
} as const;

function linearChannel(color: string, offset: number): number {
  const value = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Black or white, whichever has the higher WCAG contrast on a `#RRGGBB` ground. */
export function readableTextOn(ground: string): string {
  const luminance =
    0.2126 * linearChannel(ground, 1) +
    0.7152 * linearChannel(ground, 3) +
    0.0722 * linearChannel(ground, 5);
  const blackContrast = (luminance + 0.05) / 0.05;
  const whiteContrast = 1.05 / (luminance + 0.05);
  return blackContrast > whiteContrast ? "#000000" : "#FFFFFF";
}

/** A preset's name, or the code of any other color. */
export function colorName(color: string): string {
  return Object.entries(SWATCHES).find(([, preset]) => preset === color)?.[0] ?? color;
}
