import type { ErrorMessages } from "./api/error-messages";
import type { BookingConflict } from "./api/schema";
import type { Formatters } from "./formatters";

/** One sentence that names the fleet item and what has it. */
export function describeConflict(
  conflict: BookingConflict,
  { formatTimeRange }: Formatters,
): string {
  const { fleetItemName, reason, startsAt, endsAt } = conflict;
  if (reason === "maintenance") return `${fleetItemName} is in maintenance.`;
  if (reason === "retired") return `${fleetItemName} is no longer in the fleet.`;
  const time = startsAt && endsAt ? `, ${formatTimeRange(startsAt, endsAt)}` : "";
  if (reason === "closure") return `${fleetItemName} is closed${time}.`;
  const state = conflict.lineState === "out" ? "out with" : "booked for";
  return `${fleetItemName} is ${state} ${conflict.customerName} (#${conflict.bookingNumber})${time}.`;
}

/** Text for the refusals of a booking's creation, edit, cancellation or deletion. */
export const BOOKING_ERROR_MESSAGES: ErrorMessages = {
  version_conflict: "Someone else just changed this booking. Check it and try again.",
  invalid_booking_status:
    "This booking has moved on since you opened it, so that can’t be done now.",
  line_out: "A craft that is out can only have its return time changed.",
  no_show_too_early: "A booking can be marked no-show from an hour after its start.",
  booking_has_payments: "This booking has payments, so it can only be cancelled.",
  booking_has_invoice: "This booking has an invoice, so it can only be cancelled.",
  subtotal_negative: "The discount is larger than the new price. Remove the discount first.",
  duplicate_fleet_item: ({ fleetItemName }) =>
    `${String(fleetItemName)} is on this booking twice at the same time.`,
  too_many_riders: ({ maxRiderCount }) => `These craft take up to ${String(maxRiderCount)} riders.`,
  outside_delivery_area: "Outside delivery area",
  zone_required: "Choose a delivery zone.",
};
