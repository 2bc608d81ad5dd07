import type { Tone } from "@/constants/theme";

import type { BookingLineSummary, BookingSummary } from "./api/schema";
import { formatDuration, getMinutesBetween, type TimeInput } from "./time";

export interface StatusLabel {
  label: string;
  tone: Tone;
}

type BookingStatus = BookingSummary["status"];
type TimedLine = Pick<BookingLineSummary, "state" | "endsAt">;

const MINUTES_PER_DAY = 24 * 60;

const BOOKING_STATUS_LABELS: Record<BookingStatus, StatusLabel> = {
  pending: { label: "Pending", tone: "warning" },
  confirmed: { label: "Confirmed", tone: "info" },
  checked_out: { label: "Out", tone: "checkedOut" },
  completed: { label: "Completed", tone: "muted" },
  cancelled: { label: "Cancelled", tone: "muted" },
  no_show: { label: "No-show", tone: "muted" },
};

/** Whether the booking can still be edited or checked out or in. */
export function isBookingOpen({ status }: { status: BookingStatus }): boolean {
  return status === "pending" || status === "confirmed" || status === "checked_out";
}

/** Whether the booking is open with nothing checked out, so that it can be moved or cancelled. */
export function isBookingUnstarted({ status }: { status: BookingStatus }): boolean {
  return status === "pending" || status === "confirmed";
}

export function isBookingCancelled({ status }: { status: BookingStatus }): boolean {
  return status === "cancelled" || status === "no_show";
}

/** Minutes by which the latest of the `lines` that are out is past its end, or 0. */
export function getOverdueMinutes(lines: TimedLine[], now: TimeInput): number {
  const outLines = lines.filter((line) => line.state === "out");
  return Math.max(0, ...outLines.map((line) => getMinutesBetween(line.endsAt, now)));
}

/** "12 min late", "2 h 5 min late", or whole days from the first day on. */
export function formatLateness(minutes: number): string {
  const remainder = minutes >= MINUTES_PER_DAY ? minutes % MINUTES_PER_DAY : 0;
  return `${formatDuration(minutes - remainder)} late`;
}

export function getBookingStatusLabel(
  booking: { status: BookingStatus; lines: TimedLine[] },
  now: TimeInput,
): StatusLabel {
  const overdueMinutes = getOverdueMinutes(booking.lines, now);
  if (overdueMinutes > 0) return { label: formatLateness(overdueMinutes), tone: "error" };
  return BOOKING_STATUS_LABELS[booking.status];
}

/** The reserved lines whose fleet item another booking has not returned on time. */
export function findLinesAwaitingReturn<Line extends BookingLineSummary>(
  lines: Line[],
  now: TimeInput,
): Line[] {
  return lines.filter(
    ({ state, fleetItemDueBackAt }) =>
      state === "reserved" &&
      fleetItemDueBackAt !== null &&
      getMinutesBetween(fleetItemDueBackAt, now) > 0,
  );
}
