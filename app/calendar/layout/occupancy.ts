import type { Occupancy, UnavailabilityPeriodResponse } from "@/lib/api/schema";

/** Half-open, in epoch milliseconds. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export type BlockStatus = Occupancy["status"] | "overdue";

export interface OccupiedSpan extends TimeSpan {
  status: BlockStatus;
}

export function toTimeSpan(range: { startsAt: string; endsAt: string }): TimeSpan {
  return { startMs: Date.parse(range.startsAt), endMs: Date.parse(range.endsAt) };
}

export function spansOverlap(first: TimeSpan, second: TimeSpan): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** A line that is out past its due time grows to `nowMs`, also while the device is offline. */
export function getOccupiedSpan(occupancy: Occupancy, nowMs: number): OccupiedSpan {
  const span = toTimeSpan(occupancy);
  if (occupancy.dueAt === null) return { ...span, status: occupancy.status };
  const dueMs = Date.parse(occupancy.dueAt);
  return { ...span, endMs: Math.max(dueMs, nowMs), status: dueMs < nowMs ? "overdue" : "out" };
}

export function filterPeriodsByFleetItem(
  periods: UnavailabilityPeriodResponse[],
  fleetItemId: string,
): UnavailabilityPeriodResponse[] {
  return periods.filter((period) => (period.fleetItemId ?? fleetItemId) === fleetItemId);
}
