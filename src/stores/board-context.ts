import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Board } from "@/domain/board";
import type { BoardActions } from "./board-actions";
import type { OpenBoard } from "./launcher";

export const OpenBoardContext = createContext<OpenBoard | null>(null);

export function useOpenBoard(): OpenBoard {
  const open = use(OpenBoardContext);
  if (!open) throw new Error("The board is not open yet");
  return open;
}

/** Renders again only when the selected value changes, so return a part of the board or a primitive. */
export function useBoard<Selected>(select: (board: Board) => Selected): Selected {
  return useStore(useOpenBoard().store.state, (state) => select(state.board));
}

export function useActions(): BoardActions {
  return useOpenBoard().actions;
}
