import { useFocusEffect } from "expo-router";
import { useCallback, useLayoutEffect, useState } from "react";
import { AppState } from "react-native";
import { byStatus } from "@/domain/board";
import type { Task } from "@/domain/schema";
import { listenToKeys } from "@/platform/keys";
import { useOpenBoard } from "@/stores/board-context";
import { createCardCommands } from "./card-commands";
import { createCardFocus } from "./card-focus";
import { createKeySteering } from "./drag/key-steering";
import { createLaneList } from "./drag/lane-list";
import { createDragMachine, type Scene } from "./drag/machine";
import { createPointerSteering } from "./drag/pointer-steering";
import { useCardMotion } from "./drag/use-card-motion";
import { usePager } from "./drag/use-pager";

/** Builds the stage's controls once, and keeps them told of what is on screen. */
export function useNewControls(scene: Scene, openMenu: (task: Task) => void) {
  const open = useOpenBoard();
  const pager = usePager();
  const motion = useCardMotion();

  const [controls] = useState(() => {
    const commands = createCardCommands(open);
    const { move, showing, explainSort } = commands;
    const machine = createDragMachine(scene, {
      lanes: byStatus(createLaneList),
      motion,
      pager,
      move,
    });
    const focus = createCardFocus(machine, showing);
    const keys = createKeySteering(machine, { explainSort, onPutDown: focus.focusOn });
    const pointer = createPointerSteering(machine, openMenu);
    return { machine, pager, keys, pointer, focus, commands, openMenu };
  });
  const { machine, keys } = controls;

  useLayoutEffect(() => machine.setScene(scene), [machine, scene]);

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
