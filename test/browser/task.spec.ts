import { expect } from "@playwright/test";
import { changeSettings } from "@/domain/board";
import { boardOf, column, longColumn, NOW, task } from "@test/builders";
import { expectColumns, test } from "./support/test";

test("every field is saved, and shown in Task Detail", async ({ app, page }) => {
  await page.clock.install({ time: NOW });
  await app.open(undefined, "/editor");
  await app.field("Title").fill("  <b>Outline</b> ");
  await app.field("Description").fill("Two\nlines");
  for (const choice of ["In Progress", "Maximum", "4", "Study", "Pink"])
    await app.radio(choice).tap();
  await app.button("Pick a date").tap();
  await app.button("Next month").tap();
  await app.choose("Sun, Feb 14, 2027");
  await app.button("Save").tap();
  await app.cardTitled("<b>Outline</b>").tap();

  await expect(page.getByRole("main")).toContainText(
    "TypeStudyPriorityMaximumComplexity4 of 5Due dateSun, Feb 14, 2027ColorPinkCreatedJan 7, 2027",
  );
  expect(await app.storedTasks()).toMatchObject([
    {
      id: expect.stringMatching(/^\w{21}$/),
      title: "<b>Outline</b>",
      description: "Two\nlines",
      status: "in_progress",
      color: "#C2357F",
      dueDate: "2027-02-14",
    },
  ]);
});

test("tapping Save twice makes one task", async ({ app }) => {
  await app.open(undefined, "/editor");
  await app.field("Title").fill("Once");
  await app.button("Save").evaluate((button) => [button.click(), button.click()]);
  await expect(app.cardTitled("Once")).toBeVisible();
  expect(await app.storedTasks()).toHaveLength(1);
});

test("text past a limit is kept whole, counted and refused at its field", async ({ app, page }) => {
  await app.open(boardOf([]), "/editor");
  await app.field("Title").fill("🎉".repeat(121));
  await app.button("Save").tap();
  await expect(app.alert("Use 120 characters or fewer")).toBeVisible();
  await expect(page.getByText("121 / 120")).toBeVisible();
  expect(await app.writes()).toBe(0);
});

const EXITS = {
  Cancel: (app) => app.button("Cancel").tap(),
  "the browser's back button": (app) => app.page.evaluate(() => history.back()),
};

for (const [exit, leave] of Object.entries(EXITS)) {
  test(`${exit} asks before dropping unsaved changes, each time`, async ({ app, page }) => {
    await app.open(boardOf([]));
    await app.button("Add task").tap();
    await app.field("Title").fill("Half done");
    await leave(app);
    await app.choose("Keep editing");
    await expect(app.field("Title")).toHaveValue("Half done");
    await expect(page).toHaveURL("/editor");
    await leave(app);
    await app.choose("Discard");
    await expect(app.progress).toBeVisible();
    await expect(page).toHaveURL("/");
    expect(await app.writes()).toBe(0);
  });
}

test("saving with nothing changed writes nothing, and keeps a color that is no preset", async ({
  app,
}) => {
  await app.open(
    boardOf([task("A", { color: "#123456", description: "spaced \n" })]),
    "/editor?id=A",
  );
  await app.radio("Red").tap();
  await app.radio("#123456").tap();
  await app.button("Save").tap();
  await expect(app.card("A")).toBeVisible();
  expect(await app.writes()).toBe(0);
});

test("after a failed save the editor stays open with its draft", async ({ app }) => {
  await app.open(boardOf([task("A")]), "/editor?id=A");
  await app.field("Title").fill("Precious");
  await app.failWrite();
  await app.button("Save").tap();
  await expect(app.alert("Couldn't save — try again")).toBeVisible();
  await app.button("Save").tap();
  await expect(app.cardTitled("Precious")).toBeVisible();
  expect(await app.storedTask("A")).toMatchObject({ title: "Precious" });
});

test("after Save the board scrolls to the card", async ({ app }) => {
  await app.open(boardOf(longColumn("backlog", 300)));
  await app.scroller("backlog").evaluate((list) => list.scrollTo(0, 5000));
  await app.addTask("Fresh");
  await expect(app.cardTitled("Fresh")).toBeInViewport({ ratio: 1 });
});

test("saving a task that the filter hides says so, and leads to it", async ({ app }) => {
  await app.open(
    changeSettings(boardOf([task("A")]), {
      boardFilter: { typeIds: ["personal"], priorities: [] },
    }),
  );
  await app.addTask("Hidden", "Work", "To Do");
  await expect(app.alert("Saved, but the filter hides it")).toBeVisible();
  await app.page.getByText("Clear filters").tap();
  await expect(app.cardTitled("Hidden")).toBeInViewport({ ratio: 1 });
});

test("Task Detail duplicates a task and moves its status", async ({ app }) => {
  await app.open(boardOf([...column("backlog", "A B"), ...column("todo", "T")]), "/task?id=A");
  await app.button("Duplicate").tap();
  await app.card("B").tap();
  await app.radio("To Do").tap();
  await app.button("Back").tap();
  const copy = (await app.storedTasks())[1];
  expect(copy.title).toBe("A");
  await expectColumns(app, { backlog: `A ${copy.id}`, todo: "B T" });
});

for (const path of ["/task?id=gone", "/editor?id=gone", "/nowhere"]) {
  test(`${path} says that it doesn't exist, and leads back`, async ({ app, page }) => {
    await app.open(undefined, path);
    await expect(page.getByText(/^This (task|page) doesn't exist\.$/)).toBeVisible();
    await app.button("Back to the board").tap();
    await expect(app.progress).toBeVisible();
  });
}
