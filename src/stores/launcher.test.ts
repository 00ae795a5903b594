import { expect, test } from "vitest";
import { boardOf, task } from "@test/builders";
import { randomBoard } from "@test/random-board";
import { launch, launchWith } from "@test/stand-ins/launch";
import { createMemoryStorage, failAt } from "@test/stand-ins/memory-storage";

async function launchInTab(storage) {
  let letGo;
  const app = await launch(storage, {
    claimBoard: async (claim) => ((letGo = claim.letGo), "owned"),
  });
  return { ...app, letGo };
}

test("the board passes to another tab once its writes have landed, and takes no more", async () => {
  const app = await launchInTab();
  app.storage.beforeWrite = () => new Promise(setImmediate);
  void app.actions.createTask(task("Last words"));
  await app.letGo();
  expect(app.phase()).toEqual({ name: "elsewhere" });
  expect(await app.actions.createTask(task("Too late"))).toBeNull();
  await expect(app.launcher.recoverWith(boardOf([]))).rejects.toThrow("Another tab");
  expect(JSON.parse(app.storage.data.get("tasks"))).toMatchObject([{ title: "Last words" }]);
});

test("restoring over unreadable data spares the raw copy that is being shared", async () => {
  const app = await launch(createMemoryStorage([["tasks", "{"]]));
  await app.launcher.transfers.shareRawData();
  await app.launcher.recoverWith(boardOf([task("A")]));
  expect(app.files.cache.size).toBe(1);
});

test("a recovery that fails keeps a change that was still in the journal", async () => {
  const { storage, actions } = await launchWith(boardOf([task("A", { typeId: "work" })]));
  storage.beforeWrite = failAt(2);
  await actions.deleteType("work", "other");

  const { getItem } = storage;
  storage.getItem = () => Promise.reject(new Error("Busy"));
  const { launcher } = await launch(storage);
  storage.getItem = getItem;
  storage.beforeWrite = () => {
    if (storage.writes.at(-1).key === "tasks-1") throw new Error("Disk full");
  };
  await expect(launcher.recoverWith(randomBoard(1000, 1))).rejects.toThrow("Disk full");
  expect((await launch(storage)).board().columns.backlog).toEqual([task("A", { typeId: "other" })]);
});

test("the first save after a migration stores the migrated tasks too", async () => {
  const { storage } = await launch();
  storage.data.set("settings", '{"schemaVersion":0}');
  storage.data.set("tasks", JSON.stringify([task("A", { description: undefined })]));
  await (await launch(storage)).actions.changeSettings({ theme: "dark" });
  expect(JSON.parse(storage.data.get("tasks"))).toEqual([task("A")]);
});
