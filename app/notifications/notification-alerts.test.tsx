import { act, screen, waitFor } from "@testing-library/react-native";

import { NotificationAlerts } from "@/app/notifications/notification-alerts";
import { NotificationBell } from "@/app/notifications/notification-bell";
import type { NotificationResponse } from "@/lib/api/schema";
import { buildNotification } from "@/test/factories/notification";
import { mockApi } from "@/test/mock-api";
import { renderWithProviders } from "@/test/render";

const earlierEvent = buildNotification({ id: "earlier", title: "Earlier event" });

async function renderAlerts(routeName = "Tabs") {
  mockApi.GET("/notifications", [earlierEvent]);
  mockApi.POST("/notifications/read", undefined);
  const view = await renderWithProviders(
    <>
      <NotificationAlerts routeName={routeName} />
      <NotificationBell />
    </>,
  );
  await screen.findByRole("button", { name: "Notifications, 1 unread" });

  async function receiveEvents(...events: NotificationResponse[]) {
    mockApi.GET("/notifications", [...events, earlierEvent]);
    await act(() => view.queryClient.invalidateQueries({ queryKey: ["notifications"] }));
    await screen.findByRole("button", { name: `Notifications, ${events.length + 1} unread` });
  }
  return { ...view, receiveEvents };
}

test("shows a new event as a banner that opens its booking", async () => {
  const { user, receiveEvents, getCurrentRoute } = await renderAlerts();
  expect(screen.queryByText(/Earlier event/)).not.toBeOnTheScreen();
  await receiveEvents(buildNotification());
  await user.press(await screen.findByRole("button", { name: /^New online booking/ }));
  expect(getCurrentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "booking-1" } });
});

test("shows a local notification instead when permitted", async () => {
  const { services, receiveEvents } = await renderAlerts();
  services.notifications.getPermission.mockResolvedValue("granted");
  await receiveEvents(buildNotification());
  await waitFor(() =>
    expect(services.notifications.showNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: "New online booking" }),
    ),
  );
  expect(screen.queryByRole("button", { name: /^New online booking/ })).not.toBeOnTheScreen();
});

test("opens the booking of a tapped system notification", async () => {
  const { services, getCurrentRoute } = await renderAlerts();
  const [pressListener] = services.notifications.addPressListener.mock.calls[0] ?? [];
  await act(async () => pressListener?.({ notificationId: "earlier", bookingId: "booking-7" }));
  expect(getCurrentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "booking-7" } });
});

test("combines events that arrive together", async () => {
  const { receiveEvents } = await renderAlerts();
  await receiveEvents(buildNotification({ id: "first" }), buildNotification({ id: "second" }));
  expect(await screen.findByText(/2 new notifications/)).toBeOnTheScreen();
});

test("stays silent for a muted event", async () => {
  const { services, receiveEvents } = await renderAlerts();
  await receiveEvents(buildNotification({ isMuted: true }));
  expect(services.notifications.getPermission).not.toHaveBeenCalled();
});

test("stays silent while a rider holds the device", async () => {
  const { services, receiveEvents } = await renderAlerts("SignWaiver");
  await receiveEvents(buildNotification());
  expect(services.notifications.getPermission).not.toHaveBeenCalled();
});
