import * as fc from "fast-check";
import { expect, test } from "vitest";
import { LIST_LEAD } from "./geometry";
import { rowAt, slotFollowing, slotTop, withoutRow } from "./slots";

const topOf = (sizes, index) => sizes.slice(0, index).reduce((sum, size) => sum + size, LIST_LEAD);
const rowsOf = (sizes) => ({
  count: sizes.length,
  first: 0,
  last: sizes.length - 1,
  top: (index) => topOf(sizes, index),
  size: (index) => sizes[index],
});

const heights = fc.array(fc.integer({ min: 60, max: 200 }), { minLength: 1, maxLength: 12 });
const check = (predicate) =>
  fc.assert(fc.property(heights, fc.nat(2000), predicate), { seed: 7, numRuns: 500 });

test("a point belongs to one row, and to none below the last", () => {
  const rows = rowsOf([80, 120]);
  expect([0, 79, 80, 199, 200].map((y) => rowAt(rows, LIST_LEAD + y))).toEqual([0, 0, 1, 1, null]);
});

test("each gap opens exactly where the card rests after a drop there", () => {
  check((sizes, pick) => {
    const held = pick % sizes.length;
    const others = withoutRow(rowsOf(sizes), held, sizes[held]);
    for (const slot of sizes.keys()) {
      expect(slotTop(others, slot)).toBe(topOf(sizes.toSpliced(held, 1), slot));
      expect(slotFollowing(others, held, slotTop(others, slot))).toBe(slot);
    }
  });
});

test("a finger that trembles by 20 dp cannot swing the gap back and forth", () => {
  check((sizes, y) => {
    const rows = rowsOf(sizes);
    const slot = slotFollowing(rows, 0, y);
    expect(slotFollowing(rows, slot, y - 20)).toBe(slot);
  });
});
