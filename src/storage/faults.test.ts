import { afterAll, describe, expect, test } from "vitest";
import { planMerge } from "@/domain/backup/restore";
import { writeBackup } from "@/domain/backup/write";
import { changeSettings, FIRST_LAUNCH_BOARD } from "@/domain/board";
import { fileOf, read } from "@test/backup-files";
import { task } from "@test/builders";
import { randomBoard } from "@test/random-board";
import { launch, launchWith } from "@test/stand-ins/launch";
import { createMemoryStorage, failAt } from "@test/stand-ins/memory-storage";

const first = (app) => app.board().columns.todo[0];
const sizeOf = (app) => app.board().columns.todo.length * 5;

const CHANGES = {
  create: (app) => app.actions.createTask(task("New")),
  edit: (app) =>
    app.actions.editTask(first(app).id, { ...first(app), description: "字".repeat(2000) }),
  move: (app) => app.actions.moveTask(first(app).id, { status: "completed" }),
  duplicate: (app) => app.actions.duplicateTask(first(app).id),
  delete: (app) => app.actions.deleteTask(first(app).id),
  settings: (app) => app.actions.changeSettings({ theme: "dark" }),
  "add a type": (app) => app.actions.addType({ name: "Client", color: "#112233" }),
  "edit a type": (app) => app.actions.editType("work", { name: "Job", color: "#112233" }),
  "delete a type": (app) => app.actions.deleteType("work", "other"),
  merge: (app) =>
    app.actions.restore(planMerge(app.board(), read(fileOf(randomBoard(sizeOf(app), 2)))).board),
  "replace with a small board": (app) => app.actions.restore(randomBoard(10, 3)),
  "replace with a large board": (app) => app.actions.restore(randomBoard(900, 4)),
  "delete all data": (app) => app.actions.deleteAllData(),
};

const FAULTS = {
  fails: (storage, write) => (storage.beforeWrite = failAt(write)),
  "lands but reports failure": (storage, write) => (storage.afterWrite = failAt(write)),
  "is the first after the app was killed": (storage, write) =>
    (storage.beforeWrite = failAt(write, Infinity)),
};

const textOf = (app) => writeBackup(app.board(), 0);
const relaunch = (app) => launch(createMemoryStorage(app.storage.data));

function strayKeys({ data }) {
  const named = ["tasks", "types", "settings", ...(JSON.parse(data.get("tasks")).parts ?? [])];
  return [...data.keys()].filter((key) => !named.includes(key));
}

let faultPoints = 0;
afterAll(() => console.info(`${faultPoints} fault points`));

describe.each([
  ["a small board", 20],
  ["a board in parts", 900],
])("on %s", async (_, size) => {
  const boardFilter = { typeIds: ["work"], priorities: [] };
  const start = await launchWith(changeSettings(randomBoard(size, 1), { boardFilter }));
  const cases = Object.entries(CHANGES).map(([name, change]) => [name, change, async () => {}]);
  const undo = (app) => app.actions.undo();
  cases.push(
    ["undo a move", undo, CHANGES.move],
    ["undo a type deletion", undo, CHANGES["delete a type"]],
  );

  describe.each(cases)("%s is all or nothing", (_name, change, prepare) => {
    async function ready() {
      const app = await relaunch(start);
      await prepare(app);
      app.storage.writes.length = 0;
      return app;
    }

    test.each(Object.entries(FAULTS))("when any one write %s", async (_fault, inject) => {
      const healthy = await ready();
      const before = textOf(healthy);
      await change(healthy);
      const after = textOf(healthy);
      const nameOf = (app) => ({ [before]: "before", [after]: "after" })[textOf(app)];
      expect(after === before).toBe(false);

      for (let write = 1; write <= healthy.storage.writes.length; write++) {
        faultPoints++;
        const app = await ready();
        inject(app.storage, write);
        const wasSaved = Boolean(await change(app));
        expect(nameOf(app)).toBe(wasSaved ? "after" : "before");

        const reopened = await relaunch(app);
        expect(nameOf(reopened)).toBe(nameOf(app));
        expect(strayKeys(reopened.storage)).toEqual([]);

        // An app that lives on must bring storage back in line with its screen.
        app.storage.beforeWrite = () => {};
        expect(await app.actions.changeSettings({ theme: "light" })).toBe(true);
        expect(strayKeys(app.storage)).toEqual([]);
        expect(textOf(await relaunch(app)) === textOf(app)).toBe(true);
      }
    });
  });
});

test.each(Object.entries(FAULTS))(
  "a first launch ends up seeded when any one write %s",
  async (_, inject) => {
    const writes = (await launch()).storage.writes.length;
    for (let write = 1; write <= writes; write++) {
      faultPoints++;
      const storage = createMemoryStorage();
      inject(storage, write);
      expect((await relaunch(await launch(storage))).board()).toEqual(FIRST_LAUNCH_BOARD);
    }
  },
);
