import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { BookingSummary } from "@/lib/api/schema";
import { applyChanges } from "@/lib/offline/apply-changes";
import { useQueueStore } from "@/lib/offline/queue-store";
import { useSyncStore, type SyncContext } from "@/lib/offline/queue-sync";
import { getChangeStatus, selectOwnChanges, type QueuedChange } from "@/lib/offline/queued-change";
import { submitChange, type ChangeDraft } from "@/lib/offline/submit-change";
import { useServices } from "@/lib/services";

import { useSession } from "./use-session";

export function useSyncContext(): SyncContext {
  const { account, business } = useSession();
  const { files } = useServices();
  const queryClient = useQueryClient();
  return useMemo(
    () => ({ accountId: account.id, businessId: business.id, files, queryClient }),
    [account.id, business.id, files, queryClient],
  );
}

/** Sends a payment or an inspection at once if it can, and queues it otherwise. */
export function useSubmitChangeMutation() {
  const context = useSyncContext();
  return useMutation({ mutationFn: (draft: ChangeDraft) => submitChange(draft, context) });
}

/** The account's queue, oldest first, without the changes that a form is still waiting for. */
export function useQueuedChanges(): QueuedChange[] {
  const owner = useSyncContext();
  const waiters = useSyncStore((state) => state.waiters);
  return useQueueStore(
    useShallow(({ changes }) => selectOwnChanges(changes, owner).filter(({ id }) => !waiters[id])),
  );
}

/** The changes that will be sent without the user's help, optionally of one booking. */
export function usePendingChanges(bookingId?: string): QueuedChange[] {
  const queue = useQueuedChanges();
  return useMemo(
    () =>
      queue.filter(
        (change) =>
          getChangeStatus(change, queue) === "pending" &&
          (bookingId === undefined || change.bookingId === bookingId),
      ),
    [queue, bookingId],
  );
}

/** The booking as it will be once its pending changes are sent. */
export function useWithPendingChanges<Booking extends BookingSummary | undefined>(
  booking: Booking,
): Booking {
  const changes = usePendingChanges();
  return useMemo(() => booking && applyChanges(booking, changes), [booking, changes]);
}

export function useListWithPendingChanges<List extends BookingSummary[] | undefined>(
  bookings: List,
): List {
  const changes = usePendingChanges();
  return useMemo(
    () =>
      changes.length === 0
        ? bookings
        : (bookings?.map((booking) => applyChanges(booking, changes)) as List),
    [bookings, changes],
  );
}
