import { use, useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";

import { BaseInput, type BaseInputProps } from "./base-input";
import { Field, FormReadOnlyContext, useFieldStyles, type FieldProps } from "./field";
import { Text } from "./text";

export interface TextFieldProps extends FieldProps, BaseInputProps {
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  prefix,
  suffix,
  editable = true,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isLocked = use(FormReadOnlyContext) || !editable;
  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          isLocked && fieldStyles.locked,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!isLocked}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

/** The value stays the typed string; parse it on submit. */
export function AmountField(fieldProps: TextFieldProps) {
  const { currencySymbol } = useFormatters();
  return (
    <TextField
      prefix={currencySymbol}
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      maxLength={16}
      {...fieldProps}
    />
  );
}

export function PhoneField(fieldProps: TextFieldProps) {
  return <TextField inputMode="tel" autoComplete="tel" maxLength={32} {...fieldProps} />;
}

export function EmailField(fieldProps: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingTop: spacing.md, lineHeight: 22, textAlignVertical: "top" },
});
