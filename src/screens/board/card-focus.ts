import { createStore } from "zustand/vanilla";
import { byStatus, type Columns } from "@/domain/board";
import { STATUSES, type Status, type Task } from "@/domain/schema";
import type { Step } from "./drag/key-steering";
import type { DragMachine } from "./drag/machine";
import { slotNearest } from "./drag/slots";
import { spotOf } from "./showing";

const SCROLL_REST_MS = 250;

interface FocusState {
  /** The card that its list should scroll to, and that takes focus once its row is mounted. */
  wanted?: Task;
  /** The row of each column that Tab stops at. Arrows reach the rest. */
  tabStops: Record<Status, number>;
}

export type CardFocus = ReturnType<typeof createCardFocus>;

/** Brings cards into view, and moves the focus of keyboards and screen readers among them. */
export function createCardFocus({ lanes, pager, scene }: DragMachine, showing: () => Columns) {
  const store = createStore<FocusState>(() => ({ tabStops: byStatus(() => 0) }));
  const tabStopTimers = new Map<Status, ReturnType<typeof setTimeout>>();

  /** Returns false if the card is hidden or gone. */
  function focusOn(task: Pick<Task, "id"> | undefined): boolean {
    const spot = task && spotOf(showing(), task.id);
    if (!spot) return false;
    const { status, index } = spot;
    pager.goTo(status);
    store.setState({ wanted: showing()[status][index] });
    return true;
  }

  /** The card level with this one, in the nearest column to that side that has any. */
  function cardBeside({ status }: Task, index: number, across: number): Task | undefined {
    const columns = showing();
    const outward = across > 0 ? STATUSES : [...STATUSES].reverse();
    const next = outward
      .slice(outward.indexOf(status) + 1)
      .find((other) => columns[other].length > 0);
    if (!next) return undefined;
    const level = lanes[status].rows().top(index) - lanes[status].scrolling().offset;
    const slot = slotNearest(lanes[next].rows(), level + lanes[next].scrolling().offset);
    return columns[next][slot] ?? columns[next].at(-1);
  }

  return {
    store,
    focusOn,

    /** Waits for the scrolling to end, which would otherwise render two more cards for each row. */
    setTabStop(status: Status, index: number): void {
      clearTimeout(tabStopTimers.get(status));
      const settle = () =>
        store.setState(({ tabStops }) => ({ tabStops: { ...tabStops, [status]: index } }));
      tabStopTimers.set(status, setTimeout(settle, SCROLL_REST_MS));
    },

    walk(from: Task, { across, down }: Step): void {
      const column = showing()[from.status];
      const index = column.indexOf(from);
      focusOn(across === 0 ? column[index + down] : cardBeside(from, index, across));
    },

    /**
     * Call this before a card is moved or deleted, and the result after. Focus stays with the card
     * while its column is in view, and otherwise goes to the next card.
     */
    keepNear(task: Task): () => void {
      const column = showing()[task.status];
      const index = column.indexOf(task);
      return () => {
        const spot = spotOf(showing(), task.id);
        const isInView = spot && (!scene().layout.isPaged || spot.status === task.status);
        focusOn(isInView ? task : (column[index + 1] ?? column[index - 1]));
      };
    },
  };
}
