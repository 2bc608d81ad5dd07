import {
  Card,
  EmptyState,
  HeaderCard,
  QueryState,
  Screen,
  ScreenList,
  StackHeader,
} from "@/components/ui";
import { useOutstandingBalancesQuery } from "@/hooks/use-reports";
import { formatCount } from "@/lib/text";

import { BalanceRow } from "./balance-row";
import { HeadlineAmount } from "./payments-overview";

const MAX_BOOKING_COUNT = 1000;

export function BalancesScreen() {
  const balancesQuery = useOutstandingBalancesQuery(MAX_BOOKING_COUNT);
  return (
    <Screen scroll={false} header={<StackHeader title="Outstanding balances" />}>
      <QueryState
        padded
        query={balancesQuery}
        isEmpty={(balances) => balances.bookingCount === 0}
        empty={
          <EmptyState
            illustration="cash-check"
            title="Nothing owed"
            message="Every rental up to today is paid."
          />
        }
      >
        {({ bookings, bookingCount, totalAmount }) => (
          <ScreenList
            data={bookings}
            keyExtractor={(booking) => booking.bookingId}
            onRefresh={balancesQuery.refetch}
            ListHeaderComponent={
              <HeaderCard>
                <HeadlineAmount
                  label="Owed to date"
                  amount={totalAmount}
                  caption={
                    formatCount(bookingCount, "booking") +
                    (bookingCount > bookings.length ? ` · latest ${bookings.length} shown` : "")
                  }
                />
              </HeaderCard>
            }
            renderItem={({ item }) => (
              <Card padded={false}>
                <BalanceRow booking={item} />
              </Card>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
