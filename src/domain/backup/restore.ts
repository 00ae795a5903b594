import { allTasks, resolveType, toColumns, type Board } from "@/domain/board";
import { brokenLimit } from "@/domain/limits";
import type { Task } from "@/domain/schema";
import { appendType, typeNamed } from "@/domain/task-types";
import type { Backup } from "./read";

/** A task that Merge takes from the file, with the device's copy if it overwrites one. */
export interface MergeChange {
  task: Task;
  overwritten: Task | undefined;
}

/** Both the preview and the result of a merge. */
export interface MergePlan {
  board: Board;
  changes: MergeChange[];
  addedTypes: number;
  newerOnDevice: number;
  /** Why the merge cannot be made, if it cannot. */
  refusal: string | null;
}

function mergeTypes(device: Board["types"], incoming: Board["types"]) {
  let types = device;
  const joinedIds = new Map<string, string>();
  for (const type of incoming) {
    if (device.some((known) => known.id === type.id)) continue;
    const namesake = typeNamed(device, type.name);
    if (namesake) joinedIds.set(type.id, namesake.id);
    else types = appendType(types, type);
  }
  return { types, joinedIds };
}

export function planMerge(device: Board, backup: Backup): MergePlan {
  const { types, joinedIds } = mergeTypes(device.types, backup.board.types);
  const tasksById = new Map(allTasks(device.columns).map((task) => [task.id, task]));
  const changes: MergeChange[] = [];
  let newerOnDevice = 0;

  for (const incoming of allTasks(backup.board.columns)) {
    const existing = tasksById.get(incoming.id);
    if (!existing || incoming.updatedAt > existing.updatedAt) {
      // The device may know a type that the file lacks.
      const named = backup.mended.missingTypeIds.get(incoming.id) ?? incoming.typeId;
      const task = { ...incoming, typeId: joinedIds.get(named) ?? resolveType(types, named).id };
      tasksById.set(task.id, task);
      changes.push({ task, overwritten: existing });
    } else if (existing.updatedAt > incoming.updatedAt) {
      newerOnDevice++;
    }
  }

  const addedTypes = types.length - device.types.length;
  const board =
    changes.length + addedTypes === 0
      ? device
      : { ...device, types, columns: toColumns([...tasksById.values()]) };
  return { board, changes, addedTypes, newerOnDevice, refusal: brokenLimit(board) };
}

export function replacementBoard({ board, exportedAt }: Backup): Board {
  return { ...board, settings: { ...board.settings, lastBackupAt: exportedAt } };
}
