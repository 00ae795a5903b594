import { positionLabel, SORT_LABELS } from "@/domain/labels";
import { placeAmong, type Destination } from "@/domain/move";
import type { Task } from "@/domain/schema";
import { announce } from "@/platform/assistive";
import type { OpenBoard } from "@/stores/launcher";
import { showNotice } from "@/stores/toasts";
import { showingOn, sortOf, spotOf } from "./showing";

export type CardCommands = ReturnType<typeof createCardCommands>;

/** How the board moves a card, for the drag, the menu, the keyboard and screen readers alike. */
export function createCardCommands({ store, actions }: OpenBoard) {
  const showing = () => showingOn(store.current()).columns;

  function explainSort(): void {
    const sort = SORT_LABELS[sortOf(store.current())].toLowerCase();
    showNotice(`Cards can't be reordered while sorted by ${sort}`, {
      label: "Use manual order",
      run: () => void actions.changeSettings({ boardSort: "manual" }),
    });
  }

  function move(task: Task, destination: Destination): void {
    const before = store.current();
    const isReorder = destination.status === task.status && destination.place !== undefined;
    if (isReorder && sortOf(before) !== "manual") return explainSort();

    void actions.moveTask(task.id, destination);
    const spot = store.current() !== before && spotOf(showing(), task.id);
    if (spot)
      announce(`Moved to ${positionLabel(spot.status, spot.index, showing()[spot.status].length)}`);
  }

  /** Moves a card past the showing card above it (-1) or below it (1). */
  function nudge(task: Task, step: number): void {
    const column = showing()[task.status];
    const index = column.indexOf(task) + step;
    if (!column[index]) return announce(step < 0 ? "Already first" : "Already last");
    move(task, { status: task.status, place: placeAmong(column, task.id, index) });
  }

  return { showing, explainSort, move, nudge };
}
