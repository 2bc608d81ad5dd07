import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import type { ScreenProps } from "@/app/navigation/types";
import { Banner, FormAmountField, FormScreen, FormTextField } from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useFormatters } from "@/hooks/use-formatters";
import { useRefundMutation } from "@/hooks/use-payments";
import { ApiError } from "@/lib/api/errors";
import type { RefundCreate } from "@/lib/api/schema";
import { MAX_SHORT_TEXT_LENGTH } from "@/lib/form-schemas";
import { compareAmounts, getAmountSign, negateAmount } from "@/lib/money";
import { PAYMENT_METHOD_LABELS } from "@/lib/payment-labels";
import { useServices } from "@/lib/services";

import { PaymentCard } from "./payment-card";
import { PaymentLoader, type BookingPayment } from "./payment-loader";
import { getRefundableAmount } from "./payment-math";
import { createPositiveAmountSchema } from "./payment-schemas";

const TITLE = "Refund";

export function RefundScreen({ route }: ScreenProps<"Refund">) {
  return (
    <PaymentLoader title={TITLE} {...route.params}>
      {(bookingPayment) => <RefundForm {...bookingPayment} />}
    </PaymentLoader>
  );
}

function RefundForm({ booking, payment }: BookingPayment) {
  const { dialogs } = useServices();
  const { formatMoney, parseAmount } = useFormatters();
  const refundMutation = useRefundMutation(payment.id);
  const refundableAmount = getRefundableAmount(booking, payment);
  const credit = negateAmount(booking.balance);
  const isCreditSmaller = getAmountSign(credit) > 0 && compareAmounts(credit, refundableAmount) < 0;
  const form = useForm({
    resolver: zodResolver(
      z.object({ amount: createPositiveAmountSchema(parseAmount), reason: z.string().trim() }),
    ),
    defaultValues: { amount: isCreditSmaller ? credit : refundableAmount, reason: "" },
  });
  const { amount } = parseAmount(useWatch({ control: form.control, name: "amount" }));

  async function saveRefund(body: RefundCreate) {
    const { status } = await refundMutation.mutateAsync(body);
    if (status === "failed") throw new ApiError(409, { code: "refund_declined" });
    return status === "pending"
      ? "Waiting for the bank. The booking will update by itself."
      : `${formatMoney(body.amount)} refunded`;
  }

  const { submitProps } = useFormSubmit(form, {
    save: saveRefund,
    successMessage: (message) => message,
    errorMessages: {
      refund_declined: "The bank refused this refund. Nothing was sent.",
      refund_too_large: ({ maxAmount }) =>
        `You can refund up to ${formatMoney(String(maxAmount))}.`,
      payment_not_refundable: "This payment can no longer be refunded.",
      card_gateway_not_connected: "Card payments aren’t connected.",
    },
    fieldsByErrorCode: { refund_too_large: "amount" },
  });

  const submitLabel = amount ? `Refund ${formatMoney(amount)}` : TITLE;
  const confirmRefund = form.handleSubmit(async () => {
    const isConfirmed = await dialogs.confirm({
      title: `${submitLabel}?`,
      message: "A refund can’t be undone.",
      confirmLabel: "Refund",
      isDestructive: true,
    });
    if (isConfirmed) await submitProps.onSubmit();
  });

  return (
    <FormScreen title={TITLE} submitLabel={submitLabel} {...submitProps} onSubmit={confirmRefund}>
      <PaymentCard payment={payment} />
      <FormAmountField
        control={form.control}
        name="amount"
        label="Amount"
        hint={`Up to ${formatMoney(refundableAmount)}.`}
        selectTextOnFocus
      />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        placeholder="Closed for weather"
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <Banner
        message={
          payment.cardLabel
            ? `The money goes back to ${payment.cardLabel}.`
            : `This only records the refund. Give the money back yourself (${PAYMENT_METHOD_LABELS[payment.method]}).`
        }
      />
    </FormScreen>
  );
}
