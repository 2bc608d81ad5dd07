import { useMutation } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { AdjustmentCreate, CardChargeCreate, RefundCreate } from "@/lib/api/schema";

import { useStoreBooking } from "./use-bookings";
import { useIdempotentRequest } from "./use-idempotent-request";

export function useChargeCardMutation(bookingId: string) {
  const storeBooking = useStoreBooking();
  const sendIdempotently = useIdempotentRequest();
  const params = { path: { id: bookingId } };
  return useMutation({
    // The card is no part of the key, so a retry with another card cannot charge a second time.
    mutationFn: (body: CardChargeCreate) =>
      sendIdempotently({ ...body, card: undefined }, (headers) =>
        unwrapResponse(api.POST("/bookings/{id}/card-charges", { params, body, headers })),
      ),
    onSuccess: ({ booking }) => storeBooking(booking),
    // The variables hold a card number, which must not stay in the mutation cache.
    gcTime: 0,
  });
}

export function useRefundMutation(paymentId: string) {
  const storeBooking = useStoreBooking();
  const sendIdempotently = useIdempotentRequest();
  const params = { path: { id: paymentId } };
  return useMutation({
    mutationFn: (body: RefundCreate) =>
      sendIdempotently(body, (headers) =>
        unwrapResponse(api.POST("/payments/{id}/refunds", { params, body, headers })),
      ),
    onSuccess: ({ booking }) => storeBooking(booking),
  });
}

export function useVoidPaymentMutation(paymentId: string) {
  const params = { path: { id: paymentId } };
  return useMutation({
    mutationFn: (body: { reason: string }) =>
      unwrapResponse(api.POST("/payments/{id}/void", { params, body })),
    onSuccess: useStoreBooking(),
  });
}

export function useAddAdjustmentMutation(bookingId: string) {
  const sendIdempotently = useIdempotentRequest();
  const params = { path: { id: bookingId } };
  return useMutation({
    mutationFn: (body: AdjustmentCreate) =>
      sendIdempotently(body, (headers) =>
        unwrapResponse(api.POST("/bookings/{id}/adjustments", { params, body, headers })),
      ),
    onSuccess: useStoreBooking(),
  });
}

export function useRemoveAdjustmentMutation() {
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE("/adjustments/{id}", { params: { path: { id } } })),
    onSuccess: useStoreBooking(),
  });
}
