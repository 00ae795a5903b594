import { plainStyles } from "@/styles/plain-styles";

/** The frame of anything that can be chosen. */
export const useChoiceStyles = plainStyles((colors) => ({
  idle: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  chosen: { borderWidth: 1, borderColor: colors.brand, backgroundColor: colors.tint },
}));
