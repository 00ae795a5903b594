import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { allTasks, FIRST_LAUNCH_BOARD } from "@/domain/board";
import { fileOf, read } from "@test/backup-files";
import { boardOf, CREATED_AT, task } from "@test/builders";
import { readBackup } from "./read";
import { InvalidData, NewerVersion } from "./refusal";

const board = boardOf([
  task("A", { title: "Café" }),
  task("B", { status: "in_progress", priority: "high", color: "#7C4DFF", dueDate: "2027-01-15" }),
]);
const clean = fileOf(board);
const text = JSON.stringify(clean, null, "\t");
const withTask = (fields) => ({
  ...clean,
  tasks: [clean.tasks[0], { ...clean.tasks[1], ...fields }],
});
const withType = (fields) => ({
  ...clean,
  types: clean.types.with(1, { ...clean.types[1], ...fields }),
});

describe("the same board comes from", () => {
  const absent = {
    description: undefined,
    color: undefined,
    dueDate: undefined,
    completedAt: undefined,
  };
  test.each([
    ["a byte-order mark and CRLF", `\uFEFF${text.replaceAll("\n", "\r\n")}\r\n`],
    ["another key order", Object.fromEntries(Object.entries(clean).reverse())],
    ["unknown keys", { ...withTask({ starred: true }), app: "other" }],
    ["any letter case", withTask({ status: "In_Progress", priority: "HIGH", color: "#7c4dff" })],
    ["a status as the app shows it", withTask({ status: "In Progress" })],
    ["quoted numbers", { ...withTask({ complexity: "1", order: "1" }), schemaVersion: "1" }],
    [
      "times with an offset",
      withTask({ createdAt: "2027-01-02T10:00:00+01:00", updatedAt: "2027-01-02 04:00-0500" }),
    ],
    [
      "times of other precision",
      withTask({ createdAt: "2027-01-02T09:00:00Z", updatedAt: "2027-01-02T09:00:00.0000000Z" }),
    ],
    ["an offset in hours", withTask({ createdAt: "2027-01-02 10:00:00+01" })],
    ["a due date with a time", withTask({ dueDate: "2027-01-15T00:00:00+09:00" })],
    [
      "absent fields",
      {
        ...clean,
        tasks: clean.tasks.with(0, { ...clean.tasks[0], ...absent }),
        settings: undefined,
      },
    ],
    ["version 0", { ...clean, schemaVersion: 0, settings: { theme: "System", schemaVersion: 0 } }],
    ["a filter on a missing type", { ...clean, settings: { boardFilter: { typeIds: ["gone"] } } }],
  ])("%s", (_, file) => {
    expect(read(file)).toEqual({
      board,
      exportedAt: clean.exportedAt,
      mended: { tasks: 0, tookDefaultTypes: false, missingTypeIds: new Map() },
    });
  });
});

test.each([
  ["", "It is empty"],
  ["id,title", "It is not JSON"],
  [text.slice(0, 200), "Its JSON is cut short or damaged"],
  ['{"format":"kanban-backup",}', /damaged: .* at position 26/],
  [withTask({ title: 2027 }), "“2027” is not text in quotes"],
  [{ name: "shopping" }, "Its format is not “kanban-backup”"],
  [[clean], "Its format is not “kanban-backup”"],
  [{ ...clean, schemaVersion: -1 }, "It has no valid version"],
  [{ ...clean, tasks: undefined }, "It has no list of tasks"],
  [{ ...clean, exportedAt: undefined }, "It has no export time"],
  [{ ...clean, tasks: [null] }, "Task 1 has no fields"],
  [{ ...clean, tasks: Array.from({ length: 20_001 }, () => 0) }, "It has more than 20,000 tasks"],
  [withTask({ title: "  " }), "Task 2 has an empty title"],
  [withTask({ title: "x".repeat(121) }), "Task 2 has a title over 120 characters"],
  [withTask({ id: "A" }), "Tasks 1 and 2 have the same id"],
  [
    withTask({ status: "done" }),
    "Task 2 has an invalid status: “done” is not one of backlog, todo",
  ],
  [
    withTask({ complexity: 6 }),
    "Task 2 has an invalid complexity: “6” is not a whole number from 1 to 5",
  ],
  [
    withTask({ dueDate: "2027-02-30" }),
    "Task 2 has an invalid due date: “2027-02-30” is not a real day",
  ],
  [withTask({ dueDate: "01/02/2027" }), "written as YYYY-MM-DD"],
  [withTask({ updatedAt: "2027-02-30T09:00:00Z" }), "Task 2 has an invalid update time"],
  [withTask({ updatedAt: "2027-01-02T09:00:00" }), "needs a time zone"],
  [withType({ name: " personal" }), "Types 1 and 2 have the same name"],
  [withType({ color: "blue" }), "Type 2 has an invalid color: “blue” is not written as #RRGGBB"],
  [{ ...clean, settings: { theme: "sepia" } }, "The settings block has an invalid theme: “sepia”"],
])("a refusal names its cause (%#)", (file, cause) => {
  expect(() => read(file)).toThrow(cause);
});

test.each(["latin1", "utf16le"])("text saved as %s is refused, not misread", (encoding) => {
  expect(() => readBackup(Buffer.from(text, encoding))).toThrow("It is not UTF-8 text");
});

test("a newer version is named before its body is judged", () => {
  expect(() => read({ format: "kanban-backup", schemaVersion: 2, boards: [] })).toThrow(
    NewerVersion,
  );
});

test("what can be mended is, and is counted", () => {
  const tasks = [
    task("A", { typeId: "gone" }),
    task("B", { completedAt: CREATED_AT }),
    task("C"),
    task("D", { status: "completed", completedAt: null }),
  ];
  const { board: mendedBoard, mended } = read({ ...clean, tasks, types: [] });
  expect(mended).toMatchObject({ tasks: 3, tookDefaultTypes: true });
  expect(mendedBoard.types).toEqual(FIRST_LAUNCH_BOARD.types);
  expect(allTasks(mendedBoard.columns)).toEqual([
    task("A"),
    task("B"),
    task("C"),
    task("D", { status: "completed" }),
  ]);
});

test("a damaged file is refused clearly or yields a board that restores again", () => {
  const bytes = Buffer.from(text);
  const position = fc.nat(bytes.length - 1);
  const lines = text.split("\n");
  const oddValue = fc.oneof(
    fc.json(),
    fc.constantFrom(
      '"__proto__"',
      '{"__proto__":{"polluted":1}}',
      "1e999",
      "[".repeat(20_000) + "]".repeat(20_000),
    ),
  );
  const editLine = (at, pattern, replacement) =>
    Buffer.from(
      lines
        .with(
          at,
          lines[at].replace(pattern, () => replacement),
        )
        .join("\n"),
    );
  const line = fc.nat(lines.length - 1);
  const damaged = fc.oneof(
    position.map((end) => bytes.subarray(0, end)),
    fc.tuple(position, fc.nat(255)).map(([at, byte]) => new Uint8Array(bytes).with(at, byte)),
    fc.tuple(line, oddValue).map(([at, value]) => editLine(at, /(?<=: )[^,]+/, value)),
    line.map((at) => editLine(at, /"\w+"(?=:)/, '"__proto__"')),
  );
  const outcomes = new Set();
  const outcomeOf = (file) => {
    try {
      return readBackup(file).board;
    } catch (error) {
      if (error instanceof InvalidData) return null;
      throw error;
    }
  };
  const property = fc.property(damaged, (file) => {
    const result = outcomeOf(file);
    outcomes.add(result ? "read" : "refused");
    expect(result && read(fileOf(result)).board).toEqual(
      result && JSON.parse(JSON.stringify(result)),
    );
  });
  fc.assert(property, { seed: 7, numRuns: 3000 });
  expect(outcomes).toEqual(new Set(["read", "refused"]));
  expect({}.polluted).toBeUndefined();
});
