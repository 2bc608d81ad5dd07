import { useId } from "preact/hooks";

import { joinClassNames } from "./class-names";

type ChipGroupProps<Value> = {
  /** The group's accessible name. It is not shown. */
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  className?: string;
  error?: string;
};

/** A single choice among chips, built on radio inputs for keyboard and screen reader support. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
  error,
}: ChipGroupProps<Value>) {
  const name = useId();
  const errorId = useId();
  return (
    <div
      className={joinClassNames("chip-group", className)}
      role="radiogroup"
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-describedby={error && errorId}
      tabIndex={error ? -1 : undefined}
    >
      {error && (
        <p id={errorId} className="field-error">
          {error}
        </p>
      )}
      {options.map((option) => (
        <label
          key={option.value}
          className={joinClassNames("choice chip", option.value === value && "is-selected")}
        >
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
          {option.detail && <span className="chip-detail"> {option.detail}</span>}
        </label>
      ))}
    </div>
  );
}
