import { useScheme } from "./scheme";
import { THEMES, type Palette } from "./themes";

/** The theme's colors, for props and styles that Unistyles does not track. */
export function usePalette(): Palette {
  return THEMES[useScheme()].colors;
}
