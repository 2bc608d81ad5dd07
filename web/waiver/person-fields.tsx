import type { ComponentChildren } from "preact";
import { useId } from "preact/hooks";

import { extractDigits } from "../../lib/card-entry";
import {
  DATE_PARTS,
  getDatePartOrder,
  type DatePart,
  type FieldErrors,
  type PersonValues,
} from "../../lib/waivers/party";
import { Button } from "../shared/button";
import { TextField } from "../shared/field";

type PersonFieldsProps = {
  title: string;
  /** The person's request path, which prefixes their keys in `errors`. */
  path: string;
  country: string;
  values: PersonValues;
  errors: FieldErrors;
  onChange: (values: PersonValues) => void;
  onRemove?: () => void;
  children?: ComponentChildren;
};

/** Focusing an invalid field would leave the message below it under the action bar. */
function revealError(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "nearest" });
}

export function PersonFields(props: PersonFieldsProps) {
  const { title, path, country, values, errors, onChange, onRemove, children } = props;
  const errorId = useId();
  const isSigner = path === "signer";
  const dateError = errors[`${path}.dateOfBirth`];

  function handleDateInput(part: DatePart, input: HTMLInputElement) {
    input.value = extractDigits(input.value);
    onChange({ ...values, [part]: input.value });
    if (input.value.length === DATE_PARTS[part].length && input === document.activeElement) {
      input.closest("label")?.nextElementSibling?.querySelector("input")?.select();
    }
  }

  return (
    <div className="card stack" role="group" aria-label={title}>
      <div className="row title-row">
        <h2 className="grow">{title}</h2>
        {onRemove && (
          <Button variant="link" accessibleName={`Remove ${title}`} onClick={onRemove}>
            Remove
          </Button>
        )}
      </div>
      <TextField
        label="Full name"
        hint={isSigner ? "As it appears on your ID." : undefined}
        autoComplete={isSigner ? "name" : "off"}
        autoCapitalize="words"
        maxLength={100}
        value={values.name}
        error={errors[`${path}.name`]}
        onChange={(name) => onChange({ ...values, name })}
      />
      <fieldset className="field">
        <legend className="field-label">Date of birth</legend>
        <div className="date-parts">
          {getDatePartOrder(country).map((part) => (
            <label key={part} className="field">
              <span className="caption">{DATE_PARTS[part].label}</span>
              <input
                className="field-input"
                inputMode="numeric"
                autoComplete={isSigner ? `bday-${part}` : "off"}
                placeholder={DATE_PARTS[part].placeholder}
                maxLength={DATE_PARTS[part].length}
                aria-invalid={Boolean(dateError)}
                aria-describedby={dateError && errorId}
                value={values[part]}
                onInput={(event) => handleDateInput(part, event.currentTarget)}
              />
            </label>
          ))}
        </div>
        {dateError && (
          <p id={errorId} ref={revealError} className="field-error date-error">
            {dateError}
          </p>
        )}
      </fieldset>
      {children}
    </div>
  );
}
