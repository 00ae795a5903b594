import { expect } from "@playwright/test";
import { boardOf, column, longColumn } from "@test/builders";
import { pointOf } from "./support/pointers";
import { expectColumns, test } from "./support/test";

const board = boardOf([
  ...column("backlog", "A B C"),
  ...column("todo", "T"),
  ...column("completed", "X"),
]);
const expectOpen = (app, status) =>
  expect(app.header(status)).toHaveAttribute("aria-selected", "true");

/** Sent in one go, so that a slow machine cannot turn it into a hold. */
async function swipe({ pointer }, from, { across = 0, down = 0 }) {
  const at = (share) => ({ x: from.x + across * share, y: from.y + down * share });
  await Promise.all([pointer.down(from), pointer.move(at(0.15))]);
  for (const share of [0.3, 0.5, 0.75, 1]) await pointer.move(at(share));
}

test("a swipe that starts on a card turns one column and lifts nothing", async ({ app }) => {
  await app.open(board);
  await swipe(app, await pointOf(app.card("A"), 0.85), { across: -310 });
  await expect(app.heldCard).toHaveCount(0);
  await app.pointer.up();
  await expectOpen(app, "todo");
  await app.card("T").tap();
  await expect(app.button("Duplicate")).toBeVisible();
});

test("a swipe up that starts on a card scrolls and lifts nothing", async ({ app }) => {
  await app.open(boardOf(longColumn("backlog", 40)));
  await swipe(app, await pointOf(app.card("t3")), { down: -250 });
  await expect.poll(() => app.scrollOffset("backlog")).toBeGreaterThan(150);
  await expect(app.heldCard).toHaveCount(0);
  await app.pointer.up();
  await expectOpen(app, "backlog");
  expect(await app.writes()).toBe(0);
});

const ROUTES = {
  async "the edge"(app) {
    await app.pointer.moveTo({ x: 380 });
    await expectOpen(app, "completed");
  },
  "its tab": async (app) => app.pointer.moveTo(await pointOf(app.header("completed"))),
};

for (const [route, carry] of Object.entries(ROUTES)) {
  test(`carrying a card to Completed by ${route} is one saved change`, async ({ app }) => {
    await app.open(board);
    await app.lift("A");
    await carry(app);
    await app.drop();
    const moved = await app.storedTask("A");
    expect(moved.completedAt).toMatch(/^\d{4}-/);
    expect(await app.writes()).toBe(1);
    await expectColumns(app, { backlog: "B C", completed: "A X" });
  });
}

test("hovering a tab opens its column, where the card can take any place", async ({
  app,
  page,
}) => {
  await app.open(board);
  await app.lift("A");
  const tab = await pointOf(app.header("todo"));
  await app.pointer.moveTo(tab);
  await expect(app.header("todo").locator(page.getByTestId("tab-aimed"))).toBeVisible();
  await expectOpen(app, "todo");
  expect((await pointOf(app.heldCard, 0, 0)).y).toBeGreaterThan(tab.y + 30);
  await app.pointer.moveTo({ y: 500 });
  await app.drop();
  await expectColumns(app, { todo: "T A" });
});

test("a second finger neither moves nor drops the card", async ({ app }) => {
  await app.open(board);
  const start = await app.lift("A");
  const first = { ...start, y: start.y + 80, id: 0 };
  const second = { x: 300, y: 700, id: 1 };
  await app.pointer.send("touchStart", { ...start, id: 0 }, second);
  await app.pointer.send("touchMove", first, { ...second, y: 600 });
  expect(Math.abs((await pointOf(app.heldCard)).y - first.y)).toBeLessThan(2);
  await app.pointer.send("touchEnd", { ...second, y: 600 });
  expect(await app.writes()).toBe(0);
  await app.drop();
  await expectColumns(app, { backlog: "B A C" });
});

test("holding and releasing opens the menu, and a swipe down closes it", async ({ app }) => {
  await app.open(board);
  await app.lift("B");
  await app.drop();
  await expect(app.dialog).toHaveAccessibleName("B");
  await expect(app.button("Delete")).toBeInViewport({ ratio: 1 });
  await swipe(app, await pointOf(app.button("To Do")), { down: 350 });
  await app.pointer.up();
  await expect(app.dialog).toHaveCount(0);
  expect(await app.writes()).toBe(0);
});

test("the second half of a double tap does not press what the first brought up", async ({
  app,
  page,
}) => {
  await app.open(board, "/task?id=A");
  const point = await pointOf(app.radio("In Progress"), 0.5, 0.95);
  await app.open();
  const session = await page.context().newCDPSession(page);
  async function tapAt(timestamp, y) {
    for (const [type, touchPoints] of [
      ["touchStart", [{ x: point.x, y }]],
      ["touchEnd", []],
    ]) {
      await session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
    }
  }
  const seconds = Date.now() / 1000;
  await tapAt(seconds, point.y + 16);
  await app.radio("In Progress").waitFor();
  await tapAt(seconds + 0.15, point.y);
  await expect(app.radio("In Progress")).toBeFocused();
  expect(await app.writes()).toBe(0);
});

test("a card dropped on a tab is in view there, however far that column was scrolled", async ({
  app,
}) => {
  await app.open(boardOf([...column("backlog", "A"), ...longColumn("todo", 60)]));
  await app.card("t0").waitFor({ state: "attached" });
  await app.scroller("todo").evaluate((list) => list.scrollTo(0, 2000));
  await app.drag("A", await pointOf(app.header("todo")));
  await app.header("todo").tap();
  await expect(app.card("A")).toBeInViewport({ ratio: 1 });
});
