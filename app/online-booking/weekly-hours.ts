import { DateTime } from "luxon";

/** Times are `HH:mm`. */
export interface DayHours {
  isOpen: boolean;
  opensAt: string;
  closesAt: string;
}

/** In the order of the API's `weeklyHours`. */
export const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

export function dropSeconds({ isOpen, opensAt, closesAt }: DayHours): DayHours {
  return { isOpen, opensAt: opensAt.slice(0, 5), closesAt: closesAt.slice(0, 5) };
}

export function formatClockTime(time: string): string {
  return DateTime.fromISO(time, { zone: "utc" }).toFormat("h:mm a");
}

export function hasOrderedTimes({ opensAt, closesAt }: DayHours): boolean {
  return opensAt < closesAt;
}

export function hasSameTimes(first: DayHours, second: DayHours): boolean {
  return first.opensAt === second.opensAt && first.closesAt === second.closesAt;
}

/** Gives every day the times of `source`. Closed days stay closed. */
export function copyTimesToAllDays(weeklyHours: DayHours[], source: DayHours): DayHours[] {
  return weeklyHours.map(({ isOpen }) => ({ ...source, isOpen }));
}
