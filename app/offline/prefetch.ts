import { replaceEqualDeep, type QueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import { addDays } from "@/lib/time";

async function prefetchBookingDetails(queryClient: QueryClient, today: string): Promise<void> {
  const requestedAt = Date.now();
  const query = { startDate: today, endDate: addDays(today, 1) };
  const bookings = await unwrapResponse(api.GET("/bookings/details", { params: { query } }));
  for (const booking of bookings) {
    const queryKey = ["bookings", "detail", booking.id];
    const { data, dataUpdatedAt = 0 } = queryClient.getQueryState(queryKey) ?? {};
    const isUnchanged = replaceEqualDeep(data, booking) === data;
    // A save that finished during the request is newer than this response.
    if (!isUnchanged && dataUpdatedAt <= requestedAt) queryClient.setQueryData(queryKey, booking);
  }
}

/** Loads what the dock needs without a signal, whether or not it has been viewed. */
export async function prefetchOfflineData(queryClient: QueryClient, today: string): Promise<void> {
  await Promise.all([prefetchBookingDetails(queryClient, today)]);
}
