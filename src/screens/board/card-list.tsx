import { LegendList, type LegendListRenderItemProps } from "@legendapp/list/react-native";
import { memo, useMemo } from "react";
import { useStore } from "zustand";
import type { Column } from "@/domain/board";
import type { Status, Task } from "@/domain/schema";
import { useControls } from "./controls";
import { listClearance, type StageLayout } from "./drag/geometry";
import { USUAL_ROW_SIZE } from "./drag/lane-list";
import { ListFoot, ListHead } from "./drag/list-ends";
import { SlidingRow } from "./drag/sliding-row";
import { TaskCard } from "./task-card";

/** Beyond the tallest card, so that a row which slides into view is already there. */
const DRAW_DISTANCE = 200;
const FILL = { flex: 1, minHeight: 0 };

function CardRow({ task, index }: { task: Task; index: number }) {
  const isTabStop = useStore(
    useControls().focus.store,
    ({ tabStops }) => tabStops[task.status] === index,
  );
  return (
    <SlidingRow task={task} index={index}>
      <TaskCard task={task} isTabStop={isTabStop} />
    </SlidingRow>
  );
}

function renderRow({ item, index }: LegendListRenderItemProps<Task>) {
  return <CardRow task={item} index={index} />;
}

function idOf(task: Task): string {
  return task.id;
}

export interface CardListProps {
  status: Status;
  tasks: Column;
  layout: StageLayout;
}

export const CardList = memo(function CardList({ status, tasks, layout }: CardListProps) {
  const { machine, focus } = useControls();
  const steadyProps = useMemo(
    () => ({
      estimatedListSize: { width: layout.laneWidth, height: layout.listHeight },
      contentContainerStyle: { paddingLeft: layout.cardInset, paddingRight: layout.cardInset },
      ListHeaderComponent: <ListHead status={status} />,
      ListFooterComponent: <ListFoot status={status} clearance={listClearance(layout)} />,
      onFirstVisibleItemChanged: ({ index }: { index: number }) => focus.setTabStop(status, index),
    }),
    [status, layout, focus],
  );
  return (
    <LegendList
      ref={machine.lanes[status].attach}
      data={tasks}
      keyExtractor={idOf}
      renderItem={renderRow}
      recycleItems
      estimatedItemSize={USUAL_ROW_SIZE}
      drawDistance={DRAW_DISTANCE}
      // A desktop's scroll bar would narrow the cards, and the held one would then wrap differently.
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={FILL}
      {...steadyProps}
    />
  );
});
