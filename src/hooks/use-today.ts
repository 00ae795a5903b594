import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { dayOf, msUntilMidnight } from "@/domain/days";

/** Timers stop while a computer sleeps, and the clock or time zone can change at any moment. */
const LONGEST_WAIT_MS = 60_000;

/** The local day, which turns over at midnight and on resume. */
export function useToday(): string {
  const [today, setToday] = useState(() => dayOf(Date.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refresh() {
      const now = new Date();
      setToday(dayOf(now));
      clearTimeout(timer);
      timer = setTimeout(refresh, Math.min(msUntilMidnight(now), LONGEST_WAIT_MS));
    }
    refresh();
    const subscription = AppState.addEventListener("change", refresh);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
