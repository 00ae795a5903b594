import * as z from "zod/mini";
import type { Board } from "@/domain/board";
import { brokenLimit, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from "@/domain/limits";
import { instantSchema } from "@/domain/schema";
import { InvalidData } from "./refusal";
import { cleanInstant, isFields, type Fields } from "./spellings";
import { checkVersion, readRecord, toBoard, type Mending } from "./to-board";
import { BACKUP_FORMAT } from "./write";

export interface Backup {
  exportedAt: string;
  board: Board;
  mended: Mending;
}

const HEADER = {
  schema: z.object({ exportedAt: instantSchema }),
  clean: (file: Fields) => ({ exportedAt: cleanInstant(file.exportedAt) }),
};

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new InvalidData(`It is larger than ${MAX_FILE_MEGABYTES} MB, the most a backup can be`);
  }
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidData("It is not UTF-8 text. If you edited it, save it again as UTF-8");
  }
}

function parse(text: string): unknown {
  if (text === "") throw new InvalidData("It is empty");
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!text.startsWith("{")) throw new InvalidData("It is not JSON");
    const detail = text.endsWith("}") && error instanceof Error ? `: ${error.message}` : "";
    throw new InvalidData(`Its JSON is cut short or damaged${detail}`);
  }
}

/** Validates a whole backup file, or throws `InvalidData` with the cause. */
export function readBackup(bytes: Uint8Array): Backup {
  const file = parse(decode(bytes).trim());
  const isBackup =
    isFields(file) &&
    typeof file.format === "string" &&
    file.format.trim().toLowerCase() === BACKUP_FORMAT;
  if (!isBackup) throw new InvalidData(`Its format is not “${BACKUP_FORMAT}”`);
  checkVersion(file.schemaVersion);
  const { board, mended } = toBoard(file);
  const refusal = brokenLimit(board);
  if (refusal) throw new InvalidData(refusal);
  return { board, mended, ...readRecord(file, HEADER, "It") };
}
