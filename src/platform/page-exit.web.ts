import type { ExitGuard } from "./page-exit";

let holdBack: ((event: PopStateEvent) => void) | null = null;

// The router answers the back button by resetting itself, which no screen can prevent. This runs
// before the router loads, so that it hears the button first.
window.addEventListener("popstate", (event) => holdBack?.(event));

function askBeforeUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

export function guardPageExit({ safePaths, onBack }: ExitGuard): () => void {
  const entry: unknown = history.state;
  const address = location.href;
  holdBack = (event) => {
    if (safePaths.includes(location.pathname)) return;
    event.stopImmediatePropagation();
    history.pushState(entry, "", address);
    onBack();
  };
  window.addEventListener("beforeunload", askBeforeUnload);

  return () => {
    holdBack = null;
    window.removeEventListener("beforeunload", askBeforeUnload);
  };
}
