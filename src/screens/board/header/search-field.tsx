import { useEffect, useState } from "react";
import { Input } from "@/components/ui/text-field";
import { allTasks } from "@/domain/board";
import { searchableText } from "@/domain/search";
import { rememberFocus } from "@/platform/assistive";
import { useOpenBoard } from "@/stores/board-context";
import { setQuery, useBoardView } from "@/stores/board-view";

const TASKS_PER_SLICE = 500;

/** Folds every task's text between frames, so that the first letter typed finds it ready. */
function usePreparedSearch(): void {
  const { store } = useOpenBoard();
  useEffect(() => {
    const waiting = allTasks(store.current().columns);
    let timer = setTimeout(function prepareSlice() {
      waiting.splice(-TASKS_PER_SLICE).forEach(searchableText);
      if (waiting.length > 0) timer = setTimeout(prepareSlice);
    });
    return () => clearTimeout(timer);
  }, [store]);
}

export function SearchField() {
  usePreparedSearch();
  const [restoreFocus] = useState(rememberFocus);
  useEffect(() => restoreFocus, [restoreFocus]);
  return (
    <Input
      label="Search tasks"
      placeholder="Search tasks"
      value={useBoardView((view) => view.query ?? "")}
      onChangeText={setQuery}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === "Escape" && setQuery(null)}
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      style={{ flex: 1 }}
    />
  );
}
