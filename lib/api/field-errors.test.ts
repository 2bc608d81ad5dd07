import { createFormControl } from "react-hook-form";

import { ApiError } from "@/lib/api/errors";
import { applyFieldErrors } from "@/lib/api/field-errors";

function createValidationError(path: string, type: string) {
  return new ApiError(422, { code: "validation_failed", fields: [{ path, type, message: "" }] });
}

const createForm = () => createFormControl({ defaultValues: { name: "", phone: "" } });

test("shows a field error at its field", () => {
  const form = createForm();
  expect(applyFieldErrors(createValidationError("name", "string_too_long"), form)).toBe(true);
  expect(form.getFieldState("name").error?.message).toBe("This is too long.");
});

test("maps a request path to a field with another name", () => {
  const form = createForm();
  const error = createValidationError("customer.phone", "invalid_phone");
  applyFieldErrors(error, form, { "customer.phone": "phone" });
  expect(form.getFieldState("phone").error?.message).toBe("Enter a valid phone number.");
});

test("returns false for a path that the form does not have", () => {
  expect(applyFieldErrors(createValidationError("source", "missing"), createForm())).toBe(false);
});
