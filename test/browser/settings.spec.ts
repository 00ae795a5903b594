import { truncateSync, writeFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { writeBackup } from "@/domain/backup/write";
import { boardOf, column, NOW, task } from "@test/builders";
import { accessDatabase } from "./support/database";
import { test } from "./support/test";

const LATER = "2027-01-05T00:00:00.000Z";
const board = boardOf(column("backlog", "A B", { B: { updatedAt: LATER } }));
const backupOf = (tasks) => ({ text: writeBackup(boardOf(tasks), NOW) });
const teammates = backupOf([
  task("A", { status: "todo", updatedAt: LATER }),
  task("B"),
  task("C", { typeId: "gone" }),
]);

test("Merge does what its preview says, changes nothing the second time, and can be undone", async ({
  app,
}) => {
  await app.open(board, "/settings");
  await app.pick(teammates);
  await expect(
    app.radio("Merge Adds 1 task. Updates 1 task. Keeps 1 that is newer here. Deletes nothing."),
  ).toBeChecked();
  await expect(app.dialog).toContainText(
    "Removes the 2 tasks on this device and restores the backup's 3.",
  );
  await expect(app.dialog).toContainText("1 task mended");
  await app.button("See changes").tap();
  await expect(app.dialog).toContainText(
    "AUpdated, and moved from Backlog to To DoCAdded to Backlog",
  );
  await app.button("Back").tap();
  expect(await app.writes()).toBe(0);
  await app.choose("Restore");
  expect(await app.storedTasks()).toMatchObject([
    { id: "C" },
    { id: "B", updatedAt: LATER },
    { id: "A", status: "todo" },
  ]);

  await app.pick(teammates);
  await expect(app.radio(/^Merge/)).toContainText("Changes nothing");
  await app.choose("Cancel");
  await app.page.keyboard.press("Control+z");
  await expect.poll(app.stored).toEqual(board);
});

test("a restore that cannot be saved changes nothing, and can be tried again", async ({ app }) => {
  await app.open(boardOf([]));
  await app.pick(teammates);
  await app.button("Restore").tap();
  await app.failWrite();
  await app.button("Replace").click();
  await expect(app.dialog.getByRole("alert")).toHaveText("Couldn't save — try again");
  expect(await app.storedTasks()).toEqual([]);
  await app.choose("Replace");
  await expect(app.card("B")).toBeVisible();
});

test("a newer file and a 200 MB file are each refused by name", async ({ app }) => {
  await app.open(board, "/settings");
  await app.pick({ text: '{"format":"kanban-backup","schemaVersion":2}' });
  await expect(app.dialog).toHaveAccessibleName("Made by a newer version");
  await app.choose("Close");

  const huge = test.info().outputPath("huge.json");
  writeFileSync(huge, "");
  truncateSync(huge, 200_000_000);
  await app.pick(huge);
  await expect(app.dialog).toContainText("It is larger than 50 MB");
  expect(await app.writes()).toBe(0);
});

test("a cancelled file chooser is silent", async ({ app, page }) => {
  await app.open(board, "/settings");
  const row = app.button(/^Restore backup/);
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), row.tap()]);
  await expect(row).toHaveAttribute("aria-busy", "true");
  await chooser.element().dispatchEvent("cancel");
  await expect(row).toHaveAttribute("aria-busy", "false");
  await expect(app.dialog.or(page.getByRole("alert"))).toHaveCount(0);
});

test("only a backup sets the date of the last backup", async ({ app }) => {
  await app.open(board, "/settings");
  expect(JSON.parse((await app.download("Export JSON")).text).tasks).toEqual(board.columns.backlog);
  await expect(app.button("Export JSON")).toHaveAttribute("aria-busy", "false");
  expect(await app.writes()).toBe(0);
  const { name, text } = await app.download(/^Create backup/);
  expect(name).toMatch(/^fourlane-backup-.*\.json$/);
  await expect(app.button(/^Create backup/)).toContainText("Last created");
  expect((await app.stored()).settings.lastBackupAt).toBe(JSON.parse(text).exportedAt);
});

test("Delete all data waits for the typed word, and leaves no task text", async ({ app, page }) => {
  await app.open(boardOf([task("Secret")]), "/settings");
  await app.button("Delete all data").tap();
  await app.field("Type DELETE to confirm").fill("delet");
  await expect(app.confirm).toBeDisabled();
  await app.field("Type DELETE to confirm").fill("Delete ");
  await app.choose("Delete all data");
  expect(JSON.stringify(await accessDatabase(page))).not.toContain("Secret");
  await expect(app.button("Undo")).toHaveCount(0);
});

test("System follows the device again after another theme was chosen", async ({ app, page }) => {
  const expectCanvas = (color) =>
    expect(page.getByRole("navigation")).toHaveCSS("background-color", color);
  await app.open(board, "/settings");
  await app.radio("Dark").tap();
  await expectCanvas("rgb(20, 23, 22)");
  await app.radio("System").tap();
  await expectCanvas("rgb(255, 255, 255)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expectCanvas("rgb(20, 23, 22)");
  await app.radio("Light").tap();
  await expectCanvas("rgb(255, 255, 255)");
  await app.radio("System").tap();
  await page.emulateMedia({ colorScheme: "light" });
  await app.radio("Dark").tap();
  await expectCanvas("rgb(20, 23, 22)");
});

test("a dark launch is dark before any of the app has loaded", async ({ app, page }) => {
  await app.open();
  await app.button("Toggle theme").tap();
  await page.route("**/*.js", (route) => route.fulfill({ body: "" }));
  await page.reload();
  await expect(page.locator("html")).toHaveCSS("background-color", "rgb(20, 23, 22)");
});
