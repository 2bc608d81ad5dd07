import { DateTime } from "luxon";

/** Every date here is an ISO date with no time zone. */
export type CalendarView = "day" | "week" | "month";
export type PeriodDirection = -1 | 1;

export interface DateRange {
  startDate: string;
  endDate: string;
}

export const DAYS_PER_WEEK = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

export function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: "utc" });
}

function formatIsoDate(dateTime: DateTime): string {
  return dateTime.toFormat("yyyy-MM-dd");
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return parseDate(date).weekday - 1;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(-2));
}

/** The day, the week from Monday, or the month that contains `date`. */
export function getPeriodRange(view: CalendarView, date: string): DateRange {
  const dateTime = parseDate(date);
  return {
    startDate: formatIsoDate(dateTime.startOf(view)),
    endDate: formatIsoDate(dateTime.endOf(view)),
  };
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dates = [];
  for (let timeMs = Date.parse(startDate); timeMs <= Date.parse(endDate); timeMs += DAY_MS) {
    dates.push(new Date(timeMs).toISOString().slice(0, 10));
  }
  return dates;
}

/** The same position in the adjacent period, or the last day of a month that is too short. */
export function shiftPeriod(view: CalendarView, date: string, direction: PeriodDirection): string {
  return formatIsoDate(parseDate(date).plus({ [view]: direction }));
}

/** "June 2027"; for a week "Jun 7 – 13" or "Jun 28 – Jul 4". */
export function formatPeriodTitle(view: CalendarView, date: string): string {
  const dateTime = parseDate(date);
  if (view !== "week") return dateTime.toFormat("LLLL yyyy");
  const start = dateTime.startOf("week");
  const end = dateTime.endOf("week");
  return `${start.toFormat("LLL d")} – ${end.toFormat(start.month === end.month ? "d" : "LLL d")}`;
}
