import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { isRiderFacingRoute } from "@/app/navigation/rider-facing-routes";
import { useMarkNotificationsReadMutation, useNotificationsQuery } from "@/hooks/use-notifications";
import type { NotificationResponse } from "@/lib/api/schema";
import { useServices } from "@/lib/services";

import { AlertBanner, type Alert } from "./alert-banner";
import { useOpenNotification } from "./use-open-notification";

/** Several events that arrive together share one alert, which opens the list. */
function buildAlert(latest: NotificationResponse, count: number): Alert {
  const { id, kind, bookingId, title, body } = latest;
  if (count === 1) return { kind, title, body, data: { notificationId: id, bookingId } };
  return { kind, title: `${count} new notifications`, body: `${title}: ${body}`, data: {} };
}

/** Announces events that arrive while the app runs. */
export function NotificationAlerts({ routeName }: { routeName: string | undefined }) {
  const navigation = useNavigation();
  const { notifications: localNotifications } = useServices();
  const openNotification = useOpenNotification();
  const { mutate: markAsRead } = useMarkNotificationsReadMutation();
  const { data: notifications, isFetchedAfterMount, isSuccess } = useNotificationsQuery();
  const [bannerAlert, setBannerAlert] = useState<Alert>();
  const knownIds = useRef<Set<string>>(undefined);
  const isRiderFacing = isRiderFacingRoute(routeName);

  function openAlert({ notificationId, bookingId }: Alert["data"]): void {
    if (isRiderFacing) return;
    setBannerAlert(undefined);
    if (typeof notificationId !== "string") return navigation.navigate("Notifications");
    markAsRead([notificationId]);
    openNotification(typeof bookingId === "string" ? bookingId : null);
  }

  const handleSystemPress = useEffectEvent(openAlert);
  useEffect(
    () => localNotifications.addPressListener((data) => handleSystemPress(data)),
    [localNotifications],
  );

  const showAlert = useEffectEvent(async (alert: Alert) => {
    if (routeName === "Notifications") return;
    const { title, body, data } = alert;
    if ((await localNotifications.getPermission()) !== "granted") return setBannerAlert(alert);
    await localNotifications
      .showNotification({ title, body, data })
      .catch(() => setBannerAlert(alert));
  });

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

  if (!bannerAlert || isRiderFacing) return null;
  return (
    <AlertBanner
      alert={bannerAlert}
      onPress={() => openAlert(bannerAlert.data)}
      onDismiss={() => setBannerAlert(undefined)}
    />
  );
}
