import { useMemo } from "react";

import type { FleetItem } from "@/hooks/use-fleet-items";

import { buildFleetRows, listUsedRetiredIds, type FleetRow } from "../layout/fleet-rows";

/** The rows keep their identity from one period to the next, so the name column is not redrawn. */
export function useFleetRows(
  fleetItems: FleetItem[],
  lines: { fleetItemId: string }[] = [],
): FleetRow[] {
  const retiredIdsKey = listUsedRetiredIds(fleetItems, lines).join();
  return useMemo(
    () => buildFleetRows(fleetItems, retiredIdsKey.split(",")),
    [fleetItems, retiredIdsKey],
  );
}
