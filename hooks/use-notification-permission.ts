import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/lib/services";

const QUERY_KEY = ["notification-permission"];

/** The system's permission, reread whenever the app returns from the device's settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: "always",
    staleTime: 0,
    meta: { isLive: false },
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
  }
  return { permission, requestPermission };
}
