import type { LocaleOptions } from "./api/schema";

export interface LocaleChoice {
  value: string;
  label: string;
  description?: string;
}

export function listCountryChoices({ countries }: LocaleOptions): LocaleChoice[] {
  return countries.map(({ code, name }) => ({ value: code, label: name }));
}

export function listCurrencyChoices({ currencies }: LocaleOptions): LocaleChoice[] {
  return currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));
}

/** "America/New_York" is listed as "New York" in "America". */
export function listTimeZoneChoices({ timeZones }: LocaleOptions): LocaleChoice[] {
  return timeZones.map((timeZone) => {
    const parts = timeZone.replace(/_/g, " ").split("/");
    return {
      value: timeZone,
      label: parts.at(-1) ?? timeZone,
      description: parts.slice(0, -1).reverse().join(", "),
    };
  });
}
