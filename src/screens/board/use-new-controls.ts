import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import { byStatus } from "@/domain/board";
import type { Task } from "@/domain/schema";
import { listenToKeys } from "@/platform/keys";
import { useOpenBoard } from "@/stores/board-context";
import { createCardCommands } from "./card-commands";
import { createCardFocus } from "./card-focus";
import type { OpenMenu } from "./controls";
import type { StageLayout } from "./drag/geometry";
import { createKeySteering } from "./drag/key-steering";
import { createLaneList } from "./drag/lane-list";
import { createDragMachine } from "./drag/machine";
import { createPointerSteering } from "./drag/pointer-steering";
import { useCardMotion } from "./drag/use-card-motion";
import { usePager } from "./drag/use-pager";
import { showingOn } from "./showing";

/** Builds the stage's controls once. */
export function useNewControls(layout: StageLayout) {
  const open = useOpenBoard();
  const pager = usePager();
  const motion = useCardMotion();

  const [controls] = useState(() => {
    const commands = createCardCommands(open);
    const { move, showing, explainSort } = commands;
    const menu = createStore<OpenMenu | null>(() => null);
    const openMenu = (task: Task) => menu.setState({ task, isConfirming: false });
    const scene = { ...showingOn(open.store.current()), layout };
    const machine = createDragMachine(scene, {
      lanes: byStatus(createLaneList),
      motion,
      pager,
      move,
    });
    const focus = createCardFocus(machine, showing);
    const keys = createKeySteering(machine, { explainSort, onPutDown: focus.focusOn });
    const pointer = createPointerSteering(machine, openMenu);
    return { machine, pager, keys, pointer, focus, commands, menu, openMenu };
  });
  const { machine, keys } = controls;

  useFocusEffect(
    useCallback(() => {
      const stopListening = listenToKeys(keys.onKey);
      const appState = AppState.addEventListener("change", machine.cancel);
      return () => {
        stopListening();
        appState.remove();
        machine.cancel();
      };
    }, [machine, keys]),
  );

  return controls;
}
