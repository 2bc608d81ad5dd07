import { get, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";

import { isApiError } from "./errors";

interface FieldError {
  path: string;
  type: string;
}

const MESSAGES_BY_TYPE: Record<string, string> = {
  missing: "This is required.",
  string_too_short: "This is required.",
  string_too_long: "This is too long.",
  too_short: "Add at least one.",
  too_long: "There are too many.",
  greater_than: "This is too low.",
  greater_than_equal: "This is too low.",
  less_than: "This is too high.",
  less_than_equal: "This is too high.",
  decimal_max_digits: "This is too high.",
  decimal_whole_digits: "This is too high.",
  decimal_max_places: "This has too many decimal places.",
  decimal_parsing: "Enter a number.",
  invalid_amount: "Enter a number.",
  ambiguous_amount: "This could be thousands or decimals. Leave out the thousands separator.",
  amount_too_precise: "This has too many decimal places.",
  int_parsing: "Enter a whole number.",
  int_from_float: "Enter a whole number.",
};

function getFieldErrorMessage({ path, type }: FieldError): string {
  const message = MESSAGES_BY_TYPE[type];
  if (message) return message;
  if (/email$/i.test(path)) return "Enter a valid email address.";
  if (/phone$/i.test(path)) return "Enter a valid phone number.";
  return "Check this and try again.";
}

/**
 * Shows the field errors of a `validation_failed` response on the form. `fieldNamesByPath` maps
 * request paths to fields with another name. Returns whether every error found its field.
 */
export function applyFieldErrors<Values extends FieldValues, Context, Output>(
  error: unknown,
  form: Pick<UseFormReturn<Values, Context, Output>, "getValues" | "setError">,
  fieldNamesByPath: Record<string, Path<Values>> = {},
): boolean {
  if (!isApiError(error, "validation_failed")) return false;

  const fieldErrors = (error.details.fields ?? []) as FieldError[];
  let appliedCount = 0;
  for (const fieldError of fieldErrors) {
    const fieldName = fieldNamesByPath[fieldError.path] ?? (fieldError.path as Path<Values>);
    if (get(form.getValues(), fieldName) === undefined) continue;
    form.setError(
      fieldName,
      { type: "server", message: getFieldErrorMessage(fieldError) },
      { shouldFocus: appliedCount === 0 },
    );
    appliedCount += 1;
  }
  return appliedCount > 0 && appliedCount === fieldErrors.length;
}
