/** The start times and durations that the form offers as chips. */

import type { DateTime } from "luxon";

import type { FleetItem } from "@/hooks/use-fleet-items";
import type { BusinessResponse } from "@/lib/api/schema";
import { combineDateAndTime, toDateTime } from "@/lib/time";

import { DEFAULT_DURATION_MINUTES } from "./initial-values";

const SLOT_MINUTES = 30;
const MIN_SLOT_COUNT = 4;
const FALLBACK_DURATIONS = [30, 60, 120, 240];
const MAX_COMMON_DURATION_COUNT = 5;

type Schedule = Pick<BusinessResponse, "timeZone" | "weeklyHours">;

/** Half hours from opening to closing. For today they start after `now`, even past closing. */
export function listStartTimes(
  date: string,
  { timeZone, weeklyHours }: Schedule,
  now: DateTime,
): string[] {
  const day = toDateTime(date, timeZone);
  const { opensAt = "08:00", closesAt = "18:00" } = weeklyHours[day.weekday - 1] ?? {};
  const toInstant = (time: string) =>
    toDateTime(combineDateAndTime(date, time, timeZone), timeZone);
  const opening = toInstant(opensAt);
  const closing = toInstant(closesAt);
  const nextSlot = now
    .startOf("minute")
    .plus({ minutes: SLOT_MINUTES - (now.minute % SLOT_MINUTES) });
  const first = day.hasSame(now, "day") && nextSlot > opening ? nextSlot : opening;

  const slotCount = Math.max(
    MIN_SLOT_COUNT,
    Math.ceil(closing.diff(first, "minutes").minutes / SLOT_MINUTES),
  );
  return Array.from({ length: slotCount }, (_, index) =>
    first.plus({ minutes: index * SLOT_MINUTES }),
  )
    .filter((time) => time.hasSame(day, "day"))
    .map((time) => time.toJSDate().toISOString());
}

export function getDefaultStart(date: string, schedule: Schedule, now: DateTime): string {
  return listStartTimes(date, schedule, now)[0] ?? now.toJSDate().toISOString();
}

function listPresetDurations(fleetItems: FleetItem[]): number[] {
  return fleetItems.flatMap(({ presets }) => presets.map((preset) => preset.durationMinutes));
}

/** The fleet's most common presets, every preset of `selectedItems`, and `currentMinutes`. */
export function listDurations(
  fleetItems: FleetItem[],
  selectedItems: FleetItem[],
  currentMinutes: number,
): number[] {
  const counts = new Map<number, number>();
  for (const minutes of listPresetDurations(fleetItems))
    counts.set(minutes, (counts.get(minutes) ?? 0) + 1);
  const byFrequency = [...counts].sort(([, a], [, b]) => b - a).map(([minutes]) => minutes);
  const presets = [...new Set([DEFAULT_DURATION_MINUTES, ...byFrequency])].slice(
    0,
    MAX_COMMON_DURATION_COUNT,
  );
  const padded = [...new Set([...presets, ...FALLBACK_DURATIONS])].slice(
    0,
    Math.max(presets.length, FALLBACK_DURATIONS.length),
  );
  return [...new Set([...padded, ...listPresetDurations(selectedItems), currentMinutes])].sort(
    (a, b) => a - b,
  );
}
