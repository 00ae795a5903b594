import type { DragMachine } from "./machine";
import type { PointerSteering } from "./pointer-steering";
import { heldDrag } from "./state";

const AXIS_SLOP = 6;

/** Stops the browser from scrolling, cancelling or clicking with a pointer that the board is using. */
export function tameBrowserInput(
  stage: HTMLElement,
  machine: DragMachine,
  pointer: PointerSteering,
): () => void {
  const listeners = new AbortController();
  const options = { capture: true, passive: false, signal: listeners.signal };
  let down: PointerEvent | null = null;
  let use: "undecided" | "scroll" | "swipe" | "drag" = "undecided";

  function onTouchMove(event: TouchEvent): void {
    const touch = event.touches[0];
    if (use === "undecided" && touch && down) {
      const across = Math.abs(touch.clientX - down.clientX);
      const along = Math.abs(touch.clientY - down.clientY);
      if (Math.max(across, along) > AXIS_SLOP) use = across > along ? "swipe" : "scroll";
    }
    // No `touch-action` can change in mid-touch, and a swipe left to the browser eats the next tap.
    if ((use === "drag" || use === "swipe") && event.cancelable) event.preventDefault();
  }

  function onPointerDown(event: PointerEvent): void {
    // Touches keep going to the node where they began, even after the list has unmounted it.
    if (event.target instanceof HTMLElement || event.target instanceof SVGElement) {
      const touched: GlobalEventHandlers = event.target;
      touched.addEventListener("touchmove", onTouchMove, { passive: false });
    }
    if (!event.isPrimary) return;
    down = event;
    use = "undecided";
  }

  /** A touch on a coasting list stays the browser's, which would cancel a drag at its first move. */
  function onTouchStart(event: TouchEvent): void {
    if (!event.cancelable) pointer.decline();
  }

  function onPointerEnd(event: PointerEvent): void {
    if (event.isPrimary) down = null;
  }

  function swallowIf<Kind extends Event>(isUnwanted: (event: Kind) => boolean) {
    return (event: Kind) => {
      if (!isUnwanted(event)) return;
      event.preventDefault();
      event.stopPropagation();
    };
  }

  const endsADrag = (click: MouseEvent) => use === "drag" && click.detail > 0;
  const isLongPress = () => down?.pointerType === "touch";
  // Gesture Handler takes any lost capture for a cancel, also the card's when the stage takes over.
  const isHandOver = (event: PointerEvent) => use === "drag" && event.target !== stage;

  stage.addEventListener("pointerdown", onPointerDown, options);
  stage.addEventListener("touchstart", onTouchStart, options);
  stage.addEventListener("touchmove", onTouchMove, options);
  stage.addEventListener("click", swallowIf(endsADrag), options);
  stage.addEventListener("contextmenu", swallowIf(isLongPress), options);
  stage.addEventListener("lostpointercapture", swallowIf(isHandOver), options);
  window.addEventListener("pointerup", onPointerEnd, options);
  window.addEventListener("pointercancel", onPointerEnd, options);

  const unsubscribe = machine.store.subscribe((state) => {
    if (!heldDrag(state) || !down || use === "drag") return;
    use = "drag";
    stage.setPointerCapture(down.pointerId);
  });

  return () => {
    listeners.abort();
    unsubscribe();
  };
}
