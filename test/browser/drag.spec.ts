import { expect } from "@playwright/test";
import { changeSettings } from "@/domain/board";
import { boardOf, column, idsOf, longColumn, task } from "@test/builders";
import { PHONE, TABLET } from "./support/app";
import { pointOf } from "./support/pointers";
import { expectColumns, test } from "./support/test";

const ABCD = column("backlog", "A B C D");
const above = (card) => pointOf(card, 0.5, 0);
const below = (card) => pointOf(card, 0.5, 1);

for (const [size, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  for (const input of ["finger", "mouse"]) {
    test.describe(`on a ${size} with a ${input}`, () => {
      test.use({ viewport, input });

      test("a card takes the midpoint and leaves the others untouched", async ({ app }) => {
        await app.open(boardOf(ABCD));
        await app.drag("A", await below(app.card("C")));
        await expectColumns(app, { backlog: "B C A D" });
        const [B, C, A, D] = await app.storedTasks();
        expect([B, C, D]).toEqual(ABCD.slice(1));
        expect(A.order).toBe(3.5);
        expect(A.updatedAt > ABCD[0].updatedAt).toBe(true);
      });

      test("a card moves up, between two of equal order", async ({ app }) => {
        await app.open(boardOf(["A", "B", "C", "D"].map((id) => task(id))));
        await app.drag("D", await above(app.card("B")));
        await expectColumns(app, { backlog: "A D B C" });
      });

      test("a drop in the blank space under a short column lands last", async ({ app }) => {
        await app.open(boardOf(ABCD));
        await app.drag("B", await pointOf(app.column("backlog"), 0.5, 0.8));
        await expectColumns(app, { backlog: "A C D B" });
      });

      test("with a filter on, hidden cards keep their sequence", async ({ app }) => {
        const board = boardOf(
          column("backlog", "A B C D E", { B: { typeId: "work" }, D: { typeId: "work" } }),
        );
        await app.open(
          changeSettings(board, { boardFilter: { typeIds: ["personal"], priorities: [] } }),
        );
        await app.drag("C", await pointOf(app.card("C"), 0.7));
        expect(await app.writes()).toBe(0);
        await app.drag("E", await above(app.card("C")));
        await app.button("Clear filters").click();
        await expectColumns(app, { backlog: "A E B C D" });
      });

      test("the first of 200 cards, held at the bottom edge, reaches the end and drops last", async ({
        app,
      }) => {
        await app.open(boardOf(longColumn("backlog", 200)));
        await app.lift("t0");
        await app.pointer.moveTo(await pointOf(app.column("backlog"), 0.5, 0.98));
        const distanceToEnd = (list) => list.scrollHeight - list.scrollTop - list.clientHeight;
        await expect
          .poll(() => app.scroller("backlog").evaluate(distanceToEnd), { timeout: 60_000 })
          .toBeLessThan(2);
        await app.drop();
        await expect(app.card("t0")).toBeInViewport({ ratio: 1 });
        expect(idsOf((await app.storedTasks()).slice(-2))).toBe("t199 t0");
      });

      test("far down a column of mixed heights, a card lands exactly in the gap", async ({
        app,
      }) => {
        await app.open(boardOf(longColumn("backlog", 300)));
        await app.scroller("backlog").evaluate((list) => list.scrollTo(0, 15_000));
        await expect(app.card("t0")).not.toBeInViewport();
        const id = await app.cardAt(await pointOf(app.column("backlog"), 0.5, 0.25));
        const { y } = await app.lift(id);
        await app.pointer.moveTo({ y: y + 260 });
        const gap = await pointOf(app.gap, 0, 0);
        await app.drop();
        expect(await pointOf(app.card(id), 0, 0)).toEqual(gap);
        expect(gap.y).toBeGreaterThan(y + 100);
        expect(idsOf(await app.storedTasks())).toContain(
          (await app.sequence("backlog")).match(`\\w+ ${id} \\w+`)[0],
        );
      });

      test("Escape returns the card, writes nothing, and the next drag works", async ({
        app,
        page,
      }) => {
        await app.open(boardOf(ABCD));
        await app.lift("A");
        await app.pointer.moveTo(await below(app.card("D")));
        await page.keyboard.press("Escape");
        await app.drop();
        await expect.poll(() => app.sequence("backlog")).toBe("A B C D");
        expect(await app.writes()).toBe(0);
        await app.drag("A", await below(app.card("B")));
        await expectColumns(app, { backlog: "B A C D" });
      });

      test("under a sort, a drag inside the column says why and keeps the manual order", async ({
        app,
      }) => {
        await app.open(boardOf(column("backlog", "A B C", { C: { priority: "critical" } })));
        await app.button("Sort").click();
        await app.choose(/^Priority/);
        await expect(app.button("Sort: Priority")).toBeVisible();
        await app.open();
        await expect.poll(() => app.sequence("backlog")).toBe("C A B");
        await app.drag("A", await below(app.card("B")));
        await expect(app.alert("Cards can't be reordered while sorted by priority")).toBeVisible();
        await app.button("Use manual order").click();
        await expectColumns(app, { backlog: "A B C" });
      });
    });
  }
}

const INTERRUPTIONS = {
  "a rotation": ({ page }) => page.setViewportSize({ width: PHONE.height, height: PHONE.width }),
  "a cancelled touch": ({ pointer }) => pointer.cancel().then(() => pointer.down({ x: 1, y: 1 })),
  "leaving the app": ({ page }) =>
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),
};

for (const [interruption, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${interruption} returns the card, writes nothing, and the next drag works`, async ({
    app,
  }) => {
    await app.open(boardOf(ABCD));
    await app.lift("A");
    await app.pointer.moveTo(await below(app.card("C")));
    await interrupt(app);
    await expect(app.heldCard).toBeHidden();
    await app.drop();
    await expect.poll(() => app.sequence("backlog")).toBe("A B C D");
    expect(await app.writes()).toBe(0);
    await app.drag("A", await pointOf(app.card("B")));
    await expectColumns(app, { backlog: "B A C D" });
  });
}

test.describe("across a tablet's columns", () => {
  test.use({ viewport: TABLET });
  const board = boardOf([...ABCD, ...column("completed", "X Y Z")]);

  test("a card enters an empty column, and goes between two cards of another", async ({ app }) => {
    await app.open(board);
    await app.drag("A", await pointOf(app.column("todo")));
    await app.drag("C", await pointOf(app.card("Y")));
    await expectColumns(app, { backlog: "B D", todo: "A", completed: "X C Y Z" });
  });

  test("Undo after leaving Completed returns the first place and time", async ({ app }) => {
    await app.open(board);
    await app.drag("Y", await pointOf(app.column("todo")));
    await app.button("Undo").tap();
    await expectColumns(app, { todo: "", completed: "X Y Z" });
    expect(await app.storedTask("Y")).toEqual({
      ...board.columns.completed[1],
      updatedAt: expect.any(String),
    });
  });

  test("under a sort, the column lights up, no gap opens, and the card tops its manual order", async ({
    app,
    page,
  }) => {
    await app.open(changeSettings(board, { boardSort: "dueDate" }));
    await app.lift("A");
    await app.pointer.moveTo(await below(app.card("Z")));
    await expect(page.getByTestId("drop-ring")).toBeVisible();
    await expect(app.column("completed").locator(app.gap)).toHaveCount(0);
    await app.drop();
    await expectColumns(app, { completed: "A X Y Z" });
  });

  test("a failed save puts the card back and says so once", async ({ app }) => {
    await app.open(board);
    await app.failWrite();
    await app.drag("B", await pointOf(app.card("Y")));
    await expect(app.page.getByRole("alert")).toHaveText(["Couldn't save — try again"]);
    await expectColumns(app, { backlog: "A B C D", completed: "X Y Z" });
  });
});

test("a mouse lifts a card after 6 px, and clicks it before that", async ({ app, page }) => {
  await app.open(boardOf(ABCD));
  const { x, y } = await pointOf(app.card("A"));
  for (const [distance, result] of [
    [6, app.heldCard],
    [5, app.card("A")],
  ]) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + distance, y);
    await expect(result).toBeVisible();
    await page.mouse.up();
    await expect(app.heldCard).toHaveCount(0);
  }
  await expect(app.button("Duplicate")).toBeVisible();
});
