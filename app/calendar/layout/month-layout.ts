import { DAYS_PER_WEEK, getPeriodRange, getWeekdayIndex, listDates } from "@/lib/calendar-periods";

const MIN_HEAT_OPACITY = 0.05;
const MAX_HEAT_OPACITY = 0.38;

/** The weeks of the month that contains `date`, from Monday, with null for other months' days. */
export function buildMonthWeeks(date: string): (string | null)[][] {
  const range = getPeriodRange("month", date);
  const dates = listDates(range);
  const leadingCount = getWeekdayIndex(range.startDate);
  const weekCount = Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, weekdayIndex) => dates[weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount] ?? null,
    ),
  );
}

/** Relative to the month's busiest day, so that a quiet month still shows its pattern. */
export function getHeatOpacity(bookedPct: number, maxBookedPct: number): number {
  const share = bookedPct / Math.max(maxBookedPct, 1);
  return MIN_HEAT_OPACITY + share ** 2 * (MAX_HEAT_OPACITY - MIN_HEAT_OPACITY);
}
