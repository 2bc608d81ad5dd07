import { ListGroup, ListRow } from "@/components/ui";
import type { BookingDetail } from "@/lib/api/schema";
import { DELIVERY_KIND_LABELS } from "@/lib/booking-text";

export function BookingInfoCard({ booking: { delivery, notes } }: { booking: BookingDetail }) {
  if (!delivery && !notes) return null;
  return (
    <ListGroup>
      {notes ? (
        <ListRow icon="note-text-outline" title="Note for the dock" subtitle={notes} />
      ) : null}
      {delivery && (
        <ListRow
          icon="truck-outline"
          title={`${DELIVERY_KIND_LABELS[delivery.kind]} address`}
          subtitle={[delivery.address, delivery.postcode].filter(Boolean).join(", ")}
        />
      )}
    </ListGroup>
  );
}
