import { expect } from "@playwright/test";
import { changeSettings } from "@/domain/board";
import { boardOf, column, longColumn, task } from "@test/builders";
import { TABLET } from "./support/app";
import { test } from "./support/test";

const sentencesOf = (group) =>
  group.getByRole("img").evaluateAll((bars) => bars.map((bar) => bar.ariaLabel));

function barOf(page, label) {
  return page
    .getByLabel(label)
    .locator("[style*=translateX]")
    .evaluate(({ parentElement: track }) => {
      const { left, width } = track.getBoundingClientRect();
      const ends = [...track.children].map((part) => part.getBoundingClientRect().right);
      return { filled: Math.max(...ends) - left, length: width };
    });
}

test("Statistics counts every task whatever the filter, and a zero keeps its row", async ({
  app,
  page,
}) => {
  const board = boardOf([
    ...column("todo", "A B C"),
    task("D", { status: "completed", complexity: 5, typeId: "work" }),
  ]);
  await page.setViewportSize(TABLET);
  await app.open(
    changeSettings(board, { boardFilter: { typeIds: ["work"], priorities: [] } }),
    "/statistics",
  );
  await expect(page.getByRole("main")).toContainText(
    "Tasks completed25%1 of 4 tasksComplexity points5 of 85 completed · 3 open",
  );
  expect(await sentencesOf(app.group("By status"))).toEqual([
    "Backlog: 0 tasks, 0%",
    "To Do: 3 tasks, 75%",
    "In Progress: 0 tasks, 0%",
    "Completed: 1 task, 25%",
  ]);
  expect(await sentencesOf(app.group("By priority"))).toContain("Medium: 4 tasks, 100%");
  expect((await app.group("By type").boundingBox()).y).toBe(
    (await app.group("By status").boundingBox()).y,
  );
});

test("a count of 1 beside 10,000 is still drawn", async ({ app, page }) => {
  await app.open(
    boardOf([...longColumn("backlog", 10_000), task("A", { status: "todo" })]),
    "/statistics",
  );
  expect((await barOf(page, "To Do: 1 task, 1%")).filled).toBe(8);
});

test("a bar fills its share of the track", async ({ app, page }) => {
  await app.open(
    boardOf([...longColumn("backlog", 3), task("A", { status: "todo" })]),
    "/statistics",
  );
  const { filled, length } = await barOf(page, "Backlog: 3 tasks, 75%");
  expect(filled / length).toBeCloseTo(0.75);
  expect((await barOf(page, "Completed: 0 tasks, 0%")).filled).toBe(0);
});

test("the empty state leads to a first task, which then counts", async ({ app, page }) => {
  await app.open();
  await app.goTo("statistics");
  await expect(page.getByText("No tasks to count yet.")).toBeVisible();
  await app.addTask("First");
  await expect(page.getByTestId("tab-board")).toHaveAttribute("aria-selected", "true");
  await app.goTo("statistics");
  await expect(page.getByLabel("Backlog: 1 task, 100%")).toBeVisible();
});
