/** Length in Unicode code points, so an emoji counts once. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

export function fitsLength(text: string, limit: number): boolean {
  return text.length <= limit || textLength(text) <= limit;
}

export function formatCount(count: number): string {
  // Starting `Intl` for this would hold up the launch.
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 task", "1,200 tasks". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}
