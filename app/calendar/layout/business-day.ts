import type { BusinessResponse } from "@/lib/api/schema";
import { getWeekdayIndex } from "@/lib/calendar-periods";
import { addDays, toDateTime } from "@/lib/time";

import type { TimeSpan } from "./occupancy";

export type OpeningSchedule = Pick<BusinessResponse, "timeZone" | "weeklyHours" | "closedDates">;

/** From midnight to midnight in the business's time zone: 23 to 25 hours. */
export interface BusinessDay extends TimeSpan {
  /** A day on which the business does not open keeps its weekday's stored hours. */
  openingHours: TimeSpan;
  isOpen: boolean;
}

export function buildBusinessDay(date: string, schedule: OpeningSchedule): BusinessDay {
  const hours = schedule.weeklyHours[getWeekdayIndex(date)];
  if (!hours) throw new Error(`weeklyHours has no entry for date=${date}`);
  const toMs = (localTime: string) => toDateTime(localTime, schedule.timeZone).toMillis();
  return {
    startMs: toMs(date),
    endMs: toMs(addDays(date, 1)),
    openingHours: {
      startMs: toMs(`${date}T${hours.opensAt}`),
      endMs: toMs(`${date}T${hours.closesAt}`),
    },
    isOpen: hours.isOpen && !schedule.closedDates.includes(date),
  };
}

/**
 * The opening hours, widened to each of `spans` that starts or ends during the day. Midnight
 * itself widens nothing, so a whole-day span keeps the opening hours.
 */
export function getActiveSpan(day: BusinessDay, spans: Iterable<TimeSpan>): TimeSpan {
  let { startMs, endMs } = day.openingHours;
  for (const span of spans) {
    for (const edgeMs of [span.startMs, span.endMs]) {
      if (edgeMs <= day.startMs || edgeMs >= day.endMs) continue;
      startMs = Math.min(startMs, edgeMs);
      endMs = Math.max(endMs, edgeMs);
    }
  }
  return { startMs, endMs };
}
