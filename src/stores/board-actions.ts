import {
  changeSettings,
  findTask,
  FIRST_LAUNCH_BOARD,
  resolveType,
  type Board,
} from "@/domain/board";
import type { TaskDraft } from "@/domain/draft";
import { STATUS_LABELS } from "@/domain/labels";
import { moveTask, revertMove, type Destination } from "@/domain/move";
import type { BoardFilter, Settings } from "@/domain/schema";
import { addType, deleteType, editType, type TypeDraft } from "@/domain/task-types";
import { createTask, deleteTask, duplicateTask, editTask } from "@/domain/tasks";
import type { Services } from "@/platform/services";
import type { BoardStore } from "./board-store";

export type BoardActions = ReturnType<typeof createBoardActions>;

/** Each action resolves once its change is saved: to true or the new id, else to false or null. */
export function createBoardActions(
  { state, current, commit, grow }: BoardStore,
  { files, now, newId }: Services,
) {
  function offerUndo(message: string, taskId?: string) {
    const before = current();
    return { message, taskId, revert: () => before };
  }

  return {
    async createTask(draft: TaskDraft) {
      const id = newId();
      return (await grow(createTask(current(), id, draft, now()))) ? id : null;
    },

    async duplicateTask(id: string) {
      const copyId = newId();
      return (await grow(duplicateTask(current(), id, copyId, now()))) ? copyId : null;
    },

    editTask: (id: string, draft: TaskDraft) => grow(editTask(current(), id, draft, now())),

    moveTask(id: string, destination: Destination) {
      const before = current();
      const after = moveTask(before, id, destination, now());
      const moved = after.columns[destination.status].find((task) => task.id === id);
      if (!moved || moved.status === findTask(before.columns, id)?.status) return commit(after);
      return commit(after, {
        message: `Moved to ${STATUS_LABELS[moved.status]}`,
        taskId: id,
        revert: () => revertMove(before, moved, now()),
      });
    },

    deleteTask: (id: string) => commit(deleteTask(current(), id), offerUndo("Task deleted", id)),

    addType: (draft: TypeDraft) => commit(addType(current(), newId(), draft)),

    editType: (id: string, draft: TypeDraft) => commit(editType(current(), id, draft)),

    deleteType(id: string, heirId: string) {
      const { name } = resolveType(current().types, id);
      return grow(deleteType(current(), id, heirId), offerUndo(`Deleted “${name}”`));
    },

    restore: (restored: Board) => grow(restored, offerUndo("Backup restored")),

    async deleteAllData() {
      files.clearCache();
      return commit(FIRST_LAUNCH_BOARD);
    },

    changeSettings: (changes: Partial<Settings>) => commit(changeSettings(current(), changes)),

    changeFilter(change: (filter: BoardFilter) => Partial<BoardFilter>) {
      const filter = current().settings.boardFilter;
      return commit(changeSettings(current(), { boardFilter: { ...filter, ...change(filter) } }));
    },

    undo: () => commit(state.getState().undo?.revert() ?? current()),
  };
}
