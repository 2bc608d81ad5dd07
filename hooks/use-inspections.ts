import { useMutation } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { ChargeDecision, LineSwapCreate } from "@/lib/api/schema";

import { useStoreBooking } from "./use-bookings";
import { useIdempotentRequest } from "./use-idempotent-request";

export function useSwapLineMutation(lineId: string) {
  const sendIdempotently = useIdempotentRequest();
  const params = { path: { id: lineId } };
  return useMutation({
    mutationFn: (body: LineSwapCreate) =>
      sendIdempotently(body, (headers) =>
        unwrapResponse(api.POST("/booking-lines/{id}/swaps", { params, body, headers })),
      ),
    onSuccess: useStoreBooking(),
  });
}

export function useDecideChargesMutation() {
  return useMutation({
    mutationFn: ({ id, ...body }: ChargeDecision & { id: string }) =>
      unwrapResponse(api.POST("/inspections/{id}/charges", { params: { path: { id } }, body })),
    onSuccess: useStoreBooking(),
  });
}

export function useResolveReviewMutation(bookingId: string) {
  const params = { path: { id: bookingId } };
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST("/bookings/{id}/resolve-review", { params, body: {} })),
    onSuccess: useStoreBooking(),
  });
}
