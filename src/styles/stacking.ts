import type { ViewStyle } from "react-native";

/** How a pushed screen arrives. */
export const PUSH_PRESENTATION = "card";

/** The style of a screen that another one covers. A phone's navigator hides it unasked. */
export const COVERED_STYLE: ViewStyle | undefined = undefined;
