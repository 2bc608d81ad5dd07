import type { FleetItemResponse } from "@/lib/api/schema";

export function buildFleetItem(overrides: Partial<FleetItemResponse> = {}): FleetItemResponse {
  return {
    id: "fleet-item-1",
    name: "Spark 1",
    type: "jet_ski",
    capacity: 2,
    hourlyPrice: "50.00",
    presets: [],
    status: "active",
    showOnline: true,
    standardVestCount: 2,
    outBookingId: null,
    dueBackAt: null,
    closedUntil: null,
    ...overrides,
  };
}
