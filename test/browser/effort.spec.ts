import { expect } from "@playwright/test";
import { boardOf, column, longColumn } from "@test/builders";
import { randomBoard } from "@test/random-board";
import { PHONE, TABLET } from "./support/app";
import { pointOf } from "./support/pointers";
import { watchRenders } from "./support/renders";
import { test } from "./support/test";

test.use({ viewport: TABLET });
const board = boardOf([...longColumn("backlog", 9997), ...column("todo", "X Y Z")]);

test("10,000 tasks mount a screenful of cards, also after a visit to another screen", async ({
  app,
  page,
}) => {
  const large = randomBoard(10_000, 3);
  const cards = page.getByTestId(/^card-/);
  await app.open(large);
  await pointOf(app.card(large.columns.completed[0].id));
  expect(await cards.count()).toBeLessThan(60);

  await app.addTask("One more");
  await pointOf(app.cardTitled("One more"));
  expect(await cards.count()).toBeLessThan(60);
});

test("a pointer move renders nothing, and a gap that moves renders no card", async ({
  app,
  page,
}) => {
  const rendersOf = await watchRenders(page);
  await app.open(board);
  const { x, y } = await app.lift("t0");
  await app.pointer.moveTo({ x: x + 20 }, 30);

  expect(await rendersOf(() => app.pointer.moveTo({ x: x + 80 }, 30))).toEqual({
    commits: 0,
    cards: [],
  });
  const passing = await rendersOf(() => app.pointer.moveTo({ y: y + 300 }, 60));
  expect(passing.cards).toEqual([]);
  expect(passing.commits).toBeGreaterThan(0);
  expect(passing.commits).toBeLessThan(10);
});

test("a drop renders the moved card and the few that come into view", async ({ app, page }) => {
  const rendersOf = await watchRenders(page);
  await app.open(board);
  await app.lift("t1");
  await app.pointer.moveTo(await pointOf(app.card("Y")));
  const { cards } = await rendersOf(app.drop);
  expect(cards).toContain("t1");
  expect(cards.length).toBeLessThanOrEqual(4);
});

test("a search keystroke renders a screenful of cards at most, and none that stays", async ({
  app,
  page,
}) => {
  const rendersOf = await watchRenders(page);
  await app.open(board);
  await app.button("Search").tap();
  await page.keyboard.type("t");
  await expect(app.card("X")).toHaveCount(0);
  const { cards } = await rendersOf(async () => {
    await page.keyboard.type("1");
    await expect(app.card("t12")).toBeInViewport();
  });
  expect(cards).not.toContain("t1");
  expect(cards.length).toBeGreaterThan(0);
  expect(cards.length).toBeLessThan(15);
});

test("on a phone, a move draws the column in view first, and the other one follows", async ({
  app,
  page,
}) => {
  await page.setViewportSize(PHONE);
  await app.open(board);
  await app.card("X").waitFor({ state: "attached" });
  await app.openMenu("t1");
  await page.evaluate(() => {
    window.places = new Set();
    new MutationObserver(() => {
      const card = document.querySelector("[data-testid=card-t1]");
      window.places.add(card?.closest("[role=group]").ariaLabel ?? "neither");
    }).observe(document.querySelector("#lanes"), { subtree: true, attributes: true });
  });
  await app.choose("To Do");
  await expect.poll(() => app.sequence("todo")).toContain("t1");
  expect(await page.evaluate(() => [...window.places].slice(-2))).toEqual(["neither", "To Do"]);
});

test("a click leaves no caret to be placed on each frame, and text can still be selected", async ({
  app,
  page,
}) => {
  await app.open();
  await app.addTask("Milk");
  await app.cardTitled("Milk").click();
  const title = page.getByRole("heading", { name: "Milk" });
  const position = { x: 10, y: 10 };
  await title.click({ position });
  expect(await page.evaluate(() => getSelection().type)).toBe("None");
  await title.dblclick({ position });
  expect(await page.evaluate(() => String(getSelection()))).toBe("Milk");
});
