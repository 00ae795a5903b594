import { dayAfter } from "./days";

/**
 * Formats a calendar day in the device's locale. A formatter is slow to make and keeps the zone it
 * was made in, so one pinned to UTC is reused: it names the same day wherever the device travels.
 */
function dayFormat(options: Intl.DateTimeFormatOptions): (day: string) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (day) => {
    formatter ??= new Intl.DateTimeFormat(undefined, {
      ...options,
      calendar: "gregory",
      timeZone: "UTC",
    });
    return formatter.format(new Date(`${day}T12:00:00Z`));
  };
}

const MONTH_AND_DAY = { month: "short", day: "numeric" } as const;
const DATE = { ...MONTH_AND_DAY, year: "numeric" } as const;

const withoutYear = dayFormat(MONTH_AND_DAY);
const withYear = dayFormat(DATE);

export const fullDayLabel = dayFormat({ ...DATE, weekday: "short" });
export const monthLabel = dayFormat({ month: "long", year: "numeric" });
export const weekdayInitial = dayFormat({ weekday: "narrow" });

export function shortDayLabel(day: string, today: string): string {
  if (day === today) return "Today";
  if (day === dayAfter(today)) return "Tomorrow";
  return day.slice(0, 4) === today.slice(0, 4) ? withoutYear(day) : withYear(day);
}

export function dateLabel(instant: string): string {
  return new Date(instant).toLocaleDateString(undefined, DATE);
}

export function dateTimeLabel(instant: string): string {
  return new Date(instant).toLocaleString(undefined, {
    ...DATE,
    hour: "numeric",
    minute: "2-digit",
  });
}
