/** The functions marked as worklets run on the UI thread during a drag. */

import type { UnavailabilityPeriodResponse } from "@/lib/api/schema";

import { addTurnaround, type LaneLayout, type LineSpan } from "./day-layout";
import type { ItemRow } from "./fleet-rows";
import { HOUR_WIDTH, ROW_HEIGHT } from "./metrics";
import { filterPeriodsByFleetItem, spansOverlap, toTimeSpan, type TimeSpan } from "./occupancy";
import { convertTimeToX } from "./time-axis";

/** A block that can be dragged, in the coordinates of the grid's content. */
export interface DragSource {
  span: LineSpan;
  x: number;
  y: number;
  width: number;
  height: number;
  rowTop: number;
  /** The position of the line's start, which is left of `x` if it began before the axis. */
  startX: number;
}

const SNAP_WIDTH = HOUR_WIDTH / 4;
const EDGE_ZONE_SIZE = 44;
const MAX_EDGE_SPEED_PER_MS = 0.5;

/** Only a line that has not gone out can move. */
export function listDragSources(
  rows: ItemRow[],
  lanes: Map<string, LaneLayout>,
  axis: TimeSpan,
): DragSource[] {
  return rows.flatMap((row) =>
    (lanes.get(row.fleetItem.id)?.blocks ?? [])
      .filter(({ status }) => status === "confirmed" || status === "pending")
      .map(({ line, status, startMs, endMs, x, y, width, height }) => ({
        span: { line, status, startMs, endMs },
        x,
        y: row.top + y,
        width,
        height,
        rowTop: row.top,
        startX: convertTimeToX(axis, startMs),
      })),
  );
}

export function findDragSource(
  sources: DragSource[],
  x: number,
  y: number,
): DragSource | undefined {
  "worklet";
  return sources.find(
    (source) =>
      x >= source.x &&
      x <= source.x + source.width &&
      y >= source.y &&
      y <= source.y + source.height,
  );
}

/** Snaps to quarter hours. A small offset keeps the exact start, as when only the row changes. */
export function snapStartX(startX: number, offsetX: number, axisWidth: number): number {
  "worklet";
  if (Math.abs(offsetX) < SNAP_WIDTH * 0.75) return startX;
  const snappedX = Math.round((startX + offsetX) / SNAP_WIDTH) * SNAP_WIDTH;
  return Math.min(Math.max(snappedX, startX < 0 ? -Infinity : 0), axisWidth - SNAP_WIDTH);
}

export function findNearestRowTop(rowTops: number[], top: number): number {
  "worklet";
  let nearestTop = rowTops[0] ?? 0;
  for (const rowTop of rowTops) {
    if (Math.abs(rowTop - top) < Math.abs(nearestTop - top)) nearestTop = rowTop;
  }
  return nearestTop;
}

/**
 * Points per millisecond to scroll while a drag at `position` is near an edge of the viewport.
 * It is 0 until the drag has moved towards that edge, so lifting a block there scrolls nothing.
 */
export function getEdgeScrollSpeed(position: number, offset: number, viewportSize: number): number {
  "worklet";
  if (Math.abs(offset) < ROW_HEIGHT / 4) return 0;
  const distance = offset < 0 ? position : viewportSize - position;
  const depth = Math.min(Math.max(1 - distance / EDGE_ZONE_SIZE, 0), 1);
  return depth === 0 ? 0 : Math.sign(offset) * depth * MAX_EDGE_SPEED_PER_MS;
}

/** A hint for the drag, from what is drawn. The server decides once the block is dropped. */
export function overlapsOtherBlocks(
  { spans, periods }: { spans: LineSpan[]; periods: UnavailabilityPeriodResponse[] },
  lineId: string,
  fleetItemId: string,
  span: TimeSpan,
  bufferMinutes: number,
): boolean {
  const overlapsLine = (other: LineSpan) =>
    other.line.id !== lineId &&
    other.line.fleetItemId === fleetItemId &&
    spansOverlap(addTurnaround(other, bufferMinutes), addTurnaround(span, bufferMinutes));
  return (
    spans.some(overlapsLine) ||
    filterPeriodsByFleetItem(periods, fleetItemId).some((period) =>
      spansOverlap(toTimeSpan(period), span),
    )
  );
}
