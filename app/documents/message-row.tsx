import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Badge, Button, Column, IconTile, Row, Text, type Tone } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail, MessageSummary } from "@/lib/api/schema";

import { describeMessageKind } from "./email-kinds";

const TILE_SIZE = 36;

function describeStatus({ status, channel }: MessageSummary): { label: string; tone: Tone } {
  switch (status) {
    case "sent":
      return { label: "Sent", tone: "success" };
    case "pending":
      return { label: channel === "sms" ? "Text pending" : "Email pending", tone: "warning" };
    case "failed":
      return { label: "Failed", tone: "error" };
    case "cancelled":
      return { label: "Not sent", tone: "muted" };
  }
}

/** A failed message needs no action once a later one of its kind has been queued. */
export function needsResending(message: MessageSummary, messages: MessageSummary[]): boolean {
  const laterMessages = messages.slice(messages.indexOf(message) + 1);
  return message.status === "failed" && !laterMessages.some(({ kind }) => kind === message.kind);
}

interface MessageRowProps {
  booking: BookingDetail;
  message: MessageSummary;
}

export function MessageRow({ booking, message }: MessageRowProps) {
  const navigation = useNavigation();
  const { formatDateTime, formatPhone } = useFormatters();
  const { label, icon } = describeMessageKind(message.kind);
  const isEmail = message.channel === "email";
  const isUnresolved = needsResending(message, booking.messages);
  const time = formatDateTime(message.sentAt ?? message.createdAt);

  return (
    <Row align="flex-start" gap="md" style={styles.row}>
      <IconTile icon={icon} size={TILE_SIZE} tone={isUnresolved ? "error" : "primary"} />
      <Column flex>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="bodyStrong">{label}</Text>
          <Badge {...describeStatus(message)} />
        </Row>
        <Text variant="caption">
          {isEmail ? message.recipient : formatPhone(message.recipient)}
        </Text>
        <Text variant="caption" color="muted">
          {`${time} · ${message.staffName ?? "Automatic"}`}
        </Text>
        {message.status === "pending" && message.attemptCount > 0 && (
          <Text variant="caption" color="warning" style={styles.note}>
            It hasn’t gone through yet. Slipway keeps trying.
          </Text>
        )}
        {isUnresolved && isEmail && (
          <Button
            variant="destructiveTonal"
            size="small"
            label="Fix address and resend"
            style={styles.action}
            onPress={() =>
              navigation.navigate("SendEmail", {
                bookingId: booking.id,
                failedMessageId: message.id,
              })
            }
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  note: { marginTop: spacing.xs },
  action: { marginTop: spacing.sm },
});
