import {
  type CardErrors,
  type CardValues,
  extractDigits,
  formatCardNumber,
  formatExpiry,
} from "../../lib/card-entry";
import { TextField } from "./field";

type CardFieldsProps = {
  values: CardValues;
  errors: CardErrors;
  onChange: (values: CardValues) => void;
};

/** Keep `values` in component state only: card details must not reach any storage. */
export function CardFields({ values, errors, onChange }: CardFieldsProps) {
  return (
    <div className="stack">
      <TextField
        label="Name on card"
        autoComplete="cc-name"
        autoCapitalize="words"
        maxLength={100}
        value={values.holderName}
        error={errors.holderName}
        onChange={(holderName) => onChange({ ...values, holderName })}
      />
      <TextField
        label="Card number"
        autoComplete="cc-number"
        inputMode="numeric"
        value={values.number}
        error={errors.number}
        format={formatCardNumber}
        onChange={(number) => onChange({ ...values, number })}
      />
      <div className="field-pair">
        <TextField
          label="Expiry"
          autoComplete="cc-exp"
          inputMode="numeric"
          placeholder="MM/YY"
          value={values.expiry}
          error={errors.expiry}
          format={formatExpiry}
          onChange={(expiry) => onChange({ ...values, expiry })}
        />
        <TextField
          label="Security code"
          autoComplete="cc-csc"
          inputMode="numeric"
          value={values.securityCode}
          error={errors.securityCode}
          format={(text) => extractDigits(text).slice(0, 4)}
          onChange={(securityCode) => onChange({ ...values, securityCode })}
        />
      </div>
    </div>
  );
}
