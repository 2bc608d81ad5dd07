import { DateTime } from "luxon";

import { toDateTime } from "@/lib/time";

import { getActiveSpan, type BusinessDay } from "./business-day";
import { HOUR_MS, HOUR_WIDTH } from "./metrics";
import { spansOverlap, type TimeSpan } from "./occupancy";

export interface HorizontalRange {
  x: number;
  width: number;
}

export interface HourTick {
  x: number;
  label: string;
}

/** The whole hours that the day view shows: the active span and one more hour on each side. */
export function getDayAxis(day: BusinessDay, spans: Iterable<TimeSpan>): TimeSpan {
  const { startMs, endMs } = getActiveSpan(day, spans);
  const firstHour = Math.floor((startMs - day.startMs) / HOUR_MS) - 1;
  const lastHour = Math.ceil((endMs - day.startMs) / HOUR_MS) + 1;
  return {
    startMs: day.startMs + Math.max(0, firstHour) * HOUR_MS,
    endMs: Math.min(day.endMs, day.startMs + lastHour * HOUR_MS),
  };
}

/** The axis is linear in elapsed time, so a block's width is its duration on every day. */
export function convertTimeToX(axis: TimeSpan, timeMs: number): number {
  return ((timeMs - axis.startMs) / HOUR_MS) * HOUR_WIDTH;
}

export function convertXToTime(axis: TimeSpan, x: number): number {
  return axis.startMs + Math.round((x / HOUR_WIDTH) * HOUR_MS);
}

export function getAxisWidth(axis: TimeSpan): number {
  return convertTimeToX(axis, axis.endMs);
}

/** The part of `span` that lies on the axis, or null. */
export function projectSpan(axis: TimeSpan, span: TimeSpan): HorizontalRange | null {
  if (span.endMs <= axis.startMs || span.startMs >= axis.endMs) return null;
  const x = convertTimeToX(axis, Math.max(span.startMs, axis.startMs));
  return { x, width: convertTimeToX(axis, Math.min(span.endMs, axis.endMs)) - x };
}

/** A daylight-saving change skips or repeats a label. */
export function listHourTicks(axis: TimeSpan, timeZone: string): HourTick[] {
  const ticks = [];
  for (let timeMs = axis.startMs; timeMs < axis.endMs; timeMs += HOUR_MS) {
    const time = toDateTime(DateTime.fromMillis(timeMs, { zone: "utc" }), timeZone);
    const label = time.toFormat(time.minute === 0 ? "h a" : "h:mm a");
    ticks.push({ x: convertTimeToX(axis, timeMs), label });
  }
  return ticks;
}

export function listClosedRanges(axis: TimeSpan, day: BusinessDay): HorizontalRange[] {
  const spans = day.isOpen
    ? [
        { startMs: day.startMs, endMs: day.openingHours.startMs },
        { startMs: day.openingHours.endMs, endMs: day.endMs },
      ]
    : [day];
  return spans.flatMap((span) => projectSpan(axis, span) ?? []);
}

const NOW_VIEWPORT_FRACTION = 0.4;

/** Today opens around the current time; another day opens at its first rental or its opening. */
export function getInitialScrollX(
  axis: TimeSpan,
  day: BusinessDay,
  spans: TimeSpan[],
  nowMs: number,
  viewportWidth: number,
): number {
  const isToday = day.startMs <= nowMs && nowMs < day.endMs;
  const startTimes = spans.filter((span) => spansOverlap(span, axis)).map(({ startMs }) => startMs);
  const firstMs = startTimes.length > 0 ? Math.min(...startTimes) : day.openingHours.startMs;
  const hourIndex = isToday
    ? Math.round((convertTimeToX(axis, nowMs) - viewportWidth * NOW_VIEWPORT_FRACTION) / HOUR_WIDTH)
    : Math.floor(convertTimeToX(axis, firstMs) / HOUR_WIDTH);
  return Math.max(0, Math.min(hourIndex * HOUR_WIDTH, getAxisWidth(axis) - viewportWidth));
}

export function rangesIntersect(first: HorizontalRange, second: HorizontalRange): boolean {
  return first.x < second.x + second.width && second.x < first.x + first.width;
}
