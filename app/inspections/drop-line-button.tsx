import { Button } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useUpdateBookingMutation } from "@/hooks/use-bookings";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { BOOKING_ERROR_MESSAGES } from "@/lib/booking-conflicts";
import { buildBookingUpdate } from "@/lib/booking-update";

interface DropLineButtonProps {
  booking: BookingDetail;
  line: BookingLineDetail;
  onDropped: () => void;
}

/** A booking's only line cannot be dropped: the booking is cancelled instead. */
export function DropLineButton({ booking, line, onDropped }: DropLineButtonProps) {
  const { formatMoney } = useFormatters();
  const updateMutation = useUpdateBookingMutation();
  const runConfirmedAction = useConfirmedAction();
  if (booking.lines.length < 2) return null;

  const dropLine = () =>
    runConfirmedAction({
      confirmation: {
        title: `Remove ${line.fleetItemName}?`,
        message: `It becomes free for others, and ${formatMoney(line.price)} comes off the booking.`,
        confirmLabel: "Remove",
      },
      run: () =>
        updateMutation.mutateAsync({
          id: booking.id,
          body: buildBookingUpdate(booking, { [line.id]: null }),
        }),
      successMessage: `${line.fleetItemName} removed`,
      errorMessages: BOOKING_ERROR_MESSAGES,
      onSuccess: onDropped,
    });

  return <Button variant="link" label="This craft isn’t going out" onPress={dropLine} />;
}
