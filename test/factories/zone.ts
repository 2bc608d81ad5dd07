import type { DeliveryZoneResponse } from "@/lib/api/schema";

export function buildZone(overrides: Partial<DeliveryZoneResponse> = {}): DeliveryZoneResponse {
  return { id: "zone-1", name: "North Beach", fee: "20.00", postcodes: ["33141"], ...overrides };
}
