import type { ComponentType } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { AmountField, EmailField, PhoneField, TextField, type TextFieldProps } from "./text-field";

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a text field to react-hook-form, including its error and focus on failed validation. */
function createFormField(Input: ComponentType<TextFieldProps>) {
  return function FormField<Values extends FieldValues, Output>({
    control,
    name,
    error,
    ...fieldProps
  }: FormFieldProps<Values, Output>) {
    const {
      field: { ref, value, onChange, onBlur },
      fieldState,
    } = useController({ control, name });
    return (
      <Input
        ref={ref}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message ?? error}
        {...fieldProps}
      />
    );
  };
}

export const FormTextField = createFormField(TextField);
export const FormAmountField = createFormField(AmountField);
export const FormPhoneField = createFormField(PhoneField);
export const FormEmailField = createFormField(EmailField);
