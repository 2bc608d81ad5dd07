import type { ErrorMessages } from "@/lib/api/error-messages";

export const LINK_ERROR_MESSAGES: ErrorMessages = {
  waiver_closed: "The link for this booking has ended, because it was cancelled or is over.",
  sms_not_connected: "Text messages aren’t connected. Send an email or share the link.",
  invalid_email: "Enter a valid email address.",
  invalid_phone: "Enter the full number, with its area code.",
};
