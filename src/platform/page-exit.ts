// Each guards one of a browser's own ways out, until the returned function is called. A phone's
// back button goes through the navigator and the modal instead.

/** Calls `onBack` in place of the back button, unless that leads to one of `safePaths`. */
export function interceptBack(_onBack: () => void, _safePaths: string[] = []): () => void {
  return () => {};
}

export function askBeforeUnload(): () => void {
  return () => {};
}
