import { THEMES, type Palette } from "./themes";

function variableFor(tone: string): string {
  return `var(--colors-${tone.replace(/[A-Z]/g, "-$&").toLowerCase()})`;
}

const VARIABLES: Palette = {
  ...THEMES.light.colors,
  ...Object.fromEntries(Object.keys(THEMES.light.colors).map((tone) => [tone, variableFor(tone)])),
};

/** Unistyles' CSS variables, so that a change of theme renders nothing again. */
export function usePalette(): Palette {
  return VARIABLES;
}
