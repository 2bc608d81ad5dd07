import { useNavigation } from "@react-navigation/native";

import { Button, IconTile, ListGroup, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail } from "@/lib/api/schema";
import { getAmountSign } from "@/lib/money";

export function BalanceNotice({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  if (getAmountSign(booking.balance) <= 0) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="cash" tone="warning" size={36} />}
        title={`${formatMoney(booking.balance)} due`}
        trailing={
          <Button
            variant="tonal"
            size="small"
            label="Take payment"
            onPress={() => navigation.navigate("RecordPayment", { bookingId: booking.id })}
          />
        }
      />
    </ListGroup>
  );
}
