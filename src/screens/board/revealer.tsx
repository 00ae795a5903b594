import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { findTask } from "@/domain/board";
import { useOpenBoard } from "@/stores/board-context";
import { revealTask, useBoardView } from "@/stores/board-view";
import { showNotice } from "@/stores/toasts";
import { useControls } from "./controls";
import { clearFilters } from "./showing";

/** Shows the card that was just saved or brought back, or says why it cannot. */
export function Revealer() {
  const { store, actions } = useOpenBoard();
  const { focus } = useControls();
  const id = useBoardView((view) => view.taskToReveal);
  const isOnScreen = useIsFocused();

  useEffect(() => {
    if (id === null || !isOnScreen) return;
    revealTask(null);
    if (focus.focusOn({ id }) || !findTask(store.current().columns, id)) return;
    showNotice("Saved, but the filter hides it", {
      label: "Clear filters",
      run() {
        clearFilters(actions);
        revealTask(id);
      },
    });
  }, [id, isOnScreen, focus, store, actions]);

  return null;
}
