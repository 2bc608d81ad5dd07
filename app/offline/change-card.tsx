import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  showToast,
  Text,
  Touchable,
  type IconName,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useSyncContext } from "@/hooks/use-pending-changes";
import type { Formatters } from "@/lib/formatters";
import { updateChange } from "@/lib/offline/queue-store";
import { deleteChange, isDiscardable, useSyncStore } from "@/lib/offline/queue-sync";
import type { ChangeStatus, QueuedChange } from "@/lib/offline/queued-change";
import { describeFailure } from "@/lib/offline/refusal-messages";
import { PAYMENT_METHOD_LABELS } from "@/lib/payment-labels";
import { useServices } from "@/lib/services";
import { formatCount, joinDetails } from "@/lib/text";

function describeChange(
  { request, fleetItemName }: QueuedChange,
  { formatMoney }: Formatters,
): { icon: IconName; title: string } {
  if (request.kind === "payment") {
    const { method, amount } = request.body;
    return {
      icon: "cash",
      title: `${PAYMENT_METHOD_LABELS[method]} payment · ${formatMoney(amount)}`,
    };
  }
  return request.body.phase === "out"
    ? { icon: "logout", title: `Check-out · ${fleetItemName}` }
    : { icon: "login", title: `Check-in · ${fleetItemName}` };
}

export function ChangeCard({ change, status }: { change: QueuedChange; status: ChangeStatus }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { dialogs } = useServices();
  const { files } = useSyncContext();
  const isSending = useSyncStore((state) => state.sendingId === change.id);
  const { icon, title } = describeChange(change, formatters);
  const details = [
    formatters.formatDateTime(change.occurredAt),
    change.photos.length > 0 && formatCount(change.photos.length, "photo"),
  ];

  async function discardChange(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: "Discard this change?",
      message: `${title} for ${change.customerName} won’t be saved.`,
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The connection can return while the dialog is open.
    if (!isDiscardable(change.id)) {
      showToast({ tone: "info", message: "That change has just been sent." });
      return;
    }
    await deleteChange(change, files);
    showToast({ message: "Change discarded" });
  }

  return (
    <Card>
      <Touchable
        label={`${title}, ${change.customerName}. Open booking`}
        onPress={() => navigation.navigate("BookingDetail", { bookingId: change.bookingId })}
      >
        <Row gap="md">
          <IconTile icon={icon} tone={status === "failed" ? "error" : "primary"} />
          <Column flex>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {change.customerName}
            </Text>
            <Text variant="caption" color="muted">
              {joinDetails(...details)}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {change.failure ? (
        <>
          <Banner tone="error" message={describeFailure(change.failure)} />
          <Row>
            <Button
              flex
              size="small"
              variant="destructiveTonal"
              label="Discard"
              accessibilityLabel={`Discard ${title}`}
              onPress={discardChange}
            />
            <Button
              flex
              size="small"
              label="Retry"
              accessibilityLabel={`Retry ${title}`}
              onPress={() => updateChange(change.id, { failure: undefined })}
            />
          </Row>
        </>
      ) : (
        <Row justify="space-between" wrap style={styles.statusRow}>
          {status === "held" ? (
            <Badge tone="muted" icon="pause" label="Waiting for its check-out" />
          ) : (
            <Badge tone="warning" icon="clock-outline" label={isSending ? "Sending" : "Pending"} />
          )}
          <Button
            size="small"
            variant="link"
            label="Discard"
            accessibilityLabel={`Discard ${title}`}
            disabled={isSending}
            onPress={discardChange}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ statusRow: { marginVertical: -spacing.sm } });
