import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { ApiError } from "@/lib/api/errors";
import type { BookingConflict } from "@/lib/api/schema";
import { formatCount } from "@/lib/text";

import type { ChangeFailure } from "./queued-change";

const LINE_STATE_MESSAGES: Record<string, string> = {
  reserved: "This craft hasn’t been checked out.",
  out: "Someone has already checked this craft out.",
  returned: "Someone has already checked this craft in.",
  cancelled: "This booking was cancelled.",
};

function describeConflict({
  fleetItemName,
  reason,
  lineState,
  customerName,
}: BookingConflict): string {
  if (reason === "maintenance") return `${fleetItemName} is in maintenance.`;
  if (reason === "retired") return `${fleetItemName} is retired.`;
  if (reason === "closure") return `${fleetItemName} is blocked off at that time.`;
  return lineState === "out"
    ? `${fleetItemName} is still out with ${customerName}.`
    : `${fleetItemName} is already booked by ${customerName}.`;
}

/** Why the server refuses a payment or an inspection. */
export const REFUSAL_MESSAGES: ErrorMessages = {
  booking_conflict: ({ conflicts }) =>
    (conflicts as BookingConflict[]).map(describeConflict).join(" "),
  invalid_line_state: ({ state }) =>
    LINE_STATE_MESSAGES[String(state)] ?? "This craft’s status has changed.",
  waivers_missing: ({ missingCount }) =>
    `${formatCount(Number(missingCount), "rider has", "riders have")} not signed a waiver.`,
  not_found: "This booking or craft has been removed.",
};

export function describeFailure({ status, details }: ChangeFailure): string {
  if (status === undefined) return "This phone couldn’t send it. Try again.";
  return getErrorMessage(new ApiError(status, details), REFUSAL_MESSAGES);
}
