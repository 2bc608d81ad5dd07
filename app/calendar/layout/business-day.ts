import type { BusinessResponse } from "@/lib/api/schema";
import { getWeekdayIndex } from "@/lib/calendar-periods";
import { addDays, toDateTime } from "@/lib/time";

import { spansOverlap, type TimeSpan } from "./occupancy";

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
 * The opening hours, widened to the times at which `spans` start or end during the day. A span
 * that runs through midnight widens them to midnight only if it misses the opening hours.
 */
export function getActiveSpan(day: BusinessDay, spans: Iterable<TimeSpan>): TimeSpan {
  let { startMs, endMs } = day.openingHours;
  for (const span of spans) {
    if (!spansOverlap(span, day)) continue;
    const isOutsideHours = !spansOverlap(span, day.openingHours);
    if (isOutsideHours || span.startMs > day.startMs) {
      startMs = Math.min(startMs, Math.max(span.startMs, day.startMs));
    }
    if (isOutsideHours || span.endMs < day.endMs) {
      endMs = Math.max(endMs, Math.min(span.endMs, day.endMs));
    }
  }
  return { startMs, endMs };
}
