import type { Formatters } from "@/lib/formatters";
import { formatCount } from "@/lib/text";

import type { BookingFormValues, SelectedCustomer } from "./form-values";

const EMAIL_PATTERN = /\S+@\S*/;
const PHONE_PATTERN = /[+(]*\d[\d\s().-]{2,}/;

/** Sorts what was typed into the customer search into a name, a phone number and an email. */
export function splitContactText(
  text: string,
): Pick<BookingFormValues, "name" | "phone" | "email"> {
  const email = EMAIL_PATTERN.exec(text)?.[0] ?? "";
  const textWithoutEmail = text.replace(email, " ");
  const phone = PHONE_PATTERN.exec(textWithoutEmail)?.[0] ?? "";
  const name = textWithoutEmail
    .replace(phone, " ")
    .replace(/\s+/g, " ")
    .replace(/^[\s,]+|[\s,]+$/g, "");
  return { name, phone: phone.trim(), email };
}

/** "(305) 555-0142 · 4 rentals" */
export function describeCustomer(
  { phone, rentalCount }: SelectedCustomer,
  { formatPhone }: Formatters,
): string {
  return rentalCount
    ? `${formatPhone(phone)} · ${formatCount(rentalCount, "rental")}`
    : formatPhone(phone);
}
