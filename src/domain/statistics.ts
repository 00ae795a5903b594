import { allTasks, byStatus, type Columns } from "./board";
import type { Task } from "./schema";

export function shareOf(part: number, total: number): number {
  return total === 0 ? 0 : part / total;
}

/** A whole number that is 0 only for nothing and 100 only for everything. */
export function percentOf(part: number, total: number): number {
  if (part === 0) return 0;
  if (part === total) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * part) / total)));
}

/** Returns how many tasks have a given value in one field. */
export function countBy<Field extends "priority" | "typeId">(columns: Columns, field: Field) {
  const counts = new Map<Task[Field], number>();
  for (const task of allTasks(columns)) counts.set(task[field], (counts.get(task[field]) ?? 0) + 1);
  return (value: Task[Field]) => counts.get(value) ?? 0;
}

function pointsOf(tasks: readonly Task[]): number {
  return tasks.reduce((sum, task) => sum + task.complexity, 0);
}

export function statisticsOf(columns: Columns) {
  const tasks = allTasks(columns);
  const totalPoints = pointsOf(tasks);
  const completedPoints = pointsOf(columns.completed);
  return {
    total: tasks.length,
    points: { total: totalPoints, completed: completedPoints, open: totalPoints - completedPoints },
    inStatus: byStatus((status) => columns[status].length),
    withPriority: countBy(columns, "priority"),
    ofType: countBy(columns, "typeId"),
  };
}
