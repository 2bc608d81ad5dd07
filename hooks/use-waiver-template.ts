import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { WaiverTemplateUpdate } from "@/lib/api/schema";

/** Never cached past its screen, so that an edit starts from the latest version. */
export function useWaiverTemplateQuery() {
  return useQuery({
    queryKey: ["waiver-template", "current"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/waiver-template", { signal })),
    gcTime: 0,
  });
}

export function useWaiverTemplateVersionsQuery() {
  return useQuery({
    queryKey: ["waiver-template", "versions"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/waiver-template/versions", { signal })),
  });
}

export function useWaiverPreviewQuery(text: string) {
  return useQuery({
    queryKey: ["waiver-preview", text],
    queryFn: ({ signal }) =>
      unwrapResponse(api.POST("/waiver-template/preview", { body: { text }, signal })),
    meta: { isLive: false },
  });
}

export function useUpdateWaiverTemplateMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: WaiverTemplateUpdate) =>
      unwrapResponse(api.PUT("/waiver-template", { body })),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ["waiver-template"] }),
  });
}
