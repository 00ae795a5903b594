import { useMemo } from "react";
import { shallow } from "zustand/vanilla/shallow";
import { NO_FILTER, type Board, type Columns } from "@/domain/board";
import { STATUSES, type BoardFilter, type Sort } from "@/domain/schema";
import { createView, isFiltering } from "@/domain/view";
import type { BoardActions } from "@/stores/board-actions";
import { useBoard } from "@/stores/board-context";
import { currentQuery, setQuery, useBoardView } from "@/stores/board-view";
import type { Spot } from "./drag/state";

let latest: { choices: unknown[]; view: (columns: Columns) => Columns } | undefined;

/** One view serves the screen and the commands, so a move filters and sorts each column once. */
function viewFor(filter: BoardFilter, query: string, sort: Sort) {
  const choices = [filter, query, sort];
  if (!latest || !shallow(latest.choices, choices)) {
    latest = { choices, view: createView({ filter, query }, sort) };
  }
  return latest.view;
}

export function sortOf(board: Board): Sort {
  return board.settings.boardSort ?? "manual";
}

/** The cards that a board shows under its filter, its sort and the current search. */
export function showingOn(board: Board): Columns {
  return viewFor(board.settings.boardFilter, currentQuery(), sortOf(board))(board.columns);
}

export function useShowing() {
  const stored = useBoard((board) => board.columns);
  const filter = useBoard((board) => board.settings.boardFilter);
  const sort = useBoard(sortOf);
  const query = useBoardView((state) => state.query ?? "");
  const view = viewFor(filter, query, sort);
  const columns = useMemo(() => view(stored), [view, stored]);
  return { view, columns, isSorted: sort !== "manual", isFiltered: isFiltering({ filter, query }) };
}

export function spotOf(columns: Columns, id: string): Spot | undefined {
  return STATUSES.map((status) => ({
    status,
    index: columns[status].findIndex((task) => task.id === id),
  })).find(({ index }) => index !== -1);
}

export function clearFilters(actions: BoardActions): void {
  setQuery(null);
  void actions.changeSettings({ boardFilter: NO_FILTER });
}
