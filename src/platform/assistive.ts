import { AccessibilityInfo, type View, type ViewProps } from "react-native";

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** A phone's screen reader does not read an alert merely because it appeared. */
export function announceAlert(message: string): void {
  announce(message);
}

export function isScreenReaderOn(): Promise<boolean> {
  return AccessibilityInfo.isScreenReaderEnabled();
}

export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}

/** Lets a view take focus from arrow keys or an opening sheet, but not from Tab. */
export const SKIPPED_BY_TAB: Pick<ViewProps, "tabIndex"> = {};

/** Returns a function that puts focus, if it gets lost, back where it is now. A phone does that by itself. */
export function rememberFocus(): () => void {
  return () => {};
}
