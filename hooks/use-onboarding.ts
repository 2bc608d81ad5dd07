import { useMutation, useQueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { BusinessCreate } from "@/lib/api/schema";

import { useIdempotentRequest } from "./use-idempotent-request";
import { sessionQueryOptions } from "./use-session";

function useReloadSession(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries(sessionQueryOptions);
}

export function useCreateBusinessMutation() {
  const sendIdempotently = useIdempotentRequest();
  return useMutation({
    mutationFn: (body: BusinessCreate) =>
      sendIdempotently(body, (headers) => unwrapResponse(api.POST("/business", { body, headers }))),
    onSettled: useReloadSession(),
  });
}

export function useAcceptInvitationMutation() {
  return useMutation({
    mutationFn: (staffId: string) =>
      unwrapResponse(api.POST("/invitations/{staffId}/accept", { params: { path: { staffId } } })),
    onSettled: useReloadSession(),
  });
}
