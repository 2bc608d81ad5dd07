import { randomUUID } from "expo-crypto";

import type { BookingDetail, BookingSummary } from "@/lib/api/schema";

import { addChange } from "./queue-store";
import {
  resolveWaiter,
  syncChanges,
  useSyncStore,
  type SendOutcome,
  type SyncContext,
} from "./queue-sync";
import type { ChangeRequest } from "./queued-change";

export interface ChangeDraft {
  booking: BookingSummary;
  request: ChangeRequest;
  /** Local URIs. They are copied to durable storage and uploaded before the request. */
  photoUris?: string[];
}

export type SubmitResult = { status: "saved"; booking: BookingDetail } | { status: "queued" };

/** On a weak signal the form moves on after this time, while the request continues. */
export const FOREGROUND_WAIT_MS = 5000;

/**
 * Stores the change, then sends it if it can. Rejects, and stores nothing, when the server refuses
 * it while the caller is waiting.
 */
export async function submitChange(
  { booking, request, photoUris = [] }: ChangeDraft,
  context: SyncContext,
): Promise<SubmitResult> {
  const id = randomUUID();
  const occurredAt = request.body.occurredAt ?? new Date(Date.now()).toISOString();
  const fileKeys = await Promise.all(photoUris.map((uri) => context.files.storeFile(uri)));
  const lineId = request.kind === "inspection" ? request.lineId : undefined;

  const outcomePromise = new Promise<SendOutcome>((resolve) => {
    useSyncStore.setState(({ waiters }) => ({ waiters: { ...waiters, [id]: resolve } }));
  });
  await addChange({
    id,
    accountId: context.accountId,
    businessId: context.businessId,
    bookingId: booking.id,
    customerName: booking.customer.name,
    fleetItemName: booking.lines.find((line) => line.id === lineId)?.fleetItemName,
    occurredAt,
    request,
    photos: fileKeys.map((fileKey) => ({ fileKey })),
  });

  const timer = setTimeout(() => resolveWaiter(id, { status: "queued" }), FOREGROUND_WAIT_MS);
  void syncChanges(context);
  const outcome = await outcomePromise;
  clearTimeout(timer);
  if (outcome.status === "refused") throw outcome.error;
  return outcome;
}
