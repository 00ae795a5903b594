import type { ViewStyle } from "react-native";

/** A browser gets this from `:active` instead, which spares it new CSS on every press. */
export const PRESSED_STYLE: ViewStyle | undefined = { opacity: 0.6 };
