import type { FleetItemResponse } from "@/lib/api/schema";
import { FLEET_ITEM_TYPES, type FleetItemType } from "@/lib/fleet-item-types";

import { GROUP_ROW_HEIGHT, ROW_HEIGHT } from "./metrics";

interface RowPosition {
  key: string;
  top: number;
  height: number;
}

export interface GroupRow extends RowPosition {
  kind: "group";
  type: FleetItemType;
}

export interface ItemRow extends RowPosition {
  kind: "item";
  fleetItem: FleetItemResponse;
}

export type FleetRow = GroupRow | ItemRow;

/** The IDs of retired fleet items that have a line, which are the only retired ones shown. */
export function listUsedRetiredIds(
  fleetItems: FleetItemResponse[],
  lines: { fleetItemId: string }[],
): string[] {
  return fleetItems
    .filter(({ id, status }) => status === "retired" && lines.some((l) => l.fleetItemId === id))
    .map(({ id }) => id);
}

/** A heading per type, followed by its fleet items in their given order. */
export function buildFleetRows(fleetItems: FleetItemResponse[], retiredIds: string[]): FleetRow[] {
  const rows: FleetRow[] = [];
  for (const type of FLEET_ITEM_TYPES) {
    const group = fleetItems.filter(
      (item) => item.type === type && (item.status !== "retired" || retiredIds.includes(item.id)),
    );
    if (group.length === 0) continue;
    rows.push({
      kind: "group",
      key: type,
      type,
      top: getRowsHeight(rows),
      height: GROUP_ROW_HEIGHT,
    });
    for (const fleetItem of group) {
      const top = getRowsHeight(rows);
      rows.push({ kind: "item", key: fleetItem.id, fleetItem, top, height: ROW_HEIGHT });
    }
  }
  return rows;
}

export function getRowsHeight(rows: FleetRow[]): number {
  const lastRow = rows.at(-1);
  return lastRow ? lastRow.top + lastRow.height : 0;
}

/** The rows that intersect the viewport, extended by `overscan` above and below. */
export function selectVisibleRows(
  rows: FleetRow[],
  scrollY: number,
  viewportHeight: number,
  overscan: number,
): FleetRow[] {
  const top = Math.max(0, Math.min(scrollY, getRowsHeight(rows) - viewportHeight));
  return rows.filter(
    (row) => row.top + row.height > top - overscan && row.top < top + viewportHeight + overscan,
  );
}

/**
 * One step from `mountedRows` towards `targetRows`: drops the rows that left the window and adds
 * at most `maxAddedCount`, nearest to `centerY` first. Returns `mountedRows` once they match.
 */
export function advanceMountedRows(
  mountedRows: FleetRow[],
  targetRows: FleetRow[],
  centerY: number,
  maxAddedCount: number,
): FleetRow[] {
  const missingRows = targetRows.filter((row) => !mountedRows.includes(row));
  if (missingRows.length === 0 && mountedRows.length === targetRows.length) return mountedRows;
  const deferredRows = missingRows
    .sort((first, second) => Math.abs(first.top - centerY) - Math.abs(second.top - centerY))
    .slice(maxAddedCount);
  return targetRows.filter((row) => !deferredRows.includes(row));
}
