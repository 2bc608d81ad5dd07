import type { Formatters } from "@/lib/formatters";
import { formatCount } from "@/lib/text";

import type { BookingFormValues, SelectedCustomer } from "./form-values";

const EMAIL_PATTERN = /\S+@\S*/;
const PHONE_PATTERN = /[+(]*\d[\d\s()./-]{2,}/;
/** Typographic dashes, and the hyphen key of a Japanese keyboard, between digits. */
const DASH_PATTERN = /(\d)[\u2010-\u2015\u2212\u30fc]/g;

/** Sorts what was typed into the customer search into a name, a phone number and an email. */
export function splitContactText(
  typedText: string,
): Pick<BookingFormValues, "name" | "phone" | "email"> {
  const text = typedText.normalize("NFKC").replace(DASH_PATTERN, "$1-");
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
