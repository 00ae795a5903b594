import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

/** A device without a motor rejects, and the drag goes on without the feel. */
function ignore(): void {}

export const haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  tick: () => void selectionAsync().catch(ignore),
};
