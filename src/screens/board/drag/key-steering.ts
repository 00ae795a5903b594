import { positionLabel, STATUS_LABELS } from "@/domain/labels";
import type { Task } from "@/domain/schema";
import { announce } from "@/platform/assistive";
import { cardLeft, clamp, neighbourOf } from "./geometry";
import type { DragMachine } from "./machine";
import { slotNearest } from "./slots";
import type { Drag, Spot, Target } from "./state";

export interface Step {
  across: number;
  down: number;
}

export const ARROWS: Record<string, Step> = {
  ArrowLeft: { across: -1, down: 0 },
  ArrowRight: { across: 1, down: 0 },
  ArrowUp: { across: 0, down: -1 },
  ArrowDown: { across: 0, down: 1 },
};

interface Hooks {
  explainSort: () => void;
  /** The card is back in a list, moved or not. */
  onPutDown: (task: Task) => void;
}

export type KeySteering = ReturnType<typeof createKeySteering>;

/** Steers a drag with the keyboard: arrows carry the gap, and the card follows it. */
export function createKeySteering(machine: DragMachine, { explainSort, onPutDown }: Hooks) {
  let carriedId: string | null = null;

  function carried(): Drag | null {
    const drag = machine.held();
    if (drag?.task.id !== carriedId) carriedId = null;
    return carriedId === null ? null : drag;
  }

  function targetAfter(drag: Drag, { across, down }: Step): Target {
    const { target, gap } = drag;
    const status = neighbourOf(target.status, across);
    if (target.kind !== "slot") return { kind: "column", status };

    const rows = machine.otherRows(drag, status);
    if (status === target.status)
      return { ...target, index: clamp(target.index + down, 0, rows.count) };
    const level = gap.top - machine.lanes[gap.status].scrolling().offset;
    const index = slotNearest(rows, level + machine.lanes[status].scrolling().offset);
    return { kind: "slot", status, index: Math.min(index, rows.count) };
  }

  function carry(drag: Drag, step: Step): void {
    if (step.down !== 0 && machine.scene().view.isSorted) return explainSort();
    const target = targetAfter(drag, step);
    machine.aim(target);
    machine.pager.goTo(target.status);
    keepCardAtTarget();
    const count = machine.otherRows(drag, target.status).count + 1;
    announce(
      target.kind === "slot"
        ? positionLabel(target.status, target.index, count)
        : STATUS_LABELS[target.status],
    );
  }

  function keepCardAtTarget(): void {
    const drag = carried();
    if (!drag) return;
    const { gap, size, target, origin } = drag;
    machine.lanes[gap.status].show(gap.top, size);
    const x = cardLeft(machine.scene().layout, target.status) - origin.x;
    machine.motion.glideTo({ x, y: machine.offsetOfGap(drag).y });
  }

  /** Rows are measured as they scroll in, which can move the gap at any time. */
  function onFrame(): void {
    const drag = carried();
    if (!drag) return;
    machine.aim(drag.target);
    keepCardAtTarget();
    requestAnimationFrame(onFrame);
  }

  function putBack(): void {
    machine.cancel();
    announce("Put back where it was");
  }

  function putDown({ target, gap, from }: Drag): void {
    if (target.status === from.status && gap.index === from.index) putBack();
    else machine.drop();
  }

  return {
    lift(spot: Spot): void {
      if (machine.held()) return;
      machine.lift(spot);
      carriedId = machine.held()?.task.id ?? null;
      announce("Lifted. Arrows move it, Space drops it, Escape cancels.");
      requestAnimationFrame(onFrame);
    },

    /** Focus went elsewhere, so the keys no longer belong to the card. */
    abandon(): void {
      if (carried()) machine.cancel();
    },

    /** Returns whether a drag used the key. Escape also cancels a pointer's drag. */
    onKey(key: string): boolean {
      const drag = carried();
      const step = ARROWS[key];
      if (key === "Escape" && machine.held()) putBack();
      else if (drag && step) carry(drag, step);
      else if (drag && (key === " " || key === "Enter")) putDown(drag);
      else return false;

      if (drag && !carried()) onPutDown(drag.task);
      return true;
    },
  };
}
