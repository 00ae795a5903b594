import { StyleSheet, View } from "react-native";
import { useRestore } from "@/components/restore/use-restore";
import { EmptyState } from "@/components/ui/empty-state";
import { useActions } from "@/stores/board-context";
import { clearFilters, useShowing } from "./showing";

/** Lies over the columns, from `top` down, when they are all empty. */
export function EmptyBoard({ top }: { top: number }) {
  const isEmpty = useShowing(({ total }) => total === 0);
  const isFiltered = useShowing(({ view }) => view.isFiltered);
  const actions = useActions();
  const restore = useRestore();
  return (
    <>
      {isEmpty && (
        <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, { top }]}>
          {isFiltered ? (
            <EmptyState
              isOverlay
              message="No tasks match"
              action={{ label: "Clear filters", onPress: () => clearFilters(actions) }}
            />
          ) : (
            <EmptyState
              isOverlay
              message="No tasks yet — tap + to add your first."
              action={{ label: "Restore a backup", ...restore.trigger }}
            />
          )}
        </View>
      )}
      {restore.sheet}
    </>
  );
}
