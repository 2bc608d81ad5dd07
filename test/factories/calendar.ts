import type { CalendarLine, DayLoad, UnavailabilityPeriodDetail } from "@/lib/api/schema";
import { combineDateAndTime } from "@/lib/time";

/** The instant of a New York wall-clock `time`, as the client sends it. */
export function getInstant(time: string, date = "2027-06-12"): string {
  return new Date(combineDateAndTime(date, time, "America/New_York")).toISOString();
}

/** The line of `buildBooking()`. */
export function buildCalendarLine(overrides: Partial<CalendarLine> = {}): CalendarLine {
  return {
    id: "line-1",
    bookingId: "booking-1",
    fleetItemId: "fleet-item-1",
    customerName: "Elena Sousa",
    hasDelivery: false,
    status: "confirmed",
    startsAt: getInstant("11:00"),
    endsAt: getInstant("13:00"),
    dueAt: null,
    ...overrides,
  };
}

export function buildDayLoad(date: string, overrides: Partial<DayLoad> = {}): DayLoad {
  return { date, bookingCount: 0, bookedPct: 0, isClosed: false, hasPeriod: false, ...overrides };
}

export function buildClosure(
  overrides: Partial<UnavailabilityPeriodDetail> = {},
): UnavailabilityPeriodDetail {
  return {
    id: "closure-1",
    fleetItemId: null,
    startsAt: getInstant("14:00"),
    endsAt: getInstant("18:00"),
    reason: "weather",
    notes: "",
    affectedBookings: [],
    ...overrides,
  };
}
