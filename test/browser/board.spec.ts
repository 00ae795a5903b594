import { expect } from "@playwright/test";
import { changeSettings } from "@/domain/board";
import { boardOf, column, longColumn, task } from "@test/builders";
import { TABLET } from "./support/app";
import { pointOf } from "./support/pointers";
import { expectColumns, test } from "./support/test";

const board = boardOf([
  ...column("backlog", "A B C D", {
    A: { title: "Café order", typeId: "work", priority: "high" },
    C: { description: "at the CAFE", typeId: "work" },
  }),
  task("X", { status: "completed", typeId: "work" }),
]);

test.describe("the card menu", () => {
  for (const [choice, sequences] of [
    ["Completed", { backlog: "A C D", completed: "B X" }],
    ["Move to top", { backlog: "B A C D" }],
    ["Move to bottom", { backlog: "A C D B" }],
    ["Backlog", { backlog: "A B C D" }],
  ]) {
    test(`“${choice}” puts the card there`, async ({ app }) => {
      await app.open(board);
      await app.openMenu("B");
      await app.choose(choice);
      await expect(app.card(choice === "Completed" ? "C" : "B")).toBeFocused();
      await expectColumns(app, sequences);
    });
  }

  test("Delete asks first, and Undo brings the task back as it was", async ({ app }) => {
    await app.open(board);
    await app.openMenu("B");
    await app.button("Delete").tap();
    await expect(app.dialog).toHaveAccessibleName("Delete this task?");
    expect(await app.writes()).toBe(0);
    await app.choose("Delete");
    await expect(app.card("B")).toHaveCount(0);
    await app.button("Undo").tap();
    await expect.poll(app.stored).toEqual(board);
  });

  test("a tap outside closes it and presses nothing beneath", async ({ app, page }) => {
    await app.open(board);
    const { x, y } = await pointOf(app.button("Toggle theme"));
    await app.openMenu("B");
    await expect(app.button("Delete")).toBeInViewport();
    await page.touchscreen.tap(x, y);
    await expect(app.dialog).toHaveCount(0);
    expect(await app.writes()).toBe(0);
  });

  test("a right-click opens it beside the card on a wide screen", async ({ app, page }) => {
    await page.setViewportSize(TABLET);
    await app.open(board);
    const corner = await pointOf(app.card("A"), 1, 0);
    await app.card("A").click({ button: "right" });
    const title = await pointOf(app.dialog.getByRole("heading"), 0, 0);
    expect(Math.hypot(title.x - corner.x, title.y - corner.y)).toBeLessThan(40);
    await app.choose("Edit");
    await expect(app.field("Title")).toHaveValue("Café order");
  });
});

test("filters narrow the cards, counts and progress, and are stored", async ({ app }) => {
  await app.open(board);
  await app.checkbox("Work").tap();
  await expect(app.progress).toHaveText("33% completed · filtered1 of 3 tasks");
  await expect(app.header("backlog")).toHaveAccessibleName("2 Backlog tasks");
  await app.button("Priority").tap();
  await app.checkbox("High").tap();
  await app.choose("Done");
  await app.open();
  await expect.poll(() => app.sequence("backlog")).toBe("A");
});

test("a chosen chip is in view at launch, and a filter that matches nothing says so", async ({
  app,
  page,
}) => {
  await app.open(changeSettings(board, { boardFilter: { typeIds: ["other"], priorities: [] } }));
  await expect(app.checkbox("Other")).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("No tasks match")).toBeVisible();
  await page.getByText("Clear filters").tap();
  await expectColumns(app, { backlog: "A B C D" });
});

for (const [action, steps, sequences] of [
  ["moving", ["To Do"], { backlog: "A B D", todo: "C" }],
  ["deleting", ["Delete", "Delete"], { backlog: "A B D", todo: "" }],
]) {
  test(`${action} the second match of a search changes that task`, async ({ app, page }) => {
    await app.open(board);
    await app.button("Search").tap();
    await page.keyboard.type("cafe");
    await expect.poll(() => app.sequence("backlog")).toBe("A C");
    await expect(app.progress).toContainText("filtered");
    await app.openMenu("C");
    for (const step of steps) await app.button(step).tap();
    await app.button("Close search").tap();
    await expectColumns(app, sequences);
  });
}

test("a search made far down a column shows its matches from the first", async ({ app, page }) => {
  await app.open(boardOf(longColumn("backlog", 300)));
  await app.scroller("backlog").evaluate((list) => list.scrollTo(0, 5000));
  await expect(app.card("t0")).not.toBeInViewport();
  await app.button("Search").tap();
  await page.keyboard.type("t1");
  await expect(app.card("t1")).toBeInViewport({ ratio: 1 });
});

test("a column keeps its place across a visit to a task", async ({ app }) => {
  await app.open(boardOf(longColumn("backlog", 300)));
  await app.scroller("backlog").evaluate((list) => list.scrollTo(0, 5000));
  await expect(app.card("t0")).not.toBeInViewport();
  const card = app.card(await app.cardAt(await pointOf(app.column("backlog"))));
  const before = await pointOf(card);
  await card.tap();
  await app.button("Back").tap();
  await expect(card).toBeVisible();
  expect(await pointOf(card)).toEqual(before);
  await expect(card).toBeFocused();
});

for (const [timezoneId, time, untilMidnight] of [
  ["America/Los_Angeles", "2027-01-07T23:30:00-08:00", "30:00"],
  ["Pacific/Auckland", "2027-01-07T00:30:00+13:00", "23:30:00"],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("a task due today turns overdue at midnight, not before", async ({ app, page }) => {
      await page.clock.install({ time });
      await app.open(
        boardOf([task("A", { dueDate: "2027-01-07" }), task("B", { dueDate: "2027-01-08" })]),
      );
      await expect(app.card("A")).toHaveText(/MediumToday$/);
      await expect(app.card("B")).toContainText("Tomorrow");
      await page.clock.fastForward(untilMidnight);
      await expect(app.card("A")).toContainText("Overdue · Jan 7");
      await expect(app.card("B")).toContainText("Today");
    });
  });
}

test("on a phone, a search with no match in this column leads to the one that has", async ({
  app,
  page,
}) => {
  await app.open(board);
  await app.button("Search").tap();
  await page.keyboard.type("x");
  await app.button("See Completed").tap();
  await expect(app.card("X")).toBeInViewport({ ratio: 1 });
});

test("a column of thousands scrolls to its last card", async ({ app }) => {
  await app.open(boardOf(longColumn("backlog", 2000)));
  await app.scroller("backlog").evaluate(async (list) => {
    while (!list.querySelector("[data-testid=card-t1999]")) {
      list.scrollBy(0, 2000);
      await new Promise(requestAnimationFrame);
    }
  });
  await expect(app.card("t1999")).toBeVisible();
});

test("Move to bottom follows the card to the end of thousands", async ({ app }) => {
  await app.open(boardOf(longColumn("backlog", 2000)));
  await app.openMenu("t0");
  await app.choose("Move to bottom");
  await expect(app.card("t0")).toBeInViewport({ ratio: 1 });
  expect(await app.sequence("backlog")).toMatch(/t1999 t0$/);
});
