import type { Backup } from "@/domain/backup/read";
import type { MergePlan } from "@/domain/backup/restore";
import { countTasks, type Board } from "@/domain/board";
import { dateTimeLabel } from "@/domain/date-labels";
import { countOf, formatCount } from "@/domain/text";

function sentences(...parts: (string | false)[]): string {
  return parts
    .filter(Boolean)
    .map((part) => `${part}.`)
    .join(" ");
}

export function describeBackup({ board, exportedAt }: Backup): string {
  const tasks = countOf(countTasks(board.columns), "task");
  return `${tasks} and ${countOf(board.types.length, "type")}, made ${dateTimeLabel(exportedAt)}`;
}

export function describeMerge({ changes, addedTypes, newerOnDevice, refusal }: MergePlan): string {
  if (refusal) return sentences("Too much to merge", refusal);
  const updated = changes.filter((change) => change.overwritten).length;
  const added = [
    changes.length > updated && countOf(changes.length - updated, "task"),
    addedTypes > 0 && countOf(addedTypes, "type"),
  ].filter(Boolean);
  const changesNothing = changes.length + addedTypes === 0;
  return sentences(
    added.length > 0 && `Adds ${added.join(" and ")}`,
    updated > 0 && `Updates ${countOf(updated, "task")}`,
    newerOnDevice > 0 &&
      `Keeps ${formatCount(newerOnDevice)} that ${newerOnDevice === 1 ? "is" : "are"} newer here`,
    changesNothing ? "Changes nothing" : "Deletes nothing",
  );
}

export function describeReplace(device: Board | null, backup: Backup): string {
  const incoming = countTasks(backup.board.columns);
  if (!device)
    return `Replaces the unreadable data on this device with the backup's ${countOf(incoming, "task")}.`;
  const existing = countTasks(device.columns);
  return existing === 0
    ? `Restores the backup's ${countOf(incoming, "task")}, with its types and settings.`
    : `Removes the ${countOf(existing, "task")} on this device and restores the backup's ${formatCount(incoming)}.`;
}

export function describeMending({ mended }: Backup): string {
  return sentences(
    mended.tasks > 0 &&
      `${countOf(mended.tasks, "task")} mended: a missing type or a completion time was put right`,
    mended.tookDefaultTypes && "The file has no types, so it gets the five default ones",
  );
}
