import { getCalendars, getLocales } from "expo-localization";

const DEFAULT_COUNTRY = "US";

export function getDeviceCountry(): string {
  return getLocales()[0]?.regionCode ?? DEFAULT_COUNTRY;
}

export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0]?.timeZone ?? undefined;
}
