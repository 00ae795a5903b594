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

/**
 * A whole card as one sentence. What the card does not show in words stands in brackets or comes
 * last, so that voice control can still match the words that it does show.
 */
export function taskSentence(
  task: Task,
  context: { types: Board["types"]; today: string; isNarrow: boolean },
): string {
  const { types, today, isNarrow } = context;
  const priority = PRIORITY_LABELS[task.priority];
  const facts = [
    task.title,
    resolveType(types, task.typeId).name,
    isNarrow ? `(${priority} priority)` : `${priority} (priority)`,
    task.dueDate &&
      `${isOverdue(task, today) ? "overdue" : "(due)"} ${shortDayLabel(task.dueDate, today)}`,
    `complexity ${task.complexity} of 5`,
    `in ${STATUS_LABELS[task.status]}`,
  ];
  return facts.filter(Boolean).join(", ");
}
