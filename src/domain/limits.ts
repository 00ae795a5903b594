import { allTasks, countTasks, type Board, type Column, type Columns } from "./board";
import { remembering } from "./remembering";
import { MAX_TYPES, STATUSES, type Task } from "./schema";
import { formatCount } from "./text";

export const TYPES_LIMIT = `A board holds ${MAX_TYPES} types at most`;
export const MAX_TASKS = 20_000;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** A backup's header, types, settings and the indentation of 20,000 tasks, at their largest. */
const BACKUP_OVERHEAD_BYTES = 200 * 1024;
const MAX_TASKS_BYTES = MAX_FILE_BYTES - BACKUP_OVERHEAD_BYTES;

const utf8 = new TextEncoder();

/** What a task adds to a JSON array in UTF-8, its comma included. */
export const bytesOf = remembering((task: Task) => jsonBytes(task) + 1);

const WIDEST_PLACE = {
  status: "in_progress",
  order: -0.0000012345678901234567,
  completedAt: new Date(0),
};
const bytesWhereverMoved = remembering((task: Task) => jsonBytes({ ...task, ...WIDEST_PLACE }) + 1);

export function jsonBytes(value: object): number {
  return utf8.encode(JSON.stringify(value)).length;
}

/** Needs no serialising: a UTF-16 unit takes six bytes of JSON at most, and the fixed fields 400. */
const mostBytesOf = remembering((column: Column) => {
  let units = 0;
  for (const { id, title, description, typeId } of column) {
    units += id.length + title.length + description.length + typeId.length;
  }
  return 400 * column.length + 6 * units;
});

const LEAST_TASK_BYTES = 200;

/** Whether the tasks, as a JSON array, stay under a number of bytes. */
export function fitsIn(columns: Columns, limit: number, sizeOf = bytesOf): boolean {
  if (countTasks(columns) * LEAST_TASK_BYTES >= limit) return false;
  if (STATUSES.reduce((sum, status) => sum + mostBytesOf(columns[status]), 0) < limit) return true;
  let total = 0;
  return allTasks(columns).every((task) => (total += sizeOf(task)) < limit);
}

/** Why a board could not be backed up and restored, or null when it can. No move changes that. */
export function brokenLimit({ columns, types }: Board): string | null {
  if (types.length > MAX_TYPES) return TYPES_LIMIT;
  if (countTasks(columns) > MAX_TASKS)
    return `A board holds ${formatCount(MAX_TASKS)} tasks at most`;
  return fitsIn(columns, MAX_TASKS_BYTES, bytesWhereverMoved)
    ? null
    : `A board holds ${MAX_FILE_MEGABYTES} MB at most`;
}
