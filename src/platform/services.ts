import type { Storage } from "@/storage/storage";

/** Hands a cached file to the system. It resolves the same whether the user sends it or cancels. */
type ShareFile = (path: string) => Promise<void>;

interface PickedFile {
  size: number;
  readBytes: () => Promise<Uint8Array>;
  /** Drops the app's copy. The user's own file is never touched. */
  release: () => void;
}

/** Resolves to null when the user cancels. */
type PickFile = () => Promise<PickedFile | null>;

export interface Files {
  /** Returns the path to share. */
  writeToCache: (name: string, text: string) => string;
  clearCache: () => void;
  shareFile: ShareFile;
  pickFile: PickFile;
}

interface Claim {
  /** Asks the current owner to let go, and waits until it has. */
  takeOver: boolean;
  /** Called when another window wants the board, which passes on once this resolves. */
  letGo: () => Promise<void>;
}

/** Makes this window the only one that may write the board. */
export type ClaimBoard = (claim: Claim) => Promise<"owned" | "elsewhere" | "unsupported">;

/** What the stores need from the device. */
export interface Services {
  storage: Storage;
  files: Files;
  claimBoard: ClaimBoard;
  now: () => number;
  newId: () => string;
}
