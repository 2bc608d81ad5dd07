import type { FeatureRoutes } from "@/app/navigation/types";

import { NotificationPreferencesScreen } from "./notification-preferences-screen";
import { NotificationsScreen } from "./notifications-screen";

export const routes: FeatureRoutes = {
  screens: {
    Notifications: NotificationsScreen,
    NotificationPreferences: NotificationPreferencesScreen,
  },
};
