import { useState } from "react";

import { useCreateBookingMutation, useUpdateBookingMutation } from "@/hooks/use-bookings";
import { isTransientError } from "@/lib/api/errors";
import type { BookingCreate, BookingDetail } from "@/lib/api/schema";

import type { BookingBody } from "./requests";

/**
 * Creates a booking, or updates `editedBooking`, without ever creating two.
 *
 * A create without a final answer may have been stored. The next save therefore replays it under
 * its idempotency key first, and applies any later changes to the form as an update.
 */
export function useSaveBooking(editedBooking: BookingDetail | undefined) {
  const createMutation = useCreateBookingMutation();
  const updateMutation = useUpdateBookingMutation();
  const [unansweredBody, setUnansweredBody] = useState<BookingCreate | null>(null);
  const [createdBooking, setCreatedBooking] = useState<BookingDetail>();
  const storedBooking = editedBooking ?? createdBooking;

  function updateBooking({ id, version }: BookingDetail, body: BookingBody, now: string) {
    return updateMutation.mutateAsync({
      id,
      body: { ...body, startsAt: body.startsAt ?? now, version },
    });
  }

  async function createBooking(body: BookingCreate): Promise<BookingDetail> {
    try {
      const booking = await createMutation.mutateAsync(body);
      setCreatedBooking(booking);
      setUnansweredBody(null);
      return booking;
    } catch (error) {
      setUnansweredBody(isTransientError(error) ? body : null);
      throw error;
    }
  }

  async function saveBooking(body: BookingBody, now: string): Promise<BookingDetail> {
    if (storedBooking) return updateBooking(storedBooking, body, now);

    const createBody: BookingCreate = { ...body, source: body.startsAt ? "manual" : "walkup" };
    if (!unansweredBody || JSON.stringify(unansweredBody) === JSON.stringify(createBody)) {
      return createBooking(createBody);
    }
    const booking = await createBooking(unansweredBody).catch((error: unknown) => {
      if (isTransientError(error)) throw error;
      return null;
    });
    return booking ? updateBooking(booking, body, now) : createBooking(createBody);
  }

  return { saveBooking, storedBookingId: storedBooking?.id, isUnanswered: unansweredBody !== null };
}
