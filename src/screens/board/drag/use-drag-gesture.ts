import { useMemo } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "./geometry";
import type { PointerSteering } from "./pointer-steering";
import type { CardMotion } from "./use-card-motion";

const HOLD_MS = 300;
/** A hold fails sooner than this. By default the two are equal, and a scroll can win the tie. */
const BEYOND_ANY_HOLD = 30;
const MOUSE_SLOP = 6;
const MOUSE = PointerType.MOUSE;

/**
 * The gesture belongs to the stage, not to a card, so it outlives the card's row. The card follows
 * the pointer on the UI thread, and only the question of where it would land goes to JavaScript.
 */
export function useDragGesture(
  steering: PointerSteering,
  { values }: CardMotion,
  headerHeight: number,
) {
  const start = useSharedValue<Point>({ x: 0, y: 0 });
  const isMouse = useSharedValue(false);
  const firstFinger = useSharedValue<number | undefined>(undefined);

  return useMemo(() => {
    const { noteTouch, press, move, release } = steering;
    const follow = ({ x, y }: Point) => {
      "worklet";
      if (values.isFollowing.get()) {
        values.x.set(x - start.get().x);
        values.y.set(y - start.get().y);
      }
      scheduleOnRN(move, { x, y });
    };

    const finger = Gesture.Pan()
      .withTestId("hold")
      .activateAfterLongPress(HOLD_MS)
      .minDistance(BEYOND_ANY_HOLD)
      // A slow press on a column's tab stays a press.
      .hitSlop({ top: -headerHeight })
      .onBegin(({ x, y }) => scheduleOnRN(noteTouch, { x, y }))
      .onFinalize(() => scheduleOnRN(noteTouch, null))
      .onStart(({ x, y }) => {
        if (isMouse.get()) return;
        start.set({ x, y });
        scheduleOnRN(press, { x, y }, false);
      })
      .onUpdate((event) => {
        if (!isMouse.get() && event.numberOfPointers === 1) follow(event);
      })
      .onEnd((_, wasReleased) => {
        if (!isMouse.get()) scheduleOnRN(release, !wasReleased);
      })
      // A pan reports the middle of all fingers, so with two down, follow the first by its id.
      .onTouchesDown(({ changedTouches, numberOfTouches }) => {
        if (numberOfTouches === changedTouches.length) firstFinger.set(changedTouches[0]?.id);
      })
      .onTouchesMove(({ allTouches }) => {
        const first = allTouches.find((touch) => touch.id === firstFinger.get());
        if (first && allTouches.length > 1) follow(first);
      })
      .onTouchesUp(({ changedTouches }, gesture) => {
        if (changedTouches.some((touch) => touch.id === firstFinger.get()))
          scheduleOnRN(release, false);
        // Android does not end a pan when a mouse's button comes up.
        if (isMouse.get()) gesture.fail();
      });

    const mouse = Gesture.Pan()
      .manualActivation(true)
      .onBegin(({ x, y, pointerType }) => {
        isMouse.set(pointerType === MOUSE);
        if (pointerType === MOUSE) start.set({ x, y });
      })
      .onTouchesMove(({ allTouches: [touch] }, gesture) => {
        if (!touch || !isMouse.get()) return;
        if (Math.hypot(touch.x - start.get().x, touch.y - start.get().y) >= MOUSE_SLOP)
          gesture.activate();
      })
      .onStart(({ x, y }) => {
        scheduleOnRN(press, start.get(), true);
        follow({ x, y });
      })
      .onUpdate(follow)
      .onTouchesUp((_, gesture) => gesture.end())
      .onEnd((_, wasReleased) => {
        scheduleOnRN(release, !wasReleased);
      });

    return Gesture.Simultaneous(finger, mouse);
  }, [steering, headerHeight, values, start, isMouse, firstFinger]);
}
