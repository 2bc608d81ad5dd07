import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import {
  Banner,
  Card,
  FormEmailField,
  FormPhoneField,
  FormTextField,
  SectionTitle,
} from "@/components/ui";
import { useCustomerSearchQuery } from "@/hooks/use-customers";
import { useFormatters } from "@/hooks/use-formatters";
import { MAX_NAME_LENGTH } from "@/lib/form-schemas";

import type { BookingFormValues, SelectedCustomer } from "./form-values";

interface NewCustomerFieldsProps {
  onSelect: (customer: SelectedCustomer) => void;
  onCancel: () => void;
}

export function NewCustomerFields({ onSelect, onCancel }: NewCustomerFieldsProps) {
  const { control, getValues, setFocus } = useFormContext<BookingFormValues>();
  const [firstField] = useState(() => (getValues("name") ? "phone" : "name"));
  const phone = useFormatters().parsePhone(useWatch({ control, name: "phone" }));
  const phoneQuery = useCustomerSearchQuery(phone ?? "", { enabled: phone !== null });
  const knownCustomers = phoneQuery.data?.filter((customer) => customer.phone === phone) ?? [];

  // The fields describe someone else, so the device must not offer its owner's details.
  return (
    <Card>
      <SectionTitle title="New customer" action={{ label: "Search instead", onPress: onCancel }} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={firstField === "name"}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormPhoneField
        control={control}
        name="phone"
        label="Phone"
        autoFocus={firstField === "phone"}
        autoComplete="off"
        returnKeyType="done"
      />
      {knownCustomers.map((customer) => (
        <Banner
          key={customer.id}
          icon="account-check-outline"
          message={`${customer.name} has this number.`}
          action={{ label: `Book for ${customer.name}`, onPress: () => onSelect(customer) }}
        />
      ))}
      <FormEmailField
        control={control}
        name="email"
        label="Email (optional)"
        autoComplete="off"
        returnKeyType="done"
      />
    </Card>
  );
}
