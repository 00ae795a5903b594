function dropStrayCaret(): void {
  const selection = getSelection();
  const isTyping = document.activeElement?.matches("input, textarea");
  if (selection?.type === "Caret" && !isTyping) selection.removeAllRanges();
}

/** A tap or a closed field leaves a caret, and Chromium searches the page for its place on each frame. */
export function keepDroppingStrayCarets(): void {
  addEventListener("pointerdown", dropStrayCaret, true);
  addEventListener("click", dropStrayCaret, true);
}
