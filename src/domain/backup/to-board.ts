import * as z from "zod/mini";
import { resolveType, toColumns, toTypeList, type Board } from "@/domain/board";
import { MAX_TASKS } from "@/domain/limits";
import {
  MAX_TYPES,
  SCHEMA_VERSION,
  settingsSchema,
  taskSchema,
  taskTypeSchema,
  type Task,
} from "@/domain/schema";
import { typeNameKey, withTidyFilter } from "@/domain/task-types";
import { formatCount } from "@/domain/text";
import { describeFault } from "./faults";
import { InvalidData, NewerVersion } from "./refusal";
import {
  cleanNumber,
  cleanSettings,
  cleanTask,
  cleanType,
  isFields,
  type Fields,
} from "./spellings";

interface RecordKind<Value> {
  schema: z.ZodMiniType<Value>;
  clean: (fields: Fields) => Fields;
}

interface ListKind<Value> extends RecordKind<Value> {
  name: "Task" | "Type";
  limit: number;
}

const TASKS = {
  name: "Task",
  limit: MAX_TASKS,
  schema: z.compile(taskSchema),
  clean: cleanTask,
} as const;
const TYPES = { name: "Type", limit: MAX_TYPES, schema: taskTypeSchema, clean: cleanType } as const;
const SETTINGS = { schema: settingsSchema, clean: cleanSettings };

export function readRecord<Value>(raw: unknown, kind: RecordKind<Value>, subject: string): Value {
  // Nearly every record is clean already, and respelling 10,000 of them would slow a launch.
  const asWritten = kind.schema.safeParse(raw);
  if (asWritten.success) return asWritten.data;
  if (!isFields(raw)) throw new InvalidData(`${subject} has no fields`);

  const respelled = kind.schema.safeParse(kind.clean(raw));
  if (respelled.success) return respelled.data;
  const field = String(respelled.error.issues[0]?.path[0]);
  throw new InvalidData(`${subject} has ${describeFault(field, raw[field])}`);
}

function refuseRepeats(name: string, what: string, keys: string[]): void {
  const seen = new Set<string>();
  const repeat = keys.findIndex((key, index) => seen.add(key).size === index);
  if (repeat === -1) return;
  const first = keys.findIndex((key) => key === keys[repeat]);
  throw new InvalidData(`${name}s ${first + 1} and ${repeat + 1} have the same ${what}`);
}

function readList<Value extends { id: string }>(raw: unknown, kind: ListKind<Value>): Value[] {
  const plural = `${kind.name.toLowerCase()}s`;
  if (!Array.isArray(raw)) throw new InvalidData(`It has no list of ${plural}`);
  if (raw.length > kind.limit) {
    throw new InvalidData(`It has more than ${formatCount(kind.limit)} ${plural}`);
  }
  const records = raw.map((record, index) => readRecord(record, kind, `${kind.name} ${index + 1}`));
  const ids = records.map((record) => record.id);
  refuseRepeats(kind.name, "id", ids);
  return records;
}

function mendTask(task: Task, types: Board["types"]): Task {
  const typeId = resolveType(types, task.typeId).id;
  const completedAt = task.status === "completed" ? (task.completedAt ?? task.updatedAt) : null;
  const isSound = typeId === task.typeId && completedAt === task.completedAt;
  return isSound ? task : { ...task, typeId, completedAt };
}

export function checkVersion(schemaVersion: unknown): void {
  const version = cleanNumber(schemaVersion);
  if (typeof version === "number" && version > SCHEMA_VERSION) throw new NewerVersion();
  if (version !== SCHEMA_VERSION && version !== 0) throw new InvalidData("It has no valid version");
}

export interface Mending {
  tasks: number;
  tookDefaultTypes: boolean;
  /** By task id, each type that a task named and the data did not have. */
  missingTypeIds: Map<string, string>;
}

/**
 * Brings stored data or a backup's body up to the current schema, or throws `InvalidData`.
 * Version 0 differs only in the fields that may be absent, which every version is granted.
 */
export function toBoard(raw: Fields): { board: Board; mended: Mending; tasksAsRead: Task[] } {
  const tasksAsRead = readList(raw.tasks, TASKS);
  const typesAsRead = readList(raw.types ?? [], TYPES);
  const names = typesAsRead.map((type) => typeNameKey(type.name));
  refuseRepeats(TYPES.name, "name", names);
  const settings = readRecord(raw.settings ?? {}, SETTINGS, "The settings block");

  const types = toTypeList(typesAsRead);
  const tasks = tasksAsRead.map((task) => mendTask(task, types));
  const faulty = tasksAsRead.filter((task, index) => task !== tasks[index]);
  return {
    tasksAsRead,
    board: {
      columns: toColumns(tasks),
      types,
      settings: withTidyFilter({ ...settings, schemaVersion: SCHEMA_VERSION }, types),
    },
    mended: {
      tasks: faulty.length,
      tookDefaultTypes: typesAsRead.length === 0,
      missingTypeIds: new Map(
        faulty
          .filter(({ typeId }) => resolveType(types, typeId).id !== typeId)
          .map(({ id, typeId }) => [id, typeId]),
      ),
    },
  };
}
