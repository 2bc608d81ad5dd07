/** Fleet item types in display order. */
export const FLEET_ITEM_TYPES = ["jet_ski", "boat", "kayak", "paddleboard", "other"] as const;
export type FleetItemType = (typeof FLEET_ITEM_TYPES)[number];

export const FLEET_ITEM_TYPE_LABELS: Record<FleetItemType, { singular: string; plural: string }> = {
  jet_ski: { singular: "Jet ski", plural: "Jet skis" },
  boat: { singular: "Boat", plural: "Boats" },
  kayak: { singular: "Kayak", plural: "Kayaks" },
  paddleboard: { singular: "Paddleboard", plural: "Paddleboards" },
  other: { singular: "Other", plural: "Other" },
};

export function isFleetItemType(value: string): value is FleetItemType {
  return value in FLEET_ITEM_TYPE_LABELS;
}
