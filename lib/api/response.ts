import { ApiError } from "./errors";

interface ClientResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

/** Resolves to the response body, or rejects with an `ApiError` for an error status. */
export async function unwrapResponse<Result extends ClientResult>(
  request: Promise<Result>,
): Promise<Exclude<Result["data"], undefined>> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(response.status, error);
  return data as Exclude<Result["data"], undefined>;
}
