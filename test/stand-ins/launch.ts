import { createLauncher } from "@/stores/launcher";
import { NOW } from "@test/builders";
import { createMemoryFiles } from "./memory-files";
import { createMemoryStorage } from "./memory-storage";

/** Starts the app's stores on stand-ins. Launch twice on one storage for a restart. */
export async function launch(storage = createMemoryStorage(), overrides = {}) {
  let ids = 0;
  const files = createMemoryFiles();
  const launcher = createLauncher({
    storage,
    files,
    claimBoard: async () => "owned",
    now: () => NOW,
    newId: () => `new-${++ids}`,
    ...overrides,
  });
  await launcher.start();
  const phase = () => launcher.phase.getState();
  const state = () => phase().open.store.state.getState();
  return { ...phase().open, launcher, storage, files, phase, state, board: () => state().board };
}

export async function launchWith(board) {
  const first = await launch();
  if (!(await first.actions.restore(board))) throw new Error(first.state().failure.message);
  return launch(createMemoryStorage(first.storage.data));
}
