import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import type { ScreenProps } from "@/app/navigation/types";
import { BookingLoader } from "@/components/booking-loader";
import { Chip, ChipRow, Field, FormAmountField, FormScreen, FormTextField } from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useFormatters } from "@/hooks/use-formatters";
import { useAddAdjustmentMutation } from "@/hooks/use-payments";
import type { BookingDetail } from "@/lib/api/schema";
import { MAX_SHORT_TEXT_LENGTH } from "@/lib/form-schemas";
import { getAmountSign } from "@/lib/money";
import { ADJUSTMENT_KIND_LABELS, type AdjustmentKind } from "@/lib/payment-labels";

import { BalanceCard } from "./balance-card";
import { createPositiveAmountSchema, reasonSchema } from "./payment-schemas";

const CHARGE_KINDS: AdjustmentKind[] = ["fuel", "late", "damage", "lost_item", "other"];
const REASON_EXAMPLES: Record<AdjustmentKind, string> = {
  fuel: "Half a tank",
  late: "Back 30 minutes late",
  damage: "Scratched hull",
  lost_item: "Paddle not returned",
  other: "Cooler and ice",
  discount: "Returning customer",
};

function getTitle(kind: AdjustmentKind): string {
  return kind === "discount" ? "Give a discount" : "Add a charge";
}

export function AdjustmentScreen({ route }: ScreenProps<"Adjustment">) {
  const { bookingId, kind } = route.params;
  return (
    <BookingLoader title={getTitle(kind)} bookingId={bookingId}>
      {(booking) => <AdjustmentForm booking={booking} initialKind={kind} />}
    </BookingLoader>
  );
}

interface AdjustmentFormProps {
  booking: BookingDetail;
  initialKind: AdjustmentKind;
}

function AdjustmentForm({ booking, initialKind }: AdjustmentFormProps) {
  const { formatMoney, parseAmount } = useFormatters();
  const addMutation = useAddAdjustmentMutation(booking.id);
  const [kind, setKind] = useState(initialKind);
  const isDiscount = kind === "discount";
  const form = useForm({
    resolver: zodResolver(
      z.object({ amount: createPositiveAmountSchema(parseAmount), reason: reasonSchema }),
    ),
    defaultValues: { amount: "", reason: "" },
  });
  const { submitProps } = useFormSubmit(form, {
    save: (values) => addMutation.mutateAsync({ kind, ...values }),
    successMessage: ({ total }) =>
      `${isDiscount ? "Discount" : "Charge"} added. The total is now ${formatMoney(total)}.`,
    errorMessages: {
      subtotal_negative: `A discount can be at most ${formatMoney(booking.subtotal)}.`,
      invalid_booking_status: "This booking was cancelled.",
    },
    fieldsByErrorCode: { subtotal_negative: "amount" },
  });

  return (
    <FormScreen
      title={getTitle(kind)}
      submitLabel={isDiscount ? "Apply discount" : "Add to booking"}
      {...submitProps}
    >
      <BalanceCard booking={booking} />
      {!isDiscount && (
        <Field label="What for">
          <ChipRow wrap>
            {CHARGE_KINDS.map((chargeKind) => (
              <Chip
                key={chargeKind}
                label={ADJUSTMENT_KIND_LABELS[chargeKind]}
                isSelected={chargeKind === kind}
                onPress={() => setKind(chargeKind)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <FormAmountField
        control={form.control}
        name="amount"
        label="Amount"
        hint={
          getAmountSign(booking.taxPct) > 0 ? `Before ${Number(booking.taxPct)}% tax.` : undefined
        }
      />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={REASON_EXAMPLES[kind]}
        hint="The customer sees this on the invoice."
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
    </FormScreen>
  );
}
