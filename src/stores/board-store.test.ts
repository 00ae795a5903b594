import { describe, expect, test } from "vitest";
import { writeBackup } from "@/domain/backup/write";
import { allTasks, changeSettings, countTasks } from "@/domain/board";
import { bytesOf, MAX_FILE_BYTES } from "@/domain/limits";
import { STATUSES } from "@/domain/schema";
import { boardOf, column, idsOf, task } from "@test/builders";
import { randomBoard } from "@test/random-board";
import { launch, launchWith } from "@test/stand-ins/launch";
import { failAt } from "@test/stand-ins/memory-storage";

const board = boardOf(column("todo", "A B C", { B: { typeId: "work" } }));
const nextTurn = () => new Promise(setImmediate);

describe("a failed write", () => {
  test("rolls back, drops what queued behind it and clears Undo", async () => {
    const app = await launchWith(board);
    app.storage.failNextWrite();
    const results = [
      app.actions.moveTask("A", { status: "completed" }),
      app.actions.deleteTask("B"),
    ];
    expect(idsOf(app.board().columns.todo)).toBe("C");

    expect(await Promise.all(results)).toEqual([false, false]);
    expect(app.state()).toEqual({
      board,
      undo: null,
      failure: { message: "Couldn't save — try again" },
    });
    expect((await launch(app.storage)).board()).toEqual(board);
  });

  test("among 20 quick moves on slow storage is told once, and the screen equals storage", async () => {
    const app = await launchWith(board);
    const failures = new Set();
    app.store.state.subscribe(({ failure }) => failure && failures.add(failure));
    app.storage.beforeWrite = (number) =>
      nextTurn()
        .then(nextTurn)
        .then(() => failAt(7)(number));

    const results = [];
    for (let move = 0; move < 20; move++) {
      results.push(
        app.actions.moveTask("ABC"[move % 3], { status: STATUSES[move % 4], place: "bottom" }),
      );
      await nextTurn();
    }
    expect(await Promise.all(results)).toContain(false);
    expect(failures.size).toBe(1);
    expect((await launch(app.storage)).board()).toEqual(app.board());
  });
});

describe("Undo", () => {
  test.each([
    ["Task deleted", (actions) => actions.deleteTask("B")],
    ["Deleted “Work”", (actions) => actions.deleteType("work", "other")],
    ["Backup restored", (actions) => actions.restore(randomBoard(5, 1))],
  ])("after “%s” brings back the stored board exactly", async (message, change) => {
    const app = await launchWith(board);
    await change(app.actions);
    expect(app.state().undo.message).toBe(message);
    await app.actions.undo();
    expect(app.state().undo).toBeNull();
    expect((await launch(app.storage)).board()).toEqual(board);
  });

  test("covers only the last change", async () => {
    const app = await launchWith(board);
    await app.actions.moveTask("A", { status: "completed" });
    await app.actions.moveTask("C", { status: "todo", place: "top" });
    await app.actions.undo();
    expect(idsOf(app.board().columns.todo)).toBe("C B");
  });
});

test("a change of nothing writes nothing", async () => {
  const app = await launchWith(board);
  await app.actions.moveTask("A", { status: "todo" });
  await app.actions.editTask("A", board.columns.todo[0]);
  await app.actions.changeSettings({ theme: "system" });
  expect(app.storage.writes).toEqual([]);
});

describe("a board never outgrows its backup", () => {
  test("task 20,001 is refused", async () => {
    const app = await launchWith(randomBoard(20_000, 1));
    expect(await app.actions.createTask(task("One more"))).toBeNull();
    expect(app.state().failure.message).toBe("A board holds 20,000 tasks at most");
    expect(countTasks(app.board().columns)).toBe(20_000);
  });

  test("the task that would pass 50 MB is refused, with room left for any moves", async () => {
    const heavy = task("t0000", { description: "🎉".repeat(2000) });
    const count = Math.floor(MAX_FILE_BYTES / bytesOf(heavy)) - 90;
    const app = await launch();
    const tasks = Array.from({ length: count }, (_, at) => ({ ...heavy, id: `t${1000 + at}` }));
    expect(await app.actions.restore(boardOf(tasks))).toBe(true);
    for (let added = 0; added < 91; added++) await app.actions.createTask(heavy);
    expect(app.state().failure.message).toBe("A board holds 50 MB at most");
    const moved = allTasks(app.board().columns).map((each) => ({
      ...each,
      status: "completed",
      completedAt: each.updatedAt,
      order: -1 / 3,
    }));
    expect(Buffer.byteLength(writeBackup(boardOf(moved), 0))).toBeLessThanOrEqual(MAX_FILE_BYTES);
  });
});

test("a 200 MB file is refused unread, and its copy is dropped", async () => {
  const app = await launch();
  const calls = [];
  app.files.pickFile = async () => ({
    size: 200_000_000,
    readBytes: () => calls.push("read"),
    release: () => calls.push("release"),
  });
  await expect(app.transfers.pickBackup()).rejects.toThrow("It is larger than 50 MB");
  expect(calls).toEqual(["release"]);
});

test("Delete all data is not finished while task text is still stored", async () => {
  const app = await launchWith(changeSettings(boardOf([task("Secret")]), { theme: "dark" }));
  app.storage.beforeWrite = failAt(2, Infinity);
  await app.actions.deleteAllData();
  expect(await app.store.finishSaving()).toBe(false);
  app.storage.beforeWrite = () => {};
  expect(await app.store.finishSaving()).toBe(true);
  expect([...app.storage.data.values()].join()).not.toContain("Secret");
});

test("an edit leaves the space around an untouched description alone", async () => {
  const app = await launchWith(boardOf([task("A", { description: "  one\n  two" })]));
  await app.actions.editTask("A", task("A", { description: "one\n  two", priority: "high" }));
  expect(app.board().columns.backlog).toMatchObject([
    { description: "  one\n  two", priority: "high" },
  ]);
});
