import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAnimatedStyle } from "react-native-reanimated";
import { AnimatedView } from "@/components/ui/animated-view";
import { countTasks } from "@/domain/board";
import { STATUSES } from "@/domain/schema";
import { useToday } from "@/hooks/use-today";
import { useBoard } from "@/stores/board-context";
import { plainStyles } from "@/styles/plain-styles";
import { AddButton } from "./add-button";
import { CardContext } from "./card-face";
import { CardMenu, type OpenMenu } from "./card-menu";
import { ColumnTabs } from "./column-tabs";
import { ControlsContext } from "./controls";
import { tameBrowserInput } from "./drag/browser-input";
import { HeldCard } from "./drag/held-card";
import type { Scene } from "./drag/machine";
import { useDragGesture } from "./drag/use-drag-gesture";
import { useSwipeGesture } from "./drag/use-pager";
import { Lane } from "./lane";
import { Revealer } from "./revealer";
import { useNewControls } from "./use-new-controls";
import { useStageLayout } from "./use-stage-layout";

/** In a column narrower than this, a card drops its priority's word. */
const NARROW_LANE = 220;

interface Props extends Omit<Scene, "layout"> {
  /** Shown over the columns when they are all empty. */
  emptyState: ReactNode;
}

/** The four columns, and everything that happens to the cards in them. */
export function Stage({ view, columns, isSorted, emptyState }: Props) {
  const styles = useStyles();
  const { layout, corner, onStageLayout, onHeaderLayout } = useStageLayout();
  const { isPaged, width, margin, laneGap } = layout;
  const total = countTasks(columns);

  const [menu, setMenu] = useState<OpenMenu | null>(null);
  const controls = useNewControls({ layout, view, columns, isSorted }, (task) => setMenu({ task }));
  const { machine, pager, pointer } = controls;

  const swipe = useSwipeGesture(pager, layout);
  const drag = useDragGesture(pointer, machine.motion);
  const gesture = useMemo(() => Gesture.Race(drag, swipe), [drag, swipe]);
  const stage = useRef<View>(null);
  useEffect(
    () => (stage.current ? tameBrowserInput(stage.current, machine) : undefined),
    [machine],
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
      <CardContext value={cardContext}>
        <GestureDetector gesture={gesture} touchAction="pan-y" enableContextMenu>
          <View
            ref={stage}
            testID="stage"
            collapsable={false}
            onLayout={onStageLayout}
            style={styles.stage}
          >
            {isPaged && (
              <ColumnTabs columns={columns} tabWidth={layout.tabWidth} onLayout={onHeaderLayout} />
            )}
            <View id="lanes" style={[styles.window, isPaged && styles.lane]}>
              <AnimatedView style={[styles.strip, spacing, paging]}>
                {STATUSES.map((status) => (
                  <Lane
                    key={status}
                    status={status}
                    tasks={columns[status]}
                    total={total}
                    layout={layout}
                    onHeaderLayout={onHeaderLayout}
                  />
                ))}
              </AnimatedView>
              {total === 0 && <View style={StyleSheet.absoluteFill}>{emptyState}</View>}
            </View>
            <HeldCard width={layout.cardWidth} />
          </View>
        </GestureDetector>
      </CardContext>
      {isPaged && <AddButton />}
      <CardMenu menu={menu} stageCorner={corner} onChange={setMenu} />
      <Revealer />
    </ControlsContext>
  );
}

const useStyles = plainStyles((colors) => ({
  stage: { flex: 1 },
  window: { flex: 1, overflow: "hidden" },
  lane: { backgroundColor: colors.lane },
  strip: { position: "absolute", top: 0, flexDirection: "row" },
}));
