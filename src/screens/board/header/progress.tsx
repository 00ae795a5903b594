import { StyleSheet, View } from "react-native";
import { ShareBar } from "@/components/ui/share-bar";
import { Text } from "@/components/ui/text";
import { percentOf, shareOf } from "@/domain/statistics";
import { countOf, formatCount } from "@/domain/text";
import { useShowing } from "@/screens/board/showing";
import { SPACE } from "@/styles/tokens";

/** On a short screen it is folded into the top bar. */
export function Progress({ isFolded }: { isFolded: boolean }) {
  const completed = useShowing(({ columns }) => columns.completed.length);
  const total = useShowing((showing) => showing.total);
  const isFiltered = useShowing(({ view }) => view.isFiltered);
  const size = isFolded ? "caption" : "body";
  return (
    <View testID="board-progress" accessible style={isFolded ? styles.folded : styles.full}>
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
        {total > 0 && !isFolded && (
          <Text size="caption" tone="soft">
            {formatCount(completed)} of {countOf(total, "task")}
          </Text>
        )}
      </View>
      <ShareBar share={shareOf(completed, total)} thickness={isFolded ? 4 : 6} />
    </View>
  );
}

const styles = StyleSheet.create({
  full: { gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  folded: { gap: SPACE.xxs, maxWidth: "30%" },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});
