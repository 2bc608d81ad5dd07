import { useNavigation } from "@react-navigation/native";

import { Banner, Button, ListGroup, SectionTitle, Skeleton } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useOutstandingBalancesQuery } from "@/hooks/use-reports";

import { BalanceRow } from "./balance-row";

const PREVIEW_BOOKING_COUNT = 5;

export function BalancesSection() {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { data: balances, isError, refetch } = useOutstandingBalancesQuery(PREVIEW_BOOKING_COUNT);

  function renderBalances() {
    if (!balances && isError) {
      const action = { label: "Retry", onPress: refetch };
      return <Banner tone="error" message="Couldn’t load the balances." action={action} />;
    }
    if (!balances) return <Skeleton height={56} />;
    if (balances.bookingCount === 0) {
      return <Banner tone="success" message="Every rental up to today is paid." />;
    }
    return (
      <ListGroup>
        {balances.bookings.map((booking) => (
          <BalanceRow key={booking.bookingId} booking={booking} />
        ))}
        {balances.bookingCount > PREVIEW_BOOKING_COUNT && (
          <Button
            variant="link"
            label={`See all ${balances.bookingCount} unpaid bookings`}
            onPress={() => navigation.navigate("OutstandingBalances")}
          />
        )}
      </ListGroup>
    );
  }

  return (
    <>
      <SectionTitle
        title="Outstanding balances"
        detail={balances?.bookingCount ? `${formatMoney(balances.totalAmount)} to date` : undefined}
      />
      {renderBalances()}
    </>
  );
}
