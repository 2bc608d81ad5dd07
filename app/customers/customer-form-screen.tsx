import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import type { ScreenProps } from "@/app/navigation/types";
import { FormLoader } from "@/components/form-loader";
import {
  Banner,
  Button,
  FormEmailField,
  FormPhoneField,
  FormScreen,
  FormTextField,
} from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useFormSubmit } from "@/components/use-form-submit";
import {
  useCreateCustomerMutation,
  useCustomerQuery,
  useCustomerSearchQuery,
  useDeleteCustomerMutation,
  useUpdateCustomerMutation,
} from "@/hooks/use-customers";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOwner } from "@/hooks/use-session";
import type { ErrorMessages } from "@/lib/api/error-messages";
import type { CustomerSummary } from "@/lib/api/schema";
import { pickChangedValues } from "@/lib/changed-values";
import {
  createPhoneSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  nameSchema,
  optionalEmailSchema,
} from "@/lib/form-schemas";
import { formatCount } from "@/lib/text";

const DELETE_ERROR_MESSAGES: ErrorMessages = {
  customer_in_use: ({ bookingCount }) =>
    `This customer has ${formatCount(Number(bookingCount), "open booking")}. Finish or cancel them first.`,
};

export function CustomerFormScreen({ route }: ScreenProps<"CustomerForm">) {
  const { customerId, shouldFocusNotes = false } = route.params ?? {};
  const customerQuery = useCustomerQuery(customerId);
  if (!customerId) return <NewCustomerForm />;
  return (
    <FormLoader title="Edit customer" query={customerQuery} select={(customer) => customer}>
      {(customer) => <EditCustomerForm customer={customer} shouldFocusNotes={shouldFocusNotes} />}
    </FormLoader>
  );
}

function useCustomerForm(customer?: CustomerSummary) {
  const { parsePhone, formatPhone } = useFormatters();
  return useForm({
    resolver: zodResolver(
      z.object({
        name: nameSchema,
        phone: createPhoneSchema(parsePhone),
        email: optionalEmailSchema,
        notes: z.string().trim(),
      }),
    ),
    defaultValues: {
      name: customer?.name ?? "",
      phone: customer ? formatPhone(customer.phone) : "",
      email: customer?.email ?? "",
      notes: customer?.notes ?? "",
    },
  });
}

interface CustomerFieldsProps {
  form: ReturnType<typeof useCustomerForm>;
  shouldFocusNotes?: boolean;
}

/** Autofill is off because it would offer the device owner's details, not the customer's. */
function CustomerFields({ form: { control }, shouldFocusNotes }: CustomerFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormPhoneField control={control} name="phone" label="Phone" autoComplete="off" />
      <FormEmailField
        control={control}
        name="email"
        label="Email (optional)"
        hint="For receipts, invoices and waiver links."
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        hint="Only your team sees these."
        multiline
        autoFocus={shouldFocusNotes}
        maxLength={MAX_LONG_TEXT_LENGTH}
      />
    </>
  );
}

function NewCustomerForm() {
  const navigation = useNavigation();
  const form = useCustomerForm();
  const phone = useFormatters().parsePhone(useWatch({ control: form.control, name: "phone" }));
  const matchesQuery = useCustomerSearchQuery(phone ?? "", { enabled: phone !== null });
  const knownCustomer = matchesQuery.data?.find((customer) => customer.phone === phone);
  const openCustomer = (customerId: string) =>
    navigation.dispatch(StackActions.replace("CustomerDetail", { customerId }));

  const { submitProps, allowLeaving } = useFormSubmit(form, {
    save: useCreateCustomerMutation().mutateAsync,
    successMessage: "Customer added",
    onSaved: ({ id }) => openCustomer(id),
  });

  return (
    <FormScreen title="New customer" submitLabel="Save customer" {...submitProps}>
      <CustomerFields form={form} />
      {knownCustomer && (
        <Banner
          message={`${knownCustomer.name} already has this phone number.`}
          action={{
            label: `Open ${knownCustomer.name}`,
            onPress: () => {
              allowLeaving();
              openCustomer(knownCustomer.id);
            },
          }}
        />
      )}
    </FormScreen>
  );
}

function EditCustomerForm({
  customer,
  shouldFocusNotes,
}: {
  customer: CustomerSummary;
  shouldFocusNotes: boolean;
}) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const form = useCustomerForm(customer);
  const updateMutation = useUpdateCustomerMutation();
  const deleteMutation = useDeleteCustomerMutation();
  const runConfirmedAction = useConfirmedAction();

  const { submitProps, allowLeaving } = useFormSubmit(form, {
    save: (values) =>
      updateMutation.mutateAsync({ id: customer.id, changes: pickChangedValues(values, customer) }),
    successMessage: "Customer saved",
  });

  const deleteCustomer = () =>
    runConfirmedAction({
      confirmation: {
        title: `Delete ${customer.name}?`,
        message: "Their past bookings and payments stay in your records.",
        confirmLabel: "Delete",
      },
      run: () => deleteMutation.mutateAsync(customer.id),
      successMessage: "Customer deleted",
      errorMessages: DELETE_ERROR_MESSAGES,
      onSuccess: () => {
        allowLeaving();
        // Closes this form and the detail screen under it.
        navigation.dispatch(StackActions.pop(2));
      },
    });

  return (
    <FormScreen title="Edit customer" submitLabel="Save customer" {...submitProps}>
      <CustomerFields form={form} shouldFocusNotes={shouldFocusNotes} />
      {isOwner && (
        <Button
          variant="destructiveTonal"
          icon="trash-can-outline"
          label="Delete customer"
          isLoading={deleteMutation.isPending}
          onPress={deleteCustomer}
        />
      )}
    </FormScreen>
  );
}
