import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type {
  BookingBatch,
  MoveRequest,
  PeriodScope,
  UnavailabilityPeriodInput,
} from "@/lib/api/schema";
import { getBookingDetailKey, invalidateBookingViews } from "@/lib/booking-cache";

import { useIdempotentRequest } from "./use-idempotent-request";

/** Under "calendar", so that any change to a booking refreshes the affected bookings. */
const CLOSURES_KEY = ["calendar", "closures"];
const PREVIEW_OPTIONS = { staleTime: 0, gcTime: 0, meta: { isPersisted: false } };

function getClosureKey(id: string) {
  return [...CLOSURES_KEY, "detail", id];
}

/** Closures that have not ended, in start order. */
export function useClosuresQuery() {
  return useQuery({
    queryKey: [...CLOSURES_KEY, "list"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/unavailability-periods", { signal })),
  });
}

export function useClosureQuery(id: string) {
  return useQuery({
    queryKey: getClosureKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/unavailability-periods/{id}", { params: { path: { id } }, signal })),
  });
}

/** The bookings that a closure of `scope` would affect. */
export function useClosurePreviewQuery(scope: PeriodScope) {
  return useQuery({
    queryKey: [...CLOSURES_KEY, "preview", scope],
    queryFn: ({ signal }) =>
      unwrapResponse(api.POST("/unavailability-periods/preview", { body: scope, signal })),
    placeholderData: keepPreviousData,
    ...PREVIEW_OPTIONS,
  });
}

/** Creates a closure, or replaces the one with `id`. */
export function useSaveClosureMutation(id?: string) {
  const queryClient = useQueryClient();
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: (body: UnavailabilityPeriodInput) =>
      id
        ? unwrapResponse(
            api.PUT("/unavailability-periods/{id}", { params: { path: { id } }, body }),
          )
        : sendIdempotently(body, (headers) =>
            unwrapResponse(api.POST("/unavailability-periods", { body, headers })),
          ),
    onSuccess: (closure) => {
      queryClient.setQueryData(getClosureKey(closure.id), closure);
      invalidateBookingViews(queryClient);
    },
  });
}

export function useDeleteClosureMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE("/unavailability-periods/{id}", { params: { path: { id } } })),
    onSuccess: () => invalidateBookingViews(queryClient),
  });
}

export function useMovePreviewQuery(body: MoveRequest) {
  return useQuery({
    queryKey: [...CLOSURES_KEY, "move-preview", body],
    queryFn: ({ signal }) => unwrapResponse(api.POST("/booking-moves/preview", { body, signal })),
    ...PREVIEW_OPTIONS,
  });
}

function useInvalidateBatch() {
  const queryClient = useQueryClient();
  return ({ bookingIds }: BookingBatch) => {
    for (const id of bookingIds)
      void queryClient.invalidateQueries({ queryKey: getBookingDetailKey(id) });
    invalidateBookingViews(queryClient);
  };
}

export function useMoveBookingsMutation() {
  const sendIdempotently = useIdempotentRequest();
  const invalidateBatch = useInvalidateBatch();
  return useMutation({
    mutationFn: (body: MoveRequest) =>
      sendIdempotently(body, (headers) =>
        unwrapResponse(api.POST("/booking-moves", { body, headers })),
      ),
    onSuccess: (_result, body) => invalidateBatch(body),
  });
}

export function useCancelBookingsMutation() {
  const sendIdempotently = useIdempotentRequest();
  const invalidateBatch = useInvalidateBatch();
  return useMutation({
    mutationFn: (body: BookingBatch) =>
      sendIdempotently(body, (headers) =>
        unwrapResponse(api.POST("/booking-cancellations", { body, headers })),
      ),
    onSuccess: (_result, body) => invalidateBatch(body),
  });
}
