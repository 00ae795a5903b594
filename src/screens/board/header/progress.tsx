import { StyleSheet, View } from "react-native";
import { ShareBar } from "@/components/ui/share-bar";
import { Text } from "@/components/ui/text";
import { percentOf, shareOf } from "@/domain/statistics";
import { countOf, formatCount } from "@/domain/text";
import { SPACE } from "@/styles/tokens";

interface Props {
  completed: number;
  total: number;
  isFiltered: boolean;
  /** Folded into the top bar. */
  isCompact: boolean;
}

export function Progress({ completed, total, isFiltered, isCompact }: Props) {
  const size = isCompact ? "caption" : "body";
  return (
    <View testID="board-progress" accessible style={isCompact ? styles.compact : styles.full}>
      <View style={styles.line}>
        <Text size={size}>
          <Text size={size} weight="semibold">
            {percentOf(completed, total)}%
          </Text>{" "}
          completed
          {isFiltered && (
            <Text size={size} tone="soft">
              {" "}
              · filtered
            </Text>
          )}
        </Text>
        {total > 0 && !isCompact && (
          <Text size="caption" tone="soft">
            {formatCount(completed)} of {countOf(total, "task")}
          </Text>
        )}
      </View>
      <ShareBar share={shareOf(completed, total)} thickness={isCompact ? 4 : 6} />
    </View>
  );
}

const styles = StyleSheet.create({
  full: { gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  compact: { gap: SPACE.xxs, maxWidth: "30%" },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});
