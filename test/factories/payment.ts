import type { InspectionResponse, PaymentResponse } from "@/lib/api/schema";

import { buildSession } from "./session";

/** Cash that the signed-in person recorded on the test clock's day. */
export function buildPayment(overrides: Partial<PaymentResponse> = {}): PaymentResponse {
  return {
    id: "payment-1",
    amount: "50.00",
    method: "cash",
    status: "succeeded",
    reference: "",
    occurredAt: "2027-06-12T14:00:00Z",
    receivedAt: "2027-06-12T14:00:00Z",
    staffId: buildSession().staffMember?.id ?? null,
    staffName: "Maya Torres",
    cardLabel: null,
    declineReason: null,
    voidReason: null,
    ...overrides,
  };
}

export function buildInspection(overrides: Partial<InspectionResponse> = {}): InspectionResponse {
  return {
    id: "inspection-1",
    bookingLineId: "line-1",
    phase: "out",
    fuelPct: 100,
    vestCount: 2,
    notes: "",
    hasDamage: false,
    photoKeys: [],
    occurredAt: "2027-06-12T13:32:00Z",
    staffName: "Leo Grant",
    lateMinutes: 0,
    missingVestCount: 0,
    suggestedCharges: [],
    ...overrides,
  };
}
