import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { byStatus } from "@/domain/board";
import { placeAmong, type Destination } from "@/domain/move";
import type { Status, Task } from "@/domain/schema";
import type { Showing } from "@/screens/board/showing";
import { cardLeft, ROW_GAP, type Point, type StageLayout } from "./geometry";
import type { LaneList } from "./lane-list";
import { slotTop, withoutRow } from "./slots";
import { heldDrag, type Drag, type DragState, type Spot, type Target } from "./state";
import type { CardMotion } from "./use-card-motion";

/** What is on screen. */
export interface Scene extends Showing {
  layout: StageLayout;
}

interface Parts {
  lanes: Record<Status, LaneList>;
  motion: CardMotion;
  pager: { current: () => Status; goTo: (status: Status) => void };
  move: (task: Task, destination: Destination) => void;
}

export type DragMachine = ReturnType<typeof createDragMachine>;

/**
 * A drag from lift to rest, whatever steers it. The lists keep their data until the drop: meanwhile
 * their rows only slide, and the held card is drawn above them.
 */
export function createDragMachine(firstScene: Scene, { lanes, motion, pager, move }: Parts) {
  const store = createStore<DragState>(() => ({
    drag: null,
    primed: undefined,
    spare: byStatus(() => 0),
  }));
  const held = () => heldDrag(store.getState());
  let scene = firstScene;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  /** A column's rows without the held card. */
  function otherRows({ from, size, columns }: Drag, status: Status) {
    // A list that is out of view may not have caught up with its cards yet.
    const rows = { ...lanes[status].rows(), count: columns[status].length };
    return status === from.status ? withoutRow(rows, from.index, size) : rows;
  }

  function cardCorner(status: Status, rowTop: number): Point {
    const y = scene.layout.headerHeight + rowTop + ROW_GAP - lanes[status].scrolling().offset;
    return { x: cardLeft(scene.layout, status), y };
  }

  function offsetOfGap({ gap, origin }: Drag): Point {
    const { x, y } = cardCorner(gap.status, gap.top);
    return { x: x - origin.x, y: y - origin.y };
  }

  function isGapInView({ gap, size }: Drag): boolean {
    const top = gap.top - lanes[gap.status].scrolling().offset;
    return top > -size && top < scene.layout.listHeight;
  }

  function rest(): void {
    clearTimeout(restTimer);
    motion.values.isFollowing.set(false);
    const spare = byStatus((status) => {
      const { offset, maxOffset } = lanes[status].scrolling();
      const unused = Math.max(0, maxOffset - offset);
      return offset > 0 ? Math.max(0, store.getState().spare[status] - unused) : 0;
    });
    store.setState({ drag: null, spare });
  }

  function letGo(drag: Drag, { intoGap }: { intoGap: boolean }): void {
    const settles = intoGap && isGapInView(drag);
    store.setState({ drag: { ...drag, phase: settles ? "settling" : "fading" } });
    if (settles) motion.settle(offsetOfGap(drag));
    else motion.fade();
    restTimer = setTimeout(rest, motion.restAfterMs);
  }

  function aim(target: Target): void {
    const drag = held();
    if (!drag) return;
    const { status, index } = target.kind === "slot" ? target : drag.from;
    const gap = { status, index, top: slotTop(otherRows(drag, status), index) };
    if (shallow(target, drag.target) && shallow(gap, drag.gap)) return;

    const spare = { ...store.getState().spare };
    if (target.status !== drag.from.status) {
      for (const end of [status, drag.from.status]) spare[end] = Math.max(spare[end], drag.size);
    }
    if (target.kind !== drag.target.kind) motion.shrink(target.kind === "tab");
    store.setState({ drag: { ...drag, target, gap }, spare });
  }

  function cancel(): void {
    const from = held()?.from;
    if (from) aim({ kind: "slot", ...from });
    const drag = held();
    if (!drag) return;
    pager.goTo(drag.from.status);
    letGo(drag, { intoGap: true });
  }

  return {
    store,
    lanes,
    motion,
    pager,
    held,
    otherRows,
    cardCorner,
    offsetOfGap,
    aim,
    cancel,
    scene: () => scene,

    /** A rotation or a change of cards moves the ground under a drag, so the card goes back. */
    setScene(next: Scene): void {
      const isSameGround =
        next.layout.width === scene.layout.width && shallow(next.columns, scene.columns);
      scene = next;
      const drag = held();
      if (!drag || isSameGround) return;
      pager.goTo(drag.from.status);
      rest();
    },

    /** Lifts the card at a spot, by the point of the stage that a pointer holds or else by its middle. */
    lift(from: Spot, pointer?: Point): void {
      const { columns, layout, view } = scene;
      const task = columns[from.status][from.index];
      if (!task) return;
      clearTimeout(restTimer);

      const rows = lanes[from.status].rows();
      const size = rows.size(from.index);
      const gap = { ...from, top: rows.top(from.index) };
      const origin = cardCorner(from.status, gap.top);
      const grip = pointer
        ? { x: pointer.x - origin.x, y: pointer.y - origin.y }
        : { x: layout.cardWidth / 2, y: size / 2 };
      const target: Target = view.isSorted
        ? { kind: "column", status: from.status }
        : { kind: "slot", ...from };
      motion.lift({ followsPointer: pointer !== undefined });
      const { isPaged } = layout;
      store.setState({
        drag: { phase: "held", task, columns, from, size, origin, grip, isPaged, target, gap },
      });
    },

    /** Saves the move at once; the card settles meanwhile. */
    drop(): void {
      const drag = held();
      if (!drag) return;
      const { task, target, from, columns } = drag;
      const { status } = target;
      const isSameColumn = status === from.status;
      if (target.kind !== "slot") {
        if (isSameColumn && scene.view.isSorted) cancel();
        else letGo(drag, { intoGap: false });
        if (!scene.view.isSorted) lanes[status].scrollToTop();
        move(task, { status, place: "top" });
        return;
      }
      letGo(drag, { intoGap: true });
      if (isSameColumn && target.index === from.index) return;
      move(task, { status, place: placeAmong(columns[status], task.id, target.index) });
    },
  };
}
