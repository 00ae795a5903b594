import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP = { ms: 250, distance: 24 };

/** A browser adds the last two, and counts a mouse's clicks by itself. */
type Tap = GestureResponderEvent["nativeEvent"] & { pointerType?: string; detail?: number };

let last: { control: unknown; time: number; pageX: number; pageY: number } | undefined;

/** Call it for every press. Returns whether it ends a double tap that began on another control. */
export function noteTap({ nativeEvent, currentTarget, timeStamp }: GestureResponderEvent): boolean {
  const { pageX, pageY, pointerType = "touch", detail }: Tap = nativeEvent;
  const before = last;
  last = { control: currentTarget, time: timeStamp, pageX, pageY };
  if (!before || before.control === currentTarget) return false;
  if (pointerType !== "touch") return detail === 2;
  const distance = Math.hypot(pageX - before.pageX, pageY - before.pageY);
  return timeStamp - before.time < DOUBLE_TAP.ms && distance < DOUBLE_TAP.distance;
}
