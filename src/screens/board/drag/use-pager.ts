import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore } from "zustand/vanilla";
import { STATUSES, type Status } from "@/domain/schema";
import { DURATION, easeTo } from "@/styles/motion";
import { statusAt, type StageLayout } from "./geometry";

const LAST_PAGE = STATUSES.length - 1;
const SWIPE_SLOP = 12;
/** A swipe turns the page if it would cover this share of it after coasting for a moment. */
const SHARE_TO_TURN = 0.25;
const COAST_SECONDS = 0.15;
const OVERSHOOT_GIVE = 0.2;

export type Pager = ReturnType<typeof usePager>;

/** Which column a phone shows. `position` is the same as a number, with fractions during a swipe. */
export function usePager() {
  const position = useSharedValue(0);
  const page = useSharedValue(0);
  return useMemo(() => {
    const store = createStore<Status>(() => STATUSES[0]);
    return {
      store,
      position,
      page,
      current: store.getState,
      goTo(status: Status): void {
        if (status === store.getState()) return;
        store.setState(status);
        page.set(STATUSES.indexOf(status));
        easeTo(position, STATUSES.indexOf(status), DURATION.page);
      },
    };
  }, [position, page]);
}

/** A pan, because a paging scroll view skips columns in a browser. One swipe turns one page at most. */
export function useSwipeGesture(
  { store, position, page }: Pager,
  { width, isPaged }: StageLayout,
  isCarrying: SharedValue<boolean>,
) {
  const start = useSharedValue(0);
  return useMemo(() => {
    const report = (index: number) => store.setState(statusAt(index));
    return Gesture.Pan()
      .withTestId("swipe")
      .enabled(isPaged)
      .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
      .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
      .onStart(() => {
        start.set(position.get());
      })
      .onUpdate(({ translationX }) => {
        // Android offers a second finger to the swipe even while the first one drags.
        if (isCarrying.get()) return;
        const pulled = start.get() - translationX / width;
        const allowed = clamp(pulled, 0, LAST_PAGE);
        position.set(allowed + (pulled - allowed) * OVERSHOOT_GIVE);
      })
      .onEnd(({ translationX, velocityX }, wasReleased) => {
        if (isCarrying.get()) return;
        const reach = -(translationX + velocityX * COAST_SECONDS) / width;
        const turns = wasReleased && Math.abs(reach) > SHARE_TO_TURN && reach * translationX <= 0;
        const next = clamp(page.get() + (turns ? Math.sign(reach) : 0), 0, LAST_PAGE);
        page.set(next);
        easeTo(position, next, DURATION.page);
        scheduleOnRN(report, next);
      });
  }, [store, position, page, start, width, isPaged, isCarrying]);
}
