import { expect, test } from "vitest";
import { boardOf, column, idsOf } from "@test/builders";
import { changeSettings } from "./board";
import { SWATCHES } from "./colors";
import { addType, deleteType, editType, leastUsedSwatch, typeNameError } from "./task-types";

const color = SWATCHES.Red;
const board = addType(boardOf(column("todo", "A B", { A: { typeId: "work" } })), "cafe", {
  name: " Café ",
  color,
});

test.each([
  ["", undefined, "Enter a name"],
  ["x".repeat(31), undefined, "Use 30 characters or fewer"],
  ["work", undefined, "There is already a type named “Work”"],
  [" WORK ", "study", "There is already a type named “Work”"],
  ["cafe\u0301", undefined, "There is already a type named “Café”"],
  ["WORK", "work", undefined],
  ["🎉".repeat(30), undefined, undefined],
])("the name “%s” for %s gives: %s", (name, ownId, error) => {
  expect(typeNameError(board.types, name, ownId)).toBe(error);
});

test("a new type goes last, and the next starts on an unused swatch", () => {
  expect(board.types.at(-1)).toEqual({
    id: "cafe",
    name: "Café",
    color,
    isDefault: false,
    order: 5,
  });
  expect(leastUsedSwatch(board.types)).toBe(SWATCHES.Orange);
});

test("a 31st type is not added", () => {
  let full = board;
  for (let count = 0; count < 40; count++)
    full = addType(full, `t${count}`, { name: `T${count}`, color });
  expect(full.types).toHaveLength(30);
});

test("a rename keeps the id and place", () => {
  const { types } = editType(board, "work", { name: "Job", color });
  expect(types[1]).toEqual({ id: "work", name: "Job", color, isDefault: true, order: 1 });
});

test("a deleted type hands its tasks on untouched and leaves the filter", () => {
  const filtered = changeSettings(board, {
    boardFilter: { typeIds: ["work", "study"], priorities: [] },
  });
  const after = deleteType(filtered, "work", "other");
  expect(after.columns.todo).toEqual([
    { ...board.columns.todo[0], typeId: "other" },
    board.columns.todo[1],
  ]);
  expect(idsOf(after.types)).toBe("personal study project other cafe");
  expect(after.settings.boardFilter.typeIds).toEqual(["study"]);
});

test("deleting a type leaves a filter that does not name it as it is", () => {
  const boardFilter = { typeIds: ["study"], priorities: ["high"] };
  const after = deleteType(changeSettings(board, { boardFilter }), "work", "other");
  expect(after.settings.boardFilter).toBe(boardFilter);
});

test("the last type stays", () => {
  const single = boardOf([], { types: [board.types[0]] });
  expect(deleteType(single, "personal", "personal")).toBe(single);
});
