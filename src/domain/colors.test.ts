import * as fc from "fast-check";
import { expect, test } from "vitest";
import { contrast } from "@test/contrast";
import { readableTextOn } from "./colors";

test("badge text has 4.5:1 contrast on any color", () => {
  const property = fc.property(fc.integer({ min: 0, max: 0xffffff }), (value) => {
    const ground = `#${value.toString(16).padStart(6, "0")}`;
    expect(contrast(readableTextOn(ground), ground)).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 3, numRuns: 5000, examples: [[0x757575], [0x767676], [0x777777]] });
});
