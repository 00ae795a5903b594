import { createContext, use } from "react";
import { useStore, type StoreApi } from "zustand";
import type { Status, Task } from "@/domain/schema";
import type { CardCommands } from "./card-commands";
import type { CardFocus } from "./card-focus";
import type { KeySteering } from "./drag/key-steering";
import type { DragMachine } from "./drag/machine";
import type { DragState } from "./drag/state";
import type { Pager } from "./drag/use-pager";

export interface OpenMenu {
  task: Task;
  isConfirming: boolean;
}

/** Everything that acts on cards. It never changes, so reading it renders nothing again. */
export interface Controls {
  machine: DragMachine;
  pager: Pager;
  keys: KeySteering;
  focus: CardFocus;
  commands: CardCommands;
  menu: StoreApi<OpenMenu | null>;
  openMenu: (task: Task) => void;
}

export const ControlsContext = createContext<Controls | null>(null);

export function useControls(): Controls {
  const controls = use(ControlsContext);
  if (!controls) throw new Error("A card was rendered outside the stage");
  return controls;
}

export function useDragState<Selected>(select: (state: DragState) => Selected): Selected {
  return useStore(useControls().machine.store, select);
}

export function usePage<Selected>(select: (page: Status) => Selected): Selected {
  return useStore(useControls().pager.store, select);
}
