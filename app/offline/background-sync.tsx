import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useToday } from "@/hooks/use-now";
import { useQueueReplay } from "@/hooks/use-queue-replay";
import { pollChanges } from "@/lib/offline/change-poller";
import { createThrottledTask } from "@/lib/throttled-task";

import { prefetchOfflineData } from "./prefetch";

const PREFETCH_INTERVAL_MS = 10_000;

/** Keeps the cache current and sends queued changes. It renders nothing. */
export function BackgroundSync() {
  const queryClient = useQueryClient();
  const today = useToday();

  useQueueReplay();

  useEffect(() => {
    const prefetchTask = createThrottledTask(
      () => prefetchOfflineData(queryClient, today),
      PREFETCH_INTERVAL_MS,
    );
    const stopPolling = pollChanges(queryClient, prefetchTask.requestRun);
    return () => {
      stopPolling();
      prefetchTask.cancel();
    };
  }, [queryClient, today]);

  return null;
}
