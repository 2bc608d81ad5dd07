import { useState } from "react";

import { useTellCustomer } from "@/app/documents/use-tell-customer";
import { ExpandableList } from "@/components/expandable-list";
import { Banner, Button, Card, ListRow, Sheet, showToast } from "@/components/ui";
import { useCancelBookingsMutation } from "@/hooks/use-closures";
import { useFormatters } from "@/hooks/use-formatters";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { BookingSummary } from "@/lib/api/schema";
import { formatFleetItemNames } from "@/lib/booking-text";
import { playHaptic } from "@/lib/haptics";
import { getAmountSign, subtractAmounts } from "@/lib/money";
import { formatCount } from "@/lib/text";

import { NotifySwitch } from "./notify-switch";

interface CancelBookingsSheetProps {
  bookings: BookingSummary[];
  onClose: () => void;
}

export function CancelBookingsSheet({ bookings, onClose }: CancelBookingsSheetProps) {
  const { formatMoney } = useFormatters();
  const tellCustomer = useTellCustomer();
  const cancelMutation = useCancelBookingsMutation();
  const [shouldNotify, setShouldNotify] = useState(true);
  const isBatch = bookings.length > 1;

  function reportResult(cancelledIds: string[]) {
    const [firstId] = cancelledIds;
    if (!firstId) showToast({ tone: "info", message: "Nothing was left to cancel." });
    else if (isBatch)
      showToast({ message: `${formatCount(cancelledIds.length, "booking")} cancelled` });
    else tellCustomer(firstId, "cancellation", "Booking cancelled");
  }

  function cancelBookings() {
    cancelMutation.mutate(
      { bookingIds: bookings.map(({ id }) => id), notifyCustomers: isBatch && shouldNotify },
      {
        onSuccess: ({ cancelledBookingIds }) => {
          onClose();
          reportResult(cancelledBookingIds);
        },
        onError: () => playHaptic("error"),
      },
    );
  }

  function renderBooking({ customer, lines, total, balance }: BookingSummary) {
    const paidAmount = subtractAmounts(total, balance);
    return (
      <ListRow
        title={customer.name}
        subtitle={formatFleetItemNames(lines)}
        value={getAmountSign(paidAmount) > 0 ? `${formatMoney(paidAmount)} paid` : undefined}
      />
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={isBatch ? `Cancel ${bookings.length} bookings?` : "Cancel this booking?"}
      subtitle="Every craft on a booking is released, with no fee. Anything paid becomes a credit to refund."
      footer={
        <>
          <Button
            flex
            variant="secondary"
            label={isBatch ? "Keep them" : "Keep it"}
            onPress={onClose}
          />
          <Button
            flex
            variant="destructive"
            label="Yes, cancel"
            isLoading={cancelMutation.isPending}
            onPress={cancelBookings}
          />
        </>
      }
    >
      <Card padded={false}>
        <ExpandableList items={bookings} noun="bookings" renderItem={renderBooking} />
      </Card>
      {isBatch && (
        <NotifySwitch bookings={bookings} value={shouldNotify} onChange={setShouldNotify} />
      )}
      {cancelMutation.error && (
        <Banner tone="error" message={getErrorMessage(cancelMutation.error)} />
      )}
    </Sheet>
  );
}
