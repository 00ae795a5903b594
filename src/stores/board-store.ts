import { createStore } from "zustand/vanilla";
import type { Board } from "@/domain/board";
import { brokenLimit } from "@/domain/limits";
import { createSaveQueue } from "./save-queue";

export const SAVE_FAILED = "Couldn't save — try again";

interface UndoOffer {
  /** What was done, as its toast says it. */
  message: string;
  /** The task that Undo brings back, so the board can show it. */
  taskId?: string;
  revert: () => Board;
}

interface BoardState {
  board: Board;
  undo: UndoOffer | null;
  /** Why the latest change was refused or rolled back: a new object each time that happens. */
  failure: { message: string } | null;
}

export type BoardStore = ReturnType<typeof createBoardStore>;

export function createBoardStore(saved: Board, save: (board: Board) => Promise<void>) {
  const state = createStore<BoardState>(() => ({ board: saved, undo: null, failure: null }));
  const current = () => state.getState().board;
  const queue = createSaveQueue({
    saved,
    save,
    onFailure: (board) => state.setState({ board, undo: null, failure: { message: SAVE_FAILED } }),
  });

  /** Shows `next` at once and saves it. Resolves to false if it was rolled back. */
  async function commit(next: Board, undo: UndoOffer | null = null): Promise<boolean> {
    if (next === current()) return true;
    state.setState({ board: next, undo });
    return queue.push(next);
  }

  /** The same for a change that can make the board larger, which is refused past a limit. */
  async function grow(next: Board, undo: UndoOffer | null = null): Promise<boolean> {
    const refusal = brokenLimit(next);
    if (refusal) state.setState({ failure: { message: refusal } });
    return !refusal && commit(next, undo);
  }

  /** A change is saved once it is in the journal. This resolves to whether the old data is gone too. */
  const finishSaving = () => queue.push(current());

  return { state, current, commit, grow, finishSaving, settled: queue.settled };
}
