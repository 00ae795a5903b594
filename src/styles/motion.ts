import { StyleSheet } from "react-native";
import { useReducedMotion, withTiming, type SharedValue } from "react-native-reanimated";

export const DURATION = { lift: 120, slide: 180, settle: 200, page: 240 } as const;

function transitionOf(property: "transform" | "opacity", duration: number): object {
  return {
    transitionProperty: property,
    transitionDuration: `${duration}ms`,
    transitionTimingFunction: "ease-out",
  };
}

const easings = StyleSheet.create({
  slide: transitionOf("transform", DURATION.slide),
  settle: transitionOf("transform", DURATION.settle),
  fade: transitionOf("opacity", DURATION.lift),
});

/** A style that eases an `EasingView`'s changes, unless motion is reduced. */
export function useEasing(kind: keyof typeof easings) {
  return useReducedMotion() ? undefined : easings[kind];
}

/** A browser's first frame can be stamped before the start, which would jerk the motion backwards. */
export function easeOut(progress: number): number {
  "worklet";
  return 1 - (1 - Math.max(0, progress)) ** 3;
}

/** Jumps straight there when the system asks for reduced motion. */
export function easeTo(value: SharedValue<number>, to: number, duration: number): void {
  "worklet";
  value.set(withTiming(to, { duration, easing: easeOut }));
}
