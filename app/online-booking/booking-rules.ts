import type { SelectOption } from "@/components/ui";
import { formatCount } from "@/lib/text";
import { formatDuration } from "@/lib/time";

const NOTICE_MINUTES = [0, 30, 60, 120, 240, 720, 1440, 2880];
const ADVANCE_DAYS = [7, 14, 30, 60, 90, 180, 365];

export function formatNotice(minutes: number): string {
  return minutes === 0 ? "None" : formatDuration(minutes);
}

export function formatAdvanceDays(dayCount: number): string {
  return `${formatCount(dayCount, "day")} ahead`;
}

/** The usual values and `currentValue`, which the API may have set to any number. */
function buildOptions(
  values: number[],
  currentValue: number,
  format: (value: number) => string,
): SelectOption<number>[] {
  return [...new Set([...values, currentValue])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: format(value) }));
}

export function getNoticeOptions(currentMinutes: number): SelectOption<number>[] {
  return buildOptions(NOTICE_MINUTES, currentMinutes, formatNotice);
}

export function getAdvanceOptions(currentDayCount: number): SelectOption<number>[] {
  return buildOptions(ADVANCE_DAYS, currentDayCount, formatAdvanceDays);
}
