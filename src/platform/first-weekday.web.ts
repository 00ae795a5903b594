const MONDAY = 1;

/** Firefox has no `getWeekInfo`. The others count Sunday as 7. */
export function firstWeekday(): number {
  return (new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
