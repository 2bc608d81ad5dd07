import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { persistCache, restoreCache } from "@/lib/offline/cache-persistence";
import { createQueryClient } from "@/lib/query-client";

interface AccountCacheProviderProps {
  /** Undefined while signed out. Pass it as `key` too, so that accounts never share a cache. */
  accountId: string | undefined;
  children: ReactNode;
}

/** Provides a query client, and renders `children` once its stored cache is restored. */
export function AccountCacheProvider({ accountId, children }: AccountCacheProviderProps) {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreCache(queryClient, accountId).then(() => setIsRestored(true));
  }, [queryClient, accountId]);

  useEffect(() => {
    if (isRestored && accountId) return persistCache(queryClient, accountId);
  }, [queryClient, accountId, isRestored]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
