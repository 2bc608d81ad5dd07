import { screen } from "@testing-library/react-native";

import { buildZone } from "@/test/factories/zone";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { ZonesScreen } from "./zones-screen";

test("opens a zone from the list", async () => {
  mockApi.GET("/delivery-zones", [buildZone()]);
  const { user, getCurrentRoute } = await renderScreen(ZonesScreen);

  await user.press(await screen.findByRole("button", { name: "North Beach, $20.00" }));

  expect(getCurrentRoute()).toEqual({ name: "ZoneForm", params: { zoneId: "zone-1" } });
});

test.each([
  ["owner", 1],
  ["staff", 0],
] as const)("shows the %s role %i add buttons in the empty state", async (role, buttonCount) => {
  mockApi.GET("/delivery-zones", []);
  await renderScreen(ZonesScreen, { role });
  await screen.findByText("No delivery zones yet");

  expect(screen.queryAllByRole("button", { name: /^Add/ })).toHaveLength(buttonCount);
});
