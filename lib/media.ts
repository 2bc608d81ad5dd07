import { api, getApiUrl, getAuthHeaders, unwrapResponse } from "./api/client";

/** Uploads an image and returns its media key. */
export async function uploadMedia(file: Blob): Promise<string> {
  const formData = new FormData();
  formData.append("file", file);
  const { key } = await unwrapResponse(
    // The generated type of a binary field is `string`, so the serialiser supplies the body.
    api.POST("/media", { body: { file: "" }, bodySerializer: () => formData }),
  );
  return key;
}

export function getMediaSource(mediaKey: string): { uri: string; headers: Record<string, string> } {
  return { uri: getApiUrl(`/media/${encodeURIComponent(mediaKey)}`), headers: getAuthHeaders() };
}
