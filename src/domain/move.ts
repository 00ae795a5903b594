import { findTask, type Board, type Column } from "./board";
import { insertAt } from "./ordering";
import type { Status, Task } from "./schema";

export type Place = "top" | "bottom" | { afterId: string };

export interface Destination {
  status: Status;
  /** Without a place, a task goes to the top of another column and stays put in its own. */
  place?: Place;
}

const LAST_STORABLE_INSTANT = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

/** Always later than the last one, so a clock set back cannot make Merge prefer an older copy. */
export function nextUpdatedAt(task: Task, now: number): string {
  const next = Math.max(now, Date.parse(task.updatedAt) + 1);
  return new Date(Math.min(next, LAST_STORABLE_INSTANT)).toISOString();
}

function withColumn(board: Board, status: Status, column: Column): Board {
  return { ...board, columns: { ...board.columns, [status]: column } };
}

export function withoutTask(board: Board, task: Task): Board {
  const others = board.columns[task.status].filter((other) => other !== task);
  return withColumn(board, task.status, others);
}

/** Changes fields of a task that stays where it is. */
export function amendTask(
  board: Board,
  task: Task,
  changes: Partial<Omit<Task, "id" | "status" | "order" | "completedAt">>,
): Board {
  const column = board.columns[task.status].map((other) =>
    other === task ? { ...task, ...changes } : other,
  );
  return withColumn(board, task.status, column);
}

function indexOfPlace(column: Column, place: Place): number {
  if (place === "top") return 0;
  if (place === "bottom") return column.length;
  return column.findIndex((task) => task.id === place.afterId) + 1;
}

/** Puts a task that is off the board into a column. Only this sets status, order and completedAt. */
export function placeTask(board: Board, task: Task, destination: Destination, now: number): Board {
  const { status, place = "top" } = destination;
  const column = board.columns[status];
  const completedAt =
    status === "completed" ? (task.completedAt ?? new Date(now).toISOString()) : null;
  const placed = { ...task, status, completedAt };
  return withColumn(board, status, insertAt(column, indexOfPlace(column, place), placed));
}

/** The one way to move a task, whatever the means of input. */
export function moveTask(board: Board, id: string, destination: Destination, now: number): Board {
  const task = findTask(board.columns, id);
  if (!task) return board;

  const { status, place } = destination;
  const rest = withoutTask(board, task);
  const staysPut =
    status === task.status &&
    (!place || indexOfPlace(rest.columns[status], place) === board.columns[status].indexOf(task));
  if (staysPut) return board;

  return placeTask(rest, { ...task, updatedAt: nextUpdatedAt(task, now) }, destination, now);
}

/** The board as before a move, except that going back counts as an update of the task. */
export function revertMove(before: Board, moved: Task, now: number): Board {
  const original = findTask(before.columns, moved.id);
  return original ? amendTask(before, original, { updatedAt: nextUpdatedAt(moved, now) }) : before;
}

/**
 * Where a task lands when it takes `index` among the cards that are showing: directly after the
 * one above it, so hidden cards keep their sequence.
 */
export function placeAmong(showing: Column, id: string, index: number): Place {
  const above = showing.filter((task) => task.id !== id)[index - 1];
  return above ? { afterId: above.id } : "top";
}
