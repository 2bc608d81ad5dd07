import { screen, waitFor } from "@testing-library/react-native";

import { NotificationPreferencesScreen } from "@/app/notifications/notification-preferences-screen";
import { createFakeServices } from "@/test/fake-services";
import { mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

beforeEach(() => {
  mockApi.GET("/notification-preferences", { pushOptIn: true, mutedKinds: ["no_show_due"] });
});

test("mutes one kind and keeps the others as they are", async () => {
  const savePreferences = mockApi.PUT("/notification-preferences", ({ body }) => body);
  const { user } = await renderScreen(NotificationPreferencesScreen);
  await user.press(await screen.findByRole("switch", { name: "Signed waivers" }));
  await waitFor(() =>
    expect(screen.getByRole("switch", { name: "Signed waivers" })).not.toBeChecked(),
  );
  expect(savePreferences.mock.calls[0]?.[0].body.mutedKinds).toEqual([
    "no_show_due",
    "waiver_signed",
  ]);
});

test("restores the switch when saving fails", async () => {
  mockApi.PUT("/notification-preferences", networkFailure());
  const { user } = await renderScreen(NotificationPreferencesScreen);
  await user.press(await screen.findByRole("switch", { name: "Alert me" }));
  expect(await screen.findByText(/Can’t reach Slipway/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Alert me" })).toBeChecked();
});

test("asks for the system's permission", async () => {
  const { user } = await renderScreen(NotificationPreferencesScreen);
  await user.press(await screen.findByRole("button", { name: "Allow notifications" }));
  await waitFor(() => expect(screen.queryByText("Alerts are silent")).not.toBeOnTheScreen());
});

test("leads to the phone's settings when the permission was denied", async () => {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue("denied");
  const { user } = await renderScreen(NotificationPreferencesScreen, { services });
  await user.press(await screen.findByRole("button", { name: "Open phone settings" }));
  expect(services.links.openAppSettings).toHaveBeenCalled();
});

test("says that alerts need the app open when push is not connected", async () => {
  await renderScreen(NotificationPreferencesScreen, { connectedServices: { push: false } });
  expect(await screen.findByText(/only while Slipway is open/)).toBeOnTheScreen();
});
