import { z } from "zod";

import type { BusinessResponse } from "@/lib/api/schema";
import { createPhoneSchema, nameSchema, optionalEmailSchema } from "@/lib/form-schemas";
import type { Formatters } from "@/lib/formatters";

import { getStoredLogo, type Logo } from "./logo-tile";

export const MAX_FOOTER_LENGTH = 500;

export function createBusinessDetailsSchema({ parsePhone }: Formatters) {
  return z.object({
    logo: z.custom<Logo | null>(),
    name: nameSchema,
    address: z.string().trim(),
    phone: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(createPhoneSchema(parsePhone).nullable()),
    email: optionalEmailSchema,
    taxId: z.string().trim(),
    invoiceFooter: z.string().trim(),
  });
}

type BusinessDetailsSchema = ReturnType<typeof createBusinessDetailsSchema>;
export type BusinessDetailsValues = z.input<BusinessDetailsSchema>;
export type BusinessDetailsOutput = z.output<BusinessDetailsSchema>;

export function getDefaultValues(
  business: BusinessResponse,
  { formatPhone }: Formatters,
): BusinessDetailsValues {
  return {
    logo: getStoredLogo(business),
    name: business.name,
    address: business.address,
    phone: business.phone ? formatPhone(business.phone) : "",
    email: business.email ?? "",
    taxId: business.taxId,
    invoiceFooter: business.invoiceFooter,
  };
}
