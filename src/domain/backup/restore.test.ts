import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { allTasks, changeSettings, FIRST_LAUNCH_BOARD, toTypeList } from "@/domain/board";
import { PRIORITIES, STATUSES } from "@/domain/schema";
import { fileOf, read } from "@test/backup-files";
import { boardOf, idsOf, NOW, task } from "@test/builders";
import { planMerge, replacementBoard } from "./restore";

const backupOf = (board) => read(fileOf(board));
const type = (id, name, order) => ({ id, name, color: "#112233", isDefault: false, order });
const LATER = "2027-01-05T00:00:00.000Z";

describe("Merge", () => {
  const device = boardOf([
    task("tie"),
    task("older"),
    task("newer", { updatedAt: LATER }),
    task("own"),
  ]);
  const file = boardOf(
    [
      task("tie", { title: "From file", typeId: "work" }),
      task("older", { title: "From file", typeId: "x", updatedAt: LATER }),
      task("newer", { title: "From file", typeId: "work" }),
      task("added", { title: "From file", typeId: "client" }),
    ],
    { types: [type("work", "Job", 0), type("x", "OTHER", 1), type("client", "Client", 2)] },
  );
  const plan = planMerge(device, backupOf(changeSettings(file, { theme: "dark" })));

  test("takes the later copy of each task, and the device wins ties", () => {
    expect(
      allTasks(plan.board.columns).map(({ id, title, typeId }) => [id, title, typeId]),
    ).toEqual([
      ["added", "From file", "client"],
      ["newer", "newer", "personal"],
      ["older", "From file", "other"],
      ["own", "own", "personal"],
      ["tie", "tie", "personal"],
    ]);
    expect(plan).toMatchObject({ addedTypes: 1, newerOnDevice: 1, refusal: null });
    expect(plan.changes.map((change) => [change.task.id, change.overwritten?.id])).toEqual([
      ["added", undefined],
      ["older", "older"],
    ]);
  });

  test("keeps the device's types and settings, and adds the other types last", () => {
    expect(plan.board.types).toEqual([...device.types, type("client", "Client", 5)]);
    expect(plan.board.settings).toBe(device.settings);
  });

  test("compares instants, not their spelling", () => {
    const earlier = {
      ...fileOf(device),
      tasks: [task("tie", { updatedAt: "2027-01-02T17:00:00+09:00" })],
    };
    expect(planMerge(device, read(earlier))).toMatchObject({ changes: [], newerOnDevice: 1 });
  });

  test("is refused past 30 types", () => {
    const types = Array.from({ length: 26 }, (_, at) => type(`t${at}`, `T${at}`, at));
    expect(planMerge(device, backupOf(boardOf([], { types }))).refusal).toBe(
      "A board holds 30 types at most",
    );
  });
});

test("Replace takes the file's settings, and its export time as the last backup", () => {
  const board = changeSettings(FIRST_LAUNCH_BOARD, { theme: "dark", boardSort: "priority" });
  expect(replacementBoard(backupOf(board)).settings).toEqual({
    ...board.settings,
    lastBackupAt: new Date(NOW).toISOString(),
  });
});

describe("for any boards", () => {
  const ids = ["a", "b", "c", "d", "e", "__proto__", "constructor"];
  const anyTask = fc.record({
    id: fc.constantFrom(...ids),
    title: fc.string({ unit: "binary", maxLength: 118 }).map((text) => `<${text}>`),
    description: fc.string({ unit: "binary" }),
    status: fc.constantFrom(...STATUSES),
    priority: fc.constantFrom(...PRIORITIES),
    typeId: fc.nat(),
    order: fc.double({ noNaN: true, noDefaultInfinity: true }).map((order) => order + 0),
    updatedAt: fc.nat(3).map((step) => new Date(NOW + step).toISOString()),
  });
  const anyBoard = fc
    .tuple(
      fc.uniqueArray(anyTask, { selector: ({ id }) => id }),
      fc.shuffledSubarray(ids, { minLength: 1 }),
      fc.shuffledSubarray(ids, { minLength: ids.length }),
    )
    .map(([tasks, typeIds, names]) =>
      boardOf(
        tasks.map((fields) =>
          task(fields.id, { ...fields, typeId: typeIds[fields.typeId % typeIds.length] }),
        ),
        { types: toTypeList(typeIds.map((id, at) => type(id, names[at], at))) },
      ),
    );
  const holds = (check) =>
    fc.assert(fc.property(anyBoard, anyBoard, check), { seed: 9, numRuns: 300 });

  test("backup then Replace returns identical tasks and types", () => {
    holds((board) => {
      const { columns, types } = replacementBoard(backupOf(board));
      expect({ columns, types }).toEqual({ columns: board.columns, types: board.types });
    });
  });

  test("merging twice equals merging once", () => {
    holds((device, file) => {
      const once = planMerge(device, backupOf(file)).board;
      expect(planMerge(once, backupOf(file)).board).toBe(once);
    });
  });

  test("a merge loses no task and needs no mending", () => {
    holds((device, file) => {
      const merged = planMerge(device, backupOf(file)).board;
      const expected = new Set(
        [device, file].flatMap(({ columns }) => allTasks(columns)).map(({ id }) => id),
      );
      expect(idsOf(allTasks(merged.columns)).split(" ").sort().join()).toBe(
        [...expected].sort().join(),
      );
      expect(backupOf(merged).mended.tasks).toBe(0);
    });
  });
});

test("Merge keeps a type that the file lacks and the device has", () => {
  const device = boardOf([], { types: [type("home", "Home", 0), type("client", "Client", 1)] });
  const file = boardOf([task("A", { typeId: "client" }), task("B", { typeId: "gone" })]);
  const { columns } = planMerge(device, backupOf(file)).board;
  expect(columns.backlog.map(({ typeId }) => typeId)).toEqual(["client", "home"]);
});
