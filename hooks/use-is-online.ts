import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribeToOnlineState = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

/** False when the device has no connection or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
