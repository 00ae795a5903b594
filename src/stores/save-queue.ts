import type { Board } from "@/domain/board";

interface SaveQueueOptions {
  saved: Board;
  save: (board: Board) => Promise<void>;
  onFailure: (lastSaved: Board) => void;
}

/**
 * Writes one board at a time. Boards that queue up behind a write are saved together as the newest,
 * and are dropped together when that write fails.
 */
export function createSaveQueue({ saved, save, onFailure }: SaveQueueOptions) {
  let lastSaved = saved;
  let newest = saved;
  let running: Promise<void> | null = null;
  const waiting: ((wasSaved: boolean) => void)[] = [];

  async function run(): Promise<void> {
    while (waiting.length > 0) {
      const board = newest;
      const batch = waiting.splice(0);
      try {
        await save(board);
        lastSaved = board;
        for (const report of batch) report(true);
      } catch {
        // A write can land and still report failure.
        await save(lastSaved).catch(() => {});
        for (const report of [...batch, ...waiting.splice(0)]) report(false);
        onFailure(lastSaved);
      }
    }
    running = null;
  }

  return {
    /** Resolves to whether the board reached storage. */
    push(board: Board): Promise<boolean> {
      newest = board;
      return new Promise((report) => {
        waiting.push(report);
        running ??= run();
      });
    },

    /** Resolves once everything pushed so far is saved or dropped. */
    async settled(): Promise<void> {
      await running;
    },
  };
}
