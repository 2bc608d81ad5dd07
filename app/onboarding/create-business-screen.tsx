import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { EntryScreenProps } from "@/app/navigation/entry-types";
import {
  Banner,
  FormScreen,
  FormSelectField,
  FormSkeleton,
  FormTextField,
  QueryState,
  Screen,
  showToast,
  StackHeader,
  Text,
} from "@/components/ui";
import { useLocalesQuery } from "@/hooks/use-locales";
import { useCreateBusinessMutation } from "@/hooks/use-onboarding";
import { useSessionQuery } from "@/hooks/use-session";
import { useSignOut } from "@/hooks/use-sign-out";
import { getErrorMessage } from "@/lib/api/error-messages";
import { applyFieldErrors } from "@/lib/api/field-errors";
import type { LocaleOptions } from "@/lib/api/schema";
import { MAX_NAME_LENGTH } from "@/lib/form-schemas";
import { listCountryChoices, listCurrencyChoices, listTimeZoneChoices } from "@/lib/locale-options";

import { businessSchema, getDefaultValues } from "./business-form";

function useHeaderProps() {
  const navigation = useNavigation();
  const signOut = useSignOut();
  return {
    title: "Set up your business",
    leading: "back",
    onLeadingPress: () => (navigation.canGoBack() ? navigation.goBack() : void signOut()),
  } as const;
}

function BusinessForm({ locales }: { locales: LocaleOptions }) {
  const navigation = useNavigation<EntryScreenProps<"CreateBusiness">["navigation"]>();
  const { account, invitations: [invitation] = [] } = useSessionQuery().data ?? {};
  const headerProps = useHeaderProps();
  const createBusiness = useCreateBusinessMutation();
  const [submitError, setSubmitError] = useState<string>();
  const form = useForm({
    resolver: zodResolver(businessSchema),
    defaultValues: getDefaultValues(locales),
  });

  const submitForm = form.handleSubmit(async (values) => {
    setSubmitError(undefined);
    try {
      await createBusiness.mutateAsync(values);
      showToast({ message: `${values.name} is ready` });
    } catch (error) {
      if (!applyFieldErrors(error, form)) setSubmitError(getErrorMessage(error));
    }
  });

  const countryCode = useWatch({ control: form.control, name: "country" });
  useEffect(() => {
    const country = locales.countries.find(({ code }) => code === countryCode);
    if (country)
      form.setValue("currency", country.currency, { shouldValidate: form.formState.isSubmitted });
  }, [countryCode, locales, form]);

  return (
    <FormScreen
      {...headerProps}
      submitLabel="Create business"
      onSubmit={submitForm}
      isSubmitting={createBusiness.isPending}
      error={submitError}
    >
      {invitation && (
        <Banner
          message={`${invitation.businessName} has invited you to join.`}
          action={{
            label: "See invitation",
            onPress: () => navigation.navigate("Invitations", undefined, { pop: true }),
          }}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        hint="Customers see this on bookings and receipts."
        autoCapitalize="words"
        autoComplete="organization"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("ownerName")}
      />
      <FormTextField
        control={form.control}
        name="ownerName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="taxPct"
        label="Sales tax"
        placeholder="0"
        suffix="%"
        inputMode="decimal"
        maxLength={10}
      />
      <FormSelectField
        control={form.control}
        name="country"
        label="Country"
        options={listCountryChoices(locales)}
      />
      <FormSelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        options={listTimeZoneChoices(locales)}
      />
      <FormSelectField
        control={form.control}
        name="currency"
        label="Currency"
        hint="This can’t be changed after your first booking."
        options={listCurrencyChoices(locales)}
      />
      <Text variant="caption" color="muted" align="center">
        Joining a team instead? Ask the owner to invite {account?.email ?? account?.phone}.
      </Text>
    </FormScreen>
  );
}

export function CreateBusinessScreen() {
  const localesQuery = useLocalesQuery();
  const headerProps = useHeaderProps();

  if (localesQuery.data) return <BusinessForm locales={localesQuery.data} />;
  return (
    <Screen header={<StackHeader {...headerProps} />}>
      <QueryState query={localesQuery} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
