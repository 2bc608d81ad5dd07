import type { CalendarLine } from "@/lib/api/schema";

import { BLOCK_HEIGHT, BLOCK_INSET, MINUTE_MS } from "./metrics";
import { getOccupiedSpan, type OccupiedSpan, type TimeSpan } from "./occupancy";
import { projectSpan, type HorizontalRange } from "./time-axis";

export interface LineSpan extends OccupiedSpan {
  line: CalendarLine;
}

/** `y` is relative to the row. */
export interface LineBlockLayout extends LineSpan, HorizontalRange {
  y: number;
  height: number;
  startsBeforeAxis: boolean;
  endsAfterAxis: boolean;
}

export interface LaneLayout {
  blocks: LineBlockLayout[];
  turnarounds: HorizontalRange[];
}

export const EMPTY_LANE: LaneLayout = { blocks: [], turnarounds: [] };

const MIN_BLOCK_WIDTH = 14;
const TRACK_GAP = 2;
const SLOT_MS = 30 * MINUTE_MS;
/** A shorter overlap, such as a return just after the next start, does not split the row. */
const OVERLAP_TOLERANCE_MS = 5 * MINUTE_MS;

export function listLineSpans(lines: CalendarLine[], nowMs: number): LineSpan[] {
  return lines.map((line) => ({ ...getOccupiedSpan(line, nowMs), line }));
}

/** Splits `spans`, which are in start order, into runs in which each overlaps an earlier one. */
function groupOverlappingSpans(spans: LineSpan[]): LineSpan[][] {
  const groups: LineSpan[][] = [];
  let groupEndMs = -Infinity;
  for (const span of spans) {
    if (span.startMs + OVERLAP_TOLERANCE_MS >= groupEndMs) groups.push([]);
    groups.at(-1)?.push(span);
    groupEndMs = Math.max(groupEndMs, span.endMs);
  }
  return groups;
}

/** Overlapping lines, such as an overdue one and the next booking, share the row in two tracks. */
function layOutGroup(group: LineSpan[], axis: TimeSpan): LineBlockLayout[] {
  const height = group.length > 1 ? (BLOCK_HEIGHT - TRACK_GAP) / 2 : BLOCK_HEIGHT;
  let upperTrackEndMs = -Infinity;
  return group.flatMap((span) => {
    const isUpper = span.startMs + OVERLAP_TOLERANCE_MS >= upperTrackEndMs;
    if (isUpper) upperTrackEndMs = span.endMs;
    const range = projectSpan(axis, span);
    if (!range) return [];
    return {
      ...span,
      x: range.x,
      width: Math.max(range.width, MIN_BLOCK_WIDTH),
      y: BLOCK_INSET + (isUpper ? 0 : height + TRACK_GAP),
      height,
      startsBeforeAxis: span.startMs < axis.startMs,
      endsAfterAxis: span.endMs > axis.endMs,
    };
  });
}

export function calculateLaneLayout(
  spans: LineSpan[],
  axis: TimeSpan,
  bufferMinutes: number,
): LaneLayout {
  const orderedSpans = [...spans].sort((first, second) => first.startMs - second.startMs);
  return {
    blocks: groupOverlappingSpans(orderedSpans).flatMap((group) => layOutGroup(group, axis)),
    turnarounds: [...new Set(orderedSpans.map(({ endMs }) => endMs))]
      .map((endMs) => addTurnaround({ startMs: endMs, endMs }, bufferMinutes))
      .flatMap((span) => projectSpan(axis, span) ?? [])
      .filter(({ width }) => width > 0),
  };
}

/** Layouts by fleet item ID, for the fleet items that have a line. */
export function calculateDayLayout(
  spans: LineSpan[],
  axis: TimeSpan,
  bufferMinutes: number,
): Map<string, LaneLayout> {
  const spansByItem = new Map<string, LineSpan[]>();
  for (const span of spans) {
    const { fleetItemId } = span.line;
    spansByItem.set(fleetItemId, [...(spansByItem.get(fleetItemId) ?? []), span]);
  }
  return new Map(
    [...spansByItem].map(([id, itemSpans]) => [
      id,
      calculateLaneLayout(itemSpans, axis, bufferMinutes),
    ]),
  );
}

/** The half hour that contains `tappedMs`, delayed until the end of an earlier blocked span. */
export function getSlotStart(axis: TimeSpan, tappedMs: number, blockedSpans: TimeSpan[]): number {
  const slotMs = axis.startMs + Math.floor((tappedMs - axis.startMs) / SLOT_MS) * SLOT_MS;
  const earlierEndTimes = blockedSpans
    .filter(({ startMs }) => startMs <= tappedMs)
    .map(({ endMs }) => Math.floor(endMs / MINUTE_MS) * MINUTE_MS);
  return Math.max(slotMs, ...earlierEndTimes);
}

export function addTurnaround({ startMs, endMs }: TimeSpan, bufferMinutes: number): TimeSpan {
  return { startMs, endMs: endMs + bufferMinutes * MINUTE_MS };
}
