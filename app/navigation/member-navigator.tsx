import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";

import { NotificationAlerts } from "@/app/notifications/notification-alerts";
import { BackgroundSync } from "@/app/offline/background-sync";
import { OfflineBanner } from "@/app/offline/offline-banner";
import { ScreenLayout } from "@/components/ui";

import { FEATURE_ROUTES } from "./feature-routes";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, also one across a chart or an open sheet.
  fullScreenGestureEnabled: false,
};

// Forms are cards that slide up. iOS would push a screen opened from a native modal behind it.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 280,
  gestureEnabled: false,
};

const OFFLINE_BANNER = <OfflineBanner />;

function renderScreens(kind: "screens" | "modals"): ReactNode {
  return FEATURE_ROUTES.flatMap((routes) => Object.entries(routes[kind] ?? {})).map(
    ([name, component]) => (
      <Stack.Screen key={name} name={name} component={component as ComponentType} />
    ),
  );
}

/** The screens of an account that belongs to a business. */
export function MemberNavigator() {
  return (
    <Stack.Navigator
      layout={({ children, state }) => (
        <>
          <BackgroundSync />
          {children}
          <NotificationAlerts routeName={state.routes[state.index]?.name} />
        </>
      )}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => (
        <ScreenLayout banner={OFFLINE_BANNER}>{children}</ScreenLayout>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {renderScreens("screens")}
      <Stack.Group screenOptions={MODAL_OPTIONS}>{renderScreens("modals")}</Stack.Group>
    </Stack.Navigator>
  );
}
