import { useQuery } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";

/** The countries, time zones and currencies that a business can choose from. */
export function useLocalesQuery() {
  return useQuery({
    queryKey: ["locales"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/locales", { signal })),
    staleTime: Infinity,
    meta: { isLive: false },
  });
}
