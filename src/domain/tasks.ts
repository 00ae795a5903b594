import * as z from "zod/mini";
import { findTask, type Board } from "./board";
import { amendTask, moveTask, nextUpdatedAt, placeTask, withoutTask } from "./move";
import { taskSchema, type Task } from "./schema";

/** The fields that a user chooses. */
export const taskDraftSchema = z.omit(taskSchema, {
  id: true,
  order: true,
  createdAt: true,
  updatedAt: true,
  completedAt: true,
});
export type TaskDraft = z.infer<typeof taskDraftSchema>;

export function draftOf(task: TaskDraft): TaskDraft {
  const { title, description, status, priority, complexity, typeId, color, dueDate } = task;
  return { title, description, status, priority, complexity, typeId, color, dueDate };
}

export function isSameDraft(a: TaskDraft, b: TaskDraft): boolean {
  return JSON.stringify(draftOf(a)) === JSON.stringify(draftOf(b));
}

function unplacedTask(id: string, draft: TaskDraft, now: number): Task {
  const createdAt = new Date(now).toISOString();
  return { id, ...draftOf(draft), order: 0, createdAt, updatedAt: createdAt, completedAt: null };
}

export function createTask(board: Board, id: string, draft: TaskDraft, now: number): Board {
  return placeTask(board, unplacedTask(id, draft, now), { status: draft.status }, now);
}

export function duplicateTask(board: Board, id: string, copyId: string, now: number): Board {
  const original = findTask(board.columns, id);
  if (!original) return board;
  const justBelow = { status: original.status, place: { afterId: id } };
  return placeTask(board, unplacedTask(copyId, original, now), justBelow, now);
}

export function editTask(board: Board, id: string, draft: TaskDraft, now: number): Board {
  const task = findTask(board.columns, id);
  if (!task || isSameDraft(task, draft)) return board;

  const { status, ...fields } = draftOf(draft);
  return status === task.status
    ? amendTask(board, task, { ...fields, updatedAt: nextUpdatedAt(task, now) })
    : moveTask(amendTask(board, task, fields), id, { status }, now);
}

export function deleteTask(board: Board, id: string): Board {
  const task = findTask(board.columns, id);
  return task ? withoutTask(board, task) : board;
}
