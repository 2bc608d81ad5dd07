import { type ApiError, getRejectedPaths } from "./api";
import { CARD_ERROR_MESSAGES, type CardErrors } from "../../lib/card-entry";

const FIELD_NAMES_BY_PATH: Record<string, keyof CardErrors> = {
  "card.holderName": "holderName",
  "card.number": "number",
  "card.expiryMonth": "expiry",
  "card.expiryYear": "expiry",
  "card.securityCode": "securityCode",
};

const DECLINE_MESSAGES: Record<string, string> = {
  insufficient_funds: "This card has insufficient funds. Try another card.",
  expired_card: "This card has expired. Try another card.",
  invalid_card: "These card details aren’t valid. Check them and try again.",
};

/** The errors of a request whose `card` field the server rejected. */
export function describeRejectedCardFields(error: unknown): CardErrors {
  const names = getRejectedPaths(error).flatMap((path) => FIELD_NAMES_BY_PATH[path] ?? []);
  return Object.fromEntries(names.map((name) => [name, CARD_ERROR_MESSAGES[name]]));
}

/** The customer's words for a `card_declined` error with a `reason`. */
export function describeDecline(error: ApiError): string {
  return DECLINE_MESSAGES[String(error.body.reason)] ?? "This card was declined. Try another card.";
}
