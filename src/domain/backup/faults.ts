import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ID_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TYPE_NAME_LENGTH,
  PRIORITIES,
  SORTS,
  STATUSES,
  THEME_CHOICES,
} from "@/domain/schema";
import { formatCount } from "@/domain/text";
import { isTimeWithoutZone } from "./spellings";

const FIELD_NAMES: Record<string, string> = {
  typeId: "type",
  dueDate: "due date",
  createdAt: "creation time",
  updatedAt: "update time",
  completedAt: "completion time",
  exportedAt: "export time",
  lastBackupAt: "backup time",
  boardFilter: "filter",
  boardSort: "sort",
  isDefault: "“isDefault” mark",
};

const TEXT_LIMITS: Record<string, number> = {
  title: MAX_TITLE_LENGTH,
  description: MAX_DESCRIPTION_LENGTH,
  name: MAX_TYPE_NAME_LENGTH,
};

const AN_ID = `text in quotes, of ${MAX_ID_LENGTH} characters at most`;
const A_TIME = "a real time written as 2027-01-31T09:00:00Z";
const oneOf = (options: readonly string[]) => `one of ${options.join(", ")}`;

const EXPECTED_FORMS: Record<string, string> = {
  id: AN_ID,
  typeId: AN_ID,
  status: oneOf(STATUSES),
  priority: oneOf(PRIORITIES),
  theme: oneOf(THEME_CHOICES),
  boardSort: oneOf(SORTS),
  isDefault: "true or false",
  complexity: "a whole number from 1 to 5",
  color: "written as #RRGGBB",
  dueDate: "a real day written as YYYY-MM-DD",
};

const LONGEST_QUOTE = 40;

/** Completes a sentence such as "Task 14 has …" for a value that its schema refused. */
export function describeFault(field: string, value: unknown): string {
  const name = FIELD_NAMES[field] ?? field;
  if (value === undefined || value === null) return `no ${name}`;
  if (typeof value === "object") return `an invalid ${name}`;

  const text = String(value);
  if (text.trim() === "") return `an empty ${name}`;
  const limit = TEXT_LIMITS[field];
  if (limit && typeof value === "string") return `a ${name} over ${formatCount(limit)} characters`;

  const fault = `an invalid ${name}: “${text.slice(0, LONGEST_QUOTE)}”`;
  if (isTimeWithoutZone(value)) return `${fault} needs a time zone, such as Z or +01:00`;
  if (limit) return `${fault} is not text in quotes`;
  const expected = field.endsWith("At") ? A_TIME : EXPECTED_FORMS[field];
  return expected ? `${fault} is not ${expected}` : fault;
}
