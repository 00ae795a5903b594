import { readBackup } from "@/domain/backup/read";
import { writeBackup } from "@/domain/backup/write";
import { NOW } from "./builders";

/** A board's backup as a plain object, ready to be tampered with. */
export const fileOf = (board) => JSON.parse(writeBackup(board, NOW));

/** Reads text, or an object as JSON, the way Restore does. */
export const read = (file) =>
  readBackup(Buffer.from(typeof file === "string" ? file : JSON.stringify(file)));
