import type { ComponentType } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { SelectField, type SelectFieldProps } from "./select";
import { AmountField, EmailField, PhoneField, TextField, type TextFieldProps } from "./text-field";

interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type FormFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "ref">;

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

type FormSelectFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<SelectFieldProps<string>, "value" | "onChange">;

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <SelectField
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
