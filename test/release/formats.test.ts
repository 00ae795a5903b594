import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { readBackup } from "@/domain/backup/read";
import { allTasks } from "@/domain/board";
import { launch } from "@test/stand-ins/launch";
import { createMemoryStorage } from "@test/stand-ins/memory-storage";

// The fixtures are what users of a released version hold. Never edit one: add a folder instead.
const fixture = (path) => readFileSync(`test/fixtures/${path}`);
const byId = (tasks) => Object.fromEntries(tasks.map((task) => [task.id, task]));

describe("version 1", () => {
  const { tasks, types, settings } = JSON.parse(fixture("version-1/backup.json"));

  function expectWhole(board, count) {
    expect(allTasks(board.columns)).toHaveLength(count);
    expect(byId(allTasks(board.columns))).toMatchObject(byId(tasks));
    expect(board).toMatchObject({ types, settings });
  }

  test("its backup opens whole", () => {
    expectWhole(readBackup(fixture("version-1/backup.json")).board, 4);
  });

  test.each([
    ["stored.json", 4],
    ["stored-in-parts.json", 47],
  ])("its %s opens whole, also after a change", async (name, count) => {
    const storage = createMemoryStorage(Object.entries(JSON.parse(fixture(`version-1/${name}`))));
    const app = await launch(storage);
    expectWhole(app.board(), count);
    await app.actions.duplicateTask(tasks[0].id);
    expectWhole((await launch(storage)).board(), count + 1);
  });
});
