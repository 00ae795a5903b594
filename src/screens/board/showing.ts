import { useCallback, useSyncExternalStore } from "react";
import { countTasks, NO_FILTER, type Board, type Columns } from "@/domain/board";
import { STATUSES, type BoardFilter, type Sort } from "@/domain/schema";
import { createView, isFiltering } from "@/domain/view";
import type { BoardActions } from "@/stores/board-actions";
import { useOpenBoard } from "@/stores/board-context";
import { currentQuery, setQuery, useBoardView } from "@/stores/board-view";
import type { Spot } from "./drag/state";

function keepingLatest<Inputs extends unknown[], Result>(compute: (...inputs: Inputs) => Result) {
  let latest: { inputs: Inputs; result: Result } | undefined;
  return (...inputs: Inputs): Result => {
    if (!latest?.inputs.every((input, index) => input === inputs[index])) {
      latest = { inputs, result: compute(...inputs) };
    }
    return latest.result;
  };
}

const viewFor = keepingLatest((filter: BoardFilter, query: string, sort: Sort) => ({
  apply: createView({ filter, query }, sort),
  isFiltered: isFiltering({ filter, query }),
  isSorted: sort !== "manual",
}));

const showingThrough = keepingLatest((view: ReturnType<typeof viewFor>, stored: Columns) => {
  const columns = view.apply(stored);
  return { view, columns, total: countTasks(columns) };
});

export type Showing = ReturnType<typeof showingThrough>;

export function sortOf(board: Board): Sort {
  return board.settings.boardSort ?? "manual";
}

/** The cards that a board shows under its filter, its sort and the current search. */
export function showingOn(board: Board): Showing {
  const view = viewFor(board.settings.boardFilter, currentQuery().trim(), sortOf(board));
  return showingThrough(view, board.columns);
}

/** Renders again only when the selected value changes. */
export function useShowing<Selected>(select: (showing: Showing) => Selected): Selected {
  const { state, current } = useOpenBoard().store;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [state.subscribe(onChange), useBoardView.subscribe(onChange)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [state],
  );
  return useSyncExternalStore(subscribe, () => select(showingOn(current())));
}

export function spotOf(columns: Columns, id: string): Spot | undefined {
  for (const status of STATUSES) {
    const index = columns[status].findIndex((task) => task.id === id);
    if (index !== -1) return { status, index };
  }
  return undefined;
}

export function clearFilters(actions: BoardActions): void {
  setQuery(null);
  void actions.changeSettings({ boardFilter: NO_FILTER });
}
