import { screen, waitFor } from "@testing-library/react-native";

import { NotificationBell } from "@/app/notifications/notification-bell";
import { NotificationsScreen } from "@/app/notifications/notifications-screen";
import { buildNotification } from "@/test/factories/notification";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

const unreadBooking = buildNotification();
const readSummary = buildNotification({
  id: "notification-2",
  kind: "morning_summary",
  title: "Today at the dock",
  bookingId: null,
  createdAt: "2027-06-11T11:00:00Z",
  isRead: true,
});

beforeEach(() => {
  mockApi.GET("/notifications", [unreadBooking, readSummary]);
  mockApi.POST("/notifications/read", undefined);
});

test("the bell shows the unread count and opens the list", async () => {
  const { user, getCurrentRoute } = await renderScreen(NotificationBell);
  await user.press(await screen.findByRole("button", { name: "Notifications, 1 unread" }));
  expect(getCurrentRoute().name).toBe("Notifications");
});

test("groups events by day", async () => {
  await renderScreen(NotificationsScreen);
  expect(await screen.findByText("Today")).toBeOnTheScreen();
  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});

test("marks unread events as read and keeps them highlighted during the visit", async () => {
  const markAsRead = mockApi.POST("/notifications/read", undefined);
  const { queryClient } = await renderScreen(NotificationsScreen);
  await waitFor(() =>
    expect(queryClient.getQueryData(["notifications", "list"])).toMatchObject([
      { isRead: true },
      {},
    ]),
  );
  expect(markAsRead.mock.calls.map(([request]) => request.body.ids)).toEqual([[unreadBooking.id]]);
  expect(screen.getByRole("button", { name: /^Unread. New online booking/ })).toBeOnTheScreen();
});

test.each([
  [/New online booking/, { name: "BookingDetail", params: { bookingId: "booking-1" } }],
  [/Today at the dock/, { name: "Tabs", params: { screen: "Today" } }],
])("opens the target of %s", async (name, expectedRoute) => {
  const { user, getCurrentRoute } = await renderScreen(NotificationsScreen);
  await user.press(await screen.findByRole("button", { name }));
  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test("shows the empty state after a retry", async () => {
  mockApi.GET("/notifications", apiError(500, "internal"));
  const { user } = await renderScreen(NotificationsScreen);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockApi.GET("/notifications", []);
  await user.press(retryButton);
  expect(await screen.findByText("All quiet")).toBeOnTheScreen();
});
