/** Turns the form's values into request bodies. */

import type { BookingCreate, BookingLineInput, QuoteRequest } from "@/lib/api/schema";

import type { BookingFormValues, LineValue } from "./form-values";

export function shiftTime(time: string, offsetMs: number): string {
  return new Date(Date.parse(time) + offsetMs).toISOString();
}

function buildLines(lines: LineValue[], startsAt: string): BookingLineInput[] {
  return lines.map(({ id, fleetItemId, durationMinutes, offsetMs, isOut, keepPrice }) => ({
    id,
    fleetItemId,
    durationMinutes,
    keepPrice,
    startsAt: offsetMs === 0 || isOut ? undefined : shiftTime(startsAt, offsetMs),
  }));
}

interface QuoteInput {
  bookingId?: string;
  startsAt: string;
  lines: LineValue[];
  zoneId: string | null;
}

export function buildQuoteRequest({
  bookingId,
  startsAt,
  lines,
  zoneId,
}: QuoteInput): QuoteRequest | null {
  if (lines.length === 0) return null;
  // The fee depends only on the zone.
  const delivery = zoneId ? ({ kind: "dropoff", zoneId } as const) : null;
  return { bookingId, startsAt, lines: buildLines(lines, startsAt), delivery };
}

export function getRiderCount(
  riderCount: number | null,
  lineCount: number,
  maxRiderCount: number,
): number {
  return Math.max(1, Math.min(riderCount ?? lineCount, maxRiderCount));
}

export type BookingBody = Omit<BookingCreate, "source">;

/** A walk-up has no `startsAt`, so that its retry a minute later is the same request. */
export function buildBookingBody(
  values: BookingFormValues,
  now: string,
  maxRiderCount: number,
): BookingBody {
  const { name, phone, email, deliveryKind, address, postcode, zoneId } = values;
  return {
    ...(values.isNewCustomer
      ? { customer: { name, phone, email: email.trim() || null } }
      : { customerId: values.customer?.id }),
    startsAt: values.startsAt,
    lines: buildLines(values.lines, values.startsAt ?? now),
    riderCount: getRiderCount(values.riderCount, values.lines.length, maxRiderCount),
    notes: values.notes,
    delivery: values.hasDelivery
      ? { kind: deliveryKind, address, postcode: postcode.trim() || null, zoneId }
      : null,
  };
}
