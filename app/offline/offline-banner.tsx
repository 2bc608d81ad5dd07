import { useNavigation, useRoute } from "@react-navigation/native";

import { isRiderFacingRoute } from "@/app/navigation/rider-facing-routes";
import { HeaderNotice, type IconName } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { useQueuedChanges } from "@/hooks/use-pending-changes";
import { useSyncStore } from "@/lib/offline/queue-sync";
import { formatCount } from "@/lib/text";

interface SyncStatus {
  isOnline: boolean;
  isRetrying: boolean;
  pendingCount: number;
  failedCount: number;
}

function describeStatus({
  isOnline,
  isRetrying,
  pendingCount,
  failedCount,
}: SyncStatus): { icon: IconName; text: string } | null {
  const pending = formatCount(pendingCount, "change");
  if (!isOnline) {
    const parts = [
      pendingCount > 0 && `${pending} pending`,
      failedCount > 0 && `${failedCount} failed`,
    ];
    const counts = parts.filter(Boolean).join(", ");
    return { icon: "cloud-off-outline", text: counts ? `Offline – ${counts}` : "Offline" };
  }
  if (failedCount > 0) {
    return {
      icon: "alert-circle",
      text: `${formatCount(failedCount, "change")} couldn’t be saved`,
    };
  }
  if (pendingCount === 0) return null;
  return {
    icon: "cloud-sync-outline",
    text: isRetrying ? `Trying again – ${pending} pending` : `Sending ${pending}…`,
  };
}

export function OfflineBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const isRetrying = useSyncStore((state) => state.failedAttemptCount > 0);
  const queue = useQueuedChanges();

  const visibleChanges = isRiderFacingRoute(route.name) ? [] : queue;
  const failedCount = visibleChanges.filter((change) => change.failure).length;
  const pendingCount = visibleChanges.length - failedCount;
  const notice = describeStatus({ isOnline, isRetrying, pendingCount, failedCount });
  if (!notice) return null;

  const isPressable = visibleChanges.length > 0 && route.name !== "PendingChanges";
  return (
    <HeaderNotice
      {...notice}
      onPress={isPressable ? () => navigation.navigate("PendingChanges") : undefined}
    />
  );
}
