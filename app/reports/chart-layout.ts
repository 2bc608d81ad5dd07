import type { DateTime } from "luxon";

import type { LedgerBucket, LedgerSummary } from "@/lib/api/schema";

const GRID_INTERVAL_COUNT = 3;
const MAX_AXIS_LABEL_COUNT = 7;
const DAYTIME_HOURS = { first: 8, last: 18 };

export interface ChartBar {
  bucket: LedgerBucket;
  /** For the bar's height only; displayed amounts stay decimal strings. */
  value: number;
  title: string;
  axisLabel: string | null;
}

/** Round gridline values from 0 up to the first that is at least `maxValue`. */
export function calculateGridValues(maxValue: number): number[] {
  const minStep = Math.max((maxValue || 150) / GRID_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 3, 4, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = maxValue ? Math.ceil(maxValue / step) : GRID_INTERVAL_COUNT;
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

export function formatAxisValue(value: number): string {
  if (value >= 1_000_000) return `${value / 1_000_000}M`;
  return value >= 1000 ? `${value / 1000}k` : String(value);
}

function getLabelFormats({ bucketUnit, buckets }: LedgerSummary): { title: string; axis: string } {
  if (bucketUnit === "hour") return { title: "h a", axis: "h a" };
  if (bucketUnit === "month") return { title: "LLLL yyyy", axis: "LLL" };
  return { title: "ccc, LLL d", axis: buckets.length <= MAX_AXIS_LABEL_COUNT ? "ccc" : "LLL d" };
}

/** Builds one bar per bucket. An hourly chart omits the night hours without payments. */
export function buildChartBars(
  payments: LedgerSummary,
  toDateTime: (instant: string) => DateTime,
): ChartBar[] {
  const formats = getLabelFormats(payments);
  const entries = payments.buckets.map((bucket) => ({
    bucket,
    start: toDateTime(bucket.startsAt),
  }));
  const requiredIndexes = entries.flatMap(({ bucket, start }, index) => {
    const isDaytime = start.hour >= DAYTIME_HOURS.first && start.hour <= DAYTIME_HOURS.last;
    return payments.bucketUnit !== "hour" || isDaytime || bucket.paymentCount > 0 ? [index] : [];
  });
  const visibleEntries = entries.slice(requiredIndexes[0], (requiredIndexes.at(-1) ?? 0) + 1);
  const labelInterval =
    visibleEntries.length <= MAX_AXIS_LABEL_COUNT ? 1 : Math.ceil(visibleEntries.length / 4.5);
  return visibleEntries.map(({ bucket, start }, index) => ({
    bucket,
    value: Number(bucket.receivedAmount),
    title:
      payments.bucketUnit === "hour"
        ? `${start.toFormat(formats.title)} – ${start.plus({ hours: 1 }).toFormat(formats.title)}`
        : start.toFormat(formats.title),
    axisLabel: index % labelInterval === 0 ? start.toFormat(formats.axis) : null,
  }));
}

/** A bar with rounded top corners that stands on `baseline`. */
export function buildBarPath(x: number, width: number, height: number, baseline: number): string {
  const radius = Math.min(6, width / 2, height);
  const top = baseline - height;
  return (
    `M${x} ${baseline}V${top + radius}q0 ${-radius} ${radius} ${-radius}` +
    `H${x + width - radius}q${radius} 0 ${radius} ${radius}V${baseline}Z`
  );
}
