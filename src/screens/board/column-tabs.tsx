import { memo } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { useAnimatedStyle } from "react-native-reanimated";
import { STATUS_ICONS } from "@/components/task-icons";
import { AnimatedView } from "@/components/ui/animated-view";
import { Icon } from "@/components/ui/icon";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { STATUS_LABELS } from "@/domain/labels";
import { STATUSES, type Status } from "@/domain/schema";
import { countOf, formatCount } from "@/domain/text";
import { useViewport } from "@/hooks/use-viewport";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE } from "@/styles/tokens";
import { useControls, useDragState, usePage } from "./controls";
import { clamp, TABS_MARGIN } from "./drag/geometry";
import { heldDrag } from "./drag/state";
import { ColumnShare } from "./lane-header";
import { useShowing } from "./showing";

/** What "In Progress" and one digit take at the normal text size. */
const NAME_WIDTH = 66;
const DIGIT_WIDTH = 9.5;
const ICON_WIDTH = 16;

/** During a drag, each other tab shows that it takes a drop, and fills when it would. */
function DropOutline({ status, isOpen }: { status: Status; isOpen: boolean }) {
  const styles = useStyles();
  const look = useDragState((state) => {
    const target = heldDrag(state)?.target;
    if (target?.kind === "tab" && target.status === status) return "aimed";
    return target && !isOpen ? "ready" : null;
  });
  return look && <View testID={`tab-${look}`} style={[styles.ready, styles[look]]} />;
}

interface TabProps {
  status: Status;
  padding: number;
  hasName: boolean;
  isStacked: boolean;
}

const ColumnTab = memo(function ColumnTab({ status, padding, hasName, isStacked }: TabProps) {
  const styles = useStyles();
  const { pager } = useControls();
  const count = useShowing(({ columns }) => columns[status].length);
  const isOpen = usePage((page) => page === status);
  return (
    <Tappable
      testID={`column-header-${status}`}
      role="tab"
      aria-selected={isOpen}
      aria-label={countOf(count, `${STATUS_LABELS[status]} task`)}
      onPress={() => pager.goTo(status)}
      style={styles.tab}
    >
      <DropOutline status={status} isOpen={isOpen} />
      <View style={[styles.content, { paddingHorizontal: padding }]}>
        <View style={!isStacked && styles.count}>
          <Icon {...STATUS_ICONS[status]} size={ICON_WIDTH} />
          <Text size={isStacked ? "caption" : "lead"} weight="semibold" numberOfLines={1}>
            {isStacked ? count : formatCount(count)}
          </Text>
        </View>
        {hasName && (
          <Text
            size="caption"
            weight={isOpen ? "medium" : "regular"}
            tone={isOpen ? "ink" : "soft"}
            numberOfLines={1}
          >
            {STATUS_LABELS[status]}
          </Text>
        )}
        <ColumnShare status={status} />
      </View>
    </Tappable>
  );
});

function OpenColumnName() {
  const name = usePage((page) => STATUS_LABELS[page]);
  return (
    <Text weight="medium" style={useStyles().openName}>
      {name}
    </Text>
  );
}

interface Props {
  tabWidth: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A phone's four column headers, always in view. */
export function ColumnTabs({ tabWidth, onLayout }: Props) {
  const styles = useStyles();
  const { position } = useControls().pager;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * tabWidth }],
  }));

  const { textScale } = useViewport();
  const longestCount = useShowing(({ columns }) =>
    Math.max(...STATUSES.map((status) => formatCount(columns[status].length).length)),
  );
  const countWidth = ICON_WIDTH + SPACE.xxs + longestCount * DIGIT_WIDTH * textScale;
  const hasName = NAME_WIDTH * textScale <= tabWidth - SPACE.sm;
  const contentWidth = Math.max(countWidth, hasName ? NAME_WIDTH * textScale : 0);
  const padding = clamp(Math.floor((tabWidth - contentWidth) / 2), 1, 10);

  return (
    <View onLayout={onLayout}>
      <View role="tablist" aria-label="Columns" style={styles.tabs}>
        <AnimatedView id="open-tab" style={[styles.highlight, { width: tabWidth }, slide]} />
        {STATUSES.map((status) => (
          <ColumnTab
            key={status}
            status={status}
            padding={padding}
            hasName={hasName}
            isStacked={countWidth > tabWidth - SPACE.xxs}
          />
        ))}
      </View>
      {!hasName && <OpenColumnName />}
    </View>
  );
}

const useStyles = plainStyles((colors) => ({
  tabs: { overflow: "hidden", flexDirection: "row", paddingHorizontal: TABS_MARGIN },
  tab: { flex: 1, borderRadius: RADIUS.control },
  highlight: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: TABS_MARGIN,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
    borderTopWidth: 2,
    borderTopColor: colors.brand,
    backgroundColor: colors.lane,
  },
  content: { gap: 5, paddingTop: SPACE.sm, paddingBottom: 10 },
  count: { flexDirection: "row", alignItems: "center", gap: 5 },
  openName: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.lg, backgroundColor: colors.lane },
  ready: {
    position: "absolute",
    inset: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.edge,
  },
  aimed: { borderStyle: "solid", borderColor: colors.brand, backgroundColor: colors.tint },
}));
