import { lightFormat } from "date-fns/lightFormat";
import { allTasks, type Board } from "@/domain/board";
import { SCHEMA_VERSION } from "@/domain/schema";

export const BACKUP_FORMAT = "kanban-backup";

/** One record a line: easy to read and compare, and nearly as small as bare JSON. */
function recordLines(records: readonly object[]): string {
  return `[${records.map((record) => `\n    ${JSON.stringify(record)}`).join(",")}\n  ]`;
}

export function writeBackup(board: Board, now: number): string {
  return `{
  "format": "${BACKUP_FORMAT}",
  "schemaVersion": ${SCHEMA_VERSION},
  "exportedAt": "${new Date(now).toISOString()}",
  "tasks": ${recordLines(allTasks(board.columns))},
  "types": ${recordLines(board.types)},
  "settings": ${JSON.stringify(board.settings)}
}
`;
}

/** For example `fourlane-backup-2027-01-07-1432.json`, in local time. */
export function fileName(content: string, extension: "json" | "csv", now: number): string {
  return `fourlane-${content}-${lightFormat(now, "yyyy-MM-dd-HHmm")}.${extension}`;
}
