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
  let failures = 0;
  let tail = Promise.resolve(true);

  async function saveNewest(): Promise<boolean> {
    const board = newest;
    try {
      await save(board);
      lastSaved = board;
      return true;
    } catch {
      failures++;
      waiting = null;
      onFailure(lastSaved);
      return false;
    }
  }

  let waiting: Promise<boolean> | null = null;

  return {
    /** Resolves to whether the board reached storage. */
    push(board: Board): Promise<boolean> {
      newest = board;
      const failuresAtPush = failures;
      waiting ??= tail.then(() => {
        if (failures !== failuresAtPush) return false;
        waiting = null;
        return saveNewest();
      });
      tail = waiting;
      return waiting;
    },

    /** Resolves once everything pushed so far is saved or dropped. */
    async settled(): Promise<void> {
      await tail;
    },
  };
}
