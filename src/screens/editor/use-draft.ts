import { useEffect, useReducer } from "react";
import { resolveType } from "@/domain/board";
import { isSameDraft, type TaskDraft } from "@/domain/draft";
import { useBoard } from "@/stores/board-context";
import { useLeaveGuard } from "./use-leave-guard";

type Changes = Partial<TaskDraft>;

/** Outlives an editor that closes unasked, as when another tab takes the board over. */
let unsaved: { taskId: string | null; changes: Changes } | undefined;

function withChanges(earlier: Changes, later: Changes): Changes {
  return { ...earlier, ...later };
}

/** What the editor holds, and the guard that keeps it from being lost. */
export function useDraft(taskId: string | null, initial: TaskDraft) {
  // Only what the user changed is kept here, so a task reassigned under Manage types shows it.
  const [changes, change] = useReducer(
    withChanges,
    unsaved?.taskId === taskId ? unsaved.changes : {},
  );
  const types = useBoard((board) => board.types);
  const untouched = { ...initial, typeId: resolveType(types, initial.typeId).id };
  const typeId = types.find((type) => type.id === changes.typeId)?.id ?? untouched.typeId;
  const draft = { ...initial, ...changes, typeId };
  const hasChanges = !isSameDraft(draft, untouched);

  const guard = useLeaveGuard(hasChanges);
  useEffect(() => {
    unsaved = guard.isGuarding ? { taskId, changes } : undefined;
  }, [guard.isGuarding, taskId, changes]);

  return { draft, change, hasChanges, guard };
}
