import { memo } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { STATUS_ICONS } from "@/components/task-icons";
import { Icon } from "@/components/ui/icon";
import { ShareBar } from "@/components/ui/share-bar";
import { Text } from "@/components/ui/text";
import { STATUS_LABELS } from "@/domain/labels";
import type { Status } from "@/domain/schema";
import { shareOf } from "@/domain/statistics";
import { formatCount } from "@/domain/text";
import { useViewport } from "@/hooks/use-viewport";
import { SPACE } from "@/styles/tokens";
import { useShowing } from "./showing";

export const ColumnShare = memo(function ColumnShare({ status }: { status: Status }) {
  const share = useShowing(({ columns, total }) => shareOf(columns[status].length, total));
  return <ShareBar share={share} tone={STATUS_ICONS[status].tone} thickness={4} />;
});

export function LaneHeader({ status, onLayout }: { status: Status } & Pick<ViewProps, "onLayout">) {
  const { hasLargeText } = useViewport();
  const count = useShowing(({ columns }) => columns[status].length);
  const name = (
    <Text role="heading" aria-level={2} weight="medium" numberOfLines={1} grow>
      {STATUS_LABELS[status]}
    </Text>
  );
  return (
    <View testID={`column-header-${status}`} accessible onLayout={onLayout} style={styles.header}>
      <View style={styles.heading}>
        <Icon {...STATUS_ICONS[status]} size={17} />
        {!hasLargeText && name}
        <Text tone="soft">{formatCount(count)}</Text>
      </View>
      {hasLargeText && <View style={styles.heading}>{name}</View>}
      <ColumnShare status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 14, paddingBottom: SPACE.xxs, paddingHorizontal: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
