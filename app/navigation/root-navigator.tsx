import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { isMemberSession, SessionContext, useSessionQuery } from "@/hooks/use-session";
import { useTheme } from "@/hooks/use-theme";

import { EntryNavigator } from "./entry-navigator";
import { MemberNavigator } from "./member-navigator";

interface RootNavigatorProps {
  isSignedIn: boolean;
  onReady: () => void;
}

export function RootNavigator({ isSignedIn, onReady }: RootNavigatorProps) {
  const { colors, isDark } = useTheme();
  const { data: session } = useSessionQuery({ enabled: isSignedIn });
  const queryClient = useQueryClient();
  const hasNoBusiness = session?.business === null;

  // Someone who was removed from a business keeps none of its data.
  useEffect(() => {
    if (hasNoBusiness) queryClient.removeQueries({ type: "inactive" });
  }, [hasNoBusiness, queryClient]);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      key={session?.business?.id}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      {isMemberSession(session) ? (
        <SessionContext value={session}>
          <MemberNavigator />
        </SessionContext>
      ) : (
        <EntryNavigator isSignedIn={isSignedIn} session={session} />
      )}
    </NavigationContainer>
  );
}
