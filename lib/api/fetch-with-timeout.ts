import { NetworkError } from "./errors";

export const REQUEST_TIMEOUT_MS = 15_000;

/** On Android, `text()` never settles once the connection has dropped or the request is aborted. */
function readText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error("Aborted while reading the body"));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener("abort", rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

/** Rejects with a `NetworkError` when the connection fails or the timeout elapses. */
export async function fetchWithTimeout(
  request: Request,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener("abort", abortRequest);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const { status, headers } = response;
    if (!headers.get("Content-Type")?.includes("json")) return response;
    // The body is read here so that the timeout also covers a download that stalls.
    return new Response((await readText(response, controller.signal)) || null, { status, headers });
  } catch (cause) {
    throw new NetworkError(`No response to ${request.method} ${request.url}`, { cause });
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener("abort", abortRequest);
  }
}
