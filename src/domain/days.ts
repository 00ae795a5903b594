import type { Task } from "./schema";

export function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** The local calendar day of a moment, as `YYYY-MM-DD`. */
export function dayOf(moment: Date): string {
  const year = String(moment.getFullYear()).padStart(4, "0");
  return `${year}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** Local noon, which exists on every day, whatever daylight saving does to midnight. */
export function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

export function dayAfter(day: string): string {
  const noon = noonOf(day);
  noon.setDate(noon.getDate() + 1);
  return dayOf(noon);
}

export function msUntilMidnight(now: Date): number {
  return new Date(now).setHours(24, 0, 0, 0) - now.getTime();
}

export function isOverdue(task: Pick<Task, "dueDate" | "status">, today: string): boolean {
  return task.status !== "completed" && task.dueDate !== null && task.dueDate < today;
}
