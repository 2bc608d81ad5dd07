import type { PaymentResponse } from "@/lib/api/schema";
import { applyChanges } from "@/lib/offline/apply-changes";
import { buildBooking, buildBookingLine } from "@/test/factories/booking";
import { buildQueuedInspection, buildQueuedPayment } from "@/test/factories/queued-change";

const booking = buildBooking();

test("a payment lowers the balance", () => {
  expect(applyChanges(booking, [buildQueuedPayment()])).toMatchObject({
    balance: "60.00",
    paidAmount: "50.00",
  });
});

test("a payment that the server already has is not counted twice", () => {
  const payment = { amount: "50.00", occurredAt: "2027-06-12T14:40:00Z" } as PaymentResponse;
  const paidBooking = buildBooking({ balance: "60.00", payments: [payment] });
  expect(applyChanges(paidBooking, [buildQueuedPayment()]).balance).toBe("60.00");
});

test("changes of another booking leave it untouched", () => {
  expect(applyChanges(booking, [buildQueuedPayment({ bookingId: "booking-2" })])).toBe(booking);
});

test("a check-out that starts now keeps the line's length", () => {
  const checkOut = buildQueuedInspection({ phase: "out", timing: "start_now" });
  expect(applyChanges(booking, [checkOut])).toMatchObject({
    status: "checked_out",
    endsAt: "2027-06-12T16:40:00.000Z",
    lines: [{ state: "out", startsAt: checkOut.occurredAt }],
  });
});

test("checking in the last line completes the booking", () => {
  const checkIn = buildQueuedInspection(
    { phase: "in", vestCount: 1 },
    { occurredAt: "2027-06-12T17:40:00Z" },
  );
  expect(applyChanges(booking, [buildQueuedInspection({ phase: "out" }), checkIn])).toMatchObject({
    status: "completed",
    inspections: [{ phase: "out" }, { phase: "in", lateMinutes: 40, missingVestCount: 1 }],
  });
});

test("a check-out that the server already has is skipped", () => {
  const outBooking = buildBooking({ lines: [buildBookingLine({ state: "out" })] });
  expect(applyChanges(outBooking, [buildQueuedInspection({ phase: "out" })])).toBe(outBooking);
});
