import { SegmentedControl } from "@/components/ui";
import type { FleetItemStatus } from "@/hooks/use-fleet-items";
import { useIsOwner } from "@/hooks/use-session";

const STATUS_OPTIONS = [
  { value: "active", label: "Active" },
  { value: "maintenance", label: "Maintenance" },
  { value: "retired", label: "Retired" },
] as const;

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
