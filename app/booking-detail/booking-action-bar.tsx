import { useNavigation } from "@react-navigation/native";

import { isRefundable } from "@/app/payments/payment-math";
import { ActionBar, Button, type LabeledAction } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useIsOwner } from "@/hooks/use-session";
import type { BookingDetail } from "@/lib/api/schema";
import { getAmountSign } from "@/lib/money";

import { getNextStep, type NextStep } from "./booking-actions";

export function BookingActionBar({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const now = useNow();
  const isOwner = useIsOwner();
  const { toIsoDate } = useFormatters();
  const bookingId = booking.id;
  // Signing days ahead must not lead into a check-out.
  const nextRoute = toIsoDate(booking.startsAt) <= toIsoDate(now) ? "CheckOut" : undefined;

  const stepActions: Record<NextStep, LabeledAction> = {
    signWaiver: {
      label: "Sign waiver",
      onPress: () => navigation.navigate("SignWaiver", { bookingId, nextRoute }),
    },
    checkOut: { label: "Check out", onPress: () => navigation.navigate("CheckOut", { bookingId }) },
    checkIn: { label: "Check in", onPress: () => navigation.navigate("CheckIn", { bookingId }) },
  };
  const recordPayment = {
    label: "Record payment",
    onPress: () => navigation.navigate("RecordPayment", { bookingId }),
  };
  const bookAgain = {
    label: "Book again",
    onPress: () => navigation.navigate("BookingForm", { repeatBookingId: bookingId }),
  };

  function selectActions(): [secondary: LabeledAction, primary: LabeledAction] {
    const nextStep = getNextStep(booking, now);
    if (nextStep) return [recordPayment, stepActions[nextStep]];
    const balanceSign = getAmountSign(booking.balance);
    const paymentId = booking.payments
      .filter((payment) => isRefundable(booking, payment))
      .at(-1)?.id;
    if (balanceSign < 0 && isOwner && paymentId) {
      const openRefund = () => navigation.navigate("Refund", { bookingId, paymentId });
      return [bookAgain, { label: "Refund credit", onPress: openRefund }];
    }
    return balanceSign > 0 ? [bookAgain, recordPayment] : [recordPayment, bookAgain];
  }

  const [secondaryAction, primaryAction] = selectActions();
  return (
    <ActionBar>
      <Button flex variant="secondary" {...secondaryAction} />
      <Button flex {...primaryAction} />
    </ActionBar>
  );
}
