import { useNavigation } from "@react-navigation/native";

import { ActionSheet, type SheetAction } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useDeleteBookingMutation } from "@/hooks/use-bookings";
import { useNow } from "@/hooks/use-now";
import { useIsOwner } from "@/hooks/use-session";
import type { BookingDetail } from "@/lib/api/schema";
import { BOOKING_ERROR_MESSAGES } from "@/lib/booking-conflicts";
import { isBookingOpen } from "@/lib/booking-status";

import { canCancel, canDelete, canMarkNoShow } from "./booking-actions";

interface BookingMenuProps {
  booking: BookingDetail;
  isOpen: boolean;
  onClose: () => void;
  onOpenSheet: (kind: "extend" | "cancel" | "noShow") => void;
}

export function BookingMenu({ booking, onOpenSheet, ...sheetProps }: BookingMenuProps) {
  const navigation = useNavigation();
  const now = useNow();
  const isOwner = useIsOwner();
  const runConfirmedAction = useConfirmedAction();
  const deleteMutation = useDeleteBookingMutation();
  const bookingId = booking.id;
  const isEditable = isBookingOpen(booking);

  function deleteBooking() {
    return runConfirmedAction({
      confirmation: {
        title: `Delete booking #${booking.number}?`,
        message: "It disappears from Today, the calendar and reports. This can’t be undone.",
        confirmLabel: "Delete",
      },
      run: () => deleteMutation.mutateAsync(bookingId),
      successMessage: "Booking deleted",
      errorMessages: BOOKING_ERROR_MESSAGES,
      onSuccess: () => navigation.goBack(),
    });
  }

  const actions: (SheetAction | false)[] = [
    isEditable && {
      label: "Edit booking",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("BookingForm", { bookingId }),
    },
    isEditable && {
      label: "Extend",
      icon: "clock-plus-outline",
      onPress: () => onOpenSheet("extend"),
    },
    {
      label: "Book again",
      icon: "repeat",
      onPress: () => navigation.navigate("BookingForm", { repeatBookingId: bookingId }),
    },
    {
      label: "History",
      icon: "history",
      onPress: () => navigation.navigate("BookingHistory", { bookingId }),
    },
    canMarkNoShow(booking, now) && {
      label: "Mark no-show",
      icon: "account-off-outline",
      destructive: true,
      onPress: () => onOpenSheet("noShow"),
    },
    canCancel(booking) && {
      label: "Cancel booking",
      icon: "calendar-remove-outline",
      destructive: true,
      onPress: () => onOpenSheet("cancel"),
    },
    isOwner &&
      canDelete(booking) && {
        label: "Delete booking",
        icon: "trash-can-outline",
        destructive: true,
        onPress: deleteBooking,
      },
  ];

  return (
    <ActionSheet
      title={`Booking #${booking.number}`}
      subtitle={booking.customer.name}
      actions={actions.filter((action) => action !== false)}
      {...sheetProps}
    />
  );
}
