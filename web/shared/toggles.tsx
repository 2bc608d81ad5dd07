import { useId } from "preact/hooks";

import { Icon } from "./icon";

type ToggleProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange, error }: ToggleProps & { error?: string }) {
  const errorId = useId();
  return (
    <div>
      <label className="row toggle-row">
        <input
          className="checkbox"
          type="checkbox"
          checked={isChecked}
          aria-invalid={Boolean(error)}
          aria-describedby={error && errorId}
          onChange={(event) => onChange(event.currentTarget.checked)}
        />
        <span className="grow">{label}</span>
      </label>
      {error && (
        <p id={errorId} className="field-error">
          {error}
        </p>
      )}
    </div>
  );
}

export function Switch({ label, isChecked, onChange, icon }: ToggleProps & { icon?: string }) {
  return (
    <label className="row toggle-row">
      {icon && <Icon path={icon} />}
      <span className="grow">{label}</span>
      <input
        className="switch"
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={(event) => onChange(event.currentTarget.checked)}
      />
    </label>
  );
}
