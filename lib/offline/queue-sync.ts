import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { create } from "zustand";

import { isApiError, isTransientError } from "@/lib/api/errors";
import type { BookingDetail } from "@/lib/api/schema";
import { storeBooking } from "@/lib/booking-cache";
import type { FileStorage } from "@/lib/services";
import { useSessionStore } from "@/lib/session-store";

import { removeChange, updateChange, useQueueStore } from "./queue-store";
import {
  getChangeStatus,
  selectOwnChanges,
  type QueuedChange,
  type QueueOwner,
} from "./queued-change";
import { sendChange } from "./send-change";

export interface SyncContext extends QueueOwner {
  files: FileStorage;
  queryClient: QueryClient;
}

export type SendOutcome =
  | { status: "saved"; booking: BookingDetail }
  | { status: "refused"; error: unknown }
  | { status: "queued" };

interface SyncState {
  sendingId: string | null;
  /** Consecutive attempts without a final answer. It sets the length of the backoff. */
  failedAttemptCount: number;
  /** By change ID, the forms that wait for an outcome. They show it instead of the failed list. */
  waiters: Record<string, (outcome: SendOutcome) => void>;
}

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

export const useSyncStore = create<SyncState>(() => ({
  sendingId: null,
  failedAttemptCount: 0,
  waiters: {},
}));

export function calculateBackoffMs(failedAttemptCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failedAttemptCount - 1), MAX_BACKOFF_MS);
}

/** Hands `outcome` to the form that waits for the change. Returns whether one did. */
export function resolveWaiter(changeId: string, outcome: SendOutcome): boolean {
  const { [changeId]: resolve, ...waiters } = useSyncStore.getState().waiters;
  if (!resolve) return false;
  useSyncStore.setState({ waiters });
  resolve(outcome);
  return true;
}

export async function deleteChange(change: QueuedChange, files: FileStorage): Promise<void> {
  await removeChange(change.id);
  await Promise.allSettled(change.photos.map(({ fileKey }) => files.deleteStoredFile(fileKey)));
}

/** False once the change is being sent or has been saved. */
export function isDiscardable(changeId: string): boolean {
  const isQueued = useQueueStore.getState().changes.some(({ id }) => id === changeId);
  return isQueued && useSyncStore.getState().sendingId !== changeId;
}

function findNextChange(owner: QueueOwner): QueuedChange | undefined {
  const isOwnerSignedIn = useSessionStore.getState().credentials?.accountId === owner.accountId;
  if (!isOwnerSignedIn || !onlineManager.isOnline()) return undefined;
  const queue = selectOwnChanges(useQueueStore.getState().changes, owner);
  return queue.find((change) => getChangeStatus(change, queue) === "pending");
}

async function recordSuccess(
  change: QueuedChange,
  booking: BookingDetail,
  { files, queryClient }: SyncContext,
): Promise<void> {
  storeBooking(queryClient, booking);
  await deleteChange(change, files);
  resolveWaiter(change.id, { status: "saved", booking });
}

async function recordRefusal(
  change: QueuedChange,
  error: unknown,
  { files }: SyncContext,
): Promise<void> {
  if (resolveWaiter(change.id, { status: "refused", error })) {
    await deleteChange(change, files);
  } else {
    const failure = isApiError(error) ? { status: error.status, details: error.details } : {};
    await updateChange(change.id, { failure });
  }
}

/** Returns false when the change has to be sent again later. */
async function attemptChange(change: QueuedChange, context: SyncContext): Promise<boolean> {
  try {
    await recordSuccess(change, await sendChange(change, context.files), context);
  } catch (error) {
    const isSessionExpired = isApiError(error) && error.status === 401;
    if (isTransientError(error) || isSessionExpired) return false;
    await recordRefusal(change, error, context);
  }
  return true;
}

/** Sends the owner's pending changes in order, up to the first one without a final answer. */
export async function syncChanges(context: SyncContext): Promise<void> {
  if (useSyncStore.getState().sendingId) return;

  let failedAttemptCount = 0;
  for (let change = findNextChange(context); change; change = findNextChange(context)) {
    useSyncStore.setState({ sendingId: change.id });
    if (!(await attemptChange(change, context))) {
      failedAttemptCount = useSyncStore.getState().failedAttemptCount + 1;
      break;
    }
    useSyncStore.setState({ failedAttemptCount: 0 });
  }
  useSyncStore.setState({ sendingId: null, failedAttemptCount });
  for (const changeId of Object.keys(useSyncStore.getState().waiters)) {
    resolveWaiter(changeId, { status: "queued" });
  }
}
