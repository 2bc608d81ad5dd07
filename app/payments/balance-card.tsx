import { StyleSheet } from "react-native";

import { Avatar, Card, Column, Row, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail } from "@/lib/api/schema";
import { getAmountSign, negateAmount } from "@/lib/money";

/** A negative balance is shown as a positive credit. */
export function describeBalance(balance: string) {
  const sign = getAmountSign(balance);
  return {
    label: sign < 0 ? "Credit" : "Balance",
    amount: sign < 0 ? negateAmount(balance) : balance,
    color: sign > 0 ? ("primary" as const) : ("success" as const),
  };
}

export function BalanceCard({ booking }: { booking: BookingDetail }) {
  const { formatMoney } = useFormatters();
  const { label, amount, color } = describeBalance(booking.balance);
  return (
    <Card>
      <Row wrap gap="md" justify="flex-end">
        <Row gap="md" style={styles.customer}>
          <Avatar name={booking.customer.name} />
          <Column flex>
            <Text variant="cardTitle" numberOfLines={2}>
              {booking.customer.name}
            </Text>
            <Text variant="caption" color="muted">
              #{booking.number} · Total {formatMoney(booking.total)}
            </Text>
          </Column>
        </Row>
        <Column>
          <Text variant="caption" color="muted" align="right">
            {label}
          </Text>
          <Text variant="title" color={color} align="right">
            {formatMoney(amount)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

// A balance that leaves the customer less than this width moves to its own line.
const styles = StyleSheet.create({ customer: { flexGrow: 1, flexBasis: 170 } });
