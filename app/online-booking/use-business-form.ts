import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useFormSubmit } from "@/components/use-form-submit";
import { useUpdateBusinessMutation } from "@/hooks/use-business";
import { useIsOwner } from "@/hooks/use-session";
import type { BusinessUpdate } from "@/lib/api/schema";

/** The `FormScreen` props of a form whose values are a partial update of the business. */
export function useBusinessForm<Values extends FieldValues & BusinessUpdate>(
  form: UseFormReturn<Values>,
  successMessage: string,
) {
  const isOwner = useIsOwner();
  const { mutateAsync } = useUpdateBusinessMutation();
  const { submitProps } = useFormSubmit(form, {
    save: (values) => mutateAsync(values),
    successMessage,
  });
  return { ...submitProps, isReadOnly: !isOwner };
}
