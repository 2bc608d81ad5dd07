import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Badge, Card, Column, Icon, Text, Touchable } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { useBusiness } from "@/hooks/use-session";
import type { BookingSummary } from "@/lib/api/schema";
import { getBookingStatusLabel } from "@/lib/booking-status";
import { formatFleetItemNames } from "@/lib/booking-text";
import { formatDatedRange } from "@/lib/closure-text";
import { playHaptic } from "@/lib/haptics";

interface AffectedBookingRowProps {
  booking: BookingSummary;
  isChecked: boolean;
  /** Undefined for a booking that is out, which can be neither moved nor cancelled. */
  onToggle: (() => void) | undefined;
}

export function AffectedBookingRow({ booking, isChecked, onToggle }: AffectedBookingRowProps) {
  const navigation = useNavigation();
  const { timeZone } = useBusiness();
  const status = getBookingStatusLabel(booking, useNow());
  const { name } = booking.customer;
  const time = formatDatedRange(booking, timeZone);
  const items = `#${booking.number} · ${formatFleetItemNames(booking.lines)}`;
  return (
    <Card padded={false} style={styles.card}>
      {onToggle ? (
        <Touchable
          role="checkbox"
          label={`${name}, #${booking.number}`}
          aria-checked={isChecked}
          style={styles.leading}
          onPress={() => {
            playHaptic("selection");
            onToggle();
          }}
        >
          <Icon
            name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
            size={26}
            color={isChecked ? "primary" : "muted"}
          />
        </Touchable>
      ) : (
        <View style={styles.leading}>
          <Icon name="waves" size={24} color={status.tone} />
        </View>
      )}
      <Touchable
        label={[name, time, items, status.label].join(", ")}
        style={styles.content}
        onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
      >
        <Column flex>
          <Text variant="cardTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="captionStrong">{time}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {items}
          </Text>
        </Column>
        {booking.status !== "confirmed" && <Badge {...status} />}
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  leading: { width: 54, alignItems: "center", justifyContent: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
});
