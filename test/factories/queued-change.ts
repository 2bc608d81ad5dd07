import type { InspectionCreate } from "@/lib/api/schema";
import type { QueuedChange } from "@/lib/offline/queued-change";

export function buildQueuedPayment(overrides: Partial<QueuedChange> = {}): QueuedChange {
  return {
    id: "payment-change",
    accountId: "account-1",
    businessId: "business-1",
    bookingId: "booking-1",
    customerName: "Elena Sousa",
    occurredAt: "2027-06-12T14:40:00.000Z",
    request: { kind: "payment", body: { amount: "50.00", method: "zelle" } },
    photos: [],
    ...overrides,
  };
}

export function buildQueuedInspection(
  body: Partial<InspectionCreate> & Pick<InspectionCreate, "phase">,
  overrides: Partial<QueuedChange> = {},
): QueuedChange {
  return buildQueuedPayment({
    id: `check-${body.phase}-change`,
    fleetItemName: "Spark 1",
    request: {
      kind: "inspection",
      lineId: "line-1",
      body: { fuelPct: 100, vestCount: 2, ...body },
    },
    ...overrides,
  });
}
