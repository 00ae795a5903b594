/** Asks before the page is closed or reloaded, until the returned function is called. A phone has no page. */
export function guardPageExit(): () => void {
  return () => {};
}
