import * as z from "zod/mini";
import { allTasks, type Columns } from "@/domain/board";
import { bytesOf, fitsIn, jsonBytes } from "@/domain/limits";
import type { Task } from "@/domain/schema";
import { inAnyOrder, type Storage } from "./storage";

// Android writes a value of over 2 MB without complaint and can never read it again, so a large
// `tasks` value becomes a list of parts. They are small so that a move rewrites little.
const MAX_PLAIN_BYTES = 256 * 1024;
const MAX_PART_BYTES = 128 * 1024;

/** Room for the largest board twice over, as while one replaces another. */
export const PART_SLOTS = 1024;

export interface Part {
  key: string;
  tasks: readonly Task[];
}

export const partKeySchema = z.string().check(z.regex(/^tasks-\d+$/));
export const partListSchema = z.object({ parts: z.array(partKeySchema).check(z.minLength(1)) });

export function partKey(slot: number): string {
  return `tasks-${slot}`;
}

/** Tops up each group in turn, and starts new ones for the tasks that are left. */
function fill(groups: Task[][], tasks: Iterable<Task>): void {
  let index = -1;
  let group: Task[] = [];
  let room = 0;
  for (const task of tasks) {
    while (room < bytesOf(task)) {
      group = groups[++index] ??= [];
      room = MAX_PART_BYTES - jsonBytes(group);
    }
    group.push(task);
    room -= bytesOf(task);
  }
}

/**
 * The parts that hold the tasks, or none when they fit one value. An unchanged part is returned as it
 * is. A changed one takes a key that no stored part has, so the stored board stays whole meanwhile.
 */
export function splitIntoParts(columns: Columns, stored: readonly Part[]): Part[] {
  if (fitsIn(columns, MAX_PLAIN_BYTES)) return [];

  const unplaced = new Set(allTasks(columns));
  const unchanged: Part[] = [];
  const changed: Task[][] = [];
  for (const part of stored) {
    const kept = part.tasks.filter((task) => unplaced.delete(task));
    if (kept.length > 0 && kept.length === part.tasks.length) unchanged.push(part);
    else changed.push(kept);
  }

  // The emptiest part takes what does not fit where it was, so parts do not multiply.
  const spare = unchanged.sort((a, b) => b.tasks.length - a.tasks.length).pop();
  const spareTasks = [...(spare?.tasks ?? [])];
  const groups = [...changed, spareTasks];
  fill(groups, unplaced);

  const taken = new Set(stored.map((part) => part.key));
  let slot = 0;
  const rewritten = groups
    .filter((group) => group.length > 0)
    .map((group): Part => {
      if (group === spareTasks && group.length === spare?.tasks.length) return spare;
      while (taken.has(partKey(slot))) slot++;
      return { key: partKey(slot++), tasks: group };
    });
  return [...unchanged, ...rewritten];
}

/** Nothing names these keys yet, so their order is free. */
export function writeParts(storage: Storage, parts: readonly Part[]): Promise<void> {
  return inAnyOrder(parts.map((part) => storage.setItem(part.key, JSON.stringify(part.tasks))));
}
