import { writeCsv } from "@/domain/backup/csv";
import { checkFileSize, readBackup, type Backup } from "@/domain/backup/read";
import { fileName, writeBackup } from "@/domain/backup/write";
import type { Board } from "@/domain/board";
import type { Services } from "@/platform/services";
import { readEverything } from "@/storage/read";

export type Transfers = ReturnType<typeof createTransfers>;

/** Moves files out of and into the app. Each method rejects when the device fails it. */
export function createTransfers({ files, storage, now }: Services) {
  const share = (name: string, text: string) => files.shareFile(files.writeToCache(name, text));

  return {
    /** Resolves to the backup's own time once the file was handed over. */
    async shareBackup(board: Board): Promise<string> {
      const time = now();
      await share(fileName("backup", "json", time), writeBackup(board, time));
      return new Date(time).toISOString();
    },

    exportJson: async (board: Board) =>
      share(fileName("tasks", "json", now()), writeBackup(board, now())),

    exportCsv: async (board: Board) => share(fileName("tasks", "csv", now()), writeCsv(board)),

    async shareRawData(): Promise<void> {
      const found = await readEverything(storage);
      if (Object.keys(found.entries).length === 0) throw new Error("Storage gave nothing to copy");
      await share(fileName("raw-data", "json", now()), JSON.stringify(found, null, 2));
    },

    /** Resolves to null on a cancel, and rejects with `InvalidData` for a file that is no backup. */
    async pickBackup(): Promise<Backup | null> {
      const file = await files.pickFile();
      if (!file) return null;
      try {
        checkFileSize(file.size);
        return readBackup(await file.readBytes());
      } finally {
        file.release();
      }
    },
  };
}
