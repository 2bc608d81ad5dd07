import type { Schemas } from "./api";

type Conventions = Schemas["RegionalConventions"];

// A page serves one business.
let conventions: Conventions = { numberLocale: "en-US", dateLocale: "en-US", hasMeridiem: true };

/** Makes amounts, dates and times read as in the business's emails and documents. */
export function setConventions(businessConventions: Conventions): void {
  conventions = businessConventions;
}

/** Formats a decimal string from the server. `isCompact` drops the decimals of a whole amount. */
export function formatMoney(amount: string, currency: string, isCompact = false): string {
  const value = Number(amount);
  const fractionDigits = isCompact && Number.isInteger(value) ? 0 : undefined;
  return new Intl.NumberFormat(conventions.numberLocale, {
    numberingSystem: "latn",
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
    minimumFractionDigits: fractionDigits,
  }).format(value);
}

/** "4:30 PM" or "16:30" */
export function formatTime(instant: string, timeZone: string): string {
  return new Date(instant).toLocaleTimeString("en-US", {
    timeZone,
    hourCycle: conventions.hasMeridiem ? "h12" : "h23",
    hour: "numeric",
    minute: "2-digit",
  });
}

const LONG_DATE = { weekday: "long", month: "long", day: "numeric" } as const;

/** "Sunday, June 13" for the day on which `instant` falls in `timeZone`. */
export function formatDay(instant: string, timeZone: string): string {
  return new Date(instant).toLocaleDateString(conventions.dateLocale, { ...LONG_DATE, timeZone });
}

/** Formats a YYYY-MM-DD date, which has no time zone; by default as "Sunday, June 13". */
export function formatDate(date: string, options: Intl.DateTimeFormatOptions = LONG_DATE): string {
  return new Date(date).toLocaleDateString(conventions.dateLocale, { ...options, timeZone: "UTC" });
}

/** "Eastern Time" */
export function formatTimeZone(timeZone: string): string {
  const parts = new Intl.DateTimeFormat(conventions.dateLocale, {
    timeZone,
    timeZoneName: "longGeneric",
  }).formatToParts();
  return parts.find((part) => part.type === "timeZoneName")?.value ?? timeZone;
}

/** "30 min", "2 h", "1 h 30 min" */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(" ");
}
