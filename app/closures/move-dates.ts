import type { BookingSummary, UnavailabilityPeriodResponse } from "@/lib/api/schema";
import { DAYS_PER_WEEK } from "@/lib/calendar-periods";
import { addDays, toDateTime, toIsoDate } from "@/lib/time";

/** The first day after the closure, then the first booking's weekday once the closure is over. */
export function suggestMoveDates(
  closure: UnavailabilityPeriodResponse,
  bookings: BookingSummary[],
  today: string,
  timeZone: string,
): [string, ...string[]] {
  const lastClosedDate = toIsoDate(
    toDateTime(closure.endsAt, timeZone).minus({ minutes: 1 }),
    timeZone,
  );
  const firstDate = lastClosedDate < today ? today : addDays(lastClosedDate, 1);
  let sameWeekdayDate = toIsoDate(bookings[0]?.startsAt ?? firstDate, timeZone);
  while (sameWeekdayDate <= firstDate) sameWeekdayDate = addDays(sameWeekdayDate, DAYS_PER_WEEK);
  return [firstDate, sameWeekdayDate];
}
