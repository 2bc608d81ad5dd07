import { useMutation } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { BookingEmailCreate, EmailRecipient } from "@/lib/api/schema";

import { useStoreBooking } from "./use-bookings";
import { useIdempotentRequest } from "./use-idempotent-request";

export type BookingEmailKind = BookingEmailCreate["kind"];

export function useSendBookingEmailMutation() {
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: ({ id, body }: { id: string; body: BookingEmailCreate }) =>
      sendIdempotently([id, body], (headers) =>
        unwrapResponse(
          api.POST("/bookings/{id}/emails", { params: { path: { id } }, body, headers }),
        ),
      ),
    onSuccess: useStoreBooking(),
  });
}

export function useResendEmailMutation() {
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: ({ id, body }: { id: string; body: EmailRecipient }) =>
      sendIdempotently([id, body], (headers) =>
        unwrapResponse(
          api.POST("/messages/{id}/resend", { params: { path: { id } }, body, headers }),
        ),
      ),
    onSuccess: useStoreBooking(),
  });
}
