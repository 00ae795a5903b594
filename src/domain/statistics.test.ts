import * as fc from "fast-check";
import { expect, test } from "vitest";
import { boardOf, task } from "@test/builders";
import { randomBoard } from "@test/random-board";
import { PRIORITIES } from "./schema";
import { percentOf, statisticsOf } from "./statistics";

test.each([
  [0, 0, 0],
  [0, 5, 0],
  [1, 10_000, 1],
  [1, 3, 33],
  [3, 24, 13],
  [9_999, 10_000, 99],
  [4, 4, 100],
])("%i of %i is %i%%", (part, total, percent) => {
  expect(percentOf(part, total)).toBe(percent);
});

test("points split into completed and open", () => {
  const tasks = [
    task("A", { complexity: 5 }),
    task("B", { complexity: 2, status: "in_progress" }),
    task("C", { complexity: 3, status: "completed" }),
  ];
  expect(statisticsOf(boardOf(tasks).columns).points).toEqual({ total: 10, completed: 3, open: 7 });
});

test("each breakdown sums to the total", () => {
  const sum = (counts) => counts.reduce((a, b) => a + b, 0);
  const property = fc.property(fc.nat(200), fc.nat(10_000), (size, seed) => {
    const board = randomBoard(size, seed);
    const { total, inStatus, withPriority, ofType } = statisticsOf(board.columns);
    const breakdowns = [
      Object.values(inStatus),
      PRIORITIES.map(withPriority),
      board.types.map(({ id }) => ofType(id)),
    ];
    expect([total, ...breakdowns.map(sum)]).toEqual([size, size, size, size]);
  });
  fc.assert(property, { seed: 5 });
});
