import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import {
  Badge,
  Button,
  Column,
  HeaderCard,
  Row,
  showToast,
  Text,
  Touchable,
} from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import type { BookingDetail } from "@/lib/api/schema";
import { getBookingStatusLabel } from "@/lib/booking-status";
import { BOOKING_SOURCE_LABELS } from "@/lib/booking-text";
import { useServices } from "@/lib/services";
import { formatDuration, getMinutesBetween } from "@/lib/time";

export function BookingHeaderCard({ booking }: { booking: BookingDetail }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { links } = useServices();
  const { formatDate, formatPhone, toDateTime } = useFormatters();
  const now = useNow();
  const { customer, startsAt } = booking;
  const date = formatDate(startsAt, toDateTime(startsAt).year === now.year ? "long" : "full");

  function contactCustomer(scheme: "tel" | "sms") {
    return links.openExternally(`${scheme}:${customer.phone}`).catch(() => {
      const message = `This device can’t do that. The number is ${formatPhone(customer.phone)}.`;
      showToast({ tone: "error", message });
    });
  }

  const buttonProps = { variant: "tonal", size: "small", style: styles.button } as const;
  return (
    <HeaderCard>
      <Column>
        <Row align="flex-start">
          <Touchable
            label={`Open customer ${customer.name}`}
            style={styles.customer}
            hitSlop={spacing.md}
            onPress={() =>
              navigation.navigate("CustomerDetail", { customerId: booking.customerId })
            }
          >
            <Text variant="heading" numberOfLines={3}>
              {customer.name}
            </Text>
          </Touchable>
          <Badge {...getBookingStatusLabel(booking, now)} />
        </Row>
        <Text variant="caption" color="muted">
          {date} · {BOOKING_SOURCE_LABELS[booking.source]}
        </Text>
      </Column>
      <TimeTrack startsAt={startsAt} endsAt={booking.endsAt} />
      <Row>
        <Button
          {...buttonProps}
          icon="phone-outline"
          label="Call"
          onPress={() => contactCustomer("tel")}
        />
        <Button
          {...buttonProps}
          icon="message-outline"
          label="Text"
          onPress={() => contactCustomer("sms")}
        />
        <Button
          {...buttonProps}
          icon="file-document-outline"
          label="Invoice"
          onPress={() =>
            navigation.navigate("BookingDocuments", { bookingId: booking.id, kind: "invoice" })
          }
        />
      </Row>
    </HeaderCard>
  );
}

function TimeTrack({ startsAt, endsAt }: { startsAt: string; endsAt: string }) {
  const styles = useStyles();
  const { formatTimeRange, toIsoDate } = useFormatters();
  const duration = formatDuration(getMinutesBetween(startsAt, endsAt));
  const showDate = toIsoDate(startsAt) !== toIsoDate(endsAt);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${formatTimeRange(startsAt, endsAt)}, ${duration}`}
      gap="md"
      style={styles.track}
    >
      <TrackTime time={startsAt} showDate={showDate} align="flex-start" />
      <Column flex style={styles.trackMiddle}>
        <Text variant="caption" color="muted" align="center">
          {duration}
        </Text>
        <View style={styles.trackLine}>
          <View style={styles.trackDot} />
          <View style={styles.trackBar} />
          <View style={styles.trackDot} />
        </View>
      </Column>
      <TrackTime time={endsAt} showDate={showDate} align="flex-end" />
    </Row>
  );
}

interface TrackTimeProps {
  time: string;
  showDate: boolean;
  align: "flex-start" | "flex-end";
}

function TrackTime({ time, showDate, align }: TrackTimeProps) {
  const { formatDate, formatTime } = useFormatters();
  const [clockTime, meridiem] = formatTime(time).split(" ");
  return (
    <Column align={align}>
      <Text variant="title">
        {clockTime}{" "}
        <Text variant="micro" color="muted">
          {meridiem}
        </Text>
      </Text>
      {showDate && (
        <Text variant="caption" color="muted">
          {formatDate(time, "medium")}
        </Text>
      )}
    </Column>
  );
}

const DOT_SIZE = 8;

const useStyles = createThemedStyles(({ colors }) => ({
  customer: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  track: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  trackMiddle: { paddingBottom: spacing.sm },
  trackLine: { flexDirection: "row", alignItems: "center" },
  trackBar: { flex: 1, height: 2, backgroundColor: colors.accent },
  trackDot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
