import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm, useWatch, type Control } from "react-hook-form";

import {
  Column,
  FormEmailField,
  FormPhoneField,
  FormScreen,
  FormTextField,
  SectionTitle,
} from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useUpdateBusinessMutation } from "@/hooks/use-business";
import { useFormatters } from "@/hooks/use-formatters";
import { useBusiness, useIsOwner } from "@/hooks/use-session";
import { useUploadMedia } from "@/hooks/use-upload-media";
import { pickChangedValues } from "@/lib/changed-values";
import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from "@/lib/form-schemas";

import {
  createBusinessDetailsSchema,
  getDefaultValues,
  MAX_FOOTER_LENGTH,
  type BusinessDetailsOutput,
  type BusinessDetailsValues,
} from "./business-details-form";
import { LogoField } from "./logo-field";
import { SampleInvoicePreview } from "./sample-invoice-preview";

const ERROR_MESSAGES = {
  invalid_image: "That logo couldn’t be read. Choose a PNG or JPEG picture.",
  image_too_large: "That logo is too large. Choose a smaller picture.",
  invalid_phone: "Enter the full number, with its area code.",
};

export function BusinessDetailsScreen() {
  const [initialBusiness] = useState(useBusiness());
  const isOwner = useIsOwner();
  const formatters = useFormatters();
  const uploadLogo = useUploadMedia();
  const updateBusiness = useUpdateBusinessMutation();
  const form = useForm({
    resolver: zodResolver(createBusinessDetailsSchema(formatters)),
    defaultValues: getDefaultValues(initialBusiness, formatters),
  });
  const { control } = form;

  async function saveDetails({ logo, ...values }: BusinessDetailsOutput) {
    const logoKey = logo && ("uri" in logo ? await uploadLogo(logo.uri) : logo.mediaKey);
    return updateBusiness.mutateAsync(pickChangedValues({ ...values, logoKey }, initialBusiness));
  }

  const { submitProps } = useFormSubmit(form, {
    save: saveDetails,
    successMessage: "Business details saved",
    errorMessages: ERROR_MESSAGES,
    fieldsByErrorCode: { invalid_phone: "phone" },
  });

  return (
    <FormScreen
      title="Business details"
      submitLabel="Save details"
      isReadOnly={!isOwner}
      {...submitProps}
    >
      <Controller
        control={control}
        name="logo"
        render={({ field }) => (
          <LogoField value={field.value} onChange={field.onChange} isReadOnly={!isOwner} />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        autoCapitalize="words"
        textContentType="organizationName"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        multiline
        autoCapitalize="words"
        autoComplete="street-address"
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <FormPhoneField control={control} name="phone" label="Phone" />
      <FormEmailField
        control={control}
        name="email"
        label="Email"
        hint="Customers’ replies to your emails go here."
      />
      <FormTextField
        control={control}
        name="taxId"
        label="Tax ID"
        hint="Your EIN, VAT or GST number, if you have one."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="invoiceFooter"
        label="Invoice footer"
        hint="A thank-you, or how to pay, such as your Zelle details."
        multiline
        maxLength={MAX_FOOTER_LENGTH}
      />
      <Column gap="lg">
        <SectionTitle title="Invoice preview" detail="Updates as you type" />
        <WatchedPreview control={control} hasUnsavedChanges={form.formState.isDirty} />
      </Column>
    </FormScreen>
  );
}

interface WatchedPreviewProps {
  control: Control<BusinessDetailsValues, unknown, BusinessDetailsOutput>;
  hasUnsavedChanges: boolean;
}

/** Subscribes here, so that typing renders the preview again but not the other fields. */
function WatchedPreview({ control, hasUnsavedChanges }: WatchedPreviewProps) {
  const values = useWatch({ control, compute: (formValues) => formValues });
  return <SampleInvoicePreview values={values} hasUnsavedChanges={hasUnsavedChanges} />;
}
