import { memo } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { STATUS_LABELS } from "@/domain/labels";
import type { Status } from "@/domain/schema";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS } from "@/styles/tokens";
import { CardList } from "./card-list";
import { useDragState, usePage } from "./controls";
import type { StageLayout } from "./drag/geometry";
import { heldDrag } from "./drag/state";
import { EmptyLane } from "./empty-lane";
import { LaneHeader } from "./lane-header";
import { useLaneTasks } from "./use-lane-tasks";

/** Lights up the column that would take a drop. A phone needs that only where no gap opens. */
function DropRing({ status, isPaged }: { status: Status; isPaged: boolean }) {
  const styles = useStyles();
  const isLit = useDragState((state) => {
    const drag = heldDrag(state);
    if (drag?.target.status !== status) return false;
    return drag.target.kind === "column" ? status !== drag.from.status : !isPaged;
  });
  return isLit && <View testID="drop-ring" style={styles.ring} />;
}

interface CardsProps {
  status: Status;
  layout: StageLayout;
}

function Cards({ status, layout }: CardsProps) {
  const tasks = useLaneTasks(status, layout.isPaged);
  return (
    <>
      {tasks && <CardList status={status} tasks={tasks} layout={layout} />}
      {tasks?.length === 0 && <EmptyLane status={status} isPaged={layout.isPaged} />}
    </>
  );
}

interface Props extends CardsProps {
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

export const Lane = memo(function Lane({ status, layout, onHeaderLayout }: Props) {
  const { isPaged, laneWidth } = layout;
  const styles = useStyles();
  const isInView = usePage((page) => !isPaged || page === status);
  // Until the drop, the keyboard's focus stays in the column that a card was lifted from.
  const isAway = useDragState((state) => !isInView && heldDrag(state)?.from.status !== status);

  return (
    <View
      collapsable={false}
      aria-hidden={isAway}
      style={[!isPaged && styles.framed, { width: laneWidth }]}
    >
      {!isPaged && <LaneHeader status={status} onLayout={onHeaderLayout} />}
      <View
        testID={`column-${status}`}
        role="group"
        aria-label={STATUS_LABELS[status]}
        style={styles.list}
      >
        <Cards status={status} layout={layout} />
      </View>
      <DropRing status={status} isPaged={isPaged} />
    </View>
  );
});

const useStyles = plainStyles((colors) => ({
  framed: { overflow: "hidden", borderRadius: RADIUS.column, backgroundColor: colors.lane },
  list: { flex: 1 },
  ring: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderRadius: RADIUS.column,
    borderWidth: 2,
    borderColor: colors.brand,
  },
}));
