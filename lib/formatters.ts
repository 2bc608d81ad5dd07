import * as money from "./money";
import * as phone from "./phone";
import * as time from "./time";

export interface RegionalSettings {
  country: string;
  currency: string;
  timeZone: string;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Binds the money, time and phone functions to one business's settings. */
export function createFormatters({ country, currency, timeZone }: RegionalSettings) {
  return {
    currencySymbol: money.getCurrencySymbol(currency),
    formatMoney: (amount: string, options?: money.MoneyFormatOptions) =>
      money.formatMoney(amount, currency, options),
    parseAmount: (input: string) => money.parseAmount(input, currency),
    formatTime: (value: time.TimeInput) => time.formatTime(value, timeZone),
    formatTimeRange: (start: time.TimeInput, end: time.TimeInput) =>
      time.formatTimeRange(start, end, timeZone),
    formatDate: (value: time.TimeInput, style?: time.DateStyle) =>
      time.formatDate(value, timeZone, style),
    formatDateTime: (value: time.TimeInput) => time.formatDateTime(value, timeZone),
    formatRelativeDay: (value: time.TimeInput) => time.formatRelativeDay(value, timeZone),
    toDateTime: (value: time.TimeInput) => time.toDateTime(value, timeZone),
    toIsoDate: (value: time.TimeInput) => time.toIsoDate(value, timeZone),
    combineDateAndTime: (date: string, wallClockTime: string) =>
      time.combineDateAndTime(date, wallClockTime, timeZone),
    formatPhone: (number: string) => phone.formatPhone(number, country),
    parsePhone: (input: string) => phone.parsePhone(input, country),
  };
}
