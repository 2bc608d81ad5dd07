import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";

/** Returns the E.164 form of a possible number, reading a national number in `country`. */
export function parsePhone(input: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(input, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Formats an E.164 number: nationally when it can be dialled so from `country`. */
export function formatPhone(phone: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  const nationalFormat = phoneNumber.formatNational();
  return parsePhone(nationalFormat, country) === phone
    ? nationalFormat
    : phoneNumber.formatInternational();
}
