import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { DeliveryZoneCreate, DeliveryZoneResponse } from "@/lib/api/schema";

import { useIdempotentRequest } from "./use-idempotent-request";

export type DeliveryZone = DeliveryZoneResponse;

const DELIVERY_ZONES_KEY = ["delivery-zones"];

export function useDeliveryZonesQuery() {
  return useQuery({
    queryKey: DELIVERY_ZONES_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/delivery-zones", { signal })),
  });
}

/** Updates the zone with `id`, or creates one when `id` is undefined. */
export function useSaveDeliveryZoneMutation(id: string | undefined) {
  const queryClient = useQueryClient();
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: (body: DeliveryZoneCreate) =>
      id
        ? unwrapResponse(api.PATCH("/delivery-zones/{id}", { params: { path: { id } }, body }))
        : sendIdempotently(body, (headers) =>
            unwrapResponse(api.POST("/delivery-zones", { body, headers })),
          ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DELIVERY_ZONES_KEY }),
  });
}

export function useDeleteDeliveryZoneMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE("/delivery-zones/{id}", { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DELIVERY_ZONES_KEY }),
  });
}
