import { getApiUrl, getAuthHeaders } from "./api/client";
import { ApiError } from "./api/errors";
import { fetchWithTimeout } from "./api/fetch-with-timeout";

/** Uploads an image and returns its media key. */
export async function uploadMedia(file: Blob): Promise<string> {
  const body = new FormData();
  body.append("file", file);
  const response = await fetchWithTimeout(
    new Request(getApiUrl("/media"), { method: "POST", headers: getAuthHeaders(), body }),
  );
  const result = await response.json().catch(() => undefined);
  if (!response.ok) throw new ApiError(response.status, result);
  return result.key;
}
