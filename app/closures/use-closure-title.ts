import { useFleetItemsQuery } from "@/hooks/use-fleet-items";
import type { UnavailabilityPeriodResponse } from "@/lib/api/schema";
import { CLOSURE_REASONS } from "@/lib/closure-text";

/** "Spark 3 · Repair" or "Whole fleet · Weather". */
export function useClosureTitle({ fleetItemId, reason }: UnavailabilityPeriodResponse): string {
  const fleetItem = useFleetItemsQuery().data?.find(({ id }) => id === fleetItemId);
  const subject = fleetItemId ? (fleetItem?.name ?? "One craft") : "Whole fleet";
  return `${subject} · ${CLOSURE_REASONS[reason].label}`;
}
