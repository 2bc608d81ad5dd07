import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { NotificationPreferences, NotificationResponse } from "@/lib/api/schema";

const LIST_QUERY_KEY = ["notifications", "list"];
const PREFERENCES_QUERY_KEY = ["notifications", "preferences"];

export function useNotificationsQuery() {
  return useQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/notifications", { signal })),
  });
}

export function useMarkNotificationsReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids: string[]) =>
      unwrapResponse(api.POST("/notifications/read", { body: { ids } })),
    onSuccess: (_response, ids) =>
      queryClient.setQueryData<NotificationResponse[]>(LIST_QUERY_KEY, (notifications) =>
        notifications?.map((item) => (ids.includes(item.id) ? { ...item, isRead: true } : item)),
      ),
  });
}

export function useNotificationPreferencesQuery() {
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/notification-preferences", { signal })),
  });
}

export function useUpdateNotificationPreferencesMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    // Quick toggles are sent one after another, so that the last one wins.
    scope: { id: "notification-preferences" },
    mutationFn: (body: NotificationPreferences) =>
      unwrapResponse(api.PUT("/notification-preferences", { body })),
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences),
  });
}
