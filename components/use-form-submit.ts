import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { isApiError } from "@/lib/api/errors";
import { applyFieldErrors } from "@/lib/api/field-errors";
import { playHaptic } from "@/lib/haptics";

import { showToast } from "./ui";

interface FormSubmitOptions<Values, Output, Result> {
  save: (values: Output) => Promise<Result>;
  successMessage: string | ((result: Result) => string);
  errorMessages?: ErrorMessages;
  /** The field that shows the message of an error code. Other errors go above the button. */
  fieldsByErrorCode?: Record<string, Path<Values>>;
  /** Leaves the form after a save. Defaults to going back. */
  onSaved?: (result: Result) => void;
}

/**
 * Validates and saves a form screen, and guards its unsaved input. `submitProps` are for
 * `FormScreen`; `allowLeaving` disables the guard.
 */
export function useFormSubmit<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  {
    save,
    successMessage,
    errorMessages,
    fieldsByErrorCode,
    onSaved,
  }: FormSubmitOptions<Values, Output, Result>,
) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);
  const [error, setError] = useState<string | null>(null);

  function showSaveError(saveError: unknown) {
    playHaptic("error");
    const message = getErrorMessage(saveError, errorMessages);
    const field = isApiError(saveError) ? fieldsByErrorCode?.[saveError.code] : undefined;
    if (field) form.setError(field, { message }, { shouldFocus: true });
    else if (!applyFieldErrors(saveError, form)) setError(message);
  }

  async function submitValues(values: Output) {
    setError(null);
    try {
      const result = await save(values);
      showToast({
        message: typeof successMessage === "string" ? successMessage : successMessage(result),
      });
      allowLeaving();
      if (onSaved) onSaved(result);
      else navigation.goBack();
    } catch (saveError) {
      showSaveError(saveError);
    }
  }

  const onSubmit = form.handleSubmit(submitValues, () => playHaptic("error"));
  return { submitProps: { onSubmit, isSubmitting, error }, allowLeaving };
}
