import { api, unwrapResponse } from "@/lib/api/client";
import type { BookingDetail } from "@/lib/api/schema";
import { uploadMedia } from "@/lib/media";
import type { FileStorage } from "@/lib/services";

import { updateChange } from "./queue-store";
import type { QueuedChange } from "./queued-change";

/** Uploads the photos that an earlier attempt did not, and returns all media keys. */
async function uploadPhotos(change: QueuedChange, files: FileStorage): Promise<string[]> {
  const photos = [...change.photos];
  for (const [index, { fileKey, mediaKey }] of change.photos.entries()) {
    if (mediaKey) continue;
    const file = await files.readFile(await files.getStoredFileUri(fileKey));
    photos[index] = { fileKey, mediaKey: await uploadMedia(file) };
    await updateChange(change.id, { photos: [...photos] });
  }
  return photos.flatMap(({ mediaKey }) => mediaKey ?? []);
}

export async function sendChange(change: QueuedChange, files: FileStorage): Promise<BookingDetail> {
  const { request, occurredAt } = change;
  const headers = { "Idempotency-Key": change.id };

  if (request.kind === "payment") {
    return unwrapResponse(
      api.POST("/bookings/{id}/payments", {
        params: { path: { id: change.bookingId } },
        body: { ...request.body, occurredAt },
        headers,
      }),
    );
  }
  const photoKeys = [...(request.body.photoKeys ?? []), ...(await uploadPhotos(change, files))];
  return unwrapResponse(
    api.POST("/booking-lines/{id}/inspections", {
      params: { path: { id: request.lineId } },
      body: { ...request.body, occurredAt, photoKeys },
      headers,
    }),
  );
}
