import { memo, useEffect, useLayoutEffect, useMemo, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAnimatedStyle } from "react-native-reanimated";
import { AnimatedView } from "@/components/ui/animated-view";
import { STATUSES } from "@/domain/schema";
import { useToday } from "@/hooks/use-today";
import { useBoard } from "@/stores/board-context";
import { plainStyles } from "@/styles/plain-styles";
import { AddButton } from "./add-button";
import { CardContext } from "./card-face";
import { CardMenu } from "./card-menu";
import { ColumnTabs } from "./column-tabs";
import { ControlsContext, useControls } from "./controls";
import { tameBrowserInput } from "./drag/browser-input";
import type { StageLayout } from "./drag/geometry";
import { HeldCard } from "./drag/held-card";
import { useDragGesture } from "./drag/use-drag-gesture";
import { useSwipeGesture } from "./drag/use-pager";
import { EmptyBoard } from "./empty-board";
import { Lane } from "./lane";
import { Revealer } from "./revealer";
import { useShowing } from "./showing";
import { useNewControls } from "./use-new-controls";
import { useStageLayout } from "./use-stage-layout";

/** In a column narrower than this, a card drops its priority's word. */
const NARROW_LANE = 220;

/** Tells the drag what is on screen, without the whole stage rendering again for each change. */
function SceneKeeper({ layout }: { layout: StageLayout }) {
  const { machine } = useControls();
  const showing = useShowing((all) => all);
  useLayoutEffect(() => machine.setScene({ ...showing, layout }), [machine, showing, layout]);
  return null;
}

/** The four columns, and everything that happens to the cards in them. */
export const Stage = memo(function Stage() {
  const styles = useStyles();
  const { layout, top, corner, onStageLayout, onHeaderLayout } = useStageLayout();
  const { isPaged, width, margin, laneGap } = layout;

  const controls = useNewControls(layout);
  const { machine, pager, pointer } = controls;

  const swipe = useSwipeGesture(pager, layout, machine.motion.values.isFollowing);
  const drag = useDragGesture(pointer, machine.motion, layout.headerHeight);
  const gesture = useMemo(() => Gesture.Race(drag, swipe), [drag, swipe]);
  const stage = useRef<View>(null);
  useEffect(
    () => (stage.current ? tameBrowserInput(stage.current, machine, pointer) : undefined),
    [machine, pointer],
  );

  const types = useBoard((board) => board.types);
  const today = useToday();
  const isNarrow = layout.laneWidth < NARROW_LANE;
  const cardContext = useMemo(
    () => ({ types, today, isPaged, isNarrow }),
    [types, today, isPaged, isNarrow],
  );

  const { position } = pager;
  const pageWidth = isPaged ? width : 0;
  const paging = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));
  const stripWidth = STATUSES.length * (layout.laneWidth + laneGap);
  const spacing = { left: margin, bottom: laneGap, width: stripWidth, gap: laneGap };

  return (
    <ControlsContext value={controls}>
      <SceneKeeper layout={layout} />
      <CardContext value={cardContext}>
        <GestureDetector gesture={gesture} touchAction="pan-y" enableContextMenu>
          <View
            ref={stage}
            testID="stage"
            collapsable={false}
            onLayout={onStageLayout}
            style={styles.stage}
          >
            {isPaged && <ColumnTabs tabWidth={layout.tabWidth} onLayout={onHeaderLayout} />}
            <View id="lanes" style={[styles.window, isPaged && styles.lane]}>
              <AnimatedView style={[styles.strip, spacing, paging]}>
                {STATUSES.map((status) => (
                  <Lane
                    key={status}
                    status={status}
                    layout={layout}
                    onHeaderLayout={onHeaderLayout}
                  />
                ))}
              </AnimatedView>
            </View>
            <HeldCard width={layout.cardWidth} />
          </View>
        </GestureDetector>
      </CardContext>
      <EmptyBoard top={top + layout.headerHeight} />
      {isPaged && <AddButton />}
      <CardMenu stageCorner={corner} />
      <Revealer />
    </ControlsContext>
  );
});

const useStyles = plainStyles((colors) => ({
  stage: { flex: 1 },
  window: { flex: 1, overflow: "hidden" },
  lane: { backgroundColor: colors.lane },
  strip: { position: "absolute", top: 0, flexDirection: "row" },
}));
