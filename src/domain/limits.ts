import { allTasks, type Board } from "./board";
import { MAX_TYPES, type Task } from "./schema";
import { formatCount } from "./text";

export const MAX_TASKS = 20_000;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** A backup's header, types, settings and the indentation of 20,000 tasks, at their largest. */
const BACKUP_OVERHEAD_BYTES = 200 * 1024;
const MAX_TASKS_BYTES = MAX_FILE_BYTES - BACKUP_OVERHEAD_BYTES;

const utf8 = new TextEncoder();
const knownBytes = new WeakMap<Task, number>();

/** What a task adds to a JSON array in UTF-8, its comma included. */
export function bytesOf(task: Task): number {
  const bytes = knownBytes.get(task) ?? utf8.encode(JSON.stringify(task)).length + 1;
  knownBytes.set(task, bytes);
  return bytes;
}

/** Needs no serialising: a UTF-16 unit takes six bytes of JSON at most, and the fixed fields 400. */
function mostBytesOf({ id, title, description, typeId }: Task): number {
  return 400 + 6 * (id.length + title.length + description.length + typeId.length);
}

export function fitsIn(tasks: readonly Task[], limit: number, sizeOf = bytesOf): boolean {
  let total = 0;
  return tasks.every((task) => (total += sizeOf(task)) < limit);
}

/** Why a board could not be backed up and restored, or null when it can. */
export function brokenLimit(board: Board): string | null {
  const tasks = allTasks(board.columns);
  if (board.types.length > MAX_TYPES) return `A board holds ${MAX_TYPES} types at most`;
  if (tasks.length > MAX_TASKS) return `A board holds ${formatCount(MAX_TASKS)} tasks at most`;
  const fits = fitsIn(tasks, MAX_TASKS_BYTES, mostBytesOf) || fitsIn(tasks, MAX_TASKS_BYTES);
  return fits ? null : `A board holds ${MAX_FILE_MEGABYTES} MB at most`;
}
