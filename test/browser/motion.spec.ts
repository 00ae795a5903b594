import { expect } from "@playwright/test";
import { boardOf, column, longColumn } from "@test/builders";
import { TABLET } from "./support/app";
import { pointOf } from "./support/pointers";
import { test } from "./support/test";

test.use({ viewport: TABLET });
const board = boardOf([...longColumn("backlog", 12), ...column("todo", "X Y Z")]);

/** Notes the middle of every visible card on every frame. The returned function gives the frames. */
async function record(page) {
  await page.evaluate(() => {
    window.recording = [];
    const isDrawn = (element) => element.checkVisibility({ opacityProperty: true });
    function note() {
      const elements = document.querySelectorAll(
        "[data-testid^=card-], [data-testid=held-card], [data-testid=drop-gap]",
      );
      const entries = [...elements].filter(isDrawn).map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [
          element.dataset.testid,
          { x: Math.round(x + width / 2), y: Math.round(y + height / 2) },
        ];
      });
      window.recording.push(Object.fromEntries(entries));
    }
    // A resize observer runs after every animation callback, just before the frame is painted.
    const probe = document.body.appendChild(document.createElement("div"));
    new ResizeObserver(note).observe(probe);
    requestAnimationFrame(function nudge() {
      probe.style.width = `${1 + (window.recording.length % 2)}px`;
      requestAnimationFrame(nudge);
    });
  });
  return async () => {
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    return page.evaluate(() => window.recording);
  };
}

const track = (frames, name, axis) => frames.flatMap((frame) => frame[name]?.[axis] ?? []);
const spread = (values) => Math.max(...values) - Math.min(...values);

test("a lift moves nothing, and every frame shows the card exactly once", async ({ app, page }) => {
  await app.open(board);
  await pointOf(app.card("t1"));
  const stop = await record(page);
  await app.lift("t1");
  await pointOf(app.heldCard);
  const frames = await stop();

  const shown = frames.map((frame) => [frame["card-t1"], frame["held-card"]].filter(Boolean));
  expect(new Set(shown.map((cards) => cards.length))).toEqual(new Set([1]));
  for (const axis of ["x", "y"])
    expect(spread(shown.map(([card]) => card[axis]))).toBeLessThanOrEqual(1);
  expect(spread(track(frames, "card-t2", "y"))).toBe(0);
});

test("the gap never turns back while a trembling finger moves down mixed heights", async ({
  app,
  page,
}) => {
  await app.open(board);
  const { y } = await app.lift("t0");
  const stop = await record(page);
  for (let travel = 20; travel < 400; travel += 8) {
    await app.pointer.moveTo({ y: y + travel });
    await app.pointer.moveTo({ y: y + travel - 6 });
  }
  const tops = track(await stop(), "drop-gap", "y");
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  expect(spread(tops)).toBeGreaterThan(250);
});

for (const [where, target] of [
  ["its own column", "t3"],
  ["another column", "Y"],
]) {
  test(`a drop in ${where} neither flickers nor shifts a list`, async ({ app, page }) => {
    await app.open(board);
    const destination = await pointOf(app.card(target), 0.6, 0.7);
    await app.lift("t1");
    await app.pointer.moveTo(destination);
    await page.waitForFunction(() =>
      document.getAnimations().every(({ playState }) => playState !== "running"),
    );
    const gap = await pointOf(app.gap);
    const stop = await record(page);
    await app.drop();
    const frames = await stop();

    expect(frames.filter((frame) => "card-t1" in frame === "held-card" in frame)).toEqual([]);
    expect(
      spread([gap.y, ...track(frames, "card-t1", "y"), track(frames, "held-card", "y").at(-1)]),
    ).toBeLessThanOrEqual(1);
    for (const id of ["t0", "t2", "t3", "t4", "X", "Y", "Z"])
      expect(spread(track(frames, `card-${id}`, "y")), id).toBe(0);
  });
}

test("a column scrolled to its end stays put when a card leaves it", async ({ app }) => {
  await app.open(board);
  await app.card("t0").focus();
  for (let index = 1; index < 12; index++) {
    await app.page.keyboard.press("ArrowDown");
    await expect(app.card(`t${index}`)).toBeFocused();
  }
  const before = await pointOf(app.card("t9"));
  await app.drag("t10", await pointOf(app.column("in_progress")));
  expect(await pointOf(app.card("t9"))).toEqual(before);
});

test("with reduced motion a drag works without tilt or slides", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.open(board);
  const destination = await pointOf(app.card("Y"));
  await app.lift("X");
  expect(
    await app.heldCard.evaluate((card) => new DOMMatrix(getComputedStyle(card).transform).b),
  ).toBe(0);
  const stop = await record(page);
  await app.pointer.moveTo(destination);
  await app.drop();
  expect(new Set(track(await stop(), "card-Y", "y")).size).toBe(2);
  expect(await app.sequence("todo")).toBe("Y X Z");
});
