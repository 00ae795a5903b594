import { useMemo, useState } from "react";
import type { Task } from "@/domain/schema";
import { useDragState } from "@/screens/board/controls";
import { useEasing } from "@/styles/motion";
import { ROW_GAP } from "./geometry";
import { shiftOf } from "./state";

/**
 * The part of a row's shift that eases. The rest applies at once: when the list gives the row another
 * place (a drop, or recycling), that makes up the whole difference in the same commit, so nothing has
 * to be reset on the UI thread and no frame can show both.
 */
function useEasedPart(place: string, shift: number): number {
  const [last, setLast] = useState({ place, shift, eased: 0 });
  const eased = last.place === place ? last.eased + shift - last.shift : last.eased;
  if (last.place !== place || last.shift !== shift) setLast({ place, shift, eased });
  return eased;
}

/** Slides a row's `EasingView` out of the way of a drag, and hides the row of the held card. */
export function useRowStyle({ id, status }: Task, index: number) {
  const isHidden = useDragState(({ drag }) => drag?.task.id === id && drag.phase !== "fading");
  const shift = useDragState(({ drag }) => shiftOf(drag, id, { status, index }));
  const eased = useEasedPart(`${id} ${index}`, shift);
  const easing = useEasing("slide");
  return useMemo(() => {
    const place = { paddingTop: ROW_GAP, top: shift - eased, transform: [{ translateY: eased }] };
    return [easing, place, isHidden && { opacity: 0 }];
  }, [easing, shift, eased, isHidden]);
}
