import { buildBooking, buildBookingLine } from "@/test/factories/booking";

import { findLinesAwaitingReturn, getBookingStatusLabel } from "./booking-status";

it.each([
  ["2027-06-12T17:00:59Z", "Out"],
  ["2027-06-12T17:12:00Z", "12 min late"],
  ["2027-06-12T19:05:00Z", "2 h 5 min late"],
  ["2027-06-14T20:30:00Z", "2 days late"],
])("labels a rental due at 17:00Z at %s as %s", (now, expectedLabel) => {
  const booking = buildBooking({
    status: "checked_out",
    lines: [buildBookingLine({ state: "out" })],
  });

  expect(getBookingStatusLabel(booking, now).label).toBe(expectedLabel);
});

it("does not call a booking late that never went out", () => {
  expect(getBookingStatusLabel(buildBooking(), "2027-06-13T00:00:00Z").label).toBe("Confirmed");
});

it("awaits a fleet item only once it is past its due time", () => {
  const lines = [buildBookingLine({ fleetItemDueBackAt: "2027-06-12T14:30:00Z" })];

  expect(findLinesAwaitingReturn(lines, "2027-06-12T14:30:00Z")).toEqual([]);
  expect(findLinesAwaitingReturn(lines, "2027-06-12T14:31:00Z")).toEqual(lines);
});
