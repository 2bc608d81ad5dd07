import type { ComponentChildren, InputHTMLAttributes } from "preact";
import { useId } from "preact/hooks";

import { Icon } from "./icon";
import { chevronDownIcon } from "./icons";

type FieldProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  hint?: string;
  error?: string;
};

type ControlAttributes = {
  id: string;
  className: string;
  "aria-invalid": boolean;
  "aria-describedby": string | undefined;
};

type FieldLayoutProps = Pick<FieldProps, "label" | "hint" | "error"> & {
  renderControl: (attributes: ControlAttributes) => ComponentChildren;
};

function FieldLayout({ label, hint, error, renderControl }: FieldLayoutProps) {
  const id = useId();
  const descriptionId = `${id}-description`;
  const description = error ?? hint;
  return (
    <div className="field">
      <label className="field-label" htmlFor={id}>
        {label}
      </label>
      {renderControl({
        id,
        className: "field-input",
        "aria-invalid": Boolean(error),
        "aria-describedby": description && descriptionId,
      })}
      {description && (
        <p id={descriptionId} className={error ? "field-error" : "caption"}>
          {description}
        </p>
      )}
    </div>
  );
}

type TextFieldProps = FieldProps &
  Pick<
    InputHTMLAttributes,
    | "autoComplete"
    | "autoCapitalize"
    | "inputMode"
    | "placeholder"
    | "maxLength"
    | "min"
    | "max"
    | "name"
    | "onBlur"
  > & {
    type?: "text" | "email" | "tel" | "date";
    /** Rewrites the text on each keystroke, keeping the caret after the same character. */
    format?: (text: string) => string;
  };

export function TextField({
  label,
  hint,
  error,
  onChange,
  format,
  type = "text",
  ...inputProps
}: TextFieldProps) {
  function handleInput(input: HTMLInputElement) {
    if (format) {
      const caretIndex = format(input.value.slice(0, input.selectionStart ?? undefined)).length;
      input.value = format(input.value);
      input.setSelectionRange(caretIndex, caretIndex);
    }
    onChange(input.value);
  }

  return (
    <FieldLayout
      label={label}
      hint={hint}
      error={error}
      renderControl={(attributes) => (
        <input
          {...attributes}
          {...inputProps}
          type={type as "text"}

          onInput={(event) => handleInput(event.currentTarget)}
        />
      )}
    />
  );
}

type SelectFieldProps = FieldProps & { options: { value: string; label: string }[] };

export function SelectField({ label, hint, error, value, onChange, options }: SelectFieldProps) {
  return (
    <FieldLayout
      label={label}
      hint={hint}
      error={error}
      renderControl={(attributes) => (
        <div className="field-select">
          <select
            {...attributes}
            value={value}
            onChange={(event) => onChange(event.currentTarget.value)}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <Icon path={chevronDownIcon} />
        </div>
      )}
    />
  );
}
