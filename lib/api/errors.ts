export type ErrorDetails = Record<string, unknown>;

/** The server answered with an error status. `details` is the whole response body. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(status: number, body: unknown) {
    const details: ErrorDetails = typeof body === "object" && body !== null ? { ...body } : {};
    super(typeof details.message === "string" ? details.message : `HTTP status=${status}`);
    this.status = status;
    this.code = typeof details.code === "string" ? details.code : "unknown";
    this.details = details;
  }
}

/** No answer arrived, so the server may or may not have processed the request. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
  readonly code = "network_error";
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** Whether the same request can succeed later: no answer, 408, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  if (!isApiError(error)) return error instanceof NetworkError;
  return error.status === 408 || error.status === 429 || error.status >= 500;
}
