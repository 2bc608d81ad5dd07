import { replaceEqualDeep, type QueryClient } from "@tanstack/react-query";

import { getBookingListQueryOptions } from "@/hooks/use-bookings";
import { prefetchCalendar } from "@/hooks/use-calendar";
import { fleetItemsQueryOptions } from "@/hooks/use-fleet-items";
import { api, unwrapResponse } from "@/lib/api/client";
import { getBookingDetailKey } from "@/lib/booking-cache";
import { addDays } from "@/lib/time";

/** An unchanged booking is written again at this age, so that the stored cache keeps it. */
const RENEWAL_AGE_MS = 60 * 60 * 1000;

async function prefetchBookingDetails(queryClient: QueryClient, today: string): Promise<void> {
  const requestedAt = Date.now();
  const query = { startDate: today, endDate: addDays(today, 1) };
  const bookings = await unwrapResponse(api.GET("/bookings/details", { params: { query } }));
  for (const booking of bookings) {
    const queryKey = getBookingDetailKey(booking.id);
    const { data, dataUpdatedAt = 0 } = queryClient.getQueryState(queryKey) ?? {};
    const isCurrent =
      replaceEqualDeep(data, booking) === data && dataUpdatedAt > requestedAt - RENEWAL_AGE_MS;
    // A save that finished during the request is newer than this response.
    if (!isCurrent && dataUpdatedAt <= requestedAt) queryClient.setQueryData(queryKey, booking);
  }
}

/** Loads what the dock needs without a signal, whether or not it has been viewed. */
export async function prefetchOfflineData(queryClient: QueryClient, today: string): Promise<void> {
  await Promise.all([
    prefetchBookingDetails(queryClient, today),
    prefetchCalendar(queryClient, today),
    queryClient.fetchQuery(fleetItemsQueryOptions),
    // Tomorrow's list is what Today shows after midnight.
    ...[today, addDays(today, 1)].map((date) =>
      queryClient.fetchQuery(getBookingListQueryOptions(date, date)),
    ),
  ]);
}
