import { expect, test } from "vitest";
import { pagesDue, scrollSpeed, watchEdges } from "./edges";

const SIDES = { min: 0, max: 390, zone: 32 };

test("a side edge turns a page after 350 ms, and one more every 600 ms", () => {
  const push = watchEdges(200);
  const pages = [0, 349, 350, 949, 950, 1550].map((now) => pagesDue(push(360, SIDES, now)));
  expect(pages).toEqual([0, 0, 1, 1, 2, 3]);
});

test("leaving the edge starts the wait again", () => {
  const push = watchEdges(200);
  push(380, SIDES, 0);
  push(357, SIDES, 300);
  push(380, SIDES, 320);
  expect(pagesDue(push(380, SIDES, 600))).toBe(0);
});

test("a card lifted at the edge pages only once it has moved outward", () => {
  const push = watchEdges(365);
  push(363, SIDES, 0);
  expect(pagesDue(push(367, SIDES, 1000))).toBe(0);
  push(375, SIDES, 1000);
  expect(pagesDue(push(375, SIDES, 1350))).toBe(1);
});

test("scrolling is faster the nearer the edge and the longer it is held", () => {
  const speed = (depth, heldMs) => scrollSpeed({ depth, heldMs });
  expect(speed(0.6, 0)).toBeGreaterThan(speed(0.2, 0));
  expect(speed(0.2, 1000)).toBeGreaterThan(speed(0.2, 0));
  expect(speed(-0.6, 0)).toBe(-speed(0.6, 0));
});

test("ten seconds at the edge pass 200 of the tallest cards", () => {
  let distance = 0;
  for (let heldMs = 0; heldMs < 10_000; heldMs += 20)
    distance += scrollSpeed({ depth: 0.5, heldMs }) / 50;
  expect(distance).toBeGreaterThan(200 * 170);
});
