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

/** What follows a task's title when its card is read aloud as one sentence. */
export function spokenFacts(task: Task, typeName: string, today: string): string {
  const facts = [
    `in ${STATUS_LABELS[task.status]}`,
    typeName,
    `${PRIORITY_LABELS[task.priority]} priority`,
    `complexity ${task.complexity} of 5`,
    task.dueDate &&
      `${isOverdue(task, today) ? "overdue since" : "due"} ${shortDayLabel(task.dueDate, today)}`,
  ];
  return facts.filter(Boolean).join(", ");
}
