import { expect } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { STATUSES } from "@/domain/schema";
import { boardOf, column, task } from "@test/builders";
import { createApp, PHONE, TABLET } from "./support/app";
import { pointOf } from "./support/pointers";
import { test } from "./support/test";

test.use({ serviceWorkers: "allow" });

test("Acceptance 1: a fresh install has four empty columns and five types", async ({
  app,
  page,
}) => {
  await app.open();
  for (const status of STATUSES)
    await expect(app.header(status)).toHaveAccessibleName(/^0 .* tasks$/);
  await expect(page.getByText("No tasks yet — tap + to add your first.")).toBeVisible();
  await expect(app.progress).toHaveText("0% completed");
  await app.goTo("settings");
  await app.button("Manage types").tap();
  await expect(app.group("Types").getByRole("button")).toContainText([
    "Personal",
    "Work",
    "Study",
    "Project",
    "Other",
  ]);
});

test("Acceptance 2: a new task shows in Backlog with its priority and dots", async ({ app }) => {
  await app.open();
  await app.addTask("Buy paper", "Critical", "2");
  const card = app.column("backlog").getByRole("button", { name: "Buy paper" });
  await expect(card.locator("svg.lucide-flame")).toBeVisible();
  await expect(card.getByTestId("complexity").locator("*")).toHaveCount(2);
  await app.open();
  await expect(card).toHaveAccessibleName(
    "Buy paper in Backlog, Personal, Critical priority, complexity 2 of 5",
  );
});

test("Acceptance 3: a blank title blocks saving", async ({ app }) => {
  await app.open(boardOf([task("A")]), "/editor?id=A");
  await app.field("Title").clear();
  await app.button("Save").tap();
  await expect(app.alert("Enter a title")).toBeVisible();
  await expect(app.field("Title")).toBeFocused();
  expect(await app.writes()).toBe(0);
});

for (const [size, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  for (const input of ["finger", "mouse"]) {
    test.describe(`on a ${size} with a ${input}`, () => {
      test.use({ viewport, input });
      const targetFor = (app, status) =>
        pointOf(size === "phone" ? app.header(status) : app.column(status));

      test("Acceptance 4: a drag to Completed makes 100% and sets the time", async ({ app }) => {
        await app.open(boardOf(column("todo", "A")));
        await app.header("todo").click();
        await app.drag("A", await targetFor(app, "completed"));
        await expect(app.progress).toContainText("100% completed");
        await app.header("completed").click();
        await app.card("A").click();
        await expect(app.group("History")).toContainText(/Completed\w+ \d+, \d{4}, \d+:\d\d/);
      });

      test("Acceptance 5: a drag out of Completed clears both", async ({ app }) => {
        await app.open(boardOf(column("completed", "A")));
        await app.header("completed").click();
        await app.drag("A", await targetFor(app, "in_progress"));
        await expect(app.progress).toContainText(/^0% completed/);
        expect(await app.storedTask("A")).toMatchObject({
          status: "in_progress",
          completedAt: null,
        });
      });
    });
  }
}

test("Acceptance 6: deleting a type in use reassigns its tasks", async ({ app }) => {
  await app.open(boardOf(["A", "B", "C"].map((id) => task(id, { typeId: "work" }))), "/types");
  await app.button("Work 3 tasks").tap();
  await app.button("Delete type").tap();
  await app.radio("Other").tap();
  await app.choose("Delete and reassign");
  await app.button("Back").tap();
  await expect(app.cardTitled("Other")).toHaveCount(3);
  expect((await app.storedTasks()).map(({ typeId }) => typeId)).toEqual([
    "other",
    "other",
    "other",
  ]);
});

test("Acceptance 7: the theme survives a force-close", async ({ app, page, context }) => {
  await app.open();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(255, 255, 255)");
  await app.button("Toggle theme").tap();
  expect((await app.stored()).settings.theme).toBe("dark");
  await page.close();
  const reopened = await createApp(await context.newPage());
  await reopened.open();
  await expect(reopened.page.getByRole("main")).toHaveCSS("background-color", "rgb(20, 23, 22)");
});

test("Acceptance 8: backup, delete all and Replace return identical tasks", async ({ app }) => {
  await app.open();
  await app.addTask("One", "High", "Violet", "Today");
  await app.addTask("Two", "Completed", "5");
  await app.addTask("Three", "Study");
  const tasks = await app.storedTasks();
  expect(tasks).toHaveLength(3);

  await app.goTo("settings");
  const backup = await app.download(/^Create backup/);
  await app.button("Delete all data").tap();
  await app.field("Type DELETE to confirm").fill("delete");
  await app.choose("Delete all data");
  expect(await app.storedTasks()).toEqual([]);

  await app.pick(backup);
  await expect(app.radio(/^Replace/)).toBeChecked();
  await app.button("Restore").tap();
  await app.choose("Replace");
  expect(await app.storedTasks()).toEqual(tasks);
});

test("Acceptance 9: an unrelated file is refused and changes nothing", async ({ app }) => {
  await app.open(boardOf([task("A")]), "/settings");
  await app.pick({ text: '{"items":["paper"]}' });
  await expect(app.dialog).toHaveAccessibleName("Not a backup file");
  await expect(app.dialog).toContainText("Its format is not “kanban-backup”");
  expect(await app.writes()).toBe(0);
});

test("Acceptance 10: creating, editing and deleting work offline", async ({ app }) => {
  await app.open();
  await app.goOffline();
  await app.addTask("Draft");
  await app.cardTitled("Draft").tap();
  await app.button("Edit").tap();
  await app.field("Title").fill("Final");
  await app.button("Save").tap();
  await app.cardTitled("Final").tap();
  await app.button("Delete").tap();
  await app.choose("Delete");
  await expect(app.alert("Task deleted")).toBeVisible();
  expect(await app.storedTasks()).toEqual([]);
});

test("Acceptance 11: from 768 dp the four columns stand side by side", async ({ app, page }) => {
  await app.open();
  await page.setViewportSize({ width: 768, height: 1024 });
  for (const status of STATUSES) await expect(app.column(status)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 767, height: 1024 });
  await expect(app.column("todo")).not.toBeInViewport({ ratio: 0.01 });
});

test("Acceptance 12: the CSV has a header and a row for each task", async ({ app }) => {
  await app.open(boardOf(column("todo", "A B")), "/settings");
  const { name, text } = await app.download("Export CSV");
  expect(name).toMatch(/^fourlane-tasks-\d{4}-\d\d-\d\d-\d{4}\.csv$/);
  expect(parse(text, { bom: true }).map((row) => row[1])).toEqual(["title", "A", "B"]);
});
