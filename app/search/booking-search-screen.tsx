import { useState } from "react";

import { BookingCard } from "@/components/booking-card";
import {
  Column,
  EmptyState,
  QueryState,
  Screen,
  ScreenList,
  SearchField,
  StackHeader,
  Text,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useBookingSearchQuery, useBookingsQuery } from "@/hooks/use-bookings";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useIsOnline } from "@/hooks/use-is-online";
import { useToday } from "@/hooks/use-now";
import { useListWithPendingChanges } from "@/hooks/use-pending-changes";
import type { BookingSummary } from "@/lib/api/schema";
import { matchesSearch } from "@/lib/search-text";

/** The most results that `GET /bookings/search` returns. */
const MAX_RESULT_COUNT = 20;

function filterBookings(bookings: BookingSummary[], search: string): BookingSummary[] {
  const searchWords = search.replace(/[()+.-]/g, " ");
  return bookings.filter(({ number, customer }) =>
    matchesSearch(
      `#${number} ${customer.name} ${customer.phone} ${customer.email ?? ""}`,
      searchWords,
    ),
  );
}

export function BookingSearchScreen() {
  const [text, setText] = useState("");
  const isOnline = useIsOnline();
  const today = useToday();
  // One letter matches nearly everyone, but one digit can be a booking number.
  const search = useDebouncedValue(/\d|\S.*\S/.test(text) ? text.trim() : "");
  const searchQuery = useBookingSearchQuery(search);
  const todayBookings = useBookingsQuery(today, today).data;

  const foundBookings = isOnline
    ? searchQuery.data
    : todayBookings && filterBookings(todayBookings, search);
  const bookings = useListWithPendingChanges(search ? foundBookings : []);

  const emptyState = search ? (
    <EmptyState
      illustration={isOnline ? "text-search" : "wifi-off"}
      title="No bookings found"
      message={
        isOnline
          ? `Nothing matches “${search}”. Try part of the name or phone number.`
          : "Only today’s bookings can be searched while you’re offline."
      }
    />
  ) : (
    <EmptyState
      illustration="magnify"
      title="Find any booking"
      message="Type a booking number, or part of a name or phone number."
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader title="Search">
          <SearchField
            onHeader
            autoFocus
            label="Search bookings"
            placeholder="Number, name or phone"
            value={text}
            onChangeText={setText}
          />
        </StackHeader>
      }
    >
      <QueryState
        padded
        query={{ ...searchQuery, data: bookings }}
        isEmpty={(results) => results.length === 0}
        // Without the wrapper it would be centred, and so lie under the keyboard.
        empty={<Column>{emptyState}</Column>}
      >
        {(results) => (
          <ScreenList
            data={results}
            keyExtractor={(booking) => booking.id}
            renderItem={({ item }) => <BookingCard booking={item} showDate />}
            ListFooterComponent={<ResultsNote isOnline={isOnline} resultCount={results.length} />}
            ListFooterComponentStyle={{ paddingTop: spacing.lg }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ResultsNote({ isOnline, resultCount }: { isOnline: boolean; resultCount: number }) {
  if (isOnline && resultCount < MAX_RESULT_COUNT) return null;
  return (
    <Text variant="caption" color="muted" align="center">
      {isOnline
        ? "There may be more. Type more to narrow it down."
        : "You’re offline, so these are only today’s bookings."}
    </Text>
  );
}
