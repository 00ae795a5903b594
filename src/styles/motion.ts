import { useReducedMotion, withTiming, type SharedValue } from "react-native-reanimated";

export const DURATION = { lift: 120, slide: 180, settle: 200, page: 240 } as const;

/** A style that eases changes to one property of an `EasingView`, unless motion is reduced. */
export function useEasing(property: "transform" | "opacity" | "width", duration: number) {
  const transition = {
    transitionProperty: property,
    transitionDuration: `${duration}ms`,
    transitionTimingFunction: "ease-out",
  } as const;
  return useReducedMotion() ? undefined : transition;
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
