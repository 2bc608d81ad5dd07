import { getActiveSpan, type BusinessDay } from "./business-day";
import { spansOverlap, type TimeSpan } from "./occupancy";
import type { HorizontalRange } from "./time-axis";

export interface WeekColumn extends HorizontalRange {
  day: TimeSpan;
  /** The times at the left and right edge of the column's padded area. */
  scale: TimeSpan;
}

const COLUMN_PADDING = 1.5;
const MIN_BAR_WIDTH = 5;

/** Each column is scaled to its day's opening hours and any of `spans` outside them. */
export function buildWeekColumns(
  days: BusinessDay[],
  spans: TimeSpan[],
  totalWidth: number,
): WeekColumn[] {
  const width = totalWidth / days.length;
  return days.map((day, index) => ({
    x: index * width,
    width,
    day,
    scale: getActiveSpan(day, spans),
  }));
}

function convertTimeToColumnX({ x, width, scale }: WeekColumn, timeMs: number): number {
  const fraction = (timeMs - scale.startMs) / (scale.endMs - scale.startMs);
  return x + COLUMN_PADDING + Math.min(Math.max(fraction, 0), 1) * (width - 2 * COLUMN_PADDING);
}

/** One continuous bar over every column that `span` touches, or null outside the week. */
export function projectWeekSpan(columns: WeekColumn[], span: TimeSpan): HorizontalRange | null {
  const touchedColumns = columns.filter(({ day }) => spansOverlap(day, span));
  const first = touchedColumns[0];
  const last = touchedColumns.at(-1);
  if (!first || !last) return null;
  const left =
    span.startMs <= first.day.startMs ? first.x : convertTimeToColumnX(first, span.startMs);
  const lastEdge = last.x + last.width;
  const right = span.endMs >= last.day.endMs ? lastEdge : convertTimeToColumnX(last, span.endMs);
  const width = Math.max(right - left, MIN_BAR_WIDTH);
  return { x: Math.min(left, lastEdge - width), width };
}

export function findColumnIndex(columns: WeekColumn[], x: number): number {
  return Math.max(0, columns.filter((column) => column.x <= x).length - 1);
}
