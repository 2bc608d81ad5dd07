import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { isRiderFacingRoute } from "@/app/navigation/rider-facing-routes";
import { showToast } from "@/components/ui";
import { useMarkNotificationsReadMutation, useNotificationsQuery } from "@/hooks/use-notifications";
import type { NotificationResponse } from "@/lib/api/schema";
import { useServices, type LocalNotification } from "@/lib/services";

import { useOpenNotification } from "./use-open-notification";

/** Several events that arrive together share one alert, which opens the list. */
function buildAlert(latest: NotificationResponse, count: number): LocalNotification {
  const { id, bookingId, title, body } = latest;
  if (count === 1) return { title, body, data: { notificationId: id, bookingId } };
  return { title: `${count} new notifications`, body: `${title}: ${body}`, data: {} };
}

/** Announces events that arrive while the app runs. It renders nothing. */
export function NotificationAlerts({ routeName }: { routeName: string | undefined }) {
  const navigation = useNavigation();
  const { notifications: localNotifications } = useServices();
  const openNotification = useOpenNotification();
  const { mutate: markAsRead } = useMarkNotificationsReadMutation();
  const { data: notifications, isFetchedAfterMount, isSuccess } = useNotificationsQuery();
  const knownIds = useRef<Set<string>>(undefined);
  const isRiderFacing = isRiderFacingRoute(routeName);

  const openAlert = useEffectEvent(({ notificationId, bookingId }: LocalNotification["data"]) => {
    if (isRiderFacing) return;
    if (typeof notificationId !== "string") return navigation.navigate("Notifications");
    markAsRead([notificationId]);
    openNotification(typeof bookingId === "string" ? bookingId : null);
  });

  const showAlert = useEffectEvent(async (alert: LocalNotification) => {
    if (routeName === "Notifications") return;
    if ((await localNotifications.getPermission()) === "granted") {
      return localNotifications.showNotification(alert);
    }
    const action = { label: "View", onPress: () => openAlert(alert.data) };
    showToast({ tone: "info", message: `${alert.title}\n${alert.body}`, action });
  });

  useEffect(
    () => localNotifications.addPressListener((data) => openAlert(data)),
    [localNotifications],
  );

  useEffect(() => {
    if (!isSuccess || !isFetchedAfterMount || isRiderFacing) return;
    // The first response is the baseline: what happened while the app was closed is on the bell.
    const previousIds = knownIds.current;
    knownIds.current = new Set([...(previousIds ?? []), ...notifications.map(({ id }) => id)]);
    const newEvents = notifications.filter(
      ({ id, isRead, isMuted }) => previousIds && !previousIds.has(id) && !isRead && !isMuted,
    );
    if (newEvents[0]) void showAlert(buildAlert(newEvents[0], newEvents.length));
  }, [notifications, isSuccess, isFetchedAfterMount, isRiderFacing]);

  return null;
}
