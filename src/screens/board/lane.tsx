import { memo, useDeferredValue } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { STATUS_ICONS } from "@/components/task-icons";
import { Icon } from "@/components/ui/icon";
import { ShareBar } from "@/components/ui/share-bar";
import { Text } from "@/components/ui/text";
import { STATUS_LABELS } from "@/domain/labels";
import type { Status } from "@/domain/schema";
import { shareOf } from "@/domain/statistics";
import { formatCount } from "@/domain/text";
import { useViewport } from "@/hooks/use-viewport";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE } from "@/styles/tokens";
import { CardList, type CardListProps } from "./card-list";
import { useDragState, usePage } from "./controls";
import { heldDrag } from "./drag/state";

interface LaneProps extends CardListProps {
  /** The number of cards in all four columns. */
  total: number;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

function LaneHeader({ status, tasks, total, onHeaderLayout }: LaneProps) {
  const styles = useStyles();
  const name = (
    <Text role="heading" aria-level={2} weight="medium" numberOfLines={1} grow>
      {STATUS_LABELS[status]}
    </Text>
  );
  const { hasLargeText } = useViewport();
  return (
    <View
      testID={`column-header-${status}`}
      accessible
      onLayout={onHeaderLayout}
      style={styles.header}
    >
      <View style={styles.heading}>
        <Icon {...STATUS_ICONS[status]} size={17} />
        {!hasLargeText && name}
        <Text tone="soft">{formatCount(tasks.length)}</Text>
      </View>
      {hasLargeText && <View style={styles.heading}>{name}</View>}
      <ShareBar
        share={shareOf(tasks.length, total)}
        tone={STATUS_ICONS[status].tone}
        thickness={4}
      />
    </View>
  );
}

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

function EmptyHint({ status }: { status: Status }) {
  const styles = useStyles();
  const hasGap = useDragState(({ drag }) => drag?.gap.status === status);
  return (
    !hasGap && (
      <Text tone="soft" align="center" style={styles.hint}>
        Nothing in {STATUS_LABELS[status]}
      </Text>
    )
  );
}

export const Lane = memo(function Lane(props: LaneProps) {
  const { status, tasks, total, layout } = props;
  const { isPaged, laneWidth } = layout;
  const styles = useStyles();
  const isInView = usePage((page) => !isPaged || page === status);
  // The keyboard's focus stays in the column that a card was lifted from.
  const isAway = useDragState(({ drag }) => !isInView && drag?.from.status !== status);
  // A phone's first paint does not wait for the three columns that are out of view.
  const hasList = useDeferredValue(true, isInView);

  return (
    <View
      inert={isAway}
      aria-hidden={isAway}
      style={[!isPaged && styles.framed, { width: laneWidth }]}
    >
      {!isPaged && <LaneHeader {...props} />}
      <View
        testID={`column-${status}`}
        role="group"
        aria-label={STATUS_LABELS[status]}
        style={styles.list}
      >
        {hasList && <CardList status={status} tasks={tasks} layout={layout} />}
        {tasks.length === 0 && total > 0 && <EmptyHint status={status} />}
      </View>
      <DropRing status={status} isPaged={isPaged} />
    </View>
  );
});

const useStyles = plainStyles((colors) => ({
  framed: { overflow: "hidden", borderRadius: RADIUS.column, backgroundColor: colors.lane },
  header: { gap: 10, paddingTop: 14, paddingHorizontal: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  list: { flex: 1 },
  hint: { position: "absolute", top: 40, left: SPACE.md, right: SPACE.md, pointerEvents: "none" },
  ring: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderRadius: RADIUS.column,
    borderWidth: 2,
    borderColor: colors.brand,
  },
}));
