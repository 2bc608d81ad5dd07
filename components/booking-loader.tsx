import type { ReactNode } from "react";

import { useBookingQuery } from "@/hooks/use-bookings";
import { useWithPendingChanges } from "@/hooks/use-pending-changes";
import type { BookingDetail } from "@/lib/api/schema";

import { FormSkeleton, QueryState, Screen, StackHeader } from "./ui";

interface BookingLoaderProps {
  title: string;
  bookingId: string;
  children: (booking: BookingDetail) => ReactNode;
}

/** Renders a form about a booking, which stays current and includes its pending changes. */
export function BookingLoader({ title, bookingId, children }: BookingLoaderProps) {
  const bookingQuery = useBookingQuery(bookingId);
  const booking = useWithPendingChanges(bookingQuery.data);
  if (booking) return children(booking);
  return (
    <Screen header={<StackHeader title={title} leading="close" />}>
      <QueryState query={bookingQuery} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
