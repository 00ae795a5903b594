import * as z from "zod/mini";
import { fitsLength, formatCount } from "./text";

export const SCHEMA_VERSION = 1;

export const STATUSES = ["backlog", "todo", "in_progress", "completed"] as const;
/** Lowest rank first. */
export const PRIORITIES = ["minimum", "low", "medium", "high", "maximum", "critical"] as const;
export const PRIORITIES_HIGHEST_FIRST = [...PRIORITIES].reverse();
export const COMPLEXITIES = [1, 2, 3, 4, 5] as const;
export const THEME_CHOICES = ["light", "dark", "system"] as const;
export const SORTS = ["manual", "priority", "dueDate"] as const;

export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_TYPE_NAME_LENGTH = 30;
export const MAX_TYPES = 30;
export const MAX_ID_LENGTH = 100;

export function atMost(limit: number) {
  const message = `Use ${formatCount(limit)} characters or fewer`;
  return z.refine<string>((text) => fitsLength(text, limit), message);
}

const id = z.string().check(z.minLength(1), z.maxLength(MAX_ID_LENGTH));
const color = z.string().check(z.regex(/^#[0-9A-F]{6}$/));
export const daySchema = z.iso.date();
/** Always UTC with milliseconds, so instants compare as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const taskSchema = z.object({
  id,
  title: z.string().check(z.trim(), z.minLength(1, "Enter a title"), atMost(MAX_TITLE_LENGTH)),
  description: z.string().check(atMost(MAX_DESCRIPTION_LENGTH)),
  status: z.enum(STATUSES),
  priority: z.enum(PRIORITIES),
  complexity: z.literal(COMPLEXITIES),
  typeId: id,
  color: z.nullable(color),
  dueDate: z.nullable(daySchema),
  order: z.number(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  completedAt: z.nullable(instantSchema),
});

export const taskTypeSchema = z.object({
  id,
  name: z.string().check(z.trim(), z.minLength(1, "Enter a name"), atMost(MAX_TYPE_NAME_LENGTH)),
  color,
  isDefault: z.boolean(),
  order: z.int(),
});

export const settingsSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  lastBackupAt: z.nullable(instantSchema),
  boardFilter: z.object({ typeIds: z.array(id), priorities: z.array(z.enum(PRIORITIES)) }),
  boardSort: z.optional(z.enum(SORTS)),
  schemaVersion: z.int(),
});

export type Task = z.infer<typeof taskSchema>;
export type TaskType = z.infer<typeof taskTypeSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Status = Task["status"];
export type Priority = Task["priority"];
export type Sort = (typeof SORTS)[number];
export type BoardFilter = Settings["boardFilter"];
export type ThemeChoice = Settings["theme"];
