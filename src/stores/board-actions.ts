import { changeSettings, findTask } from "@/domain/board";
import { STATUS_LABELS } from "@/domain/labels";
import { moveTask, revertMove, type Destination } from "@/domain/move";
import type { Settings } from "@/domain/schema";
import { createTask, deleteTask, duplicateTask, editTask, type TaskDraft } from "@/domain/tasks";
import type { Services } from "@/platform/services";
import type { BoardStore } from "./board-store";

export type BoardActions = ReturnType<typeof createBoardActions>;

/** Each action resolves once its change is saved: to true or the new id, else to false or null. */
export function createBoardActions(
  { state, commit }: BoardStore,
  { now, newId }: Pick<Services, "now" | "newId">,
) {
  const current = () => state.getState().board;

  return {
    async createTask(draft: TaskDraft) {
      const id = newId();
      return (await commit(createTask(current(), id, draft, now()))) ? id : null;
    },

    async duplicateTask(id: string) {
      const copyId = newId();
      return (await commit(duplicateTask(current(), id, copyId, now()))) ? copyId : null;
    },

    editTask: (id: string, draft: TaskDraft) => commit(editTask(current(), id, draft, now())),

    moveTask(id: string, destination: Destination) {
      const before = current();
      const after = moveTask(before, id, destination, now());
      const moved = findTask(after.columns, id);
      if (!moved || moved.status === findTask(before.columns, id)?.status) return commit(after);
      return commit(after, {
        message: `Moved to ${STATUS_LABELS[moved.status]}`,
        taskId: id,
        revert: () => revertMove(before, moved, now()),
      });
    },

    deleteTask(id: string) {
      const before = current();
      return commit(deleteTask(before, id), {
        message: "Task deleted",
        taskId: id,
        revert: () => before,
      });
    },

    changeSettings: (changes: Partial<Settings>) => commit(changeSettings(current(), changes)),

    undo: () => commit(state.getState().undo?.revert() ?? current()),
  };
}
