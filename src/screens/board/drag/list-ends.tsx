import { View } from "react-native";
import { EasingView } from "@/components/ui/easing-view";
import type { Status } from "@/domain/schema";
import { useDragState } from "@/screens/board/controls";
import { useEasing } from "@/styles/motion";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS } from "@/styles/tokens";
import { LIST_LEAD, ROW_GAP } from "./geometry";

/** Draws the gap from the list's header, so that it scrolls with the rows and lies beneath them. */
export function ListHead({ status }: { status: Status }) {
  const styles = useStyles();
  const drag = useDragState((state) =>
    state.drag?.gap.status === status && state.drag.phase !== "fading" ? state.drag : null,
  );
  const easing = useEasing("slide");
  return (
    <View collapsable={false} style={styles.head}>
      {drag && (
        <EasingView
          testID="drop-gap"
          style={[
            styles.gap,
            easing,
            { height: drag.size - ROW_GAP, transform: [{ translateY: drag.gap.top }] },
          ]}
        />
      )}
    </View>
  );
}

export function ListFoot({ status, clearance }: { status: Status; clearance: number }) {
  const spare = useDragState((state) => state.spare[status]);
  return <View style={{ height: clearance + spare }} />;
}

const useStyles = plainStyles((colors) => ({
  head: { height: LIST_LEAD },
  gap: {
    position: "absolute",
    top: ROW_GAP,
    left: 0,
    right: 0,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.brand,
    backgroundColor: colors.tint,
  },
}));
