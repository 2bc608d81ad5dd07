import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { QueuedChange } from "./queued-change";

interface QueueState {
  /** The changes of every account that has used this device, oldest first. */
  changes: QueuedChange[];
}

export const useQueueStore = create<QueueState>()(
  persist((): QueueState => ({ changes: [] }), {
    name: "slipway.change-queue",
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const hydration = useQueueStore.persist.rehydrate();

/** Resolves once the result is stored. It waits for the stored queue, so as not to overwrite it. */
async function updateChanges(update: (changes: QueuedChange[]) => QueuedChange[]): Promise<void> {
  await hydration;
  await useQueueStore.setState(({ changes }) => ({ changes: update(changes) }));
}

/** Rejects, leaving the queue as it was, when the device cannot store the change. */
export async function addChange(change: QueuedChange): Promise<void> {
  try {
    await updateChanges((changes) => [...changes, change]);
  } catch (error) {
    await removeChange(change.id);
    throw error;
  }
}

// If only the write to storage fails below, the worst outcome is one more idempotent replay.

export async function updateChange(id: string, values: Partial<QueuedChange>): Promise<void> {
  await updateChanges((changes) =>
    changes.map((change) => (change.id === id ? { ...change, ...values } : change)),
  ).catch(() => undefined);
}

export async function removeChange(id: string): Promise<void> {
  await updateChanges((changes) => changes.filter((change) => change.id !== id)).catch(
    () => undefined,
  );
}
