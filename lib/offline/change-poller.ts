import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import { isApiError, NetworkError } from "@/lib/api/errors";

export const POLL_INTERVAL_MS = 2000;

/** A single lost request does not show the offline banner. */
const OFFLINE_FAILURE_COUNT = 2;

/**
 * Polls the business's revision while the app is in the foreground, and refetches the visible
 * queries when it moves. The poll also decides whether the server is reachable.
 * Returns the function that stops it.
 */
export function pollChanges(queryClient: QueryClient, onChange: () => void): () => void {
  const controller = new AbortController();
  let knownRevision: number | undefined;
  let isRefetching = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refetchLiveQueries(revision: number): Promise<void> {
    // The first revision arrives with the screens' own first requests, which are left to finish.
    const cancelRefetch = knownRevision !== undefined;
    knownRevision = revision;
    isRefetching = true;
    await queryClient.invalidateQueries(
      { predicate: ({ meta }) => meta?.isLive !== false },
      { cancelRefetch },
    );
    isRefetching = false;
    onChange();
  }

  async function checkRevision(): Promise<void> {
    const { revision } = await unwrapResponse(api.GET("/changes", { signal: controller.signal }));
    failureCount = 0;
    onlineManager.setOnline(true);
    // A refetch during a mutation would undo its optimistic update, and restarting a slow refetch
    // could keep it from ever finishing. A later poll catches up.
    const isBusy = isRefetching || queryClient.isMutating() > 0;
    if (revision !== knownRevision && !isBusy) void refetchLiveQueries(revision);
  }

  function handleError(error: unknown): void {
    if (controller.signal.aborted) return;
    if (error instanceof NetworkError && ++failureCount >= OFFLINE_FAILURE_COUNT) {
      onlineManager.setOnline(false);
    }
    // The account was removed from the business; the session says where to go next.
    if (isApiError(error) && error.status === 403) {
      void queryClient.invalidateQueries({ queryKey: ["session"] });
    }
  }

  async function runPoll(): Promise<void> {
    if (focusManager.isFocused()) await checkRevision().catch(handleError);
    if (!controller.signal.aborted) timer = setTimeout(runPoll, POLL_INTERVAL_MS);
  }

  void runPoll();
  return () => {
    controller.abort();
    clearTimeout(timer);
    // Nothing else would clear an offline state that this poll set.
    if (failureCount >= OFFLINE_FAILURE_COUNT) onlineManager.setOnline(true);
  };
}
