import { useEffect } from "preact/hooks";

import { describeError, hasErrorCode } from "../shared/api";

export const OUTSIDE_AREA_MESSAGE = "Outside delivery area";

const MESSAGES_BY_CODE = {
  duration_not_offered:
    "These craft aren’t offered for the same length of time. Book them one at a time.",
  outside_delivery_area: `${OUTSIDE_AREA_MESSAGE}. Go back and change the delivery.`,
  price_changed: "The price has just changed. Check the new total and try again.",
  too_many_unpaid_bookings:
    "You already have several unpaid bookings with us. Please contact us to book another.",
  card_gateway_unavailable:
    "Card payments aren’t responding. You haven’t been charged. Please try again.",
  card_gateway_not_connected: "We can’t take cards right now. Go back to book and pay at the dock.",
};

export function describeWidgetError(error: unknown): string {
  return describeError(error, MESSAGES_BY_CODE);
}

/** The requested start time was taken, or is no longer offered. */
export function isSlotError(error: unknown): boolean {
  return hasErrorCode(
    error,
    "booking_conflict",
    "notice_too_short",
    "outside_business_hours",
    "too_far_ahead",
  );
}

/** A fleet item or a zone in the request was hidden, retired or deleted meanwhile. */
export function isCatalogError(error: unknown): boolean {
  return hasErrorCode(error, "not_found");
}

export function useCatalogError(error: unknown, onCatalogChange: () => void): void {
  useEffect(() => {
    if (isCatalogError(error)) onCatalogChange();
  }, [error, onCatalogChange]);
}
