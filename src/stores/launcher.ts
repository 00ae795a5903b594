import { createStore } from "zustand/vanilla";
import { InvalidData } from "@/domain/backup/refusal";
import { FIRST_LAUNCH_BOARD, type Board } from "@/domain/board";
import type { Services } from "@/platform/services";
import { createBoardStorage } from "@/storage/board-storage";
import { createBoardActions, type BoardActions } from "./board-actions";
import { createBoardStore, type BoardStore } from "./board-store";
import { createTransfers, type Transfers } from "./transfers";

export interface OpenBoard {
  store: BoardStore;
  actions: BoardActions;
  transfers: Transfers;
}

export type Phase =
  | { name: "loading" }
  | { name: "open"; open: OpenBoard }
  | { name: "unreadable"; cause: string }
  | { name: "elsewhere" | "unsupported" };

export type Launcher = ReturnType<typeof createLauncher>;

/** Takes the app from nothing to an open board, or to the reason why there is none. */
export function createLauncher(services: Services) {
  const phase = createStore<Phase>(() => ({ name: "loading" }));
  const enter = (next: Phase) => phase.setState(next, true);
  const boardStorage = createBoardStorage(services.storage);
  const transfers = createTransfers(services);
  let isOwner = false;
  let storageWork: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = storageWork.then(work, work);
    storageWork = result;
    return result;
  }

  function checkOwnership(): void {
    if (!isOwner) throw new Error("Another tab holds the board");
  }

  async function save(board: Board): Promise<void> {
    checkOwnership();
    await boardStorage.save(board);
  }

  function open(board: Board): void {
    const store = createBoardStore(board, save);
    const actions = createBoardActions(store, services);
    enter({ name: "open", open: { store, actions, transfers } });
  }

  async function load(): Promise<void> {
    if (!isOwner) return;
    try {
      open(await boardStorage.load());
    } catch (error) {
      const cause =
        error instanceof InvalidData ? error.message : "The device's storage did not answer";
      enter({ name: "unreadable", cause });
    }
  }

  async function close(): Promise<void> {
    const last = phase.getState();
    enter({ name: "elsewhere" });
    if (last.name === "open") await last.open.store.settled();
    isOwner = false;
  }

  /** An app that received a file may read it after the share sheet closes, so exports wait until now. */
  function sweepOldExports(): void {
    try {
      services.files.clearCache();
    } catch {
      // The board must open regardless, and the next launch sweeps again.
    }
  }

  return {
    phase,
    transfers,

    async start({ takeOver } = { takeOver: false }): Promise<void> {
      const claim = await services.claimBoard({ takeOver, letGo: () => inTurn(close) });
      if (claim !== "owned") return enter({ name: claim });
      isOwner = true;
      await inTurn(load);
      sweepOldExports();
    },

    tryAgain: () => inTurn(load),

    /** Saves a board over unreadable data, or rejects. */
    recoverWith: (board: Board) =>
      inTurn(async () => {
        checkOwnership();
        if (board === FIRST_LAUNCH_BOARD) services.files.clearCache();
        await boardStorage.overwrite(board);
        open(board);
      }),
  };
}
