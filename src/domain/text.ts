/** Length in Unicode code points, so an emoji counts once. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

export function fitsLength(text: string, limit: number): boolean {
  return text.length <= limit || textLength(text) <= limit;
}

export function formatCount(count: number): string {
  // `Intl` takes a while to start, which a small board's launch is spared.
  return count < 1000 ? String(count) : count.toLocaleString("en-US");
}

/** "1 task", "1,200 tasks". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}
