import { queryOptions, useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { api, unwrapResponse } from "@/lib/api/client";
import type { BookingDetail } from "@/lib/api/schema";
import { getPeriodRange, shiftPeriod, type CalendarView } from "@/lib/calendar-periods";
import type { FleetItemType } from "@/lib/fleet-item-types";
import { addDays } from "@/lib/time";

import { getBookingListQueryOptions } from "./use-bookings";

const VIEWS: CalendarView[] = ["day", "week", "month"];

function getDayQueryOptions(date: string) {
  return queryOptions({
    queryKey: ["calendar", "day", date],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/calendar/day", { params: { query: { date } }, signal })),
  });
}

function getWeekQueryOptions(date: string) {
  const { startDate } = getPeriodRange("week", date);
  return queryOptions({
    queryKey: ["calendar", "week", startDate],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/calendar/week", { params: { query: { startDate } }, signal })),
  });
}

function getLoadsQueryOptions(view: CalendarView, date: string, type: FleetItemType | undefined) {
  const query = { ...getPeriodRange(view, date), type };
  return queryOptions({
    queryKey: ["calendar", "loads", query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/calendar/loads", { params: { query }, signal })),
  });
}

export function useCalendarDayQuery(date: string) {
  return useQuery(getDayQueryOptions(date));
}

/** The week that contains `date`. */
export function useCalendarWeekQuery(date: string) {
  return useQuery(getWeekQueryOptions(date));
}

/** The count and load of each day of the week or month that contains `date`. */
export function useDayLoadsQuery(view: CalendarView, date: string, type?: FleetItemType) {
  return useQuery(getLoadsQueryOptions(view, date, type));
}

function prefetchPeriod(
  queryClient: QueryClient,
  view: CalendarView,
  date: string,
  type?: FleetItemType,
): Promise<unknown> {
  if (view === "day") return queryClient.prefetchQuery(getDayQueryOptions(date));
  return Promise.all([
    queryClient.prefetchQuery(getLoadsQueryOptions(view, date, type)),
    view === "week"
      ? queryClient.prefetchQuery(getWeekQueryOptions(date))
      : queryClient.prefetchQuery(getBookingListQueryOptions(date, date)),
  ]);
}

/** Fills the cache that the calendar opens from when the device is offline. */
export function prefetchCalendar(queryClient: QueryClient, today: string): Promise<unknown> {
  return Promise.all([
    ...VIEWS.map((view) => prefetchPeriod(queryClient, view, today)),
    prefetchPeriod(queryClient, "day", addDays(today, 1)),
  ]);
}

const PREFETCH_DELAY_MS = 250;

/** Prefetches the adjacent periods and the other views of `date`, once the user pauses on it. */
export function useNeighborPrefetch(view: CalendarView, date: string, type?: FleetItemType): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => {
      void prefetchPeriod(queryClient, view, shiftPeriod(view, date, 1), type);
      void prefetchPeriod(queryClient, view, shiftPeriod(view, date, -1), type);
      for (const otherView of VIEWS) void prefetchPeriod(queryClient, otherView, date, type);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient, view, date, type]);
}

/** Shows the reserved lines of a saved `booking` at their new positions before the refetch. */
export function storeMovedLines(queryClient: QueryClient, date: string, booking: BookingDetail) {
  queryClient.setQueryData(
    getDayQueryOptions(date).queryKey,
    (day) =>
      day && {
        ...day,
        lines: day.lines.map((line) => {
          const saved = booking.lines.find(({ id }) => id === line.id);
          if (saved?.state !== "reserved") return line;
          const { fleetItemId, startsAt, endsAt } = saved;
          return { ...line, fleetItemId, startsAt, endsAt };
        }),
      },
  );
}
