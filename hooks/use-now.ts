import { DateTime } from "luxon";
import { useMemo, useSyncExternalStore } from "react";

import { getCurrentMinuteMs, subscribeToMinutes } from "@/lib/minute-clock";
import { toIsoDate } from "@/lib/time";
import { getZone } from "@/lib/time-zone";

import { useBusiness } from "./use-session";

/** The current minute in the business's time zone. */
export function useNow(): DateTime {
  const { timeZone } = useBusiness();
  const minuteMs = useSyncExternalStore(subscribeToMinutes, getCurrentMinuteMs);
  return useMemo(
    () => DateTime.fromMillis(minuteMs, { zone: getZone(timeZone) }),
    [minuteMs, timeZone],
  );
}

/** The business's current date. It re-renders only at midnight. */
export function useToday(): string {
  const { timeZone } = useBusiness();
  return useSyncExternalStore(subscribeToMinutes, () => toIsoDate(DateTime.now(), timeZone));
}
