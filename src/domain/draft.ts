import * as z from "zod/mini";
import { allTasks, type Board } from "./board";
import { atMost, MAX_DESCRIPTION_LENGTH, taskSchema, type Task } from "./schema";

/** The fields of a task that a user chooses. */
const draftSchema = z.extend(
  z.omit(taskSchema, {
    id: true,
    order: true,
    createdAt: true,
    updatedAt: true,
    completedAt: true,
  }),
  { description: z.string().check(z.trim(), atMost(MAX_DESCRIPTION_LENGTH)) },
);
export type TaskDraft = z.infer<typeof draftSchema>;

export function draftOf(task: TaskDraft): TaskDraft {
  const { title, description, status, priority, complexity, typeId, color, dueDate } = task;
  return { title, description, status, priority, complexity, typeId, color, dueDate };
}

export function isSameDraft(a: TaskDraft, b: TaskDraft): boolean {
  return JSON.stringify(draftOf(a)) === JSON.stringify(draftOf(b));
}

/** The draft as it would be saved, or the message for each field that stops it. */
export function checkDraft(draft: TaskDraft) {
  const { data, error } = draftSchema.safeParse(draft);
  const messageFor = (field: keyof TaskDraft) =>
    error?.issues.find((issue) => issue.path[0] === field)?.message;
  return {
    valid: data,
    errors: { title: messageFor("title"), description: messageFor("description") },
  };
}

function createdLast(board: Board): Task | undefined {
  let latest: Task | undefined;
  for (const task of allTasks(board.columns)) {
    if (!latest || task.createdAt > latest.createdAt) latest = task;
  }
  return latest;
}

function withinFilter<Value>(usual: Value, chosen: Value[]): Value {
  return chosen.includes(usual) ? usual : (chosen[0] ?? usual);
}

/** A new task starts inside the active filter, so it does not vanish when it is saved. */
export function newDraft(board: Board): TaskDraft {
  const { typeIds, priorities } = board.settings.boardFilter;
  return {
    title: "",
    description: "",
    status: "backlog",
    priority: withinFilter("medium", priorities),
    complexity: 1,
    typeId: withinFilter(createdLast(board)?.typeId ?? board.types[0].id, typeIds),
    color: null,
    dueDate: null,
  };
}
