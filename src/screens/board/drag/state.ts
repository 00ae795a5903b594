import type { Columns } from "@/domain/board";
import type { Status, Task } from "@/domain/schema";
import type { Point } from "./geometry";

export interface Spot {
  status: Status;
  index: number;
}

/** What a drop would mean: an exact slot, or a whole column by its tab or while a sort is on. */
export type Target = ({ kind: "slot" } & Spot) | { kind: "tab" | "column"; status: Status };

export interface Drag {
  phase: "held" | "settling" | "fading";
  task: Task;
  /** The cards that were showing at the lift. Every index below counts among them. */
  columns: Columns;
  from: Spot;
  /** The height of the held row. */
  size: number;
  /** Where the card's top left corner was on the stage. */
  origin: Point;
  /** The point of the card that is held. */
  grip: Point;
  /** On a phone, the column that the gap leaves goes out of view, so its rows need not close up. */
  isPaged: boolean;
  target: Target;
  gap: Spot & { top: number };
}

export interface DragState {
  drag: Drag | null;
  /** The card under a finger that is still holding. It is drawn unseen, so that it lifts at once. */
  primed: Task | undefined;
  /** Extra room under each list: for a gap at its end, and so that a card leaving cannot scroll it. */
  spare: Record<Status, number>;
}

/** How far a row slides to close the held card's place and open the gap. */
export function shiftOf(drag: Drag | null, id: string, { status, index }: Spot): number {
  // After the drop, each row that slid has a new index and rests there.
  if (!drag || id === drag.task.id || drag.columns[status][index]?.id !== id) return 0;
  if (drag.isPaged && status !== drag.gap.status) return 0;
  const closesUp = Number(status === drag.from.status && index > drag.from.index);
  const makesWay = Number(status === drag.gap.status && index - closesUp >= drag.gap.index);
  return (makesWay - closesUp) * drag.size;
}

export function heldDrag({ drag }: DragState): Drag | null {
  return drag?.phase === "held" ? drag : null;
}
