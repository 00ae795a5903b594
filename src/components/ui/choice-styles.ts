import { StyleSheet } from "react-native-unistyles";

/** The frame of anything that can be chosen. */
export const choiceStyles = StyleSheet.create((theme) => ({
  idle: { borderWidth: 1, borderColor: theme.colors.line, backgroundColor: theme.colors.card },
  chosen: { borderWidth: 1, borderColor: theme.colors.brand, backgroundColor: theme.colors.tint },
}));
