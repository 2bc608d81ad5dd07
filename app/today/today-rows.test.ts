import { DateTime } from "luxon";

import { buildBooking, buildBookingLine } from "@/test/factories/booking";

import { getInitialRowIndex, type TodayRow } from "./today-rows";

const NOW = DateTime.fromISO("2027-06-12T14:42:00Z");

/** Six bookings that are out, then the now line. */
function buildRows(overdueIndex: number | undefined): TodayRow[] {
  const bookingRows = Array.from({ length: 6 }, (_, index): TodayRow => {
    const endsAt = index === overdueIndex ? "2027-06-12T14:30:00Z" : "2027-06-12T16:00:00Z";
    const booking = buildBooking({ lines: [buildBookingLine({ state: "out", endsAt })] });
    return { kind: "booking", key: String(index), booking, showDate: false };
  });
  return [...bookingRows, { kind: "nowLine", key: "now", hasUpcoming: false }];
}

test("opens with the now line in the middle", () => {
  expect(getInitialRowIndex(buildRows(undefined), 4, NOW)).toBe(4);
});

test("opens on an overdue booking when the now line fits below it", () => {
  expect(getInitialRowIndex(buildRows(2), 4, NOW)).toBe(2);
});

test("keeps the now line in view when an overdue booking is too far above it", () => {
  expect(getInitialRowIndex(buildRows(2), 2, NOW)).toBe(5);
});
