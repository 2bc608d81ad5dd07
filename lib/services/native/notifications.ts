import * as Notifications from "expo-notifications";

import type { LocalNotifications, NotificationPermission } from "../types";

const ANDROID_CHANNEL_ID = "dock-events";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later show the permission prompt only once a channel exists. No-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Bookings and dock alerts",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

export const notifications: LocalNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async showNotification(content) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content,
      trigger: { channelId: ANDROID_CHANNEL_ID },
    });
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  addPressListener(listener) {
    const handleResponse = (response: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
