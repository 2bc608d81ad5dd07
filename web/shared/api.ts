import createClient from "openapi-fetch";

import type { components, paths } from "../../lib/api/schema";

export type Schemas = components["schemas"];

const REQUEST_TIMEOUT_MS = 30_000;

export const apiClient = createClient<paths>({
  fetch: (request) =>
    fetch(request, { credentials: "omit", signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
});

/** A failed request. `status` is 0 and `code` is "network_error" when no response arrived. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: Record<string, unknown>,
  ) {
    super(`Request failed with status=${status}, code=${String(body.code)}`);
    this.code = typeof body.code === "string" ? body.code : "unknown_error";
  }
}

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Returns the body of a successful `apiClient` call, or throws `ApiError`. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch(() => {
    throw new ApiError(0, { code: "network_error" });
  });
  if (!response.ok)
    throw new ApiError(response.status, typeof error === "object" ? { ...error } : {});
  return data as Data;
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The request fields that the server rejected, such as "customer.phone". */
export function getRejectedPaths(error: unknown): string[] {
  if (!(error instanceof ApiError)) return [];
  return ((error.body.fields ?? []) as Schemas["FieldError"][]).map((field) => field.path);
}

/** The customer's words for `error`. `messagesByCode` adds the codes of one request. */
export function describeError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  if (error instanceof ApiError) {
    const message = messagesByCode[error.code];
    if (message) return message;
    if (error.status === 0) return "We couldn’t connect. Check your connection and try again.";
    if (error.status === 429) return "Too many attempts. Wait a few minutes and try again.";
  }
  return "Something went wrong on our side. Please try again.";
}

/** A random UUID. `crypto.randomUUID` is missing in a frame whose host page is not on HTTPS. */
export function createIdempotencyKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-");
}
