import { StyleSheet } from "react-native";
import { remembering } from "@/domain/remembering";
import { usePalette } from "./palette";
import type { Palette } from "./themes";

/**
 * Themed styles that bypass Unistyles' tracking, as a hook. Animated views need them, since both
 * libraries would write to one native node. So do cards and controls, which render by the dozen.
 */
export function plainStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheetFor = remembering((colors: Palette) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
