import { IconButton } from "./button";
import { Icon } from "./icon";
import { minusIcon, plusIcon } from "./icons";

type StepperProps = {
  /** A plural noun: the buttons are named "Fewer {label}" and "More {label}". */
  label: string;
  icon?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, icon, value, min, max, onChange }: StepperProps) {
  const noun = label.toLowerCase();
  return (
    <div className="row toggle-row" role="group" aria-label={label}>
      {icon && <Icon path={icon} />}
      <span className="grow">{label}</span>
      <div className="row stepper">
        <IconButton
          icon={minusIcon}
          label={`Fewer ${noun}`}
          isDisabled={value <= min}
          onClick={() => onChange(value - 1)}
        />
        <output>{value}</output>
        <IconButton
          icon={plusIcon}
          label={`More ${noun}`}
          isDisabled={value >= max}
          onClick={() => onChange(value + 1)}
        />
      </div>
    </div>
  );
}
