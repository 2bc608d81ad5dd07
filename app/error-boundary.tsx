import { useQueryClient } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui";
import { useTheme } from "@/hooks/use-theme";

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { colors } = useTheme();
  const queryClient = useQueryClient();

  async function restartApp(): Promise<void> {
    // Cached data may be what failed to render.
    await queryClient.refetchQueries();
    onRestart();
  }

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        illustration="lifebuoy"
        title="Something went wrong"
        message="Your bookings and any pending changes are safe."
        action={{ label: "Start again", onPress: restartApp }}
      />
    </View>
  );
}

/** Replaces a render error, which would close the app, with a way to start again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
