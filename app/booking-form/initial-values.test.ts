import type { BookingLineDetail } from "@/lib/api/schema";
import { buildBooking, buildBookingLine } from "@/test/factories/booking";

import { buildRepeatValues } from "./initial-values";

const RETURNED_EARLY = buildBookingLine({
  fleetItemId: "first",
  state: "returned",
  startsAt: "2027-06-12T14:00:00Z",
  endsAt: "2027-06-12T16:00:00Z",
  returnedAt: "2027-06-12T14:30:20Z",
});

function listRepeatedIds(overrides: Partial<BookingLineDetail>) {
  const secondLine = buildBookingLine({ id: "line-2", fleetItemId: "second", ...overrides });
  const booking = buildBooking({ lines: [RETURNED_EARLY, secondLine] });
  return buildRepeatValues(booking, ["first", "second"]).lines.map((line) => line.fleetItemId);
}

test("leaves out the replacement of a mid-rental swap", () => {
  expect(listRepeatedIds({ startsAt: "2027-06-12T14:30:00Z", price: "0.00" })).toEqual(["first"]);
});

test.each(["2027-06-12T14:00:00Z", "2027-06-12T17:00:00Z"])(
  "repeats a second line that was booked for %s",
  (startsAt) => {
    expect(listRepeatedIds({ startsAt })).toEqual(["first", "second"]);
  },
);
