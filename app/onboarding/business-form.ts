import { z } from "zod";

import type { LocaleOptions } from "@/lib/api/schema";
import { getDeviceCountry, getDeviceTimeZone } from "@/lib/device-locale";
import { isSameTimeZone } from "@/lib/time-zone";

const TAX_PCT_MESSAGE = "Enter a rate from 0 to 100, like 7.25.";

export const businessSchema = z.object({
  name: z.string().trim().min(1, "Enter your business’s name."),
  ownerName: z.string().trim().min(1, "Enter your name."),
  country: z.string().min(1, "Choose your country."),
  timeZone: z.string().min(1, "Choose your time zone."),
  currency: z.string().min(1, "Choose your currency."),
  taxPct: z
    .string()
    .transform((text) => text.normalize("NFKC").replace("%", "").trim().replace(",", ".") || "0")
    .refine((text) => /^(\d+\.?|\d*\.\d{1,4})$/.test(text) && Number(text) <= 100, TAX_PCT_MESSAGE),
});

export type BusinessFormValues = z.input<typeof businessSchema>;

/** A device setting that the server does not list is left blank rather than guessed. */
export function getDefaultValues({ countries, timeZones }: LocaleOptions): BusinessFormValues {
  const country = countries.find(({ code }) => code === getDeviceCountry());
  return {
    name: "",
    ownerName: "",
    country: country?.code ?? "",
    timeZone: timeZones.find((timeZone) => isSameTimeZone(timeZone, getDeviceTimeZone())) ?? "",
    currency: country?.currency ?? "",
    taxPct: "",
  };
}
