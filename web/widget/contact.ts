import type { Contact } from "./draft";

export type ContactErrors = Partial<Record<keyof Contact, string>>;

const MESSAGES: Record<keyof Contact, { missing: string; invalid: string }> = {
  name: { missing: "Enter your name.", invalid: "Check your name." },
  phone: {
    missing: "Enter your phone number.",
    invalid: "Check this number. From abroad, start with + and the country code.",
  },
  email: { missing: "Enter your email address.", invalid: "Check this email address." },
};

const FIELD_NAMES = Object.keys(MESSAGES) as (keyof Contact)[];

export function findMissingContactFields(contact: Contact): ContactErrors {
  const missingNames = FIELD_NAMES.filter((name) => !contact[name].trim());
  return Object.fromEntries(missingNames.map((name) => [name, MESSAGES[name].missing]));
}

/** `paths` are the request fields that the server rejected, such as "customer.phone". */
export function describeRejectedContactFields(paths: string[]): ContactErrors {
  const rejectedNames = FIELD_NAMES.filter((name) => paths.includes(`customer.${name}`));
  return Object.fromEntries(rejectedNames.map((name) => [name, MESSAGES[name].invalid]));
}
