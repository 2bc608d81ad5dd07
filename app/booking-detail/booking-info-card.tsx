import { Card, Column, Icon, Row, Text, type IconName } from "@/components/ui";
import type { BookingDetail } from "@/lib/api/schema";
import { DELIVERY_KIND_LABELS } from "@/lib/booking-text";

export function BookingInfoCard({ booking: { delivery, notes } }: { booking: BookingDetail }) {
  if (!delivery && !notes) return null;
  return (
    <Card>
      {notes ? <InfoRow icon="note-text-outline" label="Note for the dock" text={notes} /> : null}
      {delivery && (
        <InfoRow
          icon="truck-outline"
          label={`${DELIVERY_KIND_LABELS[delivery.kind]} address`}
          text={[delivery.address, delivery.postcode].filter(Boolean).join(", ")}
        />
      )}
    </Card>
  );
}

function InfoRow({ icon, label, text }: { icon: IconName; label: string; text: string }) {
  return (
    <Row gap="md">
      <Icon name={icon} size={22} />
      <Column flex>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    </Row>
  );
}
