import type { Status, Task } from "@/domain/schema";
import { haptics } from "@/platform/haptics";
import { createDwellTimer, pagesDue, scrollSpeed, watchEdges } from "./edges";
import { clamp, laneAt, neighbourOf, ROW_GAP, tabAt, type Point } from "./geometry";
import type { DragMachine } from "./machine";
import { rowAt, slotFollowing, slotNearest } from "./slots";
import type { Drag, Spot, Target } from "./state";

/** A finger that stays within this distance is holding still. */
const STILL_DISTANCE = 8;
/** Later than a tap ends or a scroll begins, and well before a hold lifts. */
const PRIME_AFTER_MS = 150;
const SIDE_ZONE = 32;
const SCROLL_ZONE = 64;
const TAB_OPENS_AFTER_MS = 600;
/** A stalled frame must not throw the list a long way. */
const LONGEST_FRAME_MS = 80;

function laneUnder(machine: DragMachine, x: number): Status {
  const { layout } = machine.scene();
  return layout.isPaged ? machine.pager.current() : laneAt(layout, x);
}

function spotAt(machine: DragMachine, point: Point): Spot | null {
  const status = laneUnder(machine, point.x);
  const lane = machine.lanes[status];
  const y = point.y - machine.scene().layout.headerHeight;
  const index = y < 0 ? null : rowAt(lane.rows(), y + lane.scrolling().offset);
  return index === null ? null : { status, index };
}

function targetAt(machine: DragMachine, drag: Drag, pointer: Point): Target {
  const { layout, view } = machine.scene();
  const status = laneUnder(machine, pointer.x);
  const tab = tabAt(layout, pointer);
  // Reaching for the top of a column often overshoots onto its own tab.
  if (tab && !(tab === status && tab === drag.from.status)) return { kind: "tab", status: tab };
  if (view.isSorted) return { kind: "column", status };

  const rows = machine.otherRows(drag, status);
  const { offset } = machine.lanes[status].scrolling();
  const y = clamp(pointer.y - layout.headerHeight, 0, layout.listHeight) + offset;
  const last = drag.target;
  const slot = last.kind === "slot" && last.status === status ? last.index : slotNearest(rows, y);
  return { kind: "slot", status, index: slotFollowing(rows, slot, y - drag.grip.y - ROW_GAP) };
}

/** What happens by itself while a pointer stays at an edge or on a tab. Call it on every frame. */
function createAutopilot(machine: DragMachine, start: Point) {
  const sidePush = watchEdges(start.x);
  const endPush = watchEdges(start.y);
  const tabDwell = createDwellTimer<Status | null>();
  let pagesTurned = 0;
  let lastFrame = Infinity;

  return ({ target }: Drag, pointer: Point, now: number): void => {
    const { width, headerHeight, listHeight, isPaged } = machine.scene().layout;
    const tab = target.kind === "tab" ? target.status : null;
    if (tabDwell(tab, now) >= TAB_OPENS_AFTER_MS && tab) machine.pager.goTo(tab);

    const x = isPaged && !tab ? pointer.x : width / 2;
    const side = sidePush(x, { min: 0, max: width, zone: SIDE_ZONE }, now);
    if (pagesDue(side) > pagesTurned) {
      machine.pager.goTo(neighbourOf(machine.pager.current(), Math.sign(side.depth)));
    }
    pagesTurned = pagesDue(side);

    const y = target.kind === "slot" ? pointer.y : headerHeight + listHeight / 2;
    const zone = Math.min(SCROLL_ZONE, listHeight / 4);
    const end = endPush(y, { min: headerHeight, max: headerHeight + listHeight, zone }, now);
    const seconds = clamp(now - lastFrame, 0, LONGEST_FRAME_MS) / 1000;
    lastFrame = now;
    if (end.depth !== 0)
      machine.lanes[target.status].scrollBy(Math.round(scrollSpeed(end) * seconds));
  };
}

export type PointerSteering = ReturnType<typeof createPointerSteering>;

/** Steers a drag with a finger or a mouse. */
export function createPointerSteering(machine: DragMachine, openMenu: (task: Task) => void) {
  let press: { start: Point; pointer: Point; hasMoved: boolean } | null = null;
  let isDeclined = false;
  let primeTimer: ReturnType<typeof setTimeout> | undefined;

  function aim(): void {
    const drag = machine.held();
    if (!drag || !press?.hasMoved) return;
    const target = targetAt(machine, drag, press.pointer);
    if (target.status !== drag.target.status) haptics.tick();
    machine.aim(target);
  }

  return {
    /** A pointer went down at a point, or with null, is done. */
    noteTouch(point: Point | null): void {
      const prime = (spot: Spot | null) => {
        const primed = spot ? machine.scene().columns[spot.status][spot.index] : undefined;
        machine.store.setState({ primed });
      };
      clearTimeout(primeTimer);
      if (point) primeTimer = setTimeout(() => prime(spotAt(machine, point)), PRIME_AFTER_MS);
      else prime(null);
      isDeclined &&= point !== null;
    },

    /** The touch that is down will lift nothing. */
    decline(): void {
      isDeclined = true;
    },

    press(start: Point, hasMoved: boolean): void {
      const spot = spotAt(machine, start);
      if (!spot || isDeclined || machine.held()) return;

      machine.lift(spot, start);
      haptics.tap();
      const own = { start, pointer: start, hasMoved };
      press = own;
      const autopilot = createAutopilot(machine, start);
      requestAnimationFrame(function onFrame(now) {
        const drag = machine.held();
        if (!drag || press !== own) return;
        if (own.hasMoved) autopilot(drag, own.pointer, now);
        aim();
        requestAnimationFrame(onFrame);
      });
    },

    move(pointer: Point): void {
      if (!press) return;
      press.pointer = pointer;
      press.hasMoved ||=
        Math.hypot(pointer.x - press.start.x, pointer.y - press.start.y) > STILL_DISTANCE;
    },

    release(wasCancelled: boolean): void {
      // The pointer may have moved on since the last frame.
      aim();
      const drag = press && machine.held();
      const hasMoved = press?.hasMoved;
      press = null;
      if (!drag) return;
      if (hasMoved && !wasCancelled) {
        haptics.tap();
        machine.drop();
        return;
      }
      machine.cancel();
      if (!wasCancelled) openMenu(drag.task);
    },
  };
}
