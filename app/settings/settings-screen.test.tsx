import { screen } from "@testing-library/react-native";

import { useSessionStore } from "@/lib/session-store";
import { renderScreen } from "@/test/render";

import { SettingsScreen } from "./settings-screen";

test.each([
  ["Business details", "BusinessDetails"],
  ["Tax and region", "Region"],
  ["Hours", "Hours"],
  ["Staff", "Staff"],
  ["Online booking", "OnlineBooking"],
  ["Waiver template", "WaiverTemplate"],
  ["Late, fuel and vest rates", "DockRates"],
  ["Connected services", "ConnectedServices"],
  ["Your profile", "Profile"],
  ["Notifications", "NotificationPreferences"],
  ["Delete account", "DeleteAccount"],
])("opens %s", async (title, routeName) => {
  const { user, getCurrentRoute } = await renderScreen(SettingsScreen);

  await user.press(screen.getByText(title));

  expect(getCurrentRoute().name).toBe(routeName);
});

test("signs out", async () => {
  const { user } = await renderScreen(SettingsScreen);

  await user.press(screen.getByRole("button", { name: "Sign out" }));

  expect(useSessionStore.getState().credentials).toBeNull();
});
