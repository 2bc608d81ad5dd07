import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType } from "react";

import { FEATURE_ROUTES } from "./feature-routes";
import { TAB_ICONS, TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator();

const TAB_SCREENS: Record<string, ComponentType> = Object.assign(
  {},
  ...FEATURE_ROUTES.map((routes) => routes.tabs),
);

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.keys(TAB_ICONS).map((name) => {
        const component = TAB_SCREENS[name];
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </Tab.Navigator>
  );
}
