import { useIsFocused } from "@react-navigation/native";
import { Fragment, useEffect, useMemo, useState } from "react";

import type { ScreenProps } from "@/app/navigation/types";
import {
  EmptyState,
  IconButton,
  ListGroup,
  QueryState,
  Screen,
  SectionTitle,
  StackHeader,
} from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOnline } from "@/hooks/use-is-online";
import { useMarkNotificationsReadMutation, useNotificationsQuery } from "@/hooks/use-notifications";
import type { NotificationResponse } from "@/lib/api/schema";

import { NotificationRow } from "./notification-row";
import { useOpenNotification } from "./use-open-notification";

/** Marks what is shown as read, and returns the IDs that were unread at any time in this visit. */
function useNewIds(notifications: NotificationResponse[] | undefined): string[] {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markAsRead } = useMarkNotificationsReadMutation();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unreadIds = useMemo(
    () => notifications?.filter(({ isRead }) => !isRead).map(({ id }) => id) ?? [],
    [notifications],
  );
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useEffect(() => {
    if (isFocused && isOnline && unreadIds.length > 0) markAsRead(unreadIds);
  }, [isFocused, isOnline, unreadIds, markAsRead]);

  return newIds;
}

function groupByDay(
  notifications: NotificationResponse[],
  formatDay: (instant: string) => string,
): [string, NotificationResponse[]][] {
  const groups = new Map<string, NotificationResponse[]>();
  for (const notification of notifications) {
    const day = formatDay(notification.createdAt);
    groups.set(day, [...(groups.get(day) ?? []), notification]);
  }
  return [...groups];
}

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">) {
  const notificationsQuery = useNotificationsQuery();
  const newIds = useNewIds(notificationsQuery.data);
  const openNotification = useOpenNotification();
  const { formatRelativeDay } = useFormatters();
  const openPreferences = () => navigation.navigate("NotificationPreferences");

  return (
    <Screen
      header={
        <StackHeader
          title="Notifications"
          actions={
            <IconButton
              variant="header"
              icon="cog-outline"
              label="Notification settings"
              onPress={openPreferences}
            />
          }
        />
      }
      onRefresh={notificationsQuery.refetch}
    >
      <QueryState
        query={notificationsQuery}
        isEmpty={(notifications) => notifications.length === 0}
        empty={
          <EmptyState
            illustration="bell-outline"
            title="All quiet"
            message="New bookings, signed waivers and late returns will show up here."
            action={{ label: "Choose your alerts", onPress: openPreferences }}
          />
        }
      >
        {(notifications) =>
          groupByDay(notifications, formatRelativeDay).map(([day, dayNotifications]) => (
            <Fragment key={day}>
              <SectionTitle title={day} />
              <ListGroup>
                {dayNotifications.map((notification) => (
                  <NotificationRow
                    key={notification.id}
                    notification={notification}
                    isNew={newIds.includes(notification.id)}
                    onPress={() => openNotification(notification.bookingId)}
                  />
                ))}
              </ListGroup>
            </Fragment>
          ))
        }
      </QueryState>
    </Screen>
  );
}
