import { memo } from "react";
import { View } from "react-native";
import { clamp, useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { useShallow } from "zustand/react/shallow";
import { AnimatedView } from "@/components/ui/animated-view";
import { CardFace, useCardStyles } from "@/screens/board/card-face";
import { useControls, useDragState } from "@/screens/board/controls";
import { plainStyles } from "@/styles/plain-styles";
import { LIFTED_SHADOW } from "@/styles/themes";
import { RADIUS } from "@/styles/tokens";
import type { Drag } from "./state";

const LIFT_GROWTH = 0.03;
const TILT_DEGREES = -1;
const SHRUNK_SCALE = 0.5;
/** A shrunk card hangs this far under the finger, clear of the tab that it is over. */
const SHRUNK_DROP = 40;

const PARKED = { origin: { x: 0, y: -10_000 }, grip: { x: 0, y: 0 }, isLifted: false };

type Props = Pick<Drag, "task" | "origin" | "grip"> & { isLifted: boolean; width: number };

function FloatingCard({ task, origin, grip, isLifted, width }: Props) {
  const styles = useStyles();
  const { x, y, raised, shrunk, opacity } = useControls().machine.motion.values;
  const tilt = useReducedMotion() ? 0 : TILT_DEGREES;
  // How far a shrunk card can travel and stay whole on the screen.
  const leftmost = -grip.x * (1 - SHRUNK_SCALE);
  const rightmost = (width - grip.x) * (1 - SHRUNK_SCALE);

  const travel = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: x.get() + shrunk.get() * (clamp(x.get(), leftmost, rightmost) - x.get()) },
      { translateY: y.get() + shrunk.get() * (SHRUNK_DROP + grip.y * SHRUNK_SCALE) },
    ],
  }));
  // On a view of its own: a browser moves a straight layer far more cheaply than a tilted one.
  const pose = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + raised.get() * LIFT_GROWTH - shrunk.get() * (1 - SHRUNK_SCALE) },
      { rotate: `${raised.get() * tilt}deg` },
    ],
  }));
  const shadow = useAnimatedStyle(() => ({ opacity: raised.get() }));

  const place = { left: origin.x, top: origin.y, width };
  return (
    <AnimatedView id="held-card" aria-hidden style={[styles.floating, place, travel]}>
      <AnimatedView
        testID={isLifted ? "held-card" : undefined}
        style={[{ transformOrigin: [grip.x, grip.y, 0] }, pose]}
      >
        <View style={useCardStyles().card}>
          <CardFace task={task} />
        </View>
        <AnimatedView style={[styles.shadow, shadow]} />
      </AnimatedView>
    </AnimatedView>
  );
}

export const HeldCard = memo(function HeldCard({ width }: { width: number }) {
  const held = useDragState(
    useShallow(({ drag, primed }) =>
      drag
        ? { task: drag.task, origin: drag.origin, grip: drag.grip, isLifted: true }
        : primed && { task: primed, ...PARKED },
    ),
  );
  return held && <FloatingCard {...held} width={width} />;
});

const useStyles = plainStyles((colors) => ({
  floating: { position: "absolute", pointerEvents: "none" },
  shadow: {
    position: "absolute",
    inset: 0,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.liftedRim,
    backgroundColor: colors.liftedWash,
    boxShadow: LIFTED_SHADOW,
  },
}));
