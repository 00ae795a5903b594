import { byStatus, type Column, type Columns } from "./board";
import { remembering } from "./remembering";
import { PRIORITIES_HIGHEST_FIRST, type BoardFilter, type Sort, type Task } from "./schema";
import { searchableText, searchWords } from "./search";

/** What decides whether a card is showing. */
export interface Criteria {
  filter: BoardFilter;
  query: string;
}

export function isFiltering({ filter, query }: Criteria): boolean {
  return filter.typeIds.length + filter.priorities.length + searchWords(query).length > 0;
}

function matcherFor({ filter, query }: Criteria): (task: Task) => boolean {
  const { typeIds, priorities } = filter;
  const words = searchWords(query);
  return (task) =>
    (typeIds.length === 0 || typeIds.includes(task.typeId)) &&
    (priorities.length === 0 || priorities.includes(task.priority)) &&
    words.every((word) => searchableText(task).includes(word));
}

const AFTER_EVERY_DAY = "undated";

const SORT_KEYS: Record<Exclude<Sort, "manual">, (task: Task) => string> = {
  priority: (task) => String(PRIORITIES_HIGHEST_FIRST.indexOf(task.priority)),
  dueDate: (task) => task.dueDate ?? AFTER_EVERY_DAY,
};

/** Few keys are distinct, so sorting the keys beats sorting the tasks. Ties keep manual order. */
function sortColumn(column: Column, sort: Sort): Column {
  if (sort === "manual") return column;
  const groups = new Map<string, Task[]>();
  for (const task of column) {
    const key = SORT_KEYS[sort](task);
    const group = groups.get(key);
    if (group) group.push(task);
    else groups.set(key, [task]);
  }
  return [...groups].sort(([a], [b]) => (a < b ? -1 : 1)).flatMap(([, group]) => group);
}

/** Returns the cards that show, in the order they show. An unchanged column keeps its identity. */
export function createView(criteria: Criteria, sort: Sort): (columns: Columns) => Columns {
  const matches = isFiltering(criteria) ? matcherFor(criteria) : null;
  const show = remembering((column: Column) =>
    sortColumn(matches ? column.filter(matches) : column, sort),
  );
  return (columns) => byStatus((status) => show(columns[status]));
}

export function toggled<Value>(chosen: Value[], value: Value): Value[] {
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
}
