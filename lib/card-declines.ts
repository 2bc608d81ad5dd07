const DECLINE_MESSAGES: Record<string, string> = {
  insufficient_funds: "This card has insufficient funds. Try another card.",
  expired_card: "This card has expired. Try another card.",
  invalid_card: "These card details aren’t valid. Check them and try again.",
};

/** The user's words for the `reason` of a declined card. */
export function describeDeclineReason(reason: unknown): string {
  return DECLINE_MESSAGES[String(reason)] ?? "This card was declined. Try another card.";
}
