import { resolveType, type Board } from "./board";
import { shortDayLabel } from "./date-labels";
import { isOverdue } from "./days";
import type { Priority, Sort, Status, Task } from "./schema";

export const STATUS_LABELS: Record<Status, string> = {
  backlog: "Backlog",
  todo: "To Do",
  in_progress: "In Progress",
  completed: "Completed",
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  minimum: "Minimum",
  low: "Low",
  medium: "Medium",
  high: "High",
  maximum: "Maximum",
  critical: "Critical",
};

export const SORT_LABELS: Record<Sort, string> = {
  manual: "Manual order",
  priority: "Priority",
  dueDate: "Due date",
};

/** "In Progress, 2 of 5". */
export function positionLabel(status: Status, index: number, count: number): string {
  return `${STATUS_LABELS[status]}, ${index + 1} of ${count}`;
}

/** A whole card as one sentence, for screen readers. */
export function taskSentence(task: Task, types: Board["types"], today: string): string {
  const facts = [
    task.title,
    STATUS_LABELS[task.status],
    resolveType(types, task.typeId).name,
    `${PRIORITY_LABELS[task.priority]} priority`,
    `complexity ${task.complexity} of 5`,
    task.dueDate && `due ${shortDayLabel(task.dueDate, today)}`,
    isOverdue(task, today) && "overdue",
  ];
  return facts.filter(Boolean).join(", ");
}
