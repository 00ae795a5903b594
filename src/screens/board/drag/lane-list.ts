import type { LegendListRef } from "@legendapp/list/react-native";
import { clamp, LIST_LEAD, ROW_GAP } from "./geometry";
import type { Rows } from "./slots";

export const USUAL_ROW_SIZE = 80;

const NO_ROWS: Rows = { count: 0, first: 0, last: -1, top: () => LIST_LEAD, size: () => 0 };

export type LaneList = ReturnType<typeof createLaneList>;

/** Measures and scrolls one column's virtual list. */
export function createLaneList() {
  let list: LegendListRef | null = null;

  function scrolling() {
    const { scroll = 0, scrollLength = 0, contentLength = 0 } = list?.getState() ?? {};
    return { offset: scroll, height: scrollLength, maxOffset: contentLength - scrollLength };
  }

  function scrollBy(distance: number): void {
    const { offset, maxOffset } = scrolling();
    const next = clamp(offset + distance, 0, maxOffset);
    if (Math.abs(next - offset) >= 1) void list?.scrollToOffset({ offset: next, animated: false });
  }

  return {
    attach(ref: LegendListRef | null): void {
      list = ref;
    },

    rows(): Rows {
      const state = list?.getState();
      if (!state?.data.length) return NO_ROWS;
      return {
        count: state.data.length,
        first: clamp(state.startBuffered, 0, state.data.length - 1),
        last: clamp(state.endBuffered, 0, state.data.length - 1),
        top: (index) => LIST_LEAD + (state.positionAtIndex(index) ?? index * USUAL_ROW_SIZE),
        size: (index) => state.sizeAtIndex(index) ?? USUAL_ROW_SIZE,
      };
    },

    scrolling,
    scrollBy,
    scrollToTop: () => scrollBy(-Infinity),

    /** Scrolls just enough to show a stretch of the list. */
    show(top: number, size: number): void {
      const { offset, height } = scrolling();
      scrollBy(
        Math.min(top - LIST_LEAD - offset, Math.max(0, top + size + ROW_GAP - offset - height)),
      );
    },

    /** Unlike `show`, this reaches a row that has never been measured. */
    showRow(index: number, clearanceBelow: number): void {
      const viewportMargin = { start: LIST_LEAD, end: clearanceBelow };
      void list?.scrollIndexIntoView({ index, viewportMargin, animated: false });
    },
  };
}
