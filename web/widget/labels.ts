import { formatCount } from "../../lib/text";
import type { FleetItem } from "./api";

export const TYPE_LABELS: Record<FleetItem["type"], { singular: string; plural: string }> = {
  jet_ski: { singular: "Jet ski", plural: "Jet skis" },
  boat: { singular: "Boat", plural: "Boats" },
  kayak: { singular: "Kayak", plural: "Kayaks" },
  paddleboard: { singular: "Paddleboard", plural: "Paddleboards" },
  other: { singular: "Gear", plural: "Other gear" },
};

/** "Jet ski · up to 3 riders" */
export function describeFleetItem({ type, capacity }: FleetItem): string {
  return `${TYPE_LABELS[type].singular} · ${capacity > 1 ? "up to " : ""}${formatCount(capacity, "rider")}`;
}
