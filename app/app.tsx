import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { FONT_ASSETS } from "@/constants/fonts";
import { watchConnectivity } from "@/lib/connectivity";
import type { DeviceServices } from "@/lib/services";
import { persistCredentials, useSessionStore } from "@/lib/session-store";

import { AccountCacheProvider } from "./account-cache-provider";
import { AppProviders } from "./app-providers";
import { ErrorBoundary } from "./error-boundary";
import { RootNavigator } from "./navigation/root-navigator";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: DeviceServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const accountId = useSessionStore((state) => state.credentials?.accountId);

  useEffect(() => persistCredentials(services.tokenStorage), [services]);
  useEffect(() => watchConnectivity(), []);

  if (!isSessionRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <AccountCacheProvider key={accountId} accountId={accountId}>
        <ErrorBoundary>
          <RootNavigator isSignedIn={accountId !== undefined} onReady={SplashScreen.hide} />
        </ErrorBoundary>
      </AccountCacheProvider>
    </AppProviders>
  );
}
