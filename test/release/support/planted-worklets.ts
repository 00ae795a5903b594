import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clamp, statusAt } from "@/screens/board/drag/geometry";

export function usePlantedFaults(report: (x: number) => void) {
  useAnimatedStyle(() => ({ opacity: clamp(2, 0, 1) }));
  return Gesture.Pan()
    .onStart(({ x }) => report(x))
    .onUpdate(({ x }) => [x].map(statusAt))
    .onEnd(({ x }) => scheduleOnRN(report, Math.round(x)));
}
