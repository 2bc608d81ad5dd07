import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { businessSchema } from "@/app/onboarding/business-form";
import { FormLoader } from "@/components/form-loader";
import { FormScreen, FormSelectField, FormTextField } from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useCurrencyStatusQuery, useUpdateBusinessMutation } from "@/hooks/use-business";
import { useLocalesQuery } from "@/hooks/use-locales";
import { useBusiness, useIsOwner } from "@/hooks/use-session";
import type { LocaleOptions } from "@/lib/api/schema";
import { pickChangedValues } from "@/lib/changed-values";
import { listCountryChoices, listCurrencyChoices, listTimeZoneChoices } from "@/lib/locale-options";

const TITLE = "Tax and region";

const regionSchema = businessSchema.pick({
  taxPct: true,
  currency: true,
  timeZone: true,
  country: true,
});

export function RegionScreen() {
  return (
    <FormLoader title={TITLE} query={useLocalesQuery()} select={(locales) => locales}>
      {(locales) => <RegionForm locales={locales} />}
    </FormLoader>
  );
}

function RegionForm({ locales }: { locales: LocaleOptions }) {
  const { taxPct, currency, timeZone, country } = useBusiness();
  const isOwner = useIsOwner();
  const updateMutation = useUpdateBusinessMutation();
  const isCurrencyFixed = useCurrencyStatusQuery().data?.isFixed;
  const [defaultValues] = useState({ taxPct: String(Number(taxPct)), currency, timeZone, country });
  const form = useForm({ resolver: zodResolver(regionSchema), defaultValues });
  const { control } = form;

  const { submitProps } = useFormSubmit(form, {
    save: (values) => updateMutation.mutateAsync(pickChangedValues(values, defaultValues)),
    successMessage: "Tax and region saved",
    errorMessages: {
      currency_fixed: `You already have bookings in ${currency}, so the currency can’t change.`,
    },
    fieldsByErrorCode: { currency_fixed: "currency" },
  });

  return (
    <FormScreen title={TITLE} isReadOnly={!isOwner} {...submitProps}>
      <FormTextField
        control={control}
        name="taxPct"
        label="Sales tax"
        suffix="%"
        hint="Bookings already made keep their rate."
        inputMode="decimal"
        selectTextOnFocus
        maxLength={10}
      />
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        hint={
          isCurrencyFixed
            ? "Fixed, since you have bookings."
            : "Fixed after your first booking. Prices aren’t converted."
        }
        disabled={isCurrencyFixed || !isOwner}
        options={listCurrencyChoices(locales)}
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Every time is shown in this zone, on every phone."
        options={listTimeZoneChoices(locales)}
      />
      <FormSelectField
        control={control}
        name="country"
        label="Country"
        hint="For phone numbers typed without a country code."
        options={listCountryChoices(locales)}
      />
    </FormScreen>
  );
}
