import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";

import { showToast } from "@/components/ui";
import { useSendBookingEmailMutation } from "@/hooks/use-booking-emails";
import { getBookingQueryOptions } from "@/hooks/use-bookings";
import { getErrorMessage } from "@/lib/api/error-messages";

import { EMAIL_ERROR_MESSAGES, formatSendingMessage } from "./email-kinds";

type NoticeKind = "confirmation" | "change" | "cancellation";

/**
 * Returns a function that shows `message` as a success toast with a "Tell the customer" action.
 * The action sends at once if the cached booking has an address, and otherwise asks for one.
 */
export function useTellCustomer(): (bookingId: string, kind: NoticeKind, message: string) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const sendEmail = useSendBookingEmailMutation();

  async function tellCustomer(bookingId: string, kind: NoticeKind) {
    const booking = queryClient.getQueryData(getBookingQueryOptions(bookingId).queryKey);
    const recipient = booking?.customer.email;
    if (!recipient) {
      navigation.navigate("SendEmail", { bookingId, kind });
      return;
    }
    try {
      await sendEmail.mutateAsync({ id: bookingId, body: { kind } });
      showToast({ message: formatSendingMessage(kind, recipient) });
    } catch (error) {
      showToast({
        tone: "error",
        message: getErrorMessage(error, EMAIL_ERROR_MESSAGES),
        action: { label: "Try again", onPress: () => tellCustomer(bookingId, kind) },
      });
    }
  }

  return (bookingId, kind, message) =>
    showToast({
      message,
      action: { label: "Tell the customer", onPress: () => tellCustomer(bookingId, kind) },
    });
}
