import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { boardOf, column, CREATED_AT, idsOf, NOW, task } from "@test/builders";
import { createRandom } from "@test/random-board";
import { allTasks, byStatus, findTask } from "./board";
import { moveTask, placeAmong, revertMove } from "./move";
import { STATUSES } from "./schema";
import { createTask, deleteTask, duplicateTask, editTask } from "./tasks";

const STAMP = new Date(NOW).toISOString();
const board = boardOf([...column("todo", "A B C D"), ...column("completed", "X Y")]);
const find = (within, id) => findTask(within.columns, id);
const move = (from, id, status, place) => moveTask(from, id, { status, place }, NOW);
const ordersRise = (tasks) =>
  tasks.every((each, at) => at === 0 || each.order > tasks[at - 1].order);

describe("a move", () => {
  test.each([
    ["between two cards", "A", "todo", { afterId: "C" }, "B C A D", 3.5],
    ["to the top", "C", "todo", "top", "C A B D", 0],
    ["to the end", "A", "todo", "bottom", "B C D A", 5],
    ["into an empty column", "C", "backlog", "bottom", "C", 1],
    ["to another column with no place", "C", "completed", undefined, "C X Y", 0],
  ])("%s", (_, id, status, place, sequence, order) => {
    const after = move(board, id, status, place);
    expect(idsOf(after.columns[status])).toBe(sequence);
    expect(find(after, id)).toMatchObject({ status, order, updatedAt: STAMP });
    const others = (within) => allTasks(within.columns).filter((each) => each.id !== id);
    expect(others(after)).toEqual(others(board));
  });

  test.each([
    ["B", { afterId: "A" }],
    ["A", "top"],
    ["D", "bottom"],
    ["C", undefined],
    ["missing", "top"],
  ])("of %s to where it is changes nothing", (id, place) => {
    expect(move(board, id, "todo", place)).toBe(board);
  });

  test("sets, keeps and clears completedAt", () => {
    expect(find(move(board, "A", "completed"), "A").completedAt).toBe(STAMP);
    expect(find(move(board, "Y", "completed", "top"), "Y").completedAt).toBe(CREATED_AT);
    expect(find(move(board, "X", "todo"), "X").completedAt).toBeNull();
  });

  test("advances updatedAt when the clock was set back, but completes by the plain clock", () => {
    const future = boardOf([task("A", { updatedAt: "2030-01-01T00:00:00.000Z" })]);
    expect(find(move(future, "A", "completed"), "A")).toMatchObject({
      updatedAt: "2030-01-01T00:00:00.001Z",
      completedAt: STAMP,
    });
  });

  test("never makes a time that storage would refuse", () => {
    const updatedAt = "9999-12-31T23:59:59.999Z";
    expect(find(move(boardOf([task("A", { updatedAt })]), "A", "todo"), "A").updatedAt).toBe(
      updatedAt,
    );
  });

  test("is undone to the first place and completedAt, with a later updatedAt", () => {
    const moved = find(move(board, "Y", "todo"), "Y");
    expect(find(revertMove(board, moved, NOW), "Y")).toEqual({
      ...find(board, "Y"),
      updatedAt: new Date(NOW + 1).toISOString(),
    });
  });

  test.each([
    [1, "A E B C D"],
    [0, "E A B C D"],
  ])("to slot %i among filtered cards keeps the hidden ones in sequence", (slot, sequence) => {
    const full = boardOf(column("todo", "A B C D E"));
    const showing = full.columns.todo.filter(({ id }) => "ACE".includes(id));
    expect(idsOf(move(full, "E", "todo", placeAmong(showing, "E", slot)).columns.todo)).toBe(
      sequence,
    );
  });
});

describe("where no float lies between two cards", () => {
  const withOrders = (orders) =>
    boardOf([task("new"), ...orders.map((order, at) => task(`t${at}`, { status: "todo", order }))]);

  test("the fewest neighbours are respaced, and keep their updatedAt", () => {
    const before = withOrders([1, 2, 2, 2, 2, 5]);
    const after = move(before, "new", "todo", { afterId: "t3" }).columns.todo;
    expect(idsOf(after)).toBe("t0 t1 t2 t3 new t4 t5");
    expect(after.map(({ order }) => order)).toEqual([1, 2, 2, 2, 3, 4, 5]);
    const respaced = after.filter((each) => each.id !== "new" && each !== find(before, each.id));
    expect(respaced).toMatchObject([{ id: "t4", updatedAt: CREATED_AT }]);
  });

  test("1,000 drops into one gap keep their sequence", () => {
    let current = boardOf(column("todo", "first last"));
    const dropped = [];
    for (let count = 0; count < 1000; count++) {
      dropped.unshift(`n${count}`);
      current = createTask(current, dropped[0], task("draft"), NOW);
      current = move(current, dropped[0], "todo", { afterId: "first" });
      expect(ordersRise(current.columns.todo)).toBe(true);
    }
    expect(idsOf(boardOf(current.columns.todo).columns.todo)).toBe(
      `first ${dropped.join(" ")} last`,
    );
  });

  test("any finite orders leave a sequence that survives a reload", () => {
    const order = fc.oneof(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.constantFrom(0, 1, 2 ** 53),
    );
    const property = fc.property(fc.array(order, { maxLength: 8 }), fc.nat(), (orders, seed) => {
      const before = withOrders(orders);
      const slot = seed % (orders.length + 1);
      const after = move(before, "new", "todo", placeAmong(before.columns.todo, "new", slot))
        .columns.todo;
      expect(after.every((each) => Number.isFinite(each.order))).toBe(true);
      expect(idsOf(boardOf(after).columns.todo)).toBe(
        idsOf(before.columns.todo.toSpliced(slot, 0, task("new"))),
      );
    });
    fc.assert(property, { seed: 11, numRuns: 3000 });
  });
});

describe("creating, editing and duplicating", () => {
  test("a new task tops its column, and is completed at once in Completed", () => {
    const after = createTask(board, "N", task("New", { status: "completed" }), NOW);
    expect(after.columns.completed[0]).toMatchObject({
      id: "N",
      order: 0,
      createdAt: STAMP,
      updatedAt: STAMP,
      completedAt: STAMP,
    });
  });

  test("a duplicate sits just below its original, with new times", () => {
    expect(duplicateTask(board, "X", "copy", NOW).columns.completed[1]).toEqual({
      ...find(board, "X"),
      id: "copy",
      order: 1.5,
      createdAt: STAMP,
      updatedAt: STAMP,
      completedAt: STAMP,
    });
  });

  test("an edit of nothing changes nothing", () => {
    expect(editTask(board, "B", { ...find(board, "B") }, NOW)).toBe(board);
  });

  test("an edit inside Completed keeps the place and completedAt", () => {
    const edited = { ...find(board, "Y"), title: "Renamed" };
    expect(find(editTask(board, "Y", edited, NOW), "Y")).toEqual({ ...edited, updatedAt: STAMP });
  });

  test("an edited status moves the task to the top of that column", () => {
    const after = editTask(
      board,
      "C",
      { ...find(board, "C"), title: "Done", status: "completed" },
      NOW,
    );
    expect(after.columns.completed[0]).toMatchObject({
      title: "Done",
      updatedAt: STAMP,
      completedAt: STAMP,
    });
  });
});

test("10,000 random creates, moves and deletes agree with plain arrays", () => {
  const { below, pick } = createRandom(2027);
  const model = byStatus(() => []);
  let current = boardOf([]);

  for (let step = 0; step < 10_000; step++) {
    const before = new Map(allTasks(current.columns).map((each) => [each.id, each]));
    const kind = before.size === 0 ? "create" : pick(["create", "move", "move", "move", "delete"]);
    const id = kind === "create" ? `t${step}` : pick([...before.keys()]);
    const status = pick(STATUSES);
    for (const each of STATUSES) model[each] = model[each].filter((other) => other !== id);

    if (kind === "create") {
      model[status].unshift(id);
      current = createTask(current, id, task(id, { status }), NOW + step);
    } else if (kind === "move") {
      const slot = below(model[status].length + 1);
      model[status].splice(slot, 0, id);
      const place = placeAmong(current.columns[status], id, slot);
      current = moveTask(current, id, { status, place }, NOW + step);
    } else {
      current = deleteTask(current, id);
    }

    const tasks = allTasks(current.columns);
    for (const { columns } of [current, boardOf(tasks)]) {
      expect(byStatus((each) => idsOf(columns[each]))).toEqual(
        byStatus((each) => model[each].join(" ")),
      );
    }
    const wrong = tasks.filter(
      (each) =>
        (each.completedAt !== null) !== (each.status === "completed") ||
        (each.id !== id && each.updatedAt !== before.get(each.id).updatedAt),
    );
    expect(wrong).toEqual([]);
  }
});
