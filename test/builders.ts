import { FIRST_LAUNCH_BOARD, toColumns } from "@/domain/board";
import { SWATCHES } from "@/domain/colors";

export const CREATED_AT = "2027-01-02T09:00:00.000Z";
export const NOW = Date.parse("2027-01-07T12:00:00.000Z");

/** A valid task whose id is also its title. */
export function task(id, fields = {}) {
  return {
    id,
    title: id,
    description: "",
    status: "backlog",
    priority: "medium",
    complexity: 1,
    typeId: "personal",
    color: null,
    dueDate: null,
    order: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    completedAt: fields.status === "completed" ? CREATED_AT : null,
    ...fields,
  };
}

/** `column("todo", "A B C")` is three tasks with the orders 1, 2 and 3. */
export function column(status, ids, fieldsById = {}) {
  return ids
    .split(" ")
    .map((id, index) => task(id, { status, order: index + 1, ...fieldsById[id] }));
}

export function boardOf(tasks, rest = {}) {
  return { ...FIRST_LAUNCH_BOARD, columns: toColumns(tasks), ...rest };
}

export const idsOf = (tasks) => tasks.map(({ id }) => id).join(" ");

/** Tasks `t0`, `t1` and so on, whose titles take from one to three lines. */
export function longColumn(status, count) {
  return Array.from({ length: count }, (_, index) =>
    task(`t${index}`, {
      status,
      order: index + 1,
      title: `t${index}${" and more words".repeat((index * 5) % 7)}`,
    }),
  );
}

/** The most types that a board holds, each with the longest name. The first five keep their ids. */
export function manyTypes() {
  return Array.from({ length: 30 }, (_, order) => ({
    id: FIRST_LAUNCH_BOARD.types[order]?.id ?? `type-${order}`,
    name: `Quarterly compliance report ${10 + order}`,
    color: Object.values(SWATCHES)[order % 12],
    isDefault: false,
    order,
  }));
}

export function japaneseBoard() {
  const description = "字".repeat(2000);
  return boardOf(longColumn("backlog", 1000).map((each) => ({ ...each, description })));
}
