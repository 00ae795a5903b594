import { Stack } from "expo-router";
import { memo, useEffect } from "react";
import { useStore } from "zustand";
import { announce } from "@/platform/assistive";
import { listenToKeys } from "@/platform/keys";
import { OpenBoardContext } from "@/stores/board-context";
import { revealTask } from "@/stores/board-view";
import type { OpenBoard } from "@/stores/launcher";
import { dismissToast, showNotice, showProblem, type Toast } from "@/stores/toasts";
import { PUSH_PRESENTATION } from "@/styles/stacking";
import { CrashBoundary } from "./crash-boundary";
import { Themed } from "./themed";

/** Tells the user of failed saves and offers Undo, until the returned function is called. */
function reportChanges({ store, actions }: OpenBoard): () => void {
  let undoToast: Toast | null = null;

  function undoLastChange(): boolean {
    const { undo } = store.state.getState();
    if (!undo) return false;
    void actions.undo();
    revealTask(undo.taskId ?? null);
    announce("Undone");
    return true;
  }

  const stopListening = listenToKeys((key) => key === "Undo" && undoLastChange());
  const unsubscribe = store.state.subscribe(({ undo, failure }, before) => {
    if (failure && failure !== before.failure) showProblem(failure.message);
    if (undo === before.undo) return;
    dismissToast(undoToast);
    undoToast = undo && showNotice(undo.message, { label: "Undo", run: undoLastChange });
  });

  return () => {
    stopListening();
    unsubscribe();
    dismissToast(undoToast);
  };
}

const Routes = memo(function Routes() {
  return (
    <CrashBoundary>
      <Stack screenOptions={{ headerShown: false, presentation: PUSH_PRESENTATION }} />
    </CrashBoundary>
  );
});

export function OpenApp({ open }: { open: OpenBoard }) {
  const theme = useStore(open.store.state, ({ board }) => board.settings.theme);
  useEffect(() => reportChanges(open), [open]);
  return (
    <OpenBoardContext value={open}>
      <Themed choice={theme}>
        <Routes />
      </Themed>
    </OpenBoardContext>
  );
}
