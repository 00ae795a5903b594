import { useRestore } from "@/components/restore/use-restore";
import { Screen } from "@/components/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { countTasks } from "@/domain/board";
import { useViewport } from "@/hooks/use-viewport";
import { useActions } from "@/stores/board-context";
import { SPACE } from "@/styles/tokens";
import { ADD_BUTTON_SIZE } from "./drag/geometry";
import { FilterChips } from "./header/filter-chips";
import { Progress } from "./header/progress";
import { TopBar } from "./header/top-bar";
import { clearFilters, useShowing } from "./showing";
import { Stage } from "./stage";

export function BoardScreen() {
  const { isWide, isShort } = useViewport();
  const { view, columns, isSorted, isFiltered } = useShowing();
  const actions = useActions();
  const restore = useRestore();

  const summary = (
    <>
      <Progress
        completed={columns.completed.length}
        total={countTasks(columns)}
        isFiltered={isFiltered}
        isCompact={isShort}
      />
      <FilterChips isFiltered={isFiltered} isFolded={isShort} />
    </>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      message="No tasks match"
      action={{ label: "Clear filters", onPress: () => clearFilters(actions) }}
    />
  ) : (
    <EmptyState
      message="No tasks yet — tap + to add your first."
      action={{ label: "Restore a backup", ...restore.trigger }}
    />
  );

  return (
    <Screen isTab toastClearance={isWide ? 0 : ADD_BUTTON_SIZE + SPACE.lg}>
      <TopBar folded={isShort && summary} />
      {!isShort && summary}
      <Stage view={view} columns={columns} isSorted={isSorted} emptyState={emptyState} />
      {restore.sheet}
    </Screen>
  );
}
