import { useController } from "react-hook-form";
import { z } from "zod";

import { createPhoneSchema, nameSchema, optionalEmailSchema } from "@/lib/form-schemas";
import type { Formatters } from "@/lib/formatters";

export interface SelectedCustomer {
  id: string;
  name: string;
  phone: string;
  rentalCount?: number;
  notes?: string;
}

export interface LineValue {
  /** Set for a stored line. */
  id?: string;
  fleetItemId: string;
  durationMinutes: number;
  /** How long after the booking's start this line starts. */
  offsetMs: number;
  /** A line that is out can change only its duration. */
  isOut?: boolean;
  keepPrice?: boolean;
}

export interface BookingFormValues {
  customer: SelectedCustomer | null;
  customerSearch: string;
  /** Whether `name`, `phone` and `email` apply instead of `customer`. */
  isNewCustomer: boolean;
  name: string;
  phone: string;
  email: string;
  /** Null for a walk-up, which starts when it is saved. */
  startsAt: string | null;
  /** The duration that the grid shows and that a newly selected line gets. */
  durationMinutes: number;
  lines: LineValue[];
  /** Null for one rider per line. */
  riderCount: number | null;
  notes: string;
  hasDelivery: boolean;
  deliveryKind: "dropoff" | "pickup";
  address: string;
  postcode: string;
  /** A zone chosen by name. Null lets the postcode select it. */
  zoneId: string | null;
}

/** Like `useState`, for one value of the enclosing booking form. Also returns its error. */
export function useFormValue<Name extends keyof BookingFormValues>(name: Name) {
  const { field, fieldState } = useController<BookingFormValues, Name>({ name });
  const setValue: (value: BookingFormValues[Name]) => void = field.onChange;
  return [field.value as BookingFormValues[Name], setValue, fieldState.error?.message] as const;
}

export function createBookingFormSchema(parsePhone: Formatters["parsePhone"]) {
  const contactSchema = z.object({
    name: nameSchema,
    phone: createPhoneSchema(parsePhone),
    email: optionalEmailSchema,
  });

  return z.custom<BookingFormValues>().superRefine((values, context) => {
    const addIssue = (path: PropertyKey[], message: string) =>
      context.addIssue({ code: "custom", path, message });

    if (values.isNewCustomer) {
      contactSchema
        .safeParse(values)
        .error?.issues.forEach(({ path, message }) => addIssue(path, message));
    } else if (!values.customer) {
      addIssue(["customerSearch"], "Choose a customer or add a new one.");
    }
    if (values.lines.length === 0) addIssue(["lines"], "Choose at least one craft.");
    if (values.hasDelivery && !values.address.trim()) addIssue(["address"], "Enter the address.");
    if (values.hasDelivery && !values.zoneId && !values.postcode.trim()) {
      addIssue(["zoneId"], "Enter the postcode or choose a zone.");
    }
  });
}
