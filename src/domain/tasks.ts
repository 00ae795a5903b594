import { findTask, type Board } from "./board";
import { draftOf, isSameDraft, type TaskDraft } from "./draft";
import { amendTask, moveTask, nextUpdatedAt, placeTask, withoutTask } from "./move";
import type { Task } from "./schema";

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
  // The editor trims, which must not alter a description that the user left alone.
  if (fields.description === task.description.trim()) fields.description = task.description;
  return status === task.status
    ? amendTask(board, task, { ...fields, updatedAt: nextUpdatedAt(task, now) })
    : moveTask(amendTask(board, task, fields), id, { status }, now);
}

export function deleteTask(board: Board, id: string): Board {
  const task = findTask(board.columns, id);
  return task ? withoutTask(board, task) : board;
}
