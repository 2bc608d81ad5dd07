/** Predicts what pending changes will do to a booking, until the server's answer replaces it. */

import type {
  BookingDetail,
  BookingLineSummary,
  BookingSummary,
  InspectionCreate,
  InspectionResponse,
  PaymentCreate,
} from "@/lib/api/schema";
import { addAmounts, compareAmounts, subtractAmounts } from "@/lib/money";
import { getMinutesBetween } from "@/lib/time";

import type { QueuedChange } from "./queued-change";

type Booking = BookingSummary | BookingDetail;

function applyPayment(booking: Booking, payment: PaymentCreate, occurredAt: string): Booking {
  const balance = subtractAmounts(booking.balance, payment.amount);
  if (!("payments" in booking)) return { ...booking, balance };

  // The server has the payment already if only its response was lost.
  const isRecorded = booking.payments.some(
    (recorded) =>
      Date.parse(recorded.occurredAt) === Date.parse(occurredAt) &&
      compareAmounts(recorded.amount, payment.amount) === 0,
  );
  if (isRecorded) return booking;
  return { ...booking, balance, paidAmount: addAmounts(booking.paidAmount, payment.amount) };
}

function predictLineFields(
  line: BookingLineSummary,
  { phase, timing }: InspectionCreate,
  occurredAt: string,
): Partial<BookingLineSummary> {
  if (phase === "in") return { state: "returned", returnedAt: occurredAt };
  const fields = { state: "out", checkedOutAt: occurredAt, fleetItemDueBackAt: null } as const;
  if (timing !== "start_now") return fields;
  const durationMs = Date.parse(line.endsAt) - Date.parse(line.startsAt);
  const endsAt = new Date(Date.parse(occurredAt) + durationMs).toISOString();
  return { ...fields, startsAt: occurredAt, endsAt };
}

function predictInspection(
  booking: BookingDetail,
  line: BookingLineSummary,
  body: InspectionCreate,
  { id, occurredAt }: QueuedChange,
): InspectionResponse {
  const checkOut = booking.inspections.find(({ bookingLineId }) => bookingLineId === line.id);
  return {
    id,
    bookingLineId: line.id,
    phase: body.phase,
    fuelPct: body.fuelPct ?? null,
    vestCount: body.vestCount,
    notes: body.notes ?? "",
    hasDamage: body.hasDamage ?? false,
    photoKeys: body.photoKeys ?? [],
    occurredAt,
    staffName: null,
    lateMinutes: checkOut ? Math.max(getMinutesBetween(line.endsAt, occurredAt), 0) : 0,
    missingVestCount: checkOut ? Math.max(checkOut.vestCount - body.vestCount, 0) : 0,
    suggestedCharges: [],
  };
}

function applyInspection(
  booking: Booking,
  lineId: string,
  body: InspectionCreate,
  change: QueuedChange,
): Booking {
  const inspectedLine = booking.lines.find(({ id }) => id === lineId);
  if (inspectedLine?.state !== (body.phase === "out" ? "reserved" : "out")) return booking;

  const lineFields = predictLineFields(inspectedLine, body, change.occurredAt);
  const lines = booking.lines.map((line) =>
    line.id === lineId ? { ...line, ...lineFields } : line,
  );
  const sortTimes = (times: string[]) => times.sort((a, b) => Date.parse(a) - Date.parse(b));
  const updatedBooking: Booking = {
    ...booking,
    lines,
    status: lines.every(({ state }) => state === "returned") ? "completed" : "checked_out",
    startsAt: sortTimes(lines.map((line) => line.startsAt)).at(0) ?? booking.startsAt,
    endsAt: sortTimes(lines.map((line) => line.endsAt)).at(-1) ?? booking.endsAt,
    riderCount: body.riderCount ?? booking.riderCount,
  };
  if (!("inspections" in booking)) return updatedBooking;
  const inspection = predictInspection(booking, inspectedLine, body, change);
  return { ...updatedBooking, inspections: [...booking.inspections, inspection] } as BookingDetail;
}

/** Returns `booking` itself when none of `changes` concerns it. */
export function applyChanges<B extends Booking>(booking: B, changes: QueuedChange[]): B {
  return changes
    .filter((change) => change.bookingId === booking.id)
    .reduce<Booking>((result, change) => {
      const { request } = change;
      return request.kind === "payment"
        ? applyPayment(result, request.body, change.occurredAt)
        : applyInspection(result, request.lineId, request.body, change);
    }, booking) as B;
}
