import { useRef } from "react";
import type { TextInput } from "react-native";

import {
  extractDigits,
  formatCardNumber,
  formatExpiry,
  type CardErrors,
  type CardValues,
} from "@/lib/card-entry";
import { MAX_NAME_LENGTH } from "@/lib/form-schemas";

import { NO_AUTOFILL } from "./no-autofill";
import { Column, Row, TextField } from "./ui";

interface CardFieldsProps {
  values: CardValues;
  errors: CardErrors;
  onChange: (values: CardValues) => void;
}

/** Keep `values` in memory only: card details must not reach any storage. */
export function CardFields({ values, errors, onChange }: CardFieldsProps) {
  const numberRef = useRef<TextInput>(null);
  return (
    <Column gap="md">
      <TextField
        {...NO_AUTOFILL}
        label="Name on card"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        value={values.holderName}
        error={errors.holderName}
        onChangeText={(holderName) => onChange({ ...values, holderName })}
        onSubmitEditing={() => numberRef.current?.focus()}
      />
      <TextField
        {...NO_AUTOFILL}
        ref={numberRef}
        label="Card number"
        inputMode="numeric"
        value={values.number}
        error={errors.number}
        onChangeText={(text) => onChange({ ...values, number: formatCardNumber(text) })}
      />
      <Row gap="md" align="flex-start">
        <Column flex>
          <TextField
            {...NO_AUTOFILL}
            label="Expiry"
            inputMode="numeric"
            placeholder="MM/YY"
            value={values.expiry}
            error={errors.expiry}
            onChangeText={(text) => onChange({ ...values, expiry: formatExpiry(text) })}
          />
        </Column>
        <Column flex>
          <TextField
            {...NO_AUTOFILL}
            label="Security code"
            inputMode="numeric"
            maxLength={4}
            value={values.securityCode}
            error={errors.securityCode}
            onChangeText={(text) => onChange({ ...values, securityCode: extractDigits(text) })}
          />
        </Column>
      </Row>
    </Column>
  );
}
