import { SWATCHES } from "./colors";
import { SCHEMA_VERSION, STATUSES } from "./schema";
import type { BoardFilter, Settings, Status, Task, TaskType } from "./schema";

export type Column = readonly Task[];
export type Columns = Readonly<Record<Status, Column>>;

/**
 * Everything a user keeps. It is never mutated: a change returns a new board that shares each
 * untouched task and column, and a change of nothing returns the same board.
 */
export interface Board {
  /** Each column in manual order. */
  readonly columns: Columns;
  /** Lowest order first. */
  readonly types: readonly [TaskType, ...TaskType[]];
  readonly settings: Settings;
}

export const NO_FILTER: BoardFilter = { typeIds: [], priorities: [] };

const DEFAULT_TYPES: Board["types"] = [
  { id: "personal", name: "Personal", color: SWATCHES.Teal, isDefault: true, order: 0 },
  { id: "work", name: "Work", color: SWATCHES.Blue, isDefault: true, order: 1 },
  { id: "study", name: "Study", color: SWATCHES.Violet, isDefault: true, order: 2 },
  { id: "project", name: "Project", color: SWATCHES.Amber, isDefault: true, order: 3 },
  { id: "other", name: "Other", color: SWATCHES.Slate, isDefault: true, order: 4 },
];

export function byStatus<Value>(valueFor: (status: Status) => Value): Record<Status, Value> {
  return {
    backlog: valueFor("backlog"),
    todo: valueFor("todo"),
    in_progress: valueFor("in_progress"),
    completed: valueFor("completed"),
  };
}

export const FIRST_LAUNCH_BOARD: Board = {
  columns: byStatus(() => []),
  types: DEFAULT_TYPES,
  settings: {
    theme: "system",
    lastBackupAt: null,
    boardFilter: NO_FILTER,
    schemaVersion: SCHEMA_VERSION,
  },
};

type Ordered = Pick<Task, "id" | "order">;

function byOrderThenId(a: Ordered, b: Ordered): number {
  return a.order - b.order || (a.id < b.id ? -1 : 1);
}

export function toColumns(tasks: readonly Task[]): Columns {
  return byStatus((status) => tasks.filter((task) => task.status === status).sort(byOrderThenId));
}

/** A board always has a type, so an empty list becomes the defaults. */
export function toTypeList(types: readonly TaskType[]): Board["types"] {
  const [first, ...rest] = [...types].sort(byOrderThenId);
  return first ? [first, ...rest] : DEFAULT_TYPES;
}

/** Every task in board order: column by column, top to bottom. */
export function allTasks(columns: Columns): Task[] {
  return columns.backlog.concat(columns.todo, columns.in_progress, columns.completed);
}

export function countTasks(columns: Columns): number {
  return STATUSES.reduce((sum, status) => sum + columns[status].length, 0);
}

export function findTask(columns: Columns, id: string): Task | undefined {
  for (const status of STATUSES) {
    const found = columns[status].find((task) => task.id === id);
    if (found) return found;
  }
  return undefined;
}

/** An unknown id means the first type. */
export function resolveType(types: Board["types"], typeId: string): TaskType {
  return types.find((type) => type.id === typeId) ?? types[0];
}

export function changeSettings(board: Board, changes: Partial<Settings>): Board {
  const settings = { ...board.settings, ...changes };
  const isSame = JSON.stringify(settings) === JSON.stringify(board.settings);
  return isSame ? board : { ...board, settings };
}
