import type { BookingDetail, BookingLineDetail, InspectionCreate } from "@/lib/api/schema";
import { getMinutesBetween, type TimeInput } from "@/lib/time";

export type Timing = NonNullable<InspectionCreate["timing"]>;

const ON_TIME_TOLERANCE_MINUTES = 15;
const VERY_EARLY_MINUTES = 60;

export function isOffSchedule(line: BookingLineDetail, now: TimeInput): boolean {
  return Math.abs(getMinutesBetween(line.startsAt, now)) > ON_TIME_TOLERANCE_MINUTES;
}

/** Keeping the return time is no default if it gives hours away or has already passed. */
export function getDefaultTiming(
  booking: BookingDetail,
  line: BookingLineDetail,
  now: TimeInput,
): Timing {
  const lateMinutes = getMinutesBetween(line.startsAt, now);
  const startsNow =
    booking.source === "walkup" ||
    lateMinutes < -VERY_EARLY_MINUTES ||
    lateMinutes >= line.durationMinutes;
  return startsNow ? "start_now" : "keep_return_time";
}
