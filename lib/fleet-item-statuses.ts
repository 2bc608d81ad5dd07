export const FLEET_ITEM_STATUSES = ["active", "maintenance", "retired"] as const;

export type FleetItemStatus = (typeof FLEET_ITEM_STATUSES)[number];

export const FLEET_ITEM_STATUS_LABELS: Record<FleetItemStatus, string> = {
  active: "Active",
  maintenance: "Maintenance",
  retired: "Retired",
};
