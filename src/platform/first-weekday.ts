import { getCalendars, Weekday } from "expo-localization";

/** The day that a week starts on here, counted as `Date` does: Sunday is 0. */
export function firstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
