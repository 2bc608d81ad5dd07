import { onlineManager } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "@/hooks/use-theme";

/** Shows the spinner only for a refresh that the user pulled, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    // An offline refetch stays paused until reconnection, which would leave the spinner running.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      tintColor={colors.accent}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      // Keeps the iOS spinner above the header extension of a HeaderCard.
      style={Platform.select({ ios: { zIndex: 1 } })}
    />
  );
}
