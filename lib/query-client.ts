import { QueryClient } from "@tanstack/react-query";

import { isTransientError } from "./api/errors";
import { MAX_QUERY_AGE_MS, PERSISTED_QUERY_PREFIXES } from "./offline/cache-persistence";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Set to false to skip the refetch that follows every change in the business. */
      isLive?: boolean;
      /** Overrides whether the query is stored for offline use. */
      isPersisted?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A paused mutation would run at an unexpected time. Offline writes use the change queue.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  for (const prefix of PERSISTED_QUERY_PREFIXES) {
    queryClient.setQueryDefaults([prefix], { gcTime: MAX_QUERY_AGE_MS });
  }
  return queryClient;
}
