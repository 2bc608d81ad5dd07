// Arithmetic on YYYY-MM-DD dates. They parse as UTC, so the device's time zone has no effect.

const DAY_MS = 86_400_000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function listDays(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Monday is 0, as on the server. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** The first date of the seven-day page that holds `date`, when pages start at `firstDate`. */
export function getWeekStart(date: string, firstDate: string): string {
  const dayCount = (Date.parse(date) - Date.parse(firstDate)) / DAY_MS;
  return addDays(firstDate, Math.floor(dayCount / 7) * 7);
}

/** The first date of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const start = new Date(`${date.slice(0, 7)}-01`);
  start.setUTCMonth(start.getUTCMonth() + monthOffset);
  return start.toISOString().slice(0, 10);
}

export function listMonthDays(date: string): string[] {
  return listDays(getMonthStart(date), 31).filter((day) => day < getMonthStart(date, 1));
}

/** The `count` instants nearest to `target`, in chronological order. */
export function findNearestTimes(instants: string[], target: string, count: number): string[] {
  const getDistance = (instant: string) => Math.abs(Date.parse(instant) - Date.parse(target));
  return [...instants]
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, count)
    .sort();
}
