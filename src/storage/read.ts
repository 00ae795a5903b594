import { InvalidData } from "@/domain/backup/refusal";
import { isFields } from "@/domain/backup/spellings";
import { checkVersion, toBoard } from "@/domain/backup/to-board";
import { SCHEMA_VERSION } from "@/domain/schema";
import { BOARD_KEYS, JOURNAL_KEY, parseStored, readJournal, type Values } from "./journal";
import { PART_SLOTS, partKey, partListSchema, type Part } from "./parts";
import type { Storage } from "./storage";

/** The three keys as they stand once the change in flight, if any, is laid over them. */
export async function readValues(storage: Storage) {
  const values: Values = {};
  const [journal] = await Promise.all([
    readJournal(storage),
    ...BOARD_KEYS.map(async (key) => {
      const value = await storage.getItem(key);
      if (value !== null) values[key] = value;
    }),
  ]);
  return { journal, values: { ...values, ...journal?.values } };
}

export function partKeysIn(tasksValue: unknown): string[] {
  return partListSchema.safeParse(tasksValue).data?.parts ?? [];
}

function parseList(key: string, text: string | null | undefined): unknown[] {
  const list = parseStored(key, text);
  if (!Array.isArray(list) || list.length === 0) {
    throw new InvalidData(`The “${key}” entry holds no records`);
  }
  return list;
}

/** Throws `InvalidData` unless the values and every part they name make a whole board. */
export async function readBoard(storage: Storage, values: Values) {
  const settings = parseStored("settings", values.settings);
  const version = isFields(settings) && settings.schemaVersion;
  checkVersion(version);

  const tasksValue = parseStored("tasks", values.tasks);
  const lists = await Promise.all(
    partKeysIn(tasksValue).map(async (key) => ({
      key,
      records: parseList(key, await storage.getItem(key)),
    })),
  );
  const { board, tasksAsRead } = toBoard({
    tasks: lists.length > 0 ? lists.flatMap((list) => list.records) : tasksValue,
    types: parseList("types", values.types),
    settings,
  });

  let end = 0;
  const parts = lists.map(({ key, records }): Part => ({
    key,
    tasks: tasksAsRead.slice(end, (end += records.length)),
  }));
  return { board, parts, isMigrated: version !== SCHEMA_VERSION };
}

/** Every value that can be found without trusting any of them, and the keys that failed to read. */
export async function readEverything(storage: Storage) {
  const partKeys = Array.from({ length: PART_SLOTS }, (_, slot) => partKey(slot));
  const entries: Record<string, string> = {};
  const unreadable: string[] = [];
  for (const key of [...BOARD_KEYS, JOURNAL_KEY, ...partKeys]) {
    try {
      const value = await storage.getItem(key);
      if (value !== null) entries[key] = value;
    } catch {
      unreadable.push(key);
    }
  }
  return { entries, unreadable };
}
