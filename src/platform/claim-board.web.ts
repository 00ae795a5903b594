import type { ClaimBoard } from "./services";

const NAME = "fourlane-board";
/** On a reload, the page before this one holds the lock a moment longer. */
const RELOAD_GRACE_MS = 800;

function untilAskedToLetGo(): Promise<void> {
  return new Promise((resolve) => {
    const channel = new BroadcastChannel(NAME);
    channel.addEventListener("message", () => {
      channel.close();
      resolve();
    });
  });
}

function askOwnerToLetGo(): void {
  const channel = new BroadcastChannel(NAME);
  // oxlint-disable-next-line unicorn/require-post-message-target-origin -- a channel has no target
  channel.postMessage("let go");
  channel.close();
}

export const claimBoard: ClaimBoard = async ({ takeOver, letGo }) => {
  if (!window.isSecureContext) return "unsupported";
  if (takeOver) askOwnerToLetGo();

  const patience = takeOver ? {} : { signal: AbortSignal.timeout(RELOAD_GRACE_MS) };
  return new Promise((resolve) => {
    navigator.locks
      .request(NAME, patience, async () => {
        resolve("owned");
        // Otherwise the browser may evict the only copy of the board when its disk runs low.
        void navigator.storage.persist();
        await untilAskedToLetGo();
        await letGo();
      })
      .catch(() => resolve("elsewhere"));
  });
};
