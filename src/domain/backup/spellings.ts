import { FIRST_LAUNCH_BOARD } from "@/domain/board";
import {
  daySchema,
  MAX_DESCRIPTION_LENGTH,
  PRIORITIES,
  SCHEMA_VERSION,
  SORTS,
  STATUSES,
  THEME_CHOICES,
} from "@/domain/schema";
import { fitsLength } from "@/domain/text";

// Each function gives the clean spelling of a value that can mean only one thing, and passes
// anything else on untouched for the schema to refuse.

export type Fields = Record<string, unknown>;

export function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function ofText(respell: (text: string) => unknown): (value: unknown) => unknown {
  return (value) => (typeof value === "string" ? respell(value.trim()) : value);
}

function orNull(value: unknown): unknown {
  return value === undefined || value === "" ? null : value;
}

function oneOf(options: readonly string[]) {
  const letters = (text: string) => text.toLowerCase().replace(/[ _-]/g, "");
  return ofText((text) => options.find((option) => letters(option) === letters(text)) ?? text);
}

const MOMENT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:\.(\d+))? ?(Z|[+-]\d\d(?::?\d\d)?)?$/i;

export function isTimeWithoutZone(value: unknown): boolean {
  const parts = typeof value === "string" ? MOMENT.exec(value) : null;
  return parts !== null && parts[5] === undefined;
}

export const cleanInstant = ofText((text) => {
  const [, day, time, seconds = ":00", fraction = "", zone] = MOMENT.exec(text) ?? [];
  // Date would turn February 30 into March 2.
  if (!zone || !daySchema.safeParse(day).success) return text;
  const milliseconds = fraction.padEnd(3, "0").slice(0, 3);
  const offset =
    zone.length === 1 ? "Z" : `${zone.slice(0, 3)}:${zone.slice(3).replace(":", "") || "00"}`;
  return new Date(`${day}T${time}${seconds}.${milliseconds}${offset}`).toJSON() ?? text;
});

export const cleanNumber = ofText((text) => (/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text));
const cleanDay = ofText((text) => MOMENT.exec(text)?.[1] ?? text);
const cleanColor = ofText((text) => text.toUpperCase());
const cleanStatus = oneOf(STATUSES);
const cleanPriority = oneOf(PRIORITIES);

/** Space around a description is the user's own, and goes only where it would break the limit. */
function cleanDescription(value: unknown): unknown {
  const isTooLong = typeof value === "string" && !fitsLength(value, MAX_DESCRIPTION_LENGTH);
  return isTooLong ? value.trim() : (value ?? "");
}

export function cleanTask(task: Fields): Fields {
  return {
    ...task,
    description: cleanDescription(task.description),
    status: cleanStatus(task.status),
    priority: cleanPriority(task.priority),
    complexity: cleanNumber(task.complexity),
    color: orNull(cleanColor(task.color)),
    dueDate: orNull(cleanDay(task.dueDate)),
    order: cleanNumber(task.order),
    createdAt: cleanInstant(task.createdAt),
    updatedAt: cleanInstant(task.updatedAt),
    completedAt: orNull(cleanInstant(task.completedAt)),
  };
}

export function cleanType(type: Fields): Fields {
  return { ...type, color: cleanColor(type.color), order: cleanNumber(type.order) };
}

function cleanFilter(filter: unknown): unknown {
  if (!isFields(filter)) return filter;
  const priorities = filter.priorities ?? [];
  return {
    typeIds: filter.typeIds ?? [],
    priorities: Array.isArray(priorities) ? priorities.map(cleanPriority) : priorities,
  };
}

export function cleanSettings(settings: Fields): Fields {
  return {
    theme: oneOf(THEME_CHOICES)(settings.theme ?? FIRST_LAUNCH_BOARD.settings.theme),
    lastBackupAt: orNull(cleanInstant(settings.lastBackupAt)),
    boardFilter: cleanFilter(settings.boardFilter ?? {}),
    ...(settings.boardSort ? { boardSort: oneOf(SORTS)(settings.boardSort) } : {}),
    schemaVersion: SCHEMA_VERSION,
  };
}
