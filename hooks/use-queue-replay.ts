import { useEffect } from "react";

import { calculateBackoffMs, syncChanges, useSyncStore } from "@/lib/offline/queue-sync";

import { useIsOnline } from "./use-is-online";
import { usePendingChanges, useSyncContext } from "./use-pending-changes";

/** Sends pending changes as soon as there is a connection, and retries them with backoff. */
export function useQueueReplay(): void {
  const context = useSyncContext();
  const isOnline = useIsOnline();
  const hasPendingChanges = usePendingChanges().length > 0;
  const isSending = useSyncStore((state) => state.sendingId !== null);
  const failedAttemptCount = useSyncStore((state) => state.failedAttemptCount);

  useEffect(() => {
    if (!isOnline || !hasPendingChanges || isSending) return;
    const delayMs = failedAttemptCount === 0 ? 0 : calculateBackoffMs(failedAttemptCount);
    const timer = setTimeout(() => void syncChanges(context), delayMs);
    return () => clearTimeout(timer);
  }, [context, isOnline, hasPendingChanges, isSending, failedAttemptCount]);

  // A connection that returns does not wait out the backoff of the one that was lost.
  useEffect(() => useSyncStore.setState({ failedAttemptCount: 0 }), [isOnline]);
}
