import { z } from "zod";

import type { Formatters } from "./formatters";

/** The limits of the server's `Name`, `ShortText` and `LongText`. */
export const MAX_NAME_LENGTH = 100;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 2000;

export const nameSchema = z.string().trim().min(1, "Enter a name.");

export const emailSchema = z.string().trim().pipe(z.email("Enter a valid email address."));

/** Converts a blank value to null. */
export const optionalEmailSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(emailSchema.nullable());

/** Converts a typed amount to a decimal string. */
export function createAmountSchema(parseAmount: Formatters["parseAmount"]) {
  return z.string().transform((text, context) => {
    const { amount, error } = parseAmount(text);
    if (amount !== undefined) return amount;
    context.addIssue(error);
    return z.NEVER;
  });
}

/** Converts a typed phone number to E.164. */
export function createPhoneSchema(parsePhone: Formatters["parsePhone"]) {
  return z.string().transform((text, context) => {
    const phone = parsePhone(text);
    if (phone !== null) return phone;
    context.addIssue(
      text.trim() ? "Enter the full number, with its area code." : "Enter a phone number.",
    );
    return z.NEVER;
  });
}
