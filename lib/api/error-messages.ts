import { isApiError, NetworkError, type ErrorDetails } from "./errors";

/** User-facing text by error code. `network_error` is the code of a request without an answer. */
export type ErrorMessages = Record<string, string | ((details: ErrorDetails) => string)>;

const FALLBACK_MESSAGE = "Something went wrong. Please try again.";

const MESSAGES_BY_CODE: ErrorMessages = {
  network_error: "Can’t reach Slipway. Check your connection and try again.",
  business_required: "You’re no longer a member of this business.",
  booking_conflict: "Already booked. Choose another time or craft.",
};

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: "You’ve been signed out. Sign in again to continue.",
  403: "Only an owner can do that.",
  404: "We couldn’t find that. It may have been deleted.",
  409: "This has changed since you opened it. Check it and try again.",
  413: "That file is too large.",
  422: "Some details aren’t right. Check them and try again.",
  429: "Too many tries. Wait a few minutes and try again.",
};

/** Returns text for the user. The server's own message is technical and is never shown. */
export function getErrorMessage(error: unknown, featureMessages: ErrorMessages = {}): string {
  if (!isApiError(error) && !(error instanceof NetworkError)) return FALLBACK_MESSAGE;

  const message = featureMessages[error.code] ?? MESSAGES_BY_CODE[error.code];
  if (typeof message === "string") return message;
  if (message) return message(isApiError(error) ? error.details : {});
  return (isApiError(error) && MESSAGES_BY_STATUS[error.status]) || FALLBACK_MESSAGE;
}
