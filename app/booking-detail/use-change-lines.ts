import { useTellCustomer } from "@/app/documents/use-tell-customer";
import { useUpdateBookingMutation } from "@/hooks/use-bookings";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { BookingDetail } from "@/lib/api/schema";
import { BOOKING_ERROR_MESSAGES } from "@/lib/booking-conflicts";
import { buildBookingUpdate, type LineChanges } from "@/lib/booking-update";
import { playHaptic } from "@/lib/haptics";

/** Saves changes to a booking's lines from a sheet, then closes it and offers to tell the customer. */
export function useChangeLines(booking: BookingDetail, onClose: () => void) {
  const { mutateAsync, isPending, error } = useUpdateBookingMutation();
  const tellCustomer = useTellCustomer();

  async function changeLines(lineChanges: LineChanges, successMessage: string) {
    try {
      await mutateAsync({ id: booking.id, body: buildBookingUpdate(booking, lineChanges) });
    } catch {
      playHaptic("error");
      return;
    }
    onClose();
    tellCustomer(booking.id, "change", successMessage);
  }

  return {
    changeLines,
    isSaving: isPending,
    errorMessage: error && getErrorMessage(error, BOOKING_ERROR_MESSAGES),
  };
}
