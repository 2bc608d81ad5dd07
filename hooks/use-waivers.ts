import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

import { api, unwrapResponse } from "@/lib/api/client";
import { isApiError, NetworkError } from "@/lib/api/errors";
import type { WaiverForm, WaiverLinkCreate } from "@/lib/api/schema";
import { getBookingDetailKey, invalidateBookingViews } from "@/lib/booking-cache";
import { uploadMedia } from "@/lib/media";
import type { SigningApi } from "@/lib/waivers/signing-flow";

import { useStoreBooking } from "./use-bookings";
import { useIdempotentRequest } from "./use-idempotent-request";

/** `riderCount` is a head count that check-out has taken but not saved yet. */
export interface SigningTarget {
  bookingId: string;
  riderCount?: number;
}

async function readWaiverForm({ bookingId: id, riderCount }: SigningTarget): Promise<WaiverForm> {
  const form = await unwrapResponse(
    api.GET("/bookings/{id}/waiver-form", { params: { path: { id } } }),
  );
  return { ...form, riderCount: riderCount ?? form.riderCount };
}

/** Read afresh for each signing. From then on, the signing flow holds the form. */
export function useWaiverFormQuery({ bookingId, riderCount }: SigningTarget) {
  return useQuery({
    queryKey: ["waivers", "form", bookingId, riderCount],
    queryFn: () => readWaiverForm({ bookingId, riderCount }),
    gcTime: 0,
    meta: { isLive: false },
  });
}

/** Plain requests rather than mutations, whose cache would keep the card details. */
export function useSigningApi({ bookingId, riderCount }: SigningTarget): SigningApi {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const params = { path: { id: bookingId } };
    return {
      readForm: () => readWaiverForm({ bookingId, riderCount }),
      prepareAgreement: (body) =>
        unwrapResponse(api.POST("/bookings/{id}/waiver-agreement", { params, body })),
      uploadPhoto: uploadMedia,
      async createWaiver(body, idempotencyKey) {
        const headers = { "Idempotency-Key": idempotencyKey };
        const confirmation = await unwrapResponse(
          api.POST("/bookings/{id}/waivers", { params, body, headers }),
        );
        void queryClient.invalidateQueries({ queryKey: getBookingDetailKey(bookingId) });
        invalidateBookingViews(queryClient);
        const { form } = confirmation;
        return { ...confirmation, form: { ...form, riderCount: riderCount ?? form.riderCount } };
      },
      createIdempotencyKey: randomUUID,
      getErrorBody(error) {
        if (isApiError(error)) return error.details;
        return error instanceof NetworkError ? { code: error.code } : {};
      },
    };
  }, [bookingId, riderCount, queryClient]);
}

export function useWaiverQuery(id: string) {
  return useQuery({
    queryKey: ["waivers", "detail", id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/waivers/{id}", { params: { path: { id } }, signal })),
  });
}

export function useWaiverLinkQuery(id: string) {
  return useQuery({
    queryKey: ["waivers", "link", id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/bookings/{id}/waiver-link", { params: { path: { id } }, signal })),
    meta: { isLive: false },
  });
}

export function useSendWaiverLinkMutation(id: string) {
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: (body: WaiverLinkCreate) =>
      sendIdempotently(body, (headers) =>
        unwrapResponse(
          api.POST("/bookings/{id}/waiver-links", { params: { path: { id } }, body, headers }),
        ),
      ),
    onSuccess: useStoreBooking(),
  });
}

export function useMarkWaiverLinkSharedMutation(id: string) {
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST("/bookings/{id}/waiver-link/mark-shared", { params: { path: { id } } }),
      ),
    onSuccess: useStoreBooking(),
  });
}

export function useVoidWaiverMutation(id: string) {
  const queryClient = useQueryClient();
  const storeBooking = useStoreBooking();
  return useMutation({
    mutationFn: (reason: string) =>
      unwrapResponse(
        api.POST("/waivers/{id}/void", { params: { path: { id } }, body: { reason } }),
      ),
    onSuccess: (booking) => {
      storeBooking(booking);
      void queryClient.invalidateQueries({ queryKey: ["waivers", "detail", id] });
    },
  });
}
