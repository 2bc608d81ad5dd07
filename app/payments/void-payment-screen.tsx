import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import type { ScreenProps } from "@/app/navigation/types";
import { Banner, Button, FormScreen, FormTextField } from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useVoidPaymentMutation } from "@/hooks/use-payments";
import type { ErrorMessages } from "@/lib/api/error-messages";
import { MAX_SHORT_TEXT_LENGTH } from "@/lib/form-schemas";

import { PaymentCard } from "./payment-card";
import { PaymentLoader, type BookingPayment } from "./payment-loader";
import { reasonSchema } from "./payment-schemas";

const TITLE = "Void payment";
const ERROR_MESSAGES: ErrorMessages = {
  not_payment_recorder: "Only the person who recorded a payment can void it.",
  void_too_late: "A payment can be voided only on the day it was recorded. An owner can refund it.",
  payment_not_voidable: "This payment has already been voided or refunded.",
};

export function VoidPaymentScreen({ route }: ScreenProps<"VoidPayment">) {
  return (
    <PaymentLoader title={TITLE} {...route.params}>
      {(bookingPayment) => <VoidPaymentForm {...bookingPayment} />}
    </PaymentLoader>
  );
}

function VoidPaymentForm({ payment }: BookingPayment) {
  const voidMutation = useVoidPaymentMutation(payment.id);
  const form = useForm({
    resolver: zodResolver(z.object({ reason: reasonSchema })),
    defaultValues: { reason: "" },
  });
  const { submitProps } = useFormSubmit(form, {
    save: (values) => voidMutation.mutateAsync(values),
    successMessage: "Payment voided",
    errorMessages: ERROR_MESSAGES,
  });

  return (
    <FormScreen
      title={TITLE}
      error={submitProps.error}
      footer={
        <Button
          flex
          variant="destructive"
          label={TITLE}
          isLoading={submitProps.isSubmitting}
          onPress={submitProps.onSubmit}
        />
      }
    >
      <PaymentCard payment={payment} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Typed the wrong amount"
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <Banner message="The payment stays on the booking, crossed out, and no longer counts." />
    </FormScreen>
  );
}
