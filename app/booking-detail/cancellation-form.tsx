import { useState } from "react";

import { useTellCustomer } from "@/app/documents/use-tell-customer";
import { AmountField, Banner, Button, Chip, ChipRow, Row, showToast } from "@/components/ui";
import { useCancelBookingMutation } from "@/hooks/use-bookings";
import { useFormatters } from "@/hooks/use-formatters";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { BookingDetail } from "@/lib/api/schema";
import { BOOKING_ERROR_MESSAGES } from "@/lib/booking-conflicts";
import type { Formatters } from "@/lib/formatters";
import { playHaptic } from "@/lib/haptics";
import { compareAmounts, getAmountSign, negateAmount, subtractAmounts } from "@/lib/money";

interface CancellationFormProps {
  booking: BookingDetail;
  isNoShow: boolean;
  onClose: () => void;
}

function describeOutcome(fee: string, paidAmount: string, { formatMoney }: Formatters): string {
  const balance = subtractAmounts(fee, paidAmount);
  const sign = getAmountSign(balance);
  if (sign > 0) return `The customer will owe ${formatMoney(balance)}.`;
  if (sign < 0)
    return `${formatMoney(negateAmount(balance))} of what was paid becomes a credit, which an owner can refund.`;
  return "Nothing will be owed either way.";
}

export function CancellationForm({ booking, isNoShow, onClose }: CancellationFormProps) {
  const formatters = useFormatters();
  const tellCustomer = useTellCustomer();
  const cancelMutation = useCancelBookingMutation();
  const { paidAmount, total } = booking;
  const hasPayments = getAmountSign(paidAmount) > 0;
  const [feeText, setFeeText] = useState(isNoShow && hasPayments ? paidAmount : "");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { amount: fee, error: feeError } = formatters.parseAmount(feeText.trim() || "0");

  const feeOptions = [
    { label: "No fee", amount: "0" },
    ...(hasPayments && compareAmounts(paidAmount, total) !== 0
      ? [{ label: "Amount paid", amount: paidAmount }]
      : []),
    { label: "Full price", amount: total },
  ];

  async function submitCancellation() {
    setIsSubmitted(true);
    if (fee === undefined) return playHaptic("error");
    try {
      await cancelMutation.mutateAsync({ id: booking.id, cancellationFee: fee, isNoShow });
    } catch {
      return playHaptic("error");
    }
    onClose();
    if (isNoShow) showToast({ message: "Marked as a no-show" });
    else tellCustomer(booking.id, "cancellation", "Booking cancelled");
  }

  return (
    <>
      <AmountField
        label={isNoShow ? "No-show fee" : "Cancellation fee"}
        placeholder="0"
        hint="Tax included. It replaces the booking’s charges."
        value={feeText}
        onChangeText={setFeeText}
        error={isSubmitted ? feeError : undefined}
      />
      <ChipRow wrap>
        {feeOptions.map(({ label, amount }) => (
          <Chip
            key={label}
            label={label}
            isSelected={fee !== undefined && compareAmounts(fee, amount) === 0}
            onPress={() => setFeeText(getAmountSign(amount) === 0 ? "" : amount)}
          />
        ))}
      </ChipRow>
      {fee !== undefined && (
        <Banner tone="muted" message={describeOutcome(fee, paidAmount, formatters)} />
      )}
      {cancelMutation.error && (
        <Banner
          tone="error"
          message={getErrorMessage(cancelMutation.error, BOOKING_ERROR_MESSAGES)}
        />
      )}
      <Row gap="md">
        <Button flex variant="secondary" label="Keep booking" onPress={onClose} />
        <Button
          flex
          variant="destructive"
          label={isNoShow ? "Mark no-show" : "Cancel booking"}
          isLoading={cancelMutation.isPending}
          onPress={submitCancellation}
        />
      </Row>
    </>
  );
}
