import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/types";
import { BookingLoader } from "@/components/booking-loader";
import {
  Button,
  Column,
  Field,
  FormAmountField,
  FormEmailField,
  FormScreen,
  FormTextField,
  ListGroup,
  SegmentedControl,
  SwitchRow,
} from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSubmitChangeMutation } from "@/hooks/use-pending-changes";
import { useSession } from "@/hooks/use-session";
import type { BookingDetail, PaymentCreate } from "@/lib/api/schema";
import { MAX_SHORT_TEXT_LENGTH } from "@/lib/form-schemas";
import { getAmountSign, negateAmount, subtractAmounts } from "@/lib/money";
import { REFUSAL_MESSAGES } from "@/lib/offline/refusal-messages";
import { PAYMENT_METHOD_LABELS, type PaymentMethod } from "@/lib/payment-labels";

import { BalanceCard } from "./balance-card";
import { CashChangeCard } from "./cash-change-card";
import { ChargeCardSheet } from "./charge-card-sheet";
import { usePaymentForm } from "./payment-form";
import { SplitChips } from "./split-chips";

const TITLE = "Record payment";
const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(([value, label]) => ({
  value: value as PaymentMethod,
  label,
}));

export function RecordPaymentScreen({ route }: ScreenProps<"RecordPayment">) {
  return (
    <BookingLoader title={TITLE} bookingId={route.params.bookingId}>
      {(booking) => <PaymentForm booking={booking} />}
    </BookingLoader>
  );
}

function PaymentForm({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const { services } = useSession();
  const isOnline = useIsOnline();
  const { formatMoney, parseAmount } = useFormatters();
  const submitMutation = useSubmitChangeMutation();
  const form = usePaymentForm(booking);
  const { control } = form;
  const [amountText, method, sendsReceipt] = useWatch({
    control,
    name: ["amount", "method", "sendsReceipt"],
  });
  const { amount } = parseAmount(amountText);
  const [cardCharge, setCardCharge] = useState<PaymentCreate | null>(null);

  const { submitProps, allowLeaving } = useFormSubmit(form, {
    save: async (body) => {
      const request = { kind: "payment", body } as const;
      const { status } = await submitMutation.mutateAsync({ booking, request });
      return { status, amount: body.amount };
    },
    successMessage: (result) =>
      result.status === "queued"
        ? `${formatMoney(result.amount)} saved on this phone. It will sync when you’re online.`
        : `${formatMoney(result.amount)} recorded`,
    errorMessages: REFUSAL_MESSAGES,
  });

  function describeRemainder(): string | undefined {
    const remainder = amount && subtractAmounts(booking.balance, amount);
    if (!remainder || getAmountSign(remainder) === 0) return undefined;
    return getAmountSign(remainder) > 0
      ? `Leaves ${formatMoney(remainder)} to pay.`
      : `Leaves a credit of ${formatMoney(negateAmount(remainder))}.`;
  }

  const cardFooter = method === "card" && services.cardGateway && isOnline && (
    <>
      <Button
        flex
        variant="secondary"
        label="Record only"
        isLoading={submitProps.isSubmitting && submitMutation.isPending}
        onPress={submitProps.onSubmit}
      />
      <Button flex label="Charge card" onPress={form.handleSubmit(setCardCharge)} />
    </>
  );

  return (
    <FormScreen
      title={TITLE}
      submitLabel={amount ? `Record ${formatMoney(amount)}` : TITLE}
      footer={cardFooter || undefined}
      {...submitProps}
    >
      <BalanceCard booking={booking} />
      <Column gap="sm">
        <FormAmountField
          control={control}
          name="amount"
          label="Amount"
          hint={describeRemainder()}
          selectTextOnFocus
        />
        <SplitChips
          balance={booking.balance}
          amount={amount}
          onSelect={(share) => form.setValue("amount", share, { shouldValidate: true })}
        />
      </Column>
      <Field label="Method">
        <SegmentedControl
          label="Method"
          options={METHOD_OPTIONS}
          value={method}
          onChange={(value) => form.setValue("method", value)}
        />
      </Field>
      {method === "cash" && <CashChangeCard amount={amount} />}
      <FormTextField
        control={control}
        name="reference"
        label="Reference (optional)"
        placeholder={method === "cash" ? "Who paid, or a note" : "Confirmation or receipt number"}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <ListGroup>
        <SwitchRow
          icon="email-outline"
          label="Email receipt"
          value={sendsReceipt}
          onChange={(value) => form.setValue("sendsReceipt", value)}
        />
      </ListGroup>
      {sendsReceipt && (
        <FormEmailField
          control={control}
          name="receiptEmail"
          label="Send to"
          autoComplete="off"
          autoFocus={!booking.customer.email}
        />
      )}
      {cardCharge && (
        <ChargeCardSheet
          booking={booking}
          charge={cardCharge}
          onClose={() => setCardCharge(null)}
          onCharged={() => {
            allowLeaving();
            navigation.goBack();
          }}
        />
      )}
    </FormScreen>
  );
}
