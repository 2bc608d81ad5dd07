import { joinClassNames } from "../../shared/class-names";
import { FleetIcon } from "../../shared/fleet-icon";
import { formatDuration, formatMoney } from "../../shared/format";
import { Icon } from "../../shared/icon";
import { checkIcon } from "../../shared/icons";
import type { FleetItem } from "../api";
import { describeFleetItem } from "../labels";

type FleetItemChoiceProps = {
  fleetItem: FleetItem;
  currency: string;
  isSelected: boolean;
  isDisabled: boolean;
  onChange: (isSelected: boolean) => void;
};

export function FleetItemChoice({
  fleetItem,
  currency,
  isSelected,
  isDisabled,
  onChange,
}: FleetItemChoiceProps) {
  const { price, durationMinutes } = fleetItem.shortestRental;
  return (
    <label className={joinClassNames("choice card row fleet-choice", isSelected && "is-selected")}>
      <input
        type="checkbox"
        checked={isSelected}
        disabled={isDisabled}
        onChange={(event) => onChange(event.currentTarget.checked)}
      />
      <FleetIcon type={fleetItem.type} />
      <span className="grow text-lines">
        <strong>{fleetItem.name}</strong>{" "}
        <span className="caption">{describeFleetItem(fleetItem)}</span>{" "}
        <span className="caption">
          <strong className="fleet-choice-price">{formatMoney(price, currency, true)}</strong> for{" "}
          {formatDuration(durationMinutes)}
        </span>
      </span>
      <span className="fleet-choice-mark">
        <Icon path={checkIcon} />
      </span>
    </label>
  );
}
