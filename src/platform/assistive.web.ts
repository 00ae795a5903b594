export function announce(message: string): void {
  // A new node each time, so that the same words are read again.
  const line = Object.assign(document.createElement("p"), { textContent: message });
  document.getElementById("announcements")?.replaceChildren(line);
}

/** The alert role is read as it appears. */
export function announceAlert(): void {}

/** A browser does not tell. */
export async function isScreenReaderOn(): Promise<boolean> {
  return false;
}

export function moveFocusTo(element: HTMLElement): void {
  element.focus({ preventScroll: true });
}

export const SKIPPED_BY_TAB = { tabIndex: -1 };

export function rememberFocus(): () => void {
  const { activeElement } = document;
  return () => {
    const isLost = document.activeElement === document.body;
    if (isLost && activeElement instanceof HTMLElement) moveFocusTo(activeElement);
  };
}
