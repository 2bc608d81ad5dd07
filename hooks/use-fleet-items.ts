import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { FleetItemCreate, FleetItemResponse, FleetItemUpdate } from "@/lib/api/schema";

import { useIdempotentRequest } from "./use-idempotent-request";

export type FleetItem = FleetItemResponse;

const FLEET_ITEMS_KEY = ["fleet-items"];

/** Every fleet item, including retired ones, ordered by type and name. */
export const fleetItemsQueryOptions = queryOptions({
  queryKey: FLEET_ITEMS_KEY,
  queryFn: ({ signal }) => unwrapResponse(api.GET("/fleet-items", { signal })),
});

export function useFleetItemsQuery() {
  return useQuery(fleetItemsQueryOptions);
}

export function useUpcomingBookingsQuery(fleetItemId: string) {
  return useQuery({
    queryKey: ["bookings", "upcoming", fleetItemId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET("/fleet-items/{id}/upcoming-bookings", {
          params: { path: { id: fleetItemId } },
          signal,
        }),
      ),
  });
}

function updateCachedFleetItem(queryClient: QueryClient, id: string, changes: Partial<FleetItem>) {
  queryClient.setQueryData<FleetItem[]>(FLEET_ITEMS_KEY, (fleetItems) =>
    fleetItems?.map((fleetItem) =>
      fleetItem.id === id ? { ...fleetItem, ...changes } : fleetItem,
    ),
  );
}

function patchFleetItem(id: string, body: FleetItemUpdate) {
  return unwrapResponse(api.PATCH("/fleet-items/{id}", { params: { path: { id } }, body }));
}

/** A `count` above 1 creates identical fleet items with numbered names. */
export function useCreateFleetItemsMutation() {
  const queryClient = useQueryClient();
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: ({ count, ...body }: FleetItemCreate & { count: number }) =>
      sendIdempotently([count, body], async (headers) => {
        if (count === 1) return [await unwrapResponse(api.POST("/fleet-items", { body, headers }))];
        const batch = await unwrapResponse(
          api.POST("/fleet-items/batch", { body: { ...body, count }, headers }),
        );
        return batch.fleetItems;
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FLEET_ITEMS_KEY }),
  });
}

export function useUpdateFleetItemMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, changes }: { id: string; changes: FleetItemUpdate }) =>
      patchFleetItem(id, changes),
    onSuccess: (fleetItem) => updateCachedFleetItem(queryClient, fleetItem.id, fleetItem),
  });
}

/** Optimistic: the cache changes at once and reverts if the request fails. */
export function useSetShowOnlineMutation(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    // Rapid toggles of one fleet item reach the server in order.
    scope: { id: `show-online:${id}` },
    mutationFn: (showOnline: boolean) => patchFleetItem(id, { showOnline }),
    onMutate: async (showOnline) => {
      await queryClient.cancelQueries({ queryKey: FLEET_ITEMS_KEY });
      updateCachedFleetItem(queryClient, id, { showOnline });
    },
    onError: (_error, showOnline) => {
      updateCachedFleetItem(queryClient, id, { showOnline: !showOnline });
      void queryClient.invalidateQueries({ queryKey: FLEET_ITEMS_KEY });
    },
  });
}

export function useDeleteFleetItemMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE("/fleet-items/{id}", { params: { path: { id } } })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: FLEET_ITEMS_KEY }),
  });
}
