import { useEffect, useLayoutEffect, useState } from "react";
import { STATUSES, type Status } from "@/domain/schema";
import { useControls, usePage } from "./controls";
import { useShowing } from "./showing";

const CATCH_UP_MS_PER_PAGE = 250;

/**
 * The cards that a column draws, or undefined before its first turn. A changed task shows at once.
 * A launch draws the first column first, and a new filter, sort or search its own control. The
 * columns in view follow, and after them a phone's others, one at a time.
 */
export function useLaneTasks(status: Status, isPaged: boolean) {
  const list = useControls().machine.lanes[status];
  const view = useShowing((showing) => showing.view);
  const tasks = useShowing(({ columns }) => columns[status]);
  const pagesAway = usePage((page) =>
    isPaged ? Math.abs(STATUSES.indexOf(status) - STATUSES.indexOf(page)) : 0,
  );

  const [drawn, setDrawn] = useState(status === STATUSES[0] ? { view, tasks } : undefined);
  const drawnView = drawn?.view;
  if (drawnView === view && drawn?.tasks !== tasks) setDrawn({ view, tasks });

  useEffect(() => {
    if (drawnView === view) return undefined;
    const timer = setTimeout(() => setDrawn({ view, tasks }), pagesAway * CATCH_UP_MS_PER_PAGE);
    return () => clearTimeout(timer);
  }, [drawnView, view, tasks, pagesAway]);

  useLayoutEffect(() => {
    if (drawnView) list.scrollToTop();
  }, [drawnView, list]);

  return drawn?.tasks;
}
