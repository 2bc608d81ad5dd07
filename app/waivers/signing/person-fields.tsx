import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { NO_AUTOFILL } from "@/components/no-autofill";
import { Card, Column, Field, Row, SectionTitle, Text, TextField } from "@/components/ui";
import { extractDigits } from "@/lib/card-entry";
import { MAX_NAME_LENGTH } from "@/lib/form-schemas";
import {
  DATE_PARTS,
  getDatePartOrder,
  type DatePart,
  type FieldErrors,
  type PersonValues,
} from "@/lib/waivers/party";

interface PersonFieldsProps {
  title: string;
  /** The person's request path, which prefixes their keys in `errors`. */
  path: string;
  country: string;
  values: PersonValues;
  errors: FieldErrors;
  onChange: (values: PersonValues) => void;
  onRemove?: () => void;
  children?: ReactNode;
}

export function PersonFields(props: PersonFieldsProps) {
  const { title, path, country, values, errors, onChange, onRemove, children } = props;
  const dateInputs = useRef<(TextInput | null)[]>([]);
  const isSigner = path === "signer";
  const labelPrefix = isSigner ? "" : `${title}: `;

  function handleDateInput(part: DatePart, index: number, text: string) {
    const digits = extractDigits(text);
    onChange({ ...values, [part]: digits });
    if (digits.length === DATE_PARTS[part].length) dateInputs.current[index + 1]?.focus();
  }

  return (
    <Card>
      <View style={styles.title}>
        <SectionTitle title={title} action={onRemove && { label: "Remove", onPress: onRemove }} />
      </View>
      <TextField
        {...NO_AUTOFILL}
        label="Full name"
        aria-label={`${labelPrefix}Full name`}
        hint={isSigner ? "As it appears on your ID." : undefined}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        value={values.name}
        error={errors[`${path}.name`]}
        onChangeText={(name) => onChange({ ...values, name })}
        onSubmitEditing={() => dateInputs.current[0]?.focus()}
      />
      <Field label="Date of birth" error={errors[`${path}.dateOfBirth`]}>
        <Row>
          {getDatePartOrder(country).map((part, index) => (
            <Column key={part} gap="xs" style={part === "year" ? styles.year : styles.part}>
              <Text aria-hidden variant="caption" color="muted">
                {DATE_PARTS[part].label}
              </Text>
              <TextField
                {...NO_AUTOFILL}
                ref={(input) => {
                  dateInputs.current[index] = input;
                }}
                hideLabel
                label={`${labelPrefix}${DATE_PARTS[part].label} of birth`}
                inputMode="numeric"
                placeholder={DATE_PARTS[part].placeholder}
                maxLength={DATE_PARTS[part].length}
                selectTextOnFocus
                value={values[part]}
                onChangeText={(text) => handleDateInput(part, index, text)}
              />
            </Column>
          ))}
        </Row>
      </Field>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: -4, marginBottom: 4 },
  part: { flex: 2 },
  year: { flex: 3 },
});
