import { allTasks, FIRST_LAUNCH_BOARD, type Board, type Columns } from "@/domain/board";
import {
  BOARD_KEYS,
  finishJournal,
  parseStored,
  readJournal,
  writeJournal,
  writeValues,
  type Journal,
  type Values,
} from "./journal";
import { partKeySchema, splitIntoParts, writeParts, type Part } from "./parts";
import { partKeysIn, readBoard, readEverything, readValues } from "./read";
import type { Storage } from "./storage";

/** What storage holds, so that a save writes only what differs. */
interface Contents {
  values: Values;
  parts: readonly Part[];
  /** The tasks that `values.tasks` and the parts stand for, where that is known. */
  columns?: Columns;
}

function contentsFor(board: Board, stored: Contents): Contents {
  const { columns } = board;
  const values = {
    ...stored.values,
    types: JSON.stringify(board.types),
    settings: JSON.stringify(board.settings),
  };
  if (columns === stored.columns) return { ...stored, values };

  const parts = splitIntoParts(columns, stored.parts);
  const tasksValue =
    parts.length > 0 ? { parts: parts.map((part) => part.key) } : allTasks(columns);
  return { columns, parts, values: { ...values, tasks: JSON.stringify(tasksValue) } };
}

/** Parts whose keys are taken and whose tasks the next save replaces. */
function unknownParts(keys: string[]): Part[] {
  return keys.map((key) => ({ key, tasks: [] }));
}

/** Loads and saves a board, all or nothing. Call one method at a time. */
export function createBoardStorage(storage: Storage) {
  let stored: Contents = { values: {}, parts: [] };
  /** False from the start of a write until its end: one that fails may leave anything behind. */
  let isSettled = true;

  /** The change is safe in the journal already, so a failure here waits for the next save. */
  async function tryToFinish(journal: Journal): Promise<void> {
    isSettled = await finishJournal(storage, journal).then(
      () => true,
      () => false,
    );
  }

  async function settle(): Promise<void> {
    const { journal, values } = await readValues(storage);
    if (journal) await finishJournal(storage, journal);
    stored =
      values.tasks === stored.values.tasks
        ? { ...stored, values }
        : { values, parts: unknownParts(partKeysIn(parseStored("tasks", values.tasks))) };
  }

  async function write(board: Board): Promise<void> {
    const next = contentsFor(board, stored);
    const added = next.parts.filter((part) => !stored.parts.includes(part));
    const dropped = stored.parts.filter((part) => !next.parts.includes(part));
    const changedKeys = BOARD_KEYS.filter((key) => next.values[key] !== stored.values[key]);
    const values = Object.fromEntries(changedKeys.map((key) => [key, next.values[key]]));

    isSettled = false;
    if (changedKeys.length + added.length + dropped.length <= 1) {
      await writeValues(storage, values);
      stored = next;
      isSettled = true;
      return;
    }

    if (added.length > 0) {
      // Storage cannot list its keys, so note these first or a crash would strand them.
      await writeJournal(storage, { values: {}, discard: added.map((part) => part.key) });
      await writeParts(storage, added);
    }
    const journal = { values, discard: dropped.map((part) => part.key) };
    await writeJournal(storage, journal);
    stored = next;
    await tryToFinish(journal);
  }

  return {
    /** Rejects, having written nothing, unless storage holds a whole board or nothing at all. */
    async load(): Promise<Board> {
      const { journal, values } = await readValues(storage);
      if (!journal && Object.keys(values).length === 0) {
        stored = { values, parts: [] };
        await write(FIRST_LAUNCH_BOARD);
        return FIRST_LAUNCH_BOARD;
      }
      const { board, parts, isMigrated } = await readBoard(storage, values);
      stored = isMigrated
        ? { values, parts: unknownParts(parts.map((part) => part.key)) }
        : { values, parts, columns: board.columns };
      if (journal) await tryToFinish(journal);
      return board;
    },

    async save(board: Board): Promise<void> {
      if (!isSettled) await settle();
      await write(board);
    },

    /** Saves a board over data that `load` refused. */
    async overwrite(board: Board): Promise<void> {
      // The old data may yet prove readable, so it stays whole until the new board is committed.
      const journal = await readJournal(storage).catch(() => null);
      await writeValues(storage, journal?.values ?? {});
      const { entries, unreadable } = await readEverything(storage);
      const keys = [...Object.keys(entries), ...unreadable];
      const partKeys = keys.filter((key) => partKeySchema.safeParse(key).success);
      stored = { values: {}, parts: unknownParts(partKeys) };
      await write(board);
    },
  };
}
