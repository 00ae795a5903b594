import type { ScrollViewProps } from "react-native";

/** With the keyboard up, a tap in a list reaches its row, and a scroll puts the keyboard away. */
export const LIST_UNDER_KEYBOARD: Pick<
  ScrollViewProps,
  "keyboardShouldPersistTaps" | "keyboardDismissMode"
> = {
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
};
