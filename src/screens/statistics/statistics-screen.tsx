import { router, useIsFocused } from "expo-router";
import { memo, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen, ScreenBody, TitleBar } from "@/components/screen";
import { PRIORITY_ICONS, STATUS_ICONS } from "@/components/task-icons";
import { ColorDot } from "@/components/ui/color-dot";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon, type IconLook } from "@/components/ui/icon";
import { FIRST_LAUNCH_BOARD, type Board } from "@/domain/board";
import { PRIORITY_LABELS, STATUS_LABELS } from "@/domain/labels";
import { PRIORITIES_HIGHEST_FIRST, STATUSES } from "@/domain/schema";
import { percentOf, shareOf, statisticsOf } from "@/domain/statistics";
import { countOf, formatCount } from "@/domain/text";
import { useBoard } from "@/stores/board-context";
import { SPACE } from "@/styles/tokens";
import { Breakdown, type Bar } from "./breakdown";
import { Figure } from "./figure";

function iconBar(label: string, count: number, icon: Required<IconLook>): Bar {
  return { label, count, mark: <Icon {...icon} size={16} />, paint: { tone: icon.tone } };
}

const Report = memo(function Report({ columns, types }: Pick<Board, "columns" | "types">) {
  const { total, points, inStatus, withPriority, ofType } = statisticsOf(columns);
  if (total === 0) {
    const add = { label: "Add task", onPress: () => router.navigate("/editor") };
    return <EmptyState message="No tasks to count yet." action={add} />;
  }

  const statuses = STATUSES.map((status) =>
    iconBar(STATUS_LABELS[status], inStatus[status], STATUS_ICONS[status]),
  );
  const priorities = PRIORITIES_HIGHEST_FIRST.map((priority) =>
    iconBar(PRIORITY_LABELS[priority], withPriority(priority), PRIORITY_ICONS[priority]),
  );
  const typeBars = types.map(({ id, name, color }) => ({
    label: name,
    count: ofType(id),
    mark: <ColorDot color={color} size={10} />,
    paint: { color },
  }));

  return (
    <ScreenBody>
      <View style={styles.figures}>
        <Figure
          label="Tasks completed"
          value={`${percentOf(inStatus.completed, total)}%`}
          share={shareOf(inStatus.completed, total)}
          caption={`${formatCount(inStatus.completed)} of ${countOf(total, "task")}`}
        />
        <Figure
          label="Complexity points"
          value={formatCount(points.completed)}
          suffix={`of\u00A0${formatCount(points.total)}`}
          share={shareOf(points.completed, points.total)}
          caption={`${formatCount(points.completed)} completed · ${formatCount(points.open)} open`}
        />
      </View>
      <View style={styles.columns}>
        <View style={styles.column}>
          <Breakdown title="By status" bars={statuses} total={total} />
          <Breakdown title="By priority" bars={priorities} total={total} />
        </View>
        <View style={styles.column}>
          <Breakdown title="By type" bars={typeBars} total={total} />
        </View>
      </View>
    </ScreenBody>
  );
});

/** The tab stays mounted behind the board, where counting again would slow every drop. */
function useBoardAsLastSeen(): Board {
  const isFocused = useIsFocused();
  const [lastSeen, setLastSeen] = useState(FIRST_LAUNCH_BOARD);
  const board = useBoard((current) => (isFocused ? current : lastSeen));
  if (board !== lastSeen) setLastSeen(board);
  return board;
}

export function StatisticsScreen() {
  const { columns, types } = useBoardAsLastSeen();
  return (
    <Screen isTab>
      <TitleBar title="Statistics" />
      <Report columns={columns} types={types} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: { narrow: SPACE.sm, wide: SPACE.lg } },
  columns: { flexDirection: { narrow: "column", wide: "row" }, gap: SPACE.lg },
  column: { flex: { wide: 1 }, gap: SPACE.lg },
});
