import { describe, expect, test } from "vitest";
import { writeBackup } from "@/domain/backup/write";
import { allTasks, FIRST_LAUNCH_BOARD } from "@/domain/board";
import { STATUSES } from "@/domain/schema";
import { japaneseBoard } from "@test/builders";
import { createRandom, randomBoard } from "@test/random-board";
import { launch, launchWith } from "@test/stand-ins/launch";
import { createMemoryStorage } from "@test/stand-ins/memory-storage";

const parsed = ({ data }) =>
  Object.fromEntries([...data].map(([key, value]) => [key, JSON.parse(value)]));
const plainValues = ({ columns, types, settings }) => ({
  tasks: allTasks(columns),
  types,
  settings,
});

test("a first launch seeds the five types and no tasks", async () => {
  const { tasks, types, settings } = parsed((await launch()).storage);
  expect(tasks).toEqual([]);
  expect(types.map(({ name }) => name)).toEqual(["Personal", "Work", "Study", "Project", "Other"]);
  expect(settings).toMatchObject({ theme: "system", schemaVersion: 1 });
});

test("a small board rests on exactly three keys of plain JSON", async () => {
  const board = randomBoard(200, 1);
  expect(parsed((await launchWith(board)).storage)).toEqual(plainValues(board));
});

describe.each([
  ["10,000 ordinary tasks", randomBoard(10_000, 1)],
  ["1,000 tasks with full Japanese descriptions", japaneseBoard()],
])("%s", (_, board) => {
  test("reopen whole, from values under 1 MB", async () => {
    const app = await launchWith(board);
    expect(writeBackup(app.board(), 0) === writeBackup(board, 0)).toBe(true);
    const sizes = [...app.storage.data.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test("write under 300 KB for any move, and do not multiply their parts", async () => {
    const app = await launchWith(board);
    const keysAtStart = app.storage.data.size;
    const { pick } = createRandom(4);
    for (let count = 0; count < 200; count++) {
      app.storage.writes.length = 0;
      await app.actions.moveTask(pick(allTasks(board.columns)).id, { status: pick(STATUSES) });
      expect(app.storage.writes.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(300_000);
    }
    expect(app.storage.data.size).toBeLessThanOrEqual(keysAtStart + 1);
    expect(
      writeBackup((await launch(app.storage)).board(), 0) === writeBackup(app.board(), 0),
    ).toBe(true);
  });

  test("leave nothing behind once all data is deleted", async () => {
    const app = await launchWith(board);
    await app.transfers.exportCsv(app.board());
    await app.actions.deleteAllData();
    expect(parsed(app.storage)).toEqual(plainValues(FIRST_LAUNCH_BOARD));
    expect(app.files.cache.size).toBe(0);
    expect(app.state().undo).toBeNull();
  });
});

describe("unreadable data", async () => {
  const sound = (await launchWith(randomBoard(900, 1))).storage.data;

  describe.each([
    ["types", undefined, "The “types” entry is missing"],
    ["types", "null", "The “types” entry holds no records"],
    ["tasks", undefined, "The “tasks” entry is missing"],
    ["tasks", "{", "The “tasks” entry is damaged"],
    ["tasks", '{"parts":[]}', "It has no list of tasks"],
    ["tasks", '[{"id":"A"}]', "Task 1 has no title"],
    ["tasks-1", undefined, "The “tasks-1” entry is missing"],
    ["tasks-1", "x".repeat(3_000_000), "The device's storage did not answer"],
    ["settings", '{"schemaVersion":2}', "Made by a newer version"],
    ["pending", "[]", "The last change was left in an unknown form"],
  ])("in %s (%#)", (key, value, cause) => {
    function launchDamaged() {
      const entries = [...new Map(sound).set(key, value)].filter(([, text]) => text !== undefined);
      return launch(createMemoryStorage(entries));
    }

    test("is named, left as it is, and can be saved as a copy", async () => {
      const app = await launchDamaged();
      await app.launcher.tryAgain();
      await app.launcher.transfers.shareRawData();
      expect(app.phase()).toEqual({ name: "unreadable", cause });
      expect(app.storage.writes).toEqual([]);
      expect(JSON.parse(app.files.shared[0].text).entries["tasks-0"]).toBe(sound.get("tasks-0"));
    });

    test("is gone after starting over", async () => {
      const app = await launchDamaged();
      await app.launcher.recoverWith(FIRST_LAUNCH_BOARD);
      expect(app.phase().name).toBe("open");
      expect(parsed(app.storage)).toEqual(plainValues(FIRST_LAUNCH_BOARD));
    });
  });
});
