import { STATUSES, type Status } from "@/domain/schema";
import { SPACE } from "@/styles/tokens";

// The stage is the part of the board that holds the columns and their headers. Every point here is
// measured from its top left corner, and the views take their sizes from the same numbers.

export interface Point {
  x: number;
  y: number;
}

/** A row is a card and this much space above it. */
export const ROW_GAP = SPACE.sm;
/** Space above a list's first row. */
export const LIST_LEAD = SPACE.xxs;
export const TABS_MARGIN = SPACE.sm;

const ROOMY_WIDTH = 960;
/** How far above the tabs a finger still means the tab under it. */
const TABS_OVERSHOOT = 48;

interface StageSize {
  width: number;
  height: number;
  headerHeight: number;
  /** One column at a time under tabs, instead of four side by side. */
  isPaged: boolean;
}

export type StageLayout = ReturnType<typeof stageLayout>;

function spacingFor({ width, isPaged }: StageSize) {
  if (isPaged) return { margin: 0, laneGap: 0, cardInset: SPACE.md };
  return width < ROOMY_WIDTH
    ? { margin: SPACE.md, laneGap: SPACE.sm, cardInset: SPACE.xs }
    : { margin: SPACE.lg, laneGap: SPACE.md, cardInset: SPACE.sm };
}

export function stageLayout(size: StageSize) {
  const { margin, laneGap, cardInset } = spacingFor(size);
  const lanesInView = size.isPaged ? 1 : STATUSES.length;
  const laneWidth = (size.width - 2 * margin - (lanesInView - 1) * laneGap) / lanesInView;
  return {
    ...size,
    margin,
    laneGap,
    laneWidth,
    cardInset,
    cardWidth: laneWidth - 2 * cardInset,
    tabWidth: (size.width - 2 * TABS_MARGIN) / STATUSES.length,
    listHeight: size.height - size.headerHeight - laneGap,
  };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** The status at a position in board order, or the nearest one. */
export function statusAt(position: number): Status {
  return STATUSES[Math.max(0, Math.floor(position))] ?? "completed";
}

export function neighbourOf(status: Status, step: number): Status {
  return statusAt(STATUSES.indexOf(status) + step);
}

export function cardLeft(layout: StageLayout, status: Status): number {
  const lanesBefore = layout.isPaged ? 0 : STATUSES.indexOf(status);
  return layout.margin + lanesBefore * (layout.laneWidth + layout.laneGap) + layout.cardInset;
}

export function laneAt({ margin, laneGap, laneWidth }: StageLayout, x: number): Status {
  return statusAt((x - margin + laneGap / 2) / (laneWidth + laneGap));
}

export function tabAt(layout: StageLayout, { x, y }: Point): Status | null {
  const isOnTabs = layout.isPaged && y < layout.headerHeight && y > -TABS_OVERSHOOT;
  return isOnTabs ? statusAt((x - TABS_MARGIN) / layout.tabWidth) : null;
}

export const ADD_BUTTON_SIZE = 56;

/** The room under a list's last card, which on a phone lets it scroll clear of the + button. */
export function listClearance({ isPaged }: StageLayout): number {
  return isPaged ? ADD_BUTTON_SIZE + 2 * SPACE.lg : ROW_GAP;
}
