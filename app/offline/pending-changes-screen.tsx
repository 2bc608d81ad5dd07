import { EmptyState, Screen, SectionTitle, StackHeader, Text } from "@/components/ui";
import { useQueuedChanges, useSyncContext } from "@/hooks/use-pending-changes";
import { syncChanges } from "@/lib/offline/queue-sync";
import { getChangeStatus, type QueuedChange } from "@/lib/offline/queued-change";

import { ChangeCard } from "./change-card";

export function PendingChangesScreen() {
  const queue = useQueuedChanges();
  const syncContext = useSyncContext();
  const failedChanges = queue.filter((change) => change.failure);
  const waitingChanges = queue.filter((change) => !change.failure);

  const renderCard = (change: QueuedChange) => (
    <ChangeCard key={change.id} change={change} status={getChangeStatus(change, queue)} />
  );

  return (
    <Screen
      header={<StackHeader title="Pending changes" />}
      onRefresh={() => syncChanges(syncContext)}
    >
      {queue.length === 0 && (
        <EmptyState
          illustration="cloud-check-outline"
          title="Everything is saved"
          message="Payments, check-outs and check-ins that you record without a signal wait here."
        />
      )}
      {failedChanges.length > 0 && <SectionTitle title="Not saved" />}
      {failedChanges.map(renderCard)}
      {waitingChanges.length > 0 && (
        <>
          <SectionTitle title="Waiting to send" />
          {waitingChanges.map(renderCard)}
          <Text variant="caption" color="muted" align="center">
            These are safe on this phone. They’re sent in order, with the time you recorded them,
            while Slipway is open and connected.
          </Text>
        </>
      )}
    </Screen>
  );
}
