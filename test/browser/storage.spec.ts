import { expect } from "@playwright/test";
import { writeBackup } from "@/domain/backup/write";
import { boardOf, japaneseBoard, NOW, task } from "@test/builders";
import { randomBoard } from "@test/random-board";
import { createApp } from "./support/app";
import { accessDatabase } from "./support/database";
import { test } from "./support/test";

const LARGE_BOARDS = {
  "10,000 ordinary tasks": () => randomBoard(10_000, 1),
  "1,000 full Japanese descriptions": japaneseBoard,
  "20,000 tasks, the limit": () => randomBoard(20_000, 2),
};

for (const [name, makeBoard] of Object.entries(LARGE_BOARDS)) {
  test(`the browser saves and reopens ${name}`, async ({ app }) => {
    const text = writeBackup(makeBoard(), NOW);
    await app.open();
    await app.pick({ text });
    await app.button("Restore").tap();
    await app.choose("Replace");
    await app.open(undefined, "/settings");
    const tasksIn = (backup) => JSON.stringify(JSON.parse(backup).tasks);
    expect(tasksIn((await app.download("Export JSON")).text) === tasksIn(text)).toBe(true);
  });
}

test("a small board rests on three keys, which the browser is asked to keep", async ({
  app,
  page,
}) => {
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (window.wasAskedToPersist = true)),
  );
  await app.open();
  await app.addTask("One");
  expect(Object.keys(await accessDatabase(page))).toEqual(["settings", "tasks", "types"]);
  expect(await page.evaluate(() => window.wasAskedToPersist)).toBe(true);
});

test("one tab owns the board at a time, and hands it over whole", async ({ app, context }) => {
  const notice = ({ page }) => page.getByText("Fourlane is open in another tab");
  await app.open();
  const second = await createApp(await context.newPage());
  await second.open();
  await expect(notice(second)).toBeVisible();
  await app.addTask("From the first");

  await second.button("Use here").click();
  await expect(notice(app)).toBeVisible();
  await second.addTask("From the second");
  await app.button("Use here").click();
  await expect(app.cardTitled("From the")).toHaveCount(2);
});

test.describe("unreadable data", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.seed(boardOf([]));
    await app.store([["tasks", '[{"title":"Cut sh']]);
    await app.open();
    await expect(page.getByText("The “tasks” entry is damaged")).toBeVisible();
  });

  test("is left alone, can be copied, and opens once it is readable", async ({ app, page }) => {
    await app.button("Try again").tap();
    await expect(app.alert("Still couldn't open the board")).toBeVisible();
    expect((await app.download(/^Save a copy/)).text).toContain("Cut sh");
    expect(await app.writes()).toBe(0);
    await accessDatabase(page, [["tasks", JSON.stringify([task("A")])]]);
    await app.button("Try again").tap();
    await expect(app.card("A")).toBeVisible();
  });

  test("gives way to a backup", async ({ app }) => {
    await app.pick({ text: writeBackup(boardOf([task("A")]), NOW) });
    await app.choose("Replace");
    await expect(app.card("A")).toBeVisible();
    expect(await app.storedTasks()).toEqual([task("A")]);
  });

  test("gives way to an empty board after a typed confirmation", async ({ app }) => {
    await app.button("Start over").tap();
    await app.field("Type DELETE to confirm").fill("DELETE");
    await app.choose("Delete all data");
    await expect(app.progress).toHaveText("0% completed");
    expect(await app.storedTasks()).toEqual([]);
  });
});

test("a render error offers a backup and another try", async ({ app, page }) => {
  await app.open(boardOf([task("A")]));
  await page.evaluate(() => {
    Object.assign(Date.prototype, { toLocaleString: null });
  });
  await app.card("A").tap();
  expect(JSON.parse((await app.download("Save a backup")).text).tasks).toEqual([task("A")]);
  await app.button("Try again").tap();
  await expect(app.card("A")).toBeVisible();
  expect(app.faults.splice(0).join()).toContain("toLocaleString is not a function");
});

test("a draft survives another tab taking the board over", async ({ app, context }) => {
  await app.open(undefined, "/editor");
  await app.field("Title").fill("Half done");
  const second = await createApp(await context.newPage());
  await second.open();
  await second.button("Use here").click();
  await app.button("Use here").click();
  await app.button("Add task").click();
  await expect(app.field("Title")).toHaveValue("Half done");
});
