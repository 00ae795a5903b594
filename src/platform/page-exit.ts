export interface ExitGuard {
  /** The addresses at which the guarded screen is still open. */
  safePaths: string[];
  /** Called in place of the browser's back button. */
  onBack: () => void;
}

/** Guards a browser's own ways out, until the returned function is called. A phone has none. */
export function guardPageExit(_guard: ExitGuard): () => void {
  return () => {};
}
