import { expect } from "@playwright/test";
import { boardOf, column, idsOf, longColumn } from "@test/builders";
import { PHONE, TABLET } from "./support/app";
import { expectColumns, test } from "./support/test";

const board = boardOf([...column("backlog", "A B C"), ...column("in_progress", "P Q R S")]);

async function press({ page }, keys) {
  for (const key of keys.split(" ")) await page.keyboard.press(key);
}

for (const [size, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(`on a ${size}`, () => {
    test.use({ viewport });

    test("arrows walk the cards, past an empty column, and Enter opens one", async ({
      app,
      page,
    }) => {
      await app.open(board);
      await app.card("Q").waitFor({ state: "attached" });
      await app.card("A").focus();
      await press(app, "ArrowDown ArrowRight");
      await expect(app.card("Q")).toBeFocused();
      await expect(app.card("Q")).toBeInViewport({ ratio: 1 });
      await press(app, "Enter");
      await expect(page.getByRole("heading", { name: "Q" })).toBeVisible();
    });

    test("Space lifts and drops, the move is announced, and Ctrl+Z undoes it", async ({ app }) => {
      await app.open(board);
      await app.card("Q").waitFor({ state: "attached" });
      await app.card("A").focus();
      await press(app, "Space ArrowRight ArrowRight ArrowDown Space");
      await expect(app.spoken).toHaveText("Moved to In Progress, 2 of 5");
      await expect(app.card("A")).toBeFocused();
      expect(idsOf((await app.stored()).columns.in_progress)).toBe("P A Q R S");
      await press(app, "Control+z");
      await expect(app.card("A")).toBeFocused();
      await expectColumns(app, { backlog: "A B C", in_progress: "P Q R S" });
    });

    test("Escape puts the card back, with its focus", async ({ app }) => {
      await app.open(board);
      await app.card("B").focus();
      await press(app, "Space ArrowUp ArrowRight Escape");
      await expect(app.heldCard).toHaveCount(0);
      await expect(app.card("B")).toBeFocused();
      await expect(app.card("B")).toBeInViewport({ ratio: 1 });
      expect(await app.writes()).toBe(0);
    });
  });
}

test("a card is carried far beyond the rows that were mounted", async ({ app }) => {
  await app.open(boardOf(longColumn("backlog", 100)));
  await app.card("t0").focus();
  await press(app, `Space ${"ArrowDown ".repeat(40)}Space`);
  await expect(app.spoken).toHaveText("Moved to Backlog, 41 of 100");
  await expect(app.card("t0")).toBeFocused();
  await expect(app.card("t0")).toBeInViewport({ ratio: 1 });
});

test("Tab passes a long column in two stops", async ({ app }) => {
  await app.open(boardOf(longColumn("backlog", 100)));
  await app.card("t0").focus();
  await press(app, "Tab Tab");
  await expect(app.button("Add task")).toBeFocused();
});

test("20 quick moves with a failing 7th write give one toast, and the screen equals storage", async ({
  app,
  page,
}) => {
  await page.setViewportSize(TABLET);
  await app.open(board);
  await app.failWrite(7);
  const failures = app.alert("Couldn't save — try again");
  const toldOnce = expect(failures).toHaveCount(1, { timeout: 60_000 });
  for (let move = 0; move < 20; move++) {
    await app.card("Q").focus();
    await press(app, `Space ${move % 4 < 2 ? "ArrowDown" : "ArrowUp"} Space`);
  }
  await toldOnce;
  // The last save may still be queued, so the screen at rest says what storage must come to hold.
  await app.heldCard.waitFor({ state: "detached" });
  await expectColumns(app, { in_progress: await app.sequence("in_progress") });
});

test("a sheet holds focus and gives it back", async ({ app }) => {
  await app.open(board);
  await app.button("Priority").focus();
  await press(app, "Enter");
  await expect(app.page.locator(":focus")).toHaveText("Filter by priority");
  await press(app, "Tab");
  await expect(app.checkbox("Critical")).toBeFocused();
  await expect(app.checkbox("Critical")).toHaveCSS("outline-style", "solid");
  await press(app, `${"Tab ".repeat(9)}Space`);
  await expect(app.checkbox("Maximum")).toBeChecked();
  await press(app, "Escape");
  await expect(app.button("Priority: Maximum")).toBeFocused();
});

test("a task is made without a pointer", async ({ app, page }) => {
  await app.open();
  await app.button("Add task").press("Enter");
  await expect(app.field("Title")).toBeFocused();
  await page.keyboard.type("By keys");
  await press(app, "Tab Tab ArrowRight");
  await expect(app.radio("To Do")).toBeChecked();
  await app.field("Title").press("Enter");
  await expect(app.cardTitled("By keys")).toBeInViewport({ ratio: 1 });
  await expect(app.cardTitled("By keys")).toBeFocused();
});

test("Ctrl+Z in the editor leaves the board alone", async ({ app }) => {
  await app.open(board, "/task?id=A");
  await app.radio("To Do").click();
  await app.button("Edit").click();
  await app.radio("High").press("Control+z");
  expect(await app.storedTask("A")).toMatchObject({ status: "todo" });
});

test("Tab reaches nothing under an open task", async ({ app }) => {
  await app.open(board);
  await app.card("A").press("Enter");
  await app.button("Back").waitFor();
  await press(app, "Tab");
  await expect(app.button("Back")).toBeFocused();
});
