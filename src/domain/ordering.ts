import type { Column } from "./board";
import type { Task } from "./schema";

/** The neighbours from `start` up to `end` get new orders along with the inserted task. */
interface Span {
  start: number;
  end: number;
}

const SMALLEST_STEP = 1e-300;

/** The order at `position` when a span and the inserted task spread evenly between its bounds. */
function orderAt(column: Column, { start, end }: Span, position: number): number {
  const above = column[start - 1]?.order;
  const below = column[end]?.order;
  const count = end - start + 1;
  if (below === undefined) return (above ?? 0) + (position + 1);
  if (above === undefined) return below - (count - position);
  const share = (position + 1) / (count + 1);
  return above * (1 - share) + below * share;
}

function hasRoom(column: Column, span: Span): boolean {
  const neighbours = span.end - span.start;
  const first = orderAt(column, span, 0);
  const last = orderAt(column, span, neighbours);
  const safeStep = SMALLEST_STEP + 8 * Number.EPSILON * Math.max(Math.abs(first), Math.abs(last));
  return (
    first > (column[span.start - 1]?.order ?? -Infinity) &&
    last < (column[span.end]?.order ?? Infinity) &&
    last - first >= neighbours * safeStep
  );
}

function smallestSpanWithRoom(column: Column, index: number): Span {
  const noNeighbours = { start: index, end: index };
  if (hasRoom(column, noNeighbours)) return noNeighbours;

  let best = { start: 0, end: column.length };
  let end = column.length;
  // Each neighbour taken above can only lower the number needed below, so one pass finds the best.
  for (let start = index; start >= 0 && index - start < best.end - best.start; start--) {
    while (end > index && hasRoom(column, { start, end: end - 1 })) end--;
    const isSmaller = end - start < best.end - best.start;
    if (isSmaller && hasRoom(column, { start, end })) best = { start, end };
  }
  return best;
}

/**
 * Inserts a task at the midpoint of its neighbours. Where no float lies between them, the fewest
 * neighbours that make room are respaced, and change in nothing else.
 */
export function insertAt(column: Column, index: number, task: Task): Column {
  const span = smallestSpanWithRoom(column, index);
  const respaced = [...column.slice(span.start, index), task, ...column.slice(index, span.end)].map(
    (member, position) => ({ ...member, order: orderAt(column, span, position) }),
  );
  return column.slice(0, span.start).concat(respaced, column.slice(span.end));
}
