import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { Task } from "./schema";

/** The local calendar day of a moment, as `YYYY-MM-DD`. */
export function dayOf(moment: Date | number): string {
  return lightFormat(moment, "yyyy-MM-dd");
}

export function dayAfter(day: string): string {
  return dayOf(addDays(parseISO(day), 1));
}

export function msUntilMidnight(now: Date): number {
  return new Date(now).setHours(24, 0, 0, 0) - now.getTime();
}

export function isOverdue(task: Pick<Task, "dueDate" | "status">, today: string): boolean {
  return task.status !== "completed" && task.dueDate !== null && task.dueDate < today;
}
