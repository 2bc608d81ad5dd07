import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { FormAmountField, FormScreen, ListGroup, StepperRow, Text } from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useUpdateBusinessMutation } from "@/hooks/use-business";
import { useFormatters } from "@/hooks/use-formatters";
import { useBusiness, useIsOwner } from "@/hooks/use-session";
import { createAmountSchema } from "@/lib/form-schemas";
import type { Formatters } from "@/lib/formatters";
import { getAmountSign } from "@/lib/money";

const MAX_GRACE_MINUTES = 120;

function createRatesSchema(parseAmount: Formatters["parseAmount"]) {
  const optionalAmountSchema = z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createAmountSchema(parseAmount).nullable());
  const feeSchema = optionalAmountSchema.transform((amount) => amount ?? "0");
  return z.object({
    lateGraceMinutes: z.number(),
    lateHourlyFee: optionalAmountSchema,
    fuelQuarterFee: feeSchema,
    lostVestFee: feeSchema,
  });
}

function formatFeeInput(fee: string): string {
  return getAmountSign(fee) > 0 ? fee : "";
}

export function DockRatesScreen() {
  const business = useBusiness();
  const isOwner = useIsOwner();
  const { parseAmount } = useFormatters();
  const updateMutation = useUpdateBusinessMutation();
  const form = useForm({
    resolver: zodResolver(createRatesSchema(parseAmount)),
    defaultValues: {
      lateGraceMinutes: business.lateGraceMinutes,
      lateHourlyFee: business.lateHourlyFee ?? "",
      fuelQuarterFee: formatFeeInput(business.fuelQuarterFee),
      lostVestFee: formatFeeInput(business.lostVestFee),
    },
  });
  const { submitProps } = useFormSubmit(form, {
    save: (values) => updateMutation.mutateAsync(values),
    successMessage: "Rates saved",
  });

  return (
    <FormScreen
      title="Late, fuel and vests"
      submitLabel="Save rates"
      isReadOnly={!isOwner}
      {...submitProps}
    >
      <Text color="muted">
        A check-in offers these charges, before tax. Staff can add or skip each one.
      </Text>
      <ListGroup>
        <Controller
          control={form.control}
          name="lateGraceMinutes"
          render={({ field }) => (
            <StepperRow
              icon="clock-outline"
              label="Grace period"
              min={0}
              max={MAX_GRACE_MINUTES}
              step={5}
              disabled={!isOwner}
              formatValue={(minutes) => `${minutes} min`}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
      <FormAmountField
        control={form.control}
        name="lateHourlyFee"
        label="Late return, per hour"
        placeholder="The craft’s hourly price"
        hint="Charged in started half hours. Enter 0 for no late fee."
      />
      <FormAmountField
        control={form.control}
        name="fuelQuarterFee"
        label="Fuel, per quarter tank"
        placeholder="No charge"
      />
      <FormAmountField
        control={form.control}
        name="lostVestFee"
        label="Lost life vest, each"
        placeholder="No charge"
      />
    </FormScreen>
  );
}
