/** Decides what the Today list shows, and in which order. */

import type { DateTime } from "luxon";

import type { BookingSummary } from "@/lib/api/schema";
import { getOverdueMinutes, isBookingCancelled, isBookingOpen } from "@/lib/booking-status";
import { addAmounts, getAmountSign } from "@/lib/money";

export type TodayFilter = "all" | "dueOut" | "outNow" | "attention";

export type TodayRow =
  | { kind: "booking"; key: string; booking: BookingSummary; showDate: boolean }
  | { kind: "finishedToggle"; key: string; count: number; amountDue: string }
  | { kind: "nowLine"; key: string; hasUpcoming: boolean };

export interface TodayGroups {
  rentals: BookingSummary[];
  dueOut: BookingSummary[];
  /** Ordered by the time due back. */
  outNow: BookingSummary[];
  overdue: BookingSummary[];
  unsigned: BookingSummary[];
  /** Open or flagged, by start time. */
  active: BookingSummary[];
  finished: BookingSummary[];
  flagged: BookingSummary[];
  /** The flagged bookings that are not among today's. */
  earlierFlagged: BookingSummary[];
  amountToCollect: string;
}

function hasLineInState(booking: BookingSummary, state: "reserved" | "out"): boolean {
  return booking.lines.some((line) => line.state === state);
}

function getDueBackMs({ lines }: BookingSummary): number {
  const outLines = lines.filter((line) => line.state === "out");
  return Math.min(...outLines.map((line) => Date.parse(line.endsAt)));
}

/** A credit on one booking does not reduce what another owes. */
function sumAmountsDue(bookings: BookingSummary[]): string {
  const balances = bookings.map((booking) => booking.balance);
  return addAmounts("0", ...balances.filter((balance) => getAmountSign(balance) > 0));
}

export function groupBookings(
  bookings: BookingSummary[],
  flaggedBookings: BookingSummary[],
  now: DateTime,
): TodayGroups {
  const sorted = [...bookings].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const todayIds = new Set(bookings.map((booking) => booking.id));
  const isActive = (booking: BookingSummary) => isBookingOpen(booking) || booking.reviewFlag;
  const dueOut = sorted.filter((booking) => hasLineInState(booking, "reserved"));
  const outNow = sorted
    .filter((booking) => hasLineInState(booking, "out"))
    .sort((a, b) => getDueBackMs(a) - getDueBackMs(b));
  const earlierFlagged = flaggedBookings.filter((booking) => !todayIds.has(booking.id));
  return {
    rentals: sorted.filter((booking) => !isBookingCancelled(booking)),
    dueOut,
    outNow,
    overdue: outNow.filter((booking) => getOverdueMinutes(booking.lines, now) > 0),
    unsigned: dueOut.filter((booking) => booking.signedWaiverCount < booking.riderCount),
    active: sorted.filter(isActive),
    finished: sorted.filter((booking) => !isActive(booking)),
    flagged: [...earlierFlagged, ...sorted.filter((booking) => booking.reviewFlag)],
    earlierFlagged,
    amountToCollect: sumAmountsDue(bookings),
  };
}

interface RowOptions {
  filter: TodayFilter;
  showFinished: boolean;
  now: DateTime;
}

export function buildTodayRows(
  groups: TodayGroups,
  { filter, showFinished, now }: RowOptions,
): TodayRow[] {
  const toRows = (bookings: BookingSummary[]) =>
    bookings.map((booking): TodayRow => ({
      kind: "booking",
      key: booking.id,
      booking,
      showDate: groups.earlierFlagged.includes(booking),
    }));

  function toRowsAroundNow(bookings: BookingSummary[]): TodayRow[] {
    const started = bookings.filter((booking) => Date.parse(booking.startsAt) <= now.toMillis());
    const upcoming = bookings.slice(started.length);
    const nowLine: TodayRow = { kind: "nowLine", key: "now", hasUpcoming: upcoming.length > 0 };
    return [...toRows(started), nowLine, ...toRows(upcoming)];
  }

  const { active, dueOut, earlierFlagged, finished, flagged, outNow, overdue } = groups;
  if (filter === "outNow") return toRows(outNow);
  if (filter === "attention") return toRows([...new Set([...overdue, ...flagged])]);
  if (filter === "dueOut") return dueOut.length > 0 ? toRowsAroundNow(dueOut) : [];

  const rows = toRows(earlierFlagged);
  if (finished.length > 0) {
    const amountDue = sumAmountsDue(finished);
    rows.push({ kind: "finishedToggle", key: "finished", count: finished.length, amountDue });
    if (showFinished) rows.push(...toRows(finished));
  }
  return rows.length + active.length > 0 ? [...rows, ...toRowsAroundNow(active)] : [];
}

/** The row at the top when the list opens: an overdue booking if the now line still fits below. */
export function getInitialRowIndex(
  rows: TodayRow[],
  visibleRowCount: number,
  now: DateTime,
): number {
  const nowIndex = rows.findIndex((row) => row.kind === "nowLine");
  const overdueIndex = rows.findIndex(
    (row, index) =>
      index >= nowIndex - visibleRowCount &&
      row.kind === "booking" &&
      getOverdueMinutes(row.booking.lines, now) > 0,
  );
  const centeredIndex = nowIndex - Math.max(Math.floor(visibleRowCount / 2), 1);
  const index = overdueIndex < 0 ? centeredIndex : Math.min(overdueIndex, centeredIndex);
  // Hiding a single row would gain too little.
  return index > 1 ? index : 0;
}
