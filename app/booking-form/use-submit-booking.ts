import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { FieldErrors, UseFormReturn } from "react-hook-form";

import { useTellCustomer } from "@/app/documents/use-tell-customer";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { isApiError, isTransientError } from "@/lib/api/errors";
import { applyFieldErrors } from "@/lib/api/field-errors";
import type { BookingDetail } from "@/lib/api/schema";
import { BOOKING_ERROR_MESSAGES } from "@/lib/booking-conflicts";
import { playHaptic } from "@/lib/haptics";

import type { BookingFormValues } from "./form-values";
import { buildBookingBody } from "./requests";
import { useSaveBooking } from "./use-save-booking";
import type { Section } from "./use-section-scroll";

const FIELDS_BY_PATH = {
  "customer.name": "name",
  "customer.phone": "phone",
  "customer.email": "email",
  "delivery.address": "address",
  "delivery.postcode": "postcode",
} as const;

const DELETED_RECORD_MESSAGES: Record<string, string> = {
  Customer: "This customer has been deleted. Choose another, or add them again.",
  DeliveryZone: "This delivery zone has been deleted. Choose another.",
};

const ERROR_MESSAGES: ErrorMessages = {
  ...BOOKING_ERROR_MESSAGES,
  network_error: "No answer from Slipway. Save again: it won’t be booked twice.",
  invalid_phone: "Enter a valid phone number.",
  not_found: ({ resource }) =>
    DELETED_RECORD_MESSAGES[String(resource)] ??
    "This booking or one of its craft has been deleted.",
};

interface SubmitOptions {
  editedBooking: BookingDetail | undefined;
  now: string;
  maxRiderCount: number;
  scrollToSection: (section: Section) => void;
}

function findInvalidSection(errors: FieldErrors<BookingFormValues>): Section {
  if (errors.customerSearch ?? errors.name ?? errors.phone ?? errors.email) return "customer";
  return errors.lines ? "fleet" : "extras";
}

/** Validates and saves the form, guards its unsaved input, and leaves it after a save. */
export function useSubmitBooking(
  form: UseFormReturn<BookingFormValues>,
  { editedBooking, now, maxRiderCount, scrollToSection }: SubmitOptions,
) {
  const navigation = useNavigation();
  const tellCustomer = useTellCustomer();
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { saveBooking, storedBookingId, isUnanswered } = useSaveBooking(editedBooking);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [isSaved, setIsSaved] = useState(false);

  // A refusal is about the values that were sent, so the next change clears it.
  useEffect(
    () =>
      form.subscribe({
        name: ["customer", "startsAt", "lines", "zoneId"],
        formState: { values: true },
        callback: ({ type }) => {
          if (type === "change")
            setSaveError((error: unknown) => (isTransientError(error) ? error : null));
        },
      }),
    [form],
  );

  function showSaveError(error: unknown) {
    playHaptic("error");
    const message = getErrorMessage(error, ERROR_MESSAGES);
    if (isApiError(error, "outside_delivery_area"))
      form.setError("postcode", { message }, { shouldFocus: true });
    else if (isApiError(error, "invalid_phone"))
      form.setError("phone", { message }, { shouldFocus: true });
    else if (!applyFieldErrors(error, form, FIELDS_BY_PATH)) setSaveError(error);
    if (isApiError(error, "booking_conflict")) scrollToSection("conflicts");
    if (isApiError(error, "version_conflict")) scrollToSection("customer");
  }

  function leaveForm({ id }: BookingDetail) {
    setIsSaved(true);
    allowLeaving();
    if (editedBooking) navigation.goBack();
    else navigation.dispatch(StackActions.replace("BookingDetail", { bookingId: id }));
    tellCustomer(id, editedBooking ? "change" : "confirmation", "Booking saved");
  }

  const submit = form.handleSubmit(
    (values) => {
      setSaveError(null);
      return saveBooking(buildBookingBody(values, now, maxRiderCount), now).then(
        leaveForm,
        showSaveError,
      );
    },
    (errors) => {
      playHaptic("error");
      scrollToSection(findInvalidSection(errors));
    },
  );

  return {
    submit,
    isSaving: form.formState.isSubmitting || isSaved,
    storedBookingId,
    isUnanswered,
    isConflictError: isApiError(saveError, "booking_conflict"),
    errorMessage: saveError ? getErrorMessage(saveError, ERROR_MESSAGES) : null,
  };
}
