import { LegendList, type LegendListRenderItemProps } from "@legendapp/list/react-native";
import { memo, use, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { EasingView } from "@/components/ui/easing-view";
import type { Column } from "@/domain/board";
import type { Status, Task } from "@/domain/schema";
import { SKIPPED_BY_TAB } from "@/platform/assistive";
import { LIST_UNDER_KEYBOARD } from "@/platform/scrolling";
import { CardContext } from "./card-face";
import { useControls, usePage } from "./controls";
import { listClearance, type StageLayout } from "./drag/geometry";
import { USUAL_ROW_SIZE } from "./drag/lane-list";
import { ListFoot, ListHead } from "./drag/list-ends";
import { useRowStyle } from "./drag/use-row-style";
import { TaskCard } from "./task-card";
import { useReachedTasks } from "./use-reached-tasks";

/** The list draws half as far again ahead, so a row that slides into view is already there. */
const DRAW_DISTANCE = 130;
const FILL = { flex: 1, minHeight: 0 };

function CardRow({ task, index }: { task: Task; index: number }) {
  const { isPaged } = use(CardContext);
  const isFirstInView = useStore(
    useControls().focus.store,
    ({ tabStops }) => tabStops[task.status] === index,
  );
  const isTabStop = usePage((page) => isFirstInView && (!isPaged || page === task.status));
  const style = useRowStyle(task, index);
  // A move gives every row below it a new index, which changes nothing that they draw.
  return useMemo(
    () => (
      <EasingView style={style}>
        <TaskCard task={task} isTabStop={isTabStop} />
      </EasingView>
    ),
    [style, task, isTabStop],
  );
}

function renderRow({ item, index }: LegendListRenderItemProps<Task>) {
  return <CardRow task={item} index={index} />;
}

function idOf(task: Task): string {
  return task.id;
}

interface Props {
  status: Status;
  tasks: Column;
  layout: StageLayout;
}

export const CardList = memo(function CardList({ status, tasks, layout }: Props) {
  const { machine, focus } = useControls();
  const wanted = useStore(focus.store, (state) =>
    state.wanted?.status === status ? state.wanted : undefined,
  );
  const wantedIndex = wanted ? tasks.indexOf(wanted) : -1;
  const { reached, onRowReached } = useReachedTasks(tasks, wantedIndex);
  useEffect(() => {
    if (wantedIndex === -1) return;
    // By the next frame the list has placed the change that put the card there.
    requestAnimationFrame(() => machine.lanes[status].showRow(wantedIndex, listClearance(layout)));
  }, [wantedIndex, machine, status, layout]);

  const steadyProps = useMemo(
    () => ({
      estimatedListSize: { width: layout.laneWidth, height: layout.listHeight },
      contentContainerStyle: { paddingLeft: layout.cardInset, paddingRight: layout.cardInset },
      ListHeaderComponent: <ListHead status={status} />,
      ListFooterComponent: <ListFoot status={status} clearance={listClearance(layout)} />,
      onFirstVisibleItemChanged: ({ index }: { index: number }) => {
        onRowReached(index);
        focus.setTabStop(status, index);
      },
    }),
    [status, layout, focus, onRowReached],
  );
  return (
    <LegendList
      ref={machine.lanes[status].attach}
      data={reached}
      keyExtractor={idOf}
      renderItem={renderRow}
      recycleItems
      estimatedItemSize={USUAL_ROW_SIZE}
      drawDistance={DRAW_DISTANCE}
      // A desktop's scroll bar would narrow the cards, and the held one would then wrap differently.
      showsVerticalScrollIndicator={false}
      {...LIST_UNDER_KEYBOARD}
      style={FILL}
      {...SKIPPED_BY_TAB}
      {...steadyProps}
    />
  );
});
