import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { STATUS_LABELS } from "@/domain/labels";
import { STATUSES, type Status } from "@/domain/schema";
import { SPACE } from "@/styles/tokens";
import { useControls, useDragState, usePage } from "./controls";
import { useShowing } from "./showing";

/** For a column that is empty while another is not. A phone also gets a way to the matches. */
export function EmptyLane({ status, isPaged }: { status: Status; isPaged: boolean }) {
  const { pager } = useControls();
  const isOnlyOneInView = usePage((page) => isPaged && page === status);
  const hasGap = useDragState(({ drag }) => drag?.gap.status === status);
  const isFiltered = useShowing(({ view }) => view.isFiltered);
  const firstFilled = useShowing(({ columns }) =>
    STATUSES.find((other) => columns[other].length > 0),
  );
  if (hasGap || !firstFilled) return null;
  return (
    <View pointerEvents="box-none" style={styles.hint}>
      <Text tone="soft" align="center">
        {isFiltered ? "No matches here" : "Nothing here"}
      </Text>
      {isFiltered && isOnlyOneInView && (
        <Button
          kind="link"
          label={`See ${STATUS_LABELS[firstFilled]}`}
          onPress={() => pager.goTo(firstFilled)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: "absolute", top: 40, left: SPACE.md, right: SPACE.md, alignItems: "center" },
});
