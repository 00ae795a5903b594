import { useMemo } from "react";
import { useReducedMotion, useSharedValue, type SharedValue } from "react-native-reanimated";
import { DURATION, easeTo } from "@/styles/motion";
import type { Point } from "./geometry";

export type CardMotion = ReturnType<typeof createCardMotion>;

interface Values {
  /** From where the card was lifted. */
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** While true, the gesture writes `x` and `y` on the UI thread. */
  isFollowing: SharedValue<boolean>;
  /** Each from 0 to 1. */
  raised: SharedValue<number>;
  shrunk: SharedValue<number>;
  opacity: SharedValue<number>;
}

function createCardMotion(values: Values, restAfterMs: number) {
  let destination: Point | null = null;

  function glideTo({ x, y }: Point): void {
    if (destination?.x === x && destination.y === y) return;
    destination = { x, y };
    values.isFollowing.set(false);
    easeTo(values.x, x, DURATION.settle);
    easeTo(values.y, y, DURATION.settle);
  }

  return {
    values,
    restAfterMs,
    glideTo,

    lift({ followsPointer }: { followsPointer: boolean }): void {
      destination = null;
      for (const value of [values.x, values.y, values.raised, values.shrunk]) value.set(0);
      values.opacity.set(1);
      values.isFollowing.set(followsPointer);
      easeTo(values.raised, 1, DURATION.lift);
    },

    shrink: (isSmall: boolean) => easeTo(values.shrunk, Number(isSmall), DURATION.slide),

    settle(offset: Point): void {
      glideTo(offset);
      easeTo(values.raised, 0, DURATION.settle);
    },

    fade(): void {
      values.isFollowing.set(false);
      easeTo(values.opacity, 0, DURATION.lift);
    },
  };
}

/** The position and pose of the held card. None of it passes through React. */
export function useCardMotion(): CardMotion {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const isFollowing = useSharedValue(false);
  const raised = useSharedValue(0);
  const shrunk = useSharedValue(0);
  const opacity = useSharedValue(1);
  const restAfterMs = useReducedMotion() ? 0 : DURATION.settle;
  return useMemo(
    () => createCardMotion({ x, y, isFollowing, raised, shrunk, opacity }, restAfterMs),
    [x, y, isFollowing, raised, shrunk, opacity, restAfterMs],
  );
}
