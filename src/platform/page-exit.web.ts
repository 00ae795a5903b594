const interceptors = new Set<(event: PopStateEvent) => void>();

// The router answers the back button by resetting itself, which no screen can prevent. This runs
// before the router loads, so that it hears the button first.
window.addEventListener("popstate", (event) => [...interceptors].at(-1)?.(event));

export function interceptBack(onBack: () => void, safePaths: string[] = []): () => void {
  const entry: unknown = history.state;
  const address = location.href;
  function intercept(event: PopStateEvent): void {
    if (safePaths.includes(location.pathname)) return;
    event.stopImmediatePropagation();
    history.pushState(entry, "", address);
    onBack();
  }
  interceptors.add(intercept);
  return () => void interceptors.delete(intercept);
}

export function askBeforeUnload(): () => void {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
