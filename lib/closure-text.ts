import type { UnavailabilityPeriodResponse } from "./api/schema";
import { addDays, formatDate, formatTimeRange, toDateTime, toIsoDate } from "./time";

export type ClosureReason = UnavailabilityPeriodResponse["reason"];
type TimeRange = Pick<UnavailabilityPeriodResponse, "startsAt" | "endsAt">;

export const CLOSURE_REASONS = {
  weather: { label: "Weather", icon: "weather-lightning-rainy" },
  repair: { label: "Repair", icon: "wrench" },
  private_use: { label: "Private use", icon: "lock" },
} as const satisfies Record<ClosureReason, object>;

export function coversWholeDays({ startsAt, endsAt }: TimeRange, timeZone: string): boolean {
  return [startsAt, endsAt]
    .map((instant) => toDateTime(instant, timeZone))
    .every((dateTime) => dateTime.equals(dateTime.startOf("day")));
}

/** "Wed, Jun 16, 2:00 – 6:00 PM", or both dates when the range spans days. */
export function formatDatedRange({ startsAt, endsAt }: TimeRange, timeZone: string): string {
  const times = formatTimeRange(startsAt, endsAt, timeZone);
  const isSingleDay = toIsoDate(startsAt, timeZone) === toIsoDate(endsAt, timeZone);
  return isSingleDay ? `${formatDate(startsAt, timeZone, "medium")}, ${times}` : times;
}

/** Whole days read "Sun, Jun 13, all day" or "Sun, Jun 13 – Mon, Jun 14". */
export function formatClosureRange(range: TimeRange, timeZone: string): string {
  if (!coversWholeDays(range, timeZone)) return formatDatedRange(range, timeZone);
  const firstDate = toIsoDate(range.startsAt, timeZone);
  const lastDate = addDays(toIsoDate(range.endsAt, timeZone), -1);
  const firstDay = formatDate(firstDate, timeZone, "medium");
  if (lastDate === firstDate) return `${firstDay}, all day`;
  return `${firstDay} – ${formatDate(lastDate, timeZone, "medium")}`;
}
