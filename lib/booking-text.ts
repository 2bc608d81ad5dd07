import type { BookingSummary, DeliveryResponse } from "./api/schema";

const MAX_LISTED_NAME_COUNT = 2;

export const DELIVERY_KIND_LABELS: Record<DeliveryResponse["kind"], string> = {
  dropoff: "Drop-off",
  pickup: "Pickup",
};

export const BOOKING_SOURCE_LABELS: Record<BookingSummary["source"], string> = {
  manual: "Booked by staff",
  walkup: "Walk-up",
  online: "Online",
};

/** "Spark 1, Spark 2", or "SUP 1, SUP 2 +1" for more. */
export function formatFleetItemNames(lines: { fleetItemName: string }[]): string {
  const names = [...new Set(lines.map((line) => line.fleetItemName))];
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  return hiddenCount > 0 ? `${listedNames} +${hiddenCount}` : listedNames;
}

/** "Spark 1 isn’t back yet", for the lines that `findLinesAwaitingReturn` finds. */
export function formatAwaitedReturn(lines: { fleetItemName: string }[]): string {
  return `${formatFleetItemNames(lines)} ${lines.length === 1 ? "isn’t" : "aren’t"} back yet`;
}
