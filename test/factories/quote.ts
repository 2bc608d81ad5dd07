import type { BookingConflict, FleetItemAvailability, Quote, QuoteRequest } from "@/lib/api/schema";

const DEFAULT_START = "2027-06-12T14:42:00Z";

/** Prices each line of `request` at 50.00 an hour, plus 10% tax. */
export function buildQuote(request: QuoteRequest, overrides: Partial<Quote> = {}): Quote {
  const lines = request.lines.map(({ fleetItemId, durationMinutes, ...line }) => {
    const startsAt = line.startsAt ?? request.startsAt ?? DEFAULT_START;
    const endsAt = new Date(Date.parse(startsAt) + durationMinutes * 60_000).toISOString();
    const price = ((50 * durationMinutes) / 60).toFixed(2);
    return { fleetItemId, startsAt, endsAt, durationMinutes, price, cheaperPreset: null };
  });
  const subtotal = lines.reduce((sum, line) => sum + Number(line.price), 0);
  return {
    lines,
    delivery: null,
    subtotal: subtotal.toFixed(2),
    deliveryFee: "0.00",
    taxPct: "10",
    tax: (subtotal * 0.1).toFixed(2),
    total: (subtotal * 1.1).toFixed(2),
    maxRiderCount: lines.length * 2,
    conflicts: [],
    ...overrides,
  };
}

/** Marcus Webb has Spark 1 from 10:00 to 11:00 on the test clock's day. */
export function buildConflict(overrides: Partial<BookingConflict> = {}): BookingConflict {
  return {
    fleetItemId: "fleet-item-1",
    fleetItemName: "Spark 1",
    reason: "booking",
    startsAt: "2027-06-12T14:00:00Z",
    endsAt: "2027-06-12T15:00:00Z",
    bookingId: "booking-2",
    bookingNumber: 1040,
    customerName: "Marcus Webb",
    lineState: "reserved",
    ...overrides,
  };
}

export function buildAvailability(
  fleetItemId: string,
  overrides: Partial<FleetItemAvailability> = {},
): FleetItemAvailability {
  return { fleetItemId, status: "free", price: "50.00", nextFreeAt: null, ...overrides };
}
