import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { WidgetSetup } from "@/lib/api/schema";

/** Persisted, so the QR code can be shown at a dock without a connection. */
export function useWidgetSetupQuery(): UseQueryResult<WidgetSetup> {
  return useQuery({
    queryKey: ["widget-setup"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/business/widget", { signal })),
    meta: { isPersisted: true },
  });
}
