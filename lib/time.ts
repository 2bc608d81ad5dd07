import { DateTime, Settings } from "luxon";

import { memoize } from "./memoize";
import { getZone } from "./time-zone";

// With this locale Luxon formats from its own English tables instead of calling Intl.
Settings.defaultLocale = "en-US";

/** An ISO instant, an ISO date (read as the start of that day), or a DateTime. */
export type TimeInput = string | DateTime;

const DATE_FORMATS = {
  long: "cccc, LLLL d",
  medium: "ccc, LLL d",
  short: "LLL d",
  full: "LLL d, yyyy",
  month: "LLLL yyyy",
};

export type DateStyle = keyof typeof DATE_FORMATS;

export const MINUTE_MS = 60_000;

// Lists and calendar pages parse and format the same few times on every render.
const parseIso = memoize((value: string, timeZone: string) =>
  DateTime.fromISO(value, { zone: getZone(timeZone) }),
);
const formatsByDateTime = new WeakMap<DateTime, Record<string, string>>();

export function toDateTime(value: TimeInput, timeZone: string): DateTime {
  return typeof value === "string" ? parseIso(value, timeZone) : value.setZone(getZone(timeZone));
}

/** `pattern` is a Luxon format. */
function formatPattern(value: TimeInput, timeZone: string, pattern: string): string {
  const dateTime = toDateTime(value, timeZone);
  const formats = formatsByDateTime.get(dateTime) ?? {};
  formatsByDateTime.set(dateTime, formats);
  return (formats[pattern] ??= dateTime.toFormat(pattern));
}

export function toIsoDate(value: TimeInput, timeZone: string): string {
  return formatPattern(value, timeZone, "yyyy-MM-dd");
}

/** Returns the ISO instant of the wall-clock `time` (`HH:mm`) on `date` in `timeZone`. */
export function combineDateAndTime(date: string, time: string, timeZone: string): string {
  return toDateTime(`${date}T${time}`, timeZone).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}

export function addDays(date: string, dayCount: number): string {
  return toIsoDate(toDateTime(date, "utc").plus({ days: dayCount }), "utc");
}

/** Whole elapsed minutes, negative when `end` is before `start`. */
export function getMinutesBetween(start: TimeInput, end: TimeInput): number {
  const elapsedMs = toDateTime(end, "utc").toMillis() - toDateTime(start, "utc").toMillis();
  return Math.trunc(elapsedMs / MINUTE_MS);
}

export function formatTime(value: TimeInput, timeZone: string): string {
  return formatPattern(value, timeZone, "h:mm a");
}

export function formatDate(value: TimeInput, timeZone: string, style: DateStyle = "long"): string {
  return formatPattern(value, timeZone, DATE_FORMATS[style]);
}

export function formatDateTime(value: TimeInput, timeZone: string): string {
  return formatPattern(value, timeZone, "LLL d, h:mm a");
}

/** "9:30 – 10:30 AM", "11:00 AM – 1:00 PM", or both dates when the range spans days. */
export function formatTimeRange(
  startValue: TimeInput,
  endValue: TimeInput,
  timeZone: string,
): string {
  const start = toDateTime(startValue, timeZone);
  const end = toDateTime(endValue, timeZone);
  if (toIsoDate(start, timeZone) !== toIsoDate(end, timeZone)) {
    return `${formatDateTime(start, timeZone)} – ${formatDateTime(end, timeZone)}`;
  }
  const hasSameMeridiem = start.hour < 12 === end.hour < 12;
  return `${formatPattern(start, timeZone, hasSameMeridiem ? "h:mm" : "h:mm a")} – ${formatTime(end, timeZone)}`;
}

/** "Today", "Tomorrow", "Yesterday", "Sat, Jun 12", or "Jun 12, 2026" in another year. */
export function formatRelativeDay(value: TimeInput, timeZone: string): string {
  const now = toDateTime(DateTime.now(), timeZone);
  const today = toIsoDate(now, timeZone);
  const dateTime = toDateTime(value, timeZone);
  const date = toIsoDate(dateTime, timeZone);
  if (date === today) return "Today";
  if (date === addDays(today, 1)) return "Tomorrow";
  if (date === addDays(today, -1)) return "Yesterday";
  return formatDate(dateTime, timeZone, dateTime.year === now.year ? "medium" : "full");
}

/** "30 min", "2 h", "1 h 30 min", "2 days" or "1 day 4 h". */
export function formatDuration(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  const parts = [
    days > 0 && `${days} ${days === 1 ? "day" : "days"}`,
    hours > 0 && `${hours} h`,
    minutes > 0 && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(" ") || "0 min";
}
