import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button, Card, IconTile, Row, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail } from "@/lib/api/schema";
import { getAmountSign } from "@/lib/money";

export function BalanceNotice({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  if (getAmountSign(booking.balance) <= 0) return null;
  return (
    <Card style={styles.card}>
      <Row wrap gap="md" justify="flex-end">
        <Row gap="md" style={styles.amount}>
          <IconTile icon="cash" tone="warning" size={36} />
          <Text variant="bodyStrong">{`${formatMoney(booking.balance)} due`}</Text>
        </Row>
        <Button
          variant="tonal"
          size="small"
          label="Take payment"
          onPress={() => navigation.navigate("RecordPayment", { bookingId: booking.id })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 }, amount: { flexGrow: 1 } });
