import { Stack, usePathname } from "expo-router";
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

function undoLastChange({ store, actions }: OpenBoard): boolean {
  const { undo } = store.state.getState();
  if (!undo) return false;
  void actions.undo();
  revealTask(undo.taskId ?? null);
  announce("Undone");
  return true;
}

/** In the editor, the key means the draft and must leave the board alone. */
function UndoKey({ open }: { open: OpenBoard }) {
  const isEditing = usePathname() === "/editor";
  useEffect(
    () => listenToKeys((key) => key === "Undo" && !isEditing && undoLastChange(open)),
    [open, isEditing],
  );
  return null;
}

/** Tells the user of failed saves and offers Undo, until the returned function is called. */
function reportChanges(open: OpenBoard): () => void {
  const undoAction = { label: "Undo", run: () => undoLastChange(open) };
  let undoToast: Toast | null = null;
  const unsubscribe = open.store.state.subscribe(({ undo, failure }, before) => {
    if (failure && failure !== before.failure) showProblem(failure.message);
    if (undo === before.undo) return;
    dismissToast(undoToast);
    undoToast = undo && showNotice(undo.message, undoAction);
  });

  return () => {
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
        <UndoKey open={open} />
      </Themed>
    </OpenBoardContext>
  );
}
