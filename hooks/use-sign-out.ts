import { useQueueStore } from "@/lib/offline/queue-store";
import { useServices } from "@/lib/services";
import { endSession, useSessionStore } from "@/lib/session-store";
import { formatCount } from "@/lib/text";

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { dialogs, notifications } = useServices();

  return async () => {
    const accountId = useSessionStore.getState().credentials?.accountId;
    const { changes } = useQueueStore.getState();
    const unsentCount = changes.filter((change) => change.accountId === accountId).length;
    const isConfirmed = await dialogs.confirm({
      title: "Sign out?",
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, "unsent change")} will wait on this phone until you sign in again.`
          : "You’ll need a new code to sign back in.",
      confirmLabel: "Sign out",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    endSession();
    await notifications.dismissAll();
  };
}
