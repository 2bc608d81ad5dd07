import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { spacing, type ColorName } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import type { BookingSummary } from "@/lib/api/schema";
import {
  findLinesAwaitingReturn,
  getBookingStatusLabel,
  isBookingCancelled,
  isBookingOpen,
} from "@/lib/booking-status";
import {
  DELIVERY_KIND_LABELS,
  formatAwaitedReturn,
  formatFleetItemNames,
} from "@/lib/booking-text";
import type { Formatters } from "@/lib/formatters";
import { getAmountSign, negateAmount } from "@/lib/money";
import { joinDetails } from "@/lib/text";

import { Badge, Card, Column, CraftTile, Divider, Icon, Row, Text, type IconName } from "./ui";

interface BookingCardProps {
  booking: BookingSummary;
  /** Adds the date and the booking number, for lists that span several days. */
  showDate?: boolean;
  /** Defaults to opening the booking. */
  onPress?: () => void;
}

interface Notice {
  icon: IconName;
  text: string;
}

function describeBalance(
  booking: BookingSummary,
  { formatMoney }: Formatters,
): { text: string; color: ColorName } | null {
  const sign = getAmountSign(booking.balance);
  if (sign > 0) return { text: `${formatMoney(booking.balance)} due`, color: "foreground" };
  if (sign < 0)
    return { text: `${formatMoney(negateAmount(booking.balance))} credit`, color: "info" };
  const hasNoCharges = isBookingCancelled(booking) && getAmountSign(booking.total) === 0;
  return hasNoCharges ? null : { text: "Paid", color: "success" };
}

function describeTime(
  { startsAt, endsAt }: BookingSummary,
  showDate: boolean,
  formatters: Formatters,
): string {
  const range = formatters.formatTimeRange(startsAt, endsAt);
  const isSingleDay = formatters.toIsoDate(startsAt) === formatters.toIsoDate(endsAt);
  return showDate && isSingleDay ? `${formatters.formatRelativeDay(startsAt)} · ${range}` : range;
}

export const BookingCard = memo(function BookingCard({
  booking,
  showDate = false,
  onPress,
}: BookingCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const now = useNow();

  const status = getBookingStatusLabel(booking, now);
  const isOverdue = status.tone === "error";
  const isOpen = isBookingOpen(booking);
  const time = describeTime(booking, showDate, formatters);
  const balance = describeBalance(booking, formatters);
  const isSigned = booking.signedWaiverCount >= booking.riderCount;
  const signedCount = `${Math.min(booking.signedWaiverCount, booking.riderCount)} of ${booking.riderCount}`;
  const subtitle = joinDetails(
    showDate && `#${booking.number}`,
    formatFleetItemNames(booking.lines),
    booking.deliveryKind && DELIVERY_KIND_LABELS[booking.deliveryKind],
  );

  const notices: Notice[] = [];
  const awaitedLines = findLinesAwaitingReturn(booking.lines, now);
  if (awaitedLines.length > 0)
    notices.push({ icon: "alert", text: formatAwaitedReturn(awaitedLines) });
  if (booking.reviewFlag) notices.push({ icon: "flag", text: "Needs review" });

  const label = [
    booking.customer.name,
    subtitle,
    status.label,
    time,
    isOpen && `${signedCount} signed`,
    balance?.text,
    ...notices.map(({ text }) => text),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Card
      padded={false}
      label={label}
      style={isOverdue && styles.overdue}
      onPress={onPress ?? (() => navigation.navigate("BookingDetail", { bookingId: booking.id }))}
    >
      <Row gap="md" style={styles.main}>
        <CraftTile
          type={booking.lines[0]?.fleetItemType ?? "other"}
          tone={isOverdue ? "error" : isOpen ? "primary" : "muted"}
        />
        <Column flex>
          <Text variant="cardTitle" numberOfLines={1}>
            {booking.customer.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
        <Badge {...status} />
      </Row>
      <Divider />
      <Row wrap style={styles.footer}>
        <Row gap="xs" style={styles.shrink}>
          <Icon name="clock-outline" size={15} />
          <Text variant="captionStrong" style={styles.shrink}>
            {time}
          </Text>
        </Row>
        {isOpen && !showDate && (
          <Row gap="xs" style={styles.signedCount}>
            <Icon
              name={isSigned ? "check-decagram" : "draw"}
              size={15}
              color={isSigned ? "success" : "warning"}
            />
            <Text variant="captionStrong" color={isSigned ? "success" : "warning"}>
              {signedCount}
            </Text>
          </Row>
        )}
        {balance && (
          <Text variant="captionStrong" color={balance.color} style={styles.balance}>
            {balance.text}
          </Text>
        )}
      </Row>
      {notices.map(({ icon, text }) => (
        <Row key={icon} gap="xs" style={styles.notice}>
          <Icon name={icon} size={15} color="warning" />
          <Text variant="captionStrong" color="warning" style={styles.shrink}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  overdue: { borderColor: colors.error },
  main: { paddingHorizontal: 14, paddingVertical: spacing.md },
  footer: { columnGap: 6, rowGap: spacing.xs, paddingHorizontal: 14, paddingVertical: 10 },
  shrink: { flexShrink: 1 },
  balance: { minWidth: 64, marginLeft: "auto", textAlign: "right" },
  signedCount: { marginLeft: "auto" },
  notice: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
}));
