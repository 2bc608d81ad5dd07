import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

/**
 * Feeds the device's network and foreground state to React Query. The change poller corrects the
 * online state when the device reports a connection that does not reach the server.
 * Returns the unsubscribe function.
 */
export function watchConnectivity(): () => void {
  const applyNetworkState = ({ isConnected }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false);

  void getNetworkStateAsync().then(applyNetworkState);
  const subscriptions = [
    addNetworkStateListener(applyNetworkState),
    AppState.addEventListener("change", (state) => focusManager.setFocused(state !== "background")),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
