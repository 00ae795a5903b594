import { expect, test } from "vitest";
import { searchWords } from "./search";

test.each([
  ["don't", "Don’t"],
  ['"done"', "“Done”"],
  ["שלום", "שָׁלוֹם"],
  ["straße", "STRAẞE"],
])("typing %s finds %s", (typed, written) => {
  expect(searchWords(typed)).toEqual(searchWords(written));
});
