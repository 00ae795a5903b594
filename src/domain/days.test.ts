import { afterEach, expect, test, vi } from "vitest";
import { shortDayLabel } from "./date-labels";
import { dayAfter, dayOf, isOverdue, msUntilMidnight } from "./days";

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["America/Los_Angeles", "2027-01-07T23:30:00-08:00", 30],
  ["Pacific/Auckland", "2027-01-07T00:30:00+13:00", 23 * 60 + 30],
  ["Pacific/Kiritimati", "2027-01-07T12:00:00+14:00", 12 * 60],
])("the day in %s is the local one", (zone, moment, minutesLeft) => {
  vi.stubEnv("TZ", zone);
  const today = dayOf(new Date(moment));
  expect(today).toBe("2027-01-07");
  expect(msUntilMidnight(new Date(moment))).toBe(minutesLeft * 60_000);
  const labels = ["2027-01-07", "2027-01-08", "2027-01-09", "2026-12-31"].map((day) =>
    shortDayLabel(day, today),
  );
  expect(labels).toEqual(["Today", "Tomorrow", "Jan 9", "Dec 31, 2026"]);
});

test.each([
  ["America/Santiago", "2027-09-04", "2027-09-05"],
  ["America/New_York", "2027-11-07", "2027-11-08"],
  ["UTC", "2028-02-28", "2028-02-29"],
  ["Asia/Tokyo", "2027-12-31", "2028-01-01"],
])("in %s the day after %s is %s", (zone, day, next) => {
  vi.stubEnv("TZ", zone);
  expect(dayAfter(day)).toBe(next);
});

test.each([
  ["2027-01-06", "todo", true],
  ["2027-01-07", "todo", false],
  ["2027-01-06", "completed", false],
  [null, "todo", false],
])("due %s in %s is overdue on January 7: %s", (dueDate, status, overdue) => {
  expect(isOverdue({ dueDate, status }, "2027-01-07")).toBe(overdue);
});
