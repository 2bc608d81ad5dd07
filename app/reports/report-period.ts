import {
  getPeriodRange,
  parseDate,
  type CalendarView,
  type DateRange,
} from "@/lib/calendar-periods";
import { addDays } from "@/lib/time";

export const MAX_REPORT_DAY_COUNT = 366;

export interface ReportPeriod extends DateRange {
  unit: CalendarView | "custom";
}

export function createPeriod(unit: CalendarView, date: string): ReportPeriod {
  return { unit, ...getPeriodRange(unit, date) };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return parseDate(endDate).diff(parseDate(startDate), "days").days + 1;
}

export function shiftPeriod(period: ReportPeriod, direction: 1 | -1): ReportPeriod {
  const { unit, startDate, endDate } = period;
  if (unit !== "custom") {
    return createPeriod(unit, addDays(direction === 1 ? endDate : startDate, direction));
  }
  const offset = direction * countDays(period);
  return { unit, startDate: addDays(startDate, offset), endDate: addDays(endDate, offset) };
}

export function formatPeriod({ unit, startDate, endDate }: ReportPeriod, today: string): string {
  const [start, end] = [parseDate(startDate), parseDate(endDate)];
  if (unit === "month") return start.toFormat("LLLL yyyy");
  const year = end.hasSame(parseDate(today), "year") ? "" : `, ${end.year}`;
  if (startDate === today && endDate === today) return `Today, ${start.toFormat("LLL d")}`;
  if (startDate === endDate) return start.toFormat("ccc, LLL d") + year;
  if (start.year !== end.year) {
    return `${start.toFormat("LLL d, yyyy")} – ${end.toFormat("LLL d, yyyy")}`;
  }
  const endText = end.toFormat(start.month === end.month ? "d" : "LLL d");
  return `${start.toFormat("LLL d")} – ${endText}${year}`;
}
