import { clamp, LIST_LEAD } from "./geometry";

/** A column's rows where they rest, before any slide. Only those from `first` to `last` are exact. */
export interface Rows {
  count: number;
  first: number;
  last: number;
  top: (index: number) => number;
  size: (index: number) => number;
}

export function rowAt(rows: Rows, y: number): number | null {
  for (let index = rows.first; index <= rows.last; index++) {
    if (y >= rows.top(index) && y < rows.top(index) + rows.size(index)) return index;
  }
  return null;
}

/** The rows once the one at `index`, of this size, is taken out and the rest have closed up. */
export function withoutRow(rows: Rows, index: number, size: number): Rows {
  return {
    count: rows.count - 1,
    first: rows.first > index ? rows.first - 1 : rows.first,
    last: rows.last >= index ? rows.last - 1 : rows.last,
    top: (at) => (at < index ? rows.top(at) : rows.top(at + 1) - size),
    size: (at) => rows.size(at < index ? at : at + 1),
  };
}

/** A slot is a place before, between or after rows: 0 to `count`. */
export function slotTop(rows: Rows, slot: number): number {
  if (slot === 0) return LIST_LEAD;
  return slot <= rows.last ? rows.top(slot) : rows.top(slot - 1) + rows.size(slot - 1);
}

export function slotNearest(rows: Rows, y: number): number {
  let slot = rows.first;
  while (slot <= rows.last && y > rows.top(slot) + rows.size(slot) / 2) slot++;
  return slot;
}

/** Over a half, so that passing back takes a real move and a trembling finger leaves the gap still. */
const SHARE_TO_PASS = 0.7;

/** Moves the gap past each neighbour that the held row has mostly covered. */
export function slotFollowing(rows: Rows, current: number, heldTop: number): number {
  const line = (index: number, share: number) => rows.top(index) + rows.size(index) * share;
  let slot = clamp(current, rows.first, rows.last + 1);
  while (slot <= rows.last && heldTop > line(slot, SHARE_TO_PASS)) slot++;
  while (slot > rows.first && heldTop < line(slot - 1, 1 - SHARE_TO_PASS)) slot--;
  return slot;
}
