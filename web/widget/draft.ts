import type { Schemas } from "../shared/api";

export type Contact = { name: string; phone: string; email: string };

export type DeliveryDraft = {
  isEnabled: boolean;
  kind: "dropoff" | "pickup";
  address: string;
  postcode: string;
  /** Empty when the postcode selects the zone. */
  zoneId: string;
};

/** Everything that the customer has chosen or typed, except card details. */
export type Draft = {
  step: "fleet" | "time" | "details";
  fleetItemIds: string[];
  durationMinutes: number;
  date?: string;
  startsAt?: string;
  riderCount: number;
  delivery: DeliveryDraft;
  contact: Contact;
  /** Identifies the booking request until the booking ends, so that a retry cannot book twice. */
  idempotencyKey?: string;
  bookingToken?: string;
};

export type UpdateDraft = (changes: Partial<Draft>) => void;

export const EMPTY_DRAFT: Draft = {
  step: "fleet",
  fleetItemIds: [],
  durationMinutes: 60,
  riderCount: 1,
  delivery: { isEnabled: false, kind: "dropoff", address: "", postcode: "", zoneId: "" },
  contact: { name: "", phone: "", email: "" },
};

/** Drops the fleet items, date and zone of a stored `draft` that are no longer offered. */
export function reconcileDraft<Item extends { id: string }>(
  draft: Draft,
  config: Pick<Schemas["WidgetConfig"], "today" | "firstBookableDate" | "deliveryZones">,
  fleetItems: Item[],
): { draft: Draft & { date: string }; selectedItems: Item[] } {
  const { today, firstBookableDate, deliveryZones } = config;
  const selectedItems = draft.fleetItemIds.flatMap((id) =>
    fleetItems.filter((item) => item.id === id),
  );
  const zone = deliveryZones.find(
    ({ id, hasPostcodes }) => id === draft.delivery.zoneId && !hasPostcodes,
  );
  return {
    selectedItems,
    draft: {
      ...draft,
      fleetItemIds: selectedItems.map((item) => item.id),
      date: draft.date && draft.date >= today ? draft.date : firstBookableDate,
      delivery: {
        ...draft.delivery,
        isEnabled: draft.delivery.isEnabled && deliveryZones.length > 0,
        zoneId: zone?.id ?? "",
      },
    },
  };
}

export function removePersonalDetails(draft: Draft): Draft {
  return {
    ...draft,
    contact: EMPTY_DRAFT.contact,
    delivery: { ...draft.delivery, address: "", postcode: "" },
  };
}

export function sumCapacity(fleetItems: { capacity: number }[]): number {
  return fleetItems.reduce((total, item) => total + item.capacity, 0);
}

/** At least one rider for each fleet item, and at most their total capacity. */
export function getRiderCount(draft: Draft, fleetItems: { capacity: number }[]): number {
  return Math.min(Math.max(draft.riderCount, fleetItems.length), sumCapacity(fleetItems));
}

/** The zone selector of `delivery`, or undefined while it is off or incomplete. */
function getDeliveryArea(delivery: DeliveryDraft): Schemas["WidgetDeliveryArea"] | undefined {
  if (!delivery.isEnabled) return undefined;
  if (delivery.zoneId) return { zoneId: delivery.zoneId };
  return delivery.postcode.trim() ? { postcode: delivery.postcode } : undefined;
}

export function buildQuoteRequest(draft: Draft): Schemas["WidgetQuoteRequest"] {
  const { fleetItemIds, durationMinutes } = draft;
  return {
    lines: fleetItemIds.map((fleetItemId) => ({ fleetItemId, durationMinutes })),
    delivery: getDeliveryArea(draft.delivery),
  };
}

export function buildBookingRequest(
  draft: Draft,
  values: { startsAt: string; riderCount: number; expectedTotal: string },
): Schemas["OnlineBookingCreate"] {
  const { lines, delivery: area } = buildQuoteRequest(draft);
  const { kind, address } = draft.delivery;
  return {
    ...values,
    customer: draft.contact,
    lines,
    delivery: area && { ...area, kind, address },
  };
}
