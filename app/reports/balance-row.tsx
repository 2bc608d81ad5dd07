import { useNavigation } from "@react-navigation/native";

import { Icon, ListRow, Row, Text } from "@/components/ui";
import type { ColorName } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import type { OutstandingBalance } from "@/lib/api/schema";

interface BookingAmountRowProps {
  bookingId: string;
  title: string;
  subtitle: string;
  amount: string;
  amountColor?: ColorName;
}

export function BookingAmountRow({
  bookingId,
  title,
  subtitle,
  amount,
  amountColor,
}: BookingAmountRowProps) {
  const navigation = useNavigation();
  const amountText = useFormatters().formatMoney(amount);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${amountText}`}
      onPress={() => navigation.navigate("BookingDetail", { bookingId })}
      trailing={
        <Row gap="xs">
          <Text variant="bodyStrong" color={amountColor}>
            {amountText}
          </Text>
          <Icon name="chevron-right" />
        </Row>
      }
    />
  );
}

export function BalanceRow({ booking }: { booking: OutstandingBalance }) {
  const { formatRelativeDay } = useFormatters();
  return (
    <BookingAmountRow
      bookingId={booking.bookingId}
      title={booking.customerName}
      subtitle={`#${booking.bookingNumber} · ${formatRelativeDay(booking.startsAt)}`}
      amount={booking.balance}
      amountColor="warning"
    />
  );
}
