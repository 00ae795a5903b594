import { clamp } from "./geometry";

export interface Edges {
  min: number;
  max: number;
  /** How near an edge counts as being at it. */
  zone: number;
}

export interface Push {
  /** From -1, hard against `min`, through 0, clear of both, to 1. */
  depth: number;
  heldMs: number;
}

const OUTWARD_INTENT = 6;

function depthAt(position: number, { min, max, zone }: Edges): number {
  return clamp((position - clamp(position, min + zone, max - zone)) / zone, -1, 1);
}

/** Returns how long a value has stayed the same. */
export function createDwellTimer<Value>(): (value: Value, now: number) => number {
  let last: { value: Value; since: number } | undefined;
  return (value, now) => {
    if (!last || last.value !== value) last = { value, since: now };
    return now - last.since;
  };
}

/** Follows a pointer along one axis. An edge where it started counts only once it moves outward. */
export function watchEdges(start: number) {
  const dwell = createDwellTimer<number>();
  let isArmed = false;
  return (position: number, edges: Edges, now: number): Push => {
    const side = Math.sign(depthAt(position, edges));
    isArmed ||= side === 0 || (position - start) * side >= OUTWARD_INTENT;
    const depth = isArmed ? depthAt(position, edges) : 0;
    return { depth, heldMs: dwell(Math.sign(depth), now) };
  };
}

const SCROLL = { startSpeed: 360, gainPerSecond: 1400, topSpeed: 9000, fullAtDepth: 0.7 };

/** Signed dp a second: faster the nearer the edge and the longer it is held. */
export function scrollSpeed({ depth, heldMs }: Push): number {
  const speed = SCROLL.startSpeed + (SCROLL.gainPerSecond * heldMs) / 1000;
  return clamp(depth / SCROLL.fullAtDepth, -1, 1) * Math.min(speed, SCROLL.topSpeed);
}

const FIRST_PAGE_MS = 350;
const NEXT_PAGE_MS = 600;

export function pagesDue({ depth, heldMs }: Push): number {
  if (depth === 0 || heldMs < FIRST_PAGE_MS) return 0;
  return 1 + Math.floor((heldMs - FIRST_PAGE_MS) / NEXT_PAGE_MS);
}
