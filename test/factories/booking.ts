import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";

/** 11:00 AM to 1:00 PM on the test clock's day, in New York. */
const STARTS_AT = "2027-06-12T15:00:00Z";
const ENDS_AT = "2027-06-12T17:00:00Z";

export function buildBookingLine(overrides: Partial<BookingLineDetail> = {}): BookingLineDetail {
  return {
    id: "line-1",
    fleetItemId: "fleet-item-1",
    fleetItemName: "Spark 1",
    fleetItemType: "jet_ski",
    startsAt: STARTS_AT,
    endsAt: ENDS_AT,
    state: "reserved",
    checkedOutAt: null,
    returnedAt: null,
    fleetItemDueBackAt: null,
    durationMinutes: 120,
    price: "100.00",
    capacity: 2,
    standardVestCount: 2,
    ...overrides,
  };
}

/** A detail also serves where a summary is expected. */
export function buildBooking(overrides: Partial<BookingDetail> = {}): BookingDetail {
  const { startsAt = STARTS_AT, endsAt = ENDS_AT } = overrides;
  return {
    id: "booking-1",
    number: 1048,
    version: 1,
    status: "confirmed",
    source: "manual",
    startsAt,
    endsAt,
    customerId: "customer-1",
    customer: {
      id: "customer-1",
      name: "Elena Sousa",
      phone: "+13055550142",
      email: "elena@example.com",
    },
    riderCount: 1,
    signedWaiverCount: 0,
    lines: [buildBookingLine({ startsAt, endsAt })],
    deliveryKind: null,
    delivery: null,
    notes: "",
    taxPct: "10",
    subtotal: "100.00",
    deliveryFee: "0.00",
    tax: "10.00",
    total: "110.00",
    paidAmount: "0.00",
    balance: "110.00",
    reviewFlag: false,
    createdAt: "2027-06-10T14:00:00Z",
    expiresAt: null,
    cancellationReason: null,
    waiverLinkSentAt: null,
    adjustments: [],
    payments: [],
    refunds: [],
    inspections: [],
    waivers: [],
    messages: [],
    ...overrides,
  };
}
