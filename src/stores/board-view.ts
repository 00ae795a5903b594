import { create } from "zustand";

/** What the board is looking at. None of it is stored. */
interface BoardView {
  /** Null while the search field is closed. */
  query: string | null;
  /** A task that the board should bring into view when it next can. */
  taskToReveal: string | null;
}

export const useBoardView = create<BoardView>(() => ({ query: null, taskToReveal: null }));

export function currentQuery(): string {
  return useBoardView.getState().query ?? "";
}

export function setQuery(query: string | null): void {
  useBoardView.setState({ query });
}

export function revealTask(taskToReveal: string | null): void {
  useBoardView.setState({ taskToReveal });
}
