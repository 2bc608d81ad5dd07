import { Controller, useForm } from "react-hook-form";

import { Banner, FormAmountField, FormScreen, FormTextField, SelectField } from "@/components/ui";
import { useSession } from "@/hooks/use-session";
import { MAX_LONG_TEXT_LENGTH } from "@/lib/form-schemas";

import { getAdvanceOptions, getNoticeOptions } from "./booking-rules";
import { useBusinessForm } from "./use-business-form";

export function BookingRulesScreen() {
  const { business, services } = useSession();
  const { depositPct, minNoticeMinutes, maxAdvanceDays, cancellationTerms } = business;
  const form = useForm({
    defaultValues: {
      depositPct: String(Number(depositPct)),
      minNoticeMinutes,
      maxAdvanceDays,
      cancellationTerms,
    },
  });
  const formScreenProps = useBusinessForm(form, "Booking rules saved");

  return (
    <FormScreen title="Booking rules" submitLabel="Save rules" {...formScreenProps}>
      {!services.cardGateway && (
        <Banner
          tone="info"
          message="Card payments aren’t connected, so online bookings are confirmed at once and paid at the dock."
        />
      )}
      <FormAmountField
        control={form.control}
        name="depositPct"
        label="Deposit"
        prefix=""
        suffix="%"
        hint="Share of the total paid by card when booking. Use 0 to take it all at the dock."
      />
      <Controller
        control={form.control}
        name="minNoticeMinutes"
        render={({ field, fieldState }) => (
          <SelectField
            label="Minimum notice"
            hint="How long before the start customers must book."
            options={getNoticeOptions(minNoticeMinutes)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="maxAdvanceDays"
        render={({ field, fieldState }) => (
          <SelectField
            label="Book up to"
            hint="How far ahead customers can book."
            options={getAdvanceOptions(maxAdvanceDays)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="cancellationTerms"
        label="Cancellation terms"
        placeholder="Free cancellation up to 24 hours before your start time."
        hint="Shown to customers before they pay."
        multiline
        maxLength={MAX_LONG_TEXT_LENGTH}
      />
    </FormScreen>
  );
}
