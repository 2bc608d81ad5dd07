import { useNavigation } from "@react-navigation/native";

import type { SheetAction } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useIsOwner, useSession } from "@/hooks/use-session";
import type { BookingDetail, PaymentResponse } from "@/lib/api/schema";

import { getRefundableAmount, isRefundable } from "./payment-math";

/** Returns a function that lists what the signed-in person may do with a payment. */
export function usePaymentActions(booking: BookingDetail) {
  const navigation = useNavigation();
  const { staffMember } = useSession();
  const isOwner = useIsOwner();
  const today = useToday();
  const { toIsoDate } = useFormatters();

  return (payment: PaymentResponse): SheetAction[] => {
    if (!isRefundable(booking, payment)) return [];
    const params = { bookingId: booking.id, paymentId: payment.id };
    const isVoidable =
      payment.cardLabel === null &&
      payment.staffId === staffMember.id &&
      toIsoDate(payment.receivedAt) === today &&
      getRefundableAmount(booking, payment) === payment.amount;

    const actions: SheetAction[] = [];
    if (isOwner) {
      actions.push({
        label: "Refund",
        icon: "cash-refund",
        description: "Give back all or part of it",
        onPress: () => navigation.navigate("Refund", params),
      });
    }
    if (isVoidable) {
      actions.push({
        label: "Void",
        icon: "close-circle-outline",
        description: "It was entered by mistake",
        destructive: true,
        onPress: () => navigation.navigate("VoidPayment", params),
      });
    }
    return actions;
  };
}
