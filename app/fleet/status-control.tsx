import { SegmentedControl } from "@/components/ui";
import { useIsOwner } from "@/hooks/use-session";
import {
  FLEET_ITEM_STATUS_LABELS,
  FLEET_ITEM_STATUSES,
  type FleetItemStatus,
} from "@/lib/fleet-item-statuses";

const STATUS_OPTIONS = FLEET_ITEM_STATUSES.map((value) => ({
  value,
  label: FLEET_ITEM_STATUS_LABELS[value],
}));

interface StatusControlProps {
  value: FleetItemStatus;
  onChange: (status: FleetItemStatus) => void;
  disabled?: boolean;
}

/** Staff can set maintenance, but only an owner retires a fleet item or brings it back. */
export function StatusControl({ value, onChange, disabled = false }: StatusControlProps) {
  const isOwner = useIsOwner();
  const isRetired = value === "retired";
  return (
    <SegmentedControl
      label="Status"
      options={STATUS_OPTIONS.filter(
        (option) => isOwner || isRetired || option.value !== "retired",
      )}
      value={value}
      onChange={onChange}
      disabled={disabled || (isRetired && !isOwner)}
    />
  );
}
