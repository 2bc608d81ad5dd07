import type { WaiverParty, WaiverPerson } from "../api/schema";

export const MAX_MINOR_COUNT = 10;

export const PARTY_MODE_OPTIONS = [
  { value: "self", label: "Just me" },
  { value: "family", label: "Me + kids" },
  { value: "minors", label: "Only kids" },
] as const;

export const RELATIONSHIP_OPTIONS = ["Mother", "Father", "Legal guardian"].map((label) => ({
  value: label,
  label,
}));

export type PartyMode = (typeof PARTY_MODE_OPTIONS)[number]["value"];
export type DatePart = "day" | "month" | "year";
export type PersonValues = Record<"name" | DatePart, string>;

export interface PartyValues {
  mode: PartyMode;
  signer: PersonValues;
  minors: PersonValues[];
  relationship: string | undefined;
}

/** Messages by request path, such as "minors.0.dateOfBirth". */
export type FieldErrors = Partial<Record<string, string>>;

export const EMPTY_PERSON: PersonValues = { name: "", day: "", month: "", year: "" };

export const DATE_PARTS = {
  day: { label: "Day", placeholder: "DD", length: 2 },
  month: { label: "Month", placeholder: "MM", length: 2 },
  year: { label: "Year", placeholder: "YYYY", length: 4 },
};

export function getDatePartOrder(country: string): DatePart[] {
  return ["US", "PR", "VI", "GU", "PH", "CA"].includes(country)
    ? ["month", "day", "year"]
    : ["day", "month", "year"];
}

/** Returns a `YYYY-MM-DD` date, or the words for what is wrong with the parts. */
function parseDateOfBirth(values: PersonValues): { date?: string; error?: string } {
  if (!values.day || !values.month || !values.year) return { error: "Enter the date of birth." };
  if (values.year.length < 4) return { error: "Enter all four digits of the year." };
  const date = `${values.year}-${values.month.padStart(2, "0")}-${values.day.padStart(2, "0")}`;
  const timestamp = Date.UTC(Number(values.year), Number(values.month) - 1, Number(values.day));
  return new Date(timestamp).toISOString().startsWith(date)
    ? { date }
    : { error: "That date doesn’t exist. Check the day and month." };
}

/** Checks that every field is complete. The server decides who is old enough to sign. */
export function parseParty(values: PartyValues): { party?: WaiverParty; errors: FieldErrors } {
  const errors: FieldErrors = {};
  function parsePerson(path: string, person: PersonValues): WaiverPerson {
    const name = person.name.trim();
    const { date = "", error } = parseDateOfBirth(person);
    if (!name) errors[`${path}.name`] = "Enter the full name.";
    if (error) errors[`${path}.dateOfBirth`] = error;
    return { name, dateOfBirth: date };
  }

  const party: WaiverParty = { signer: parsePerson("signer", values.signer) };
  if (values.mode !== "self") {
    party.isSignerRiding = values.mode === "family";
    party.minors = values.minors.map((minor, index) => parsePerson(`minors.${index}`, minor));
    party.relationship = values.relationship;
    if (!values.relationship) errors.relationship = "Choose one.";
  }
  return Object.keys(errors).length > 0 ? { errors } : { party, errors };
}
