import type { Priority, Status } from "./schema";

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
