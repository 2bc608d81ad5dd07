import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { FleetItemAvailability, QuoteRequest } from "@/lib/api/schema";

export interface AvailabilityRequest {
  startsAt: string;
  durationMinutes: number;
  /** This booking's own lines block nothing. */
  bookingId?: string;
}

function indexByFleetItem(entries: FleetItemAvailability[]): Map<string, FleetItemAvailability> {
  return new Map(entries.map((entry) => [entry.fleetItemId, entry]));
}

/** Each fleet item's price and state by ID. The previous answer stays while a new one loads. */
export function useAvailabilityQuery(query: AvailabilityRequest) {
  return useQuery({
    queryKey: ["availability", "fleet", query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/availability", { params: { query }, signal })),
    select: indexByFleetItem,
    placeholderData: keepPreviousData,
  });
}

/** The previous quote stays while a new one loads; `isPlaceholderData` tells them apart. */
export function useQuoteQuery(body: QuoteRequest | null) {
  return useQuery({
    queryKey: ["availability", "quote", body],
    queryFn: body
      ? ({ signal }) => unwrapResponse(api.POST("/bookings/quote", { body, signal }))
      : skipToken,
    placeholderData: body ? keepPreviousData : undefined,
  });
}

export function useAlternativesQuery(body: QuoteRequest) {
  return useQuery({
    queryKey: ["availability", "alternatives", body],
    queryFn: ({ signal }) => unwrapResponse(api.POST("/bookings/alternatives", { body, signal })),
  });
}

/** The ID of the zone that lists `postcode`, or null. Idle for a blank `postcode`. */
export function useZoneMatchQuery(postcode: string) {
  return useQuery({
    queryKey: ["availability", "zone", postcode],
    queryFn: postcode
      ? ({ signal }) =>
          unwrapResponse(
            api.GET("/delivery-zones/match", { params: { query: { postcode } }, signal }),
          )
      : skipToken,
    select: (match) => match.zoneId,
  });
}
