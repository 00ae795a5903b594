import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect, useState } from "react";
import { STATUSES, type Status } from "@/domain/schema";
import { CAN_PEEK_AT_COVERED } from "@/styles/stacking";
import { useControls, usePage } from "./controls";
import { useShowing } from "./showing";

/** Long enough for a dropped card to settle or a sheet to slide away. */
const CATCH_UP_MS = 250;

/**
 * The cards that a column draws, or undefined before its first turn. What can be seen comes first:
 * a changed task in a column in view, the first column at launch, the control of a new filter, sort
 * or search. The columns in view follow, and after them a phone's others, one at a time.
 */
export function useLaneTasks(status: Status, isPaged: boolean) {
  const list = useControls().machine.lanes[status];
  const view = useShowing((showing) => showing.view);
  const tasks = useShowing(({ columns }) => columns[status]);
  const canBeSeen = useIsFocused() || CAN_PEEK_AT_COVERED;
  const pagesAway = usePage((page) =>
    isPaged ? Math.abs(STATUSES.indexOf(status) - STATUSES.indexOf(page)) : 0,
  );

  const [drawn, setDrawn] = useState(status === STATUSES[0] ? { view, tasks } : undefined);
  const drawnView = drawn?.view;
  const hasNewView = drawnView !== view;
  const hasNewTasks = !hasNewView && canBeSeen && drawn?.tasks !== tasks;
  if (hasNewTasks && pagesAway === 0) setDrawn({ view, tasks });

  useEffect(() => {
    if (!hasNewView && !hasNewTasks) return undefined;
    const turn = hasNewView ? pagesAway : 1;
    const timer = setTimeout(() => setDrawn({ view, tasks }), turn * CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [hasNewView, hasNewTasks, view, tasks, pagesAway]);

  useLayoutEffect(() => {
    if (drawnView) list.scrollToTop();
  }, [drawnView, list]);

  return drawn?.tasks;
}
