import { BookingCard } from "@/components/booking-card";
import {
  Banner,
  Card,
  ListSkeleton,
  QueryState,
  SectionTitle,
  Text,
  type QueryStatus,
} from "@/components/ui";
import type { FleetItem } from "@/hooks/use-fleet-items";
import type { BookingSummary } from "@/lib/api/schema";
import { formatCount } from "@/lib/text";

interface UpcomingBookingsProps {
  fleetItem: FleetItem;
  query: QueryStatus<BookingSummary[]>;
}

export function UpcomingBookings({ fleetItem, query }: UpcomingBookingsProps) {
  const reservedCount =
    query.data?.filter(({ lines }) =>
      lines.some((line) => line.fleetItemId === fleetItem.id && line.state === "reserved"),
    ).length ?? 0;
  return (
    <>
      {fleetItem.status !== "active" && reservedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(reservedCount, "booking needs", "bookings need")} another craft`}
          message="Open each one to swap the craft or move the time."
        />
      )}
      <SectionTitle title="Upcoming bookings" />
      <QueryState
        query={query}
        skeleton={<ListSkeleton count={2} />}
        isEmpty={(bookings) => bookings.length === 0}
        empty={
          <Card>
            <Text color="muted">Nothing booked on this craft.</Text>
          </Card>
        }
      >
        {(bookings) =>
          bookings.map((booking) => <BookingCard key={booking.id} booking={booking} showDate />)
        }
      </QueryState>
    </>
  );
}
