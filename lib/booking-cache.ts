import type { QueryClient } from "@tanstack/react-query";

import type { BookingDetail, BookingSummary } from "./api/schema";

/** Key prefixes of the queries whose results depend on bookings. */
const DEPENDENT_PREFIXES: unknown[] = [
  "bookings",
  "calendar",
  "availability",
  "fleet-items",
  "customers",
];

export function getBookingDetailKey(id: string | undefined) {
  return ["bookings", "detail", id] as const;
}

/** Refetches everything derived from bookings, except their details. */
export function invalidateBookingViews(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [prefix, kind] }) =>
      DEPENDENT_PREFIXES.includes(prefix) && !(prefix === "bookings" && kind === "detail"),
  });
}

/** Writes a booking that the server returned to its detail and lists, then refetches the lists. */
export function storeBooking(queryClient: QueryClient, booking: BookingDetail): void {
  const queryKey = getBookingDetailKey(booking.id);
  // A request that started before the write would replace the result with older data.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, booking);
  queryClient.setQueriesData<BookingSummary[]>({ queryKey: ["bookings", "list"] }, (summaries) =>
    summaries?.some(({ id }) => id === booking.id)
      ? summaries.map((summary) => (summary.id === booking.id ? booking : summary))
      : undefined,
  );
  invalidateBookingViews(queryClient);
}
