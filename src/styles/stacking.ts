import type { ViewStyle } from "react-native";

/** How a pushed screen arrives. */
export const PUSH_PRESENTATION = "card";

/** The style of a screen that another one covers. A phone's navigator hides it unasked. */
export const COVERED_STYLE: ViewStyle | undefined = undefined;

/** A back swipe shows the covered screen before it has the focus again. */
export const CAN_PEEK_AT_COVERED: boolean = true;
