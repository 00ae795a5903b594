import type { KeyListener } from "./keys";

function onKeyDown(handle: (event: KeyboardEvent) => void): () => void {
  document.addEventListener("keydown", handle, true);
  return () => document.removeEventListener("keydown", handle, true);
}

export function listenToKeys(listener: KeyListener): () => void {
  return onKeyDown((event) => {
    const { target, key, ctrlKey, metaKey, shiftKey } = event;
    const ownsItsKeys =
      target instanceof Element && target.closest("input, textarea, [aria-modal]");
    if (ownsItsKeys && key !== "Escape") return;
    const isUndo = (ctrlKey || metaKey) && !shiftKey && key.toLowerCase() === "z";
    if (!listener(isUndo ? "Undo" : key)) return;
    event.preventDefault();
    event.stopPropagation();
  });
}

const CHOICES = "[role=radio], [role=checkbox], [role=tab]";
const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** react-native-web gives radios, checkboxes and tabs only Enter. People expect Space and arrows. */
export function teachControlsTheirKeys(): () => void {
  return onKeyDown((event) => {
    const { target, key } = event;
    if (!(target instanceof HTMLElement) || !target.matches(CHOICES) || event.altKey) return;
    const step = key === " " ? 0 : ARROW_STEPS[key];
    if (step === undefined) return;

    const group = target.closest("[role=radiogroup], [role=tablist]");
    if (!group && step !== 0) return;
    const choices = group ? [...group.querySelectorAll<HTMLElement>(CHOICES)] : [target];
    const next = choices.at((choices.indexOf(target) + step) % choices.length);
    event.preventDefault();
    next?.focus();
    next?.click();
  });
}
