import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import { isApiError } from "@/lib/api/errors";
import type { BookingCreate, BookingDetail, BookingUpdate, QuoteRequest } from "@/lib/api/schema";
import { getBookingDetailKey, invalidateBookingViews, storeBooking } from "@/lib/booking-cache";

import { useIdempotentRequest } from "./use-idempotent-request";

const SEARCH_GC_TIME_MS = 60_000;

/** Bookings that touch the inclusive business dates. A range with today adds all that are out. */
export function getBookingListQueryOptions(startDate: string, endDate: string) {
  return queryOptions({
    queryKey: ["bookings", "list", startDate, endDate],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/bookings", { params: { query: { startDate, endDate } }, signal })),
  });
}

export function getBookingQueryOptions(id: string | undefined) {
  return queryOptions({
    queryKey: getBookingDetailKey(id),
    queryFn: id
      ? ({ signal }) =>
          unwrapResponse(api.GET("/bookings/{id}", { params: { path: { id } }, signal }))
      : skipToken,
  });
}

export function useBookingsQuery(startDate: string, endDate: string) {
  return useQuery(getBookingListQueryOptions(startDate, endDate));
}

export function useBookingQuery(id: string | undefined) {
  return useQuery(getBookingQueryOptions(id));
}

export function useFlaggedBookingsQuery() {
  return useQuery({
    queryKey: ["bookings", "flagged"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/flagged-bookings", { signal })),
  });
}

export function useBookingSearchQuery(search: string) {
  return useQuery({
    queryKey: ["bookings", "search", search],
    queryFn: search
      ? ({ signal }) =>
          unwrapResponse(api.GET("/bookings/search", { params: { query: { search } }, signal }))
      : skipToken,
    placeholderData: search ? keepPreviousData : undefined,
    gcTime: SEARCH_GC_TIME_MS,
    meta: { isPersisted: false },
  });
}

export function useBookingHistoryQuery(id: string) {
  return useQuery({
    queryKey: ["bookings", "history", id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/bookings/{id}/history", { params: { path: { id } }, signal })),
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

/** Returns the `onSuccess` of any mutation that answers with a `BookingDetail`. */
export function useStoreBooking(): (booking: BookingDetail) => void {
  const queryClient = useQueryClient();
  return (booking) => storeBooking(queryClient, booking);
}

/** A 409 means that the cached booking or availability is outdated. */
function refetchAfterConflict(queryClient: QueryClient, error: unknown, id?: string): void {
  if (!isApiError(error) || error.status !== 409) return;
  if (id) void queryClient.invalidateQueries({ queryKey: getBookingDetailKey(id) });
  invalidateBookingViews(queryClient);
}

export function useQuoteMutation() {
  return useMutation({
    mutationFn: (body: QuoteRequest) => unwrapResponse(api.POST("/bookings/quote", { body })),
  });
}

export function useCreateBookingMutation() {
  const queryClient = useQueryClient();
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: (body: BookingCreate) =>
      sendIdempotently(body, (headers) => unwrapResponse(api.POST("/bookings", { body, headers }))),
    onSuccess: useStoreBooking(),
    onError: (error) => refetchAfterConflict(queryClient, error),
  });
}

export function useUpdateBookingMutation() {
  const queryClient = useQueryClient();
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: ({ id, body }: { id: string; body: BookingUpdate }) =>
      sendIdempotently([id, body], (headers) =>
        unwrapResponse(api.PUT("/bookings/{id}", { params: { path: { id } }, body, headers })),
      ),
    onSuccess: useStoreBooking(),
    onError: (error, { id }) => refetchAfterConflict(queryClient, error, id),
  });
}

interface Cancellation {
  id: string;
  cancellationFee?: string;
  isNoShow?: boolean;
}

export function useCancelBookingMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, cancellationFee, isNoShow }: Cancellation) =>
      unwrapResponse(
        api.POST(isNoShow ? "/bookings/{id}/no-show" : "/bookings/{id}/cancel", {
          params: { path: { id } },
          body: { cancellationFee },
        }),
      ),
    onSuccess: useStoreBooking(),
    onError: (error, { id }) => refetchAfterConflict(queryClient, error, id),
  });
}

export function useDeleteBookingMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE("/bookings/{id}", { params: { path: { id } } })),
    onSuccess: () => invalidateBookingViews(queryClient),
  });
}
