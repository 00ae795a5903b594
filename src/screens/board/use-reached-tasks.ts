import { useCallback, useMemo, useState } from "react";
import type { Column } from "@/domain/board";

const FIRST_REACH = 200;
const ROWS_AHEAD = 100;

/**
 * The list goes through all of its rows on each change and each measurement. So it is given only
 * the top of a long column, and more before anyone can get to the end of that.
 */
export function useReachedTasks(tasks: Column, wantedIndex: number) {
  const [reach, setReach] = useState(FIRST_REACH);
  const onRowReached = useCallback(
    (index: number) => {
      const rowsLeft = reach - index;
      // Only a jump, as by the End key, gets this far in one step.
      if (rowsLeft < ROWS_AHEAD / 2) setReach(Infinity);
      else if (rowsLeft < ROWS_AHEAD) setReach(2 * reach);
    },
    [reach],
  );
  onRowReached(wantedIndex);
  return { reached: useMemo(() => tasks.slice(0, reach), [tasks, reach]), onRowReached };
}
