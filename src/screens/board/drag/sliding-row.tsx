import { useState, type ReactNode } from "react";
import { EasingView } from "@/components/ui/easing-view";
import type { Task } from "@/domain/schema";
import { useDragState } from "@/screens/board/controls";
import { DURATION, useEasing } from "@/styles/motion";
import { ROW_GAP } from "./geometry";
import { shiftOf } from "./state";

/**
 * Splits a row's shift into a part that eases and a part that applies at once. When the list gives
 * the row another place (a drop, or recycling), the instant part makes up the whole difference in
 * that same commit, so nothing has to be reset on the UI thread and no frame can show both.
 */
function useSlide(place: string, shift: number) {
  const [last, setLast] = useState({ place, shift, eased: 0 });
  const eased = last.place === place ? last.eased + shift - last.shift : last.eased;
  if (last.place !== place || last.shift !== shift) setLast({ place, shift, eased });
  return { top: shift - eased, transform: [{ translateY: eased }] };
}

interface Props {
  task: Task;
  index: number;
  children: ReactNode;
}

export function SlidingRow({ task: { id, status }, index, children }: Props) {
  const shift = useDragState(({ drag }) =>
    drag?.task.id === id && drag.phase !== "fading"
      ? "hidden"
      : shiftOf(drag, id, { status, index }),
  );
  const slide = useSlide(`${id} ${index}`, shift === "hidden" ? 0 : shift);
  const easing = useEasing("transform", DURATION.slide);
  return (
    <EasingView
      style={{ paddingTop: ROW_GAP, opacity: shift === "hidden" ? 0 : 1, ...slide, ...easing }}
    >
      {children}
    </EasingView>
  );
}
