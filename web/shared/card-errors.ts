import { describeDeclineReason } from "../../lib/card-declines";
import { CARD_ERROR_MESSAGES, type CardErrors } from "../../lib/card-entry";
import { type ApiError, getRejectedPaths } from "./api";

const FIELD_NAMES_BY_PATH: Record<string, keyof CardErrors> = {
  "card.holderName": "holderName",
  "card.number": "number",
  "card.expiryMonth": "expiry",
  "card.expiryYear": "expiry",
  "card.securityCode": "securityCode",
};

/** The errors of a request whose `card` field the server rejected. */
export function describeRejectedCardFields(error: unknown): CardErrors {
  const names = getRejectedPaths(error).flatMap((path) => FIELD_NAMES_BY_PATH[path] ?? []);
  return Object.fromEntries(names.map((name) => [name, CARD_ERROR_MESSAGES[name]]));
}

/** The customer's words for a `card_declined` error with a `reason`. */
export function describeDecline(error: ApiError): string {
  return describeDeclineReason(error.body.reason);
}
