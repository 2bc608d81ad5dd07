/** Which actions Booking detail offers. The server enforces the same conditions. */

import type { DateTime } from "luxon";

import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { getOverdueMinutes, isBookingCancelled, isBookingUnstarted } from "@/lib/booking-status";
import { getMinutesBetween } from "@/lib/time";

const NO_SHOW_DELAY_MINUTES = 60;

export type NextStep = "signWaiver" | "checkOut" | "checkIn";

export function getOpenLines({ lines }: BookingDetail): BookingLineDetail[] {
  return lines.filter(({ state }) => state === "reserved" || state === "out");
}

export function canCancel(booking: BookingDetail): boolean {
  return isBookingUnstarted(booking);
}

export function canMarkNoShow(booking: BookingDetail, now: DateTime): boolean {
  return canCancel(booking) && getMinutesBetween(booking.startsAt, now) >= NO_SHOW_DELAY_MINUTES;
}

export function canDelete(booking: BookingDetail): boolean {
  const hasPayments = booking.payments.some(
    ({ status }) => status !== "failed" && status !== "voided",
  );
  return !hasPayments && (canCancel(booking) || isBookingCancelled(booking));
}

export function getNextStep(booking: BookingDetail, now: DateTime): NextStep | null {
  const openLines = getOpenLines(booking);
  if (openLines.length === 0) return null;
  const hasReservedLine = openLines.some(({ state }) => state === "reserved");
  if (!hasReservedLine || getOverdueMinutes(openLines, now) > 0) return "checkIn";
  return booking.signedWaiverCount < booking.riderCount ? "signWaiver" : "checkOut";
}
