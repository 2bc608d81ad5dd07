import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { BusinessUpdate } from "@/lib/api/schema";

import { sessionQueryOptions } from "./use-session";

export function useUpdateBusinessMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: BusinessUpdate) => unwrapResponse(api.PATCH("/business", { body })),
    onSuccess: (business) => {
      queryClient.setQueryData(
        sessionQueryOptions.queryKey,
        (session) => session && { ...session, business },
      );
    },
  });
}

export function useCurrencyStatusQuery() {
  return useQuery({
    queryKey: ["currency-status"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/business/currency-status", { signal })),
  });
}
