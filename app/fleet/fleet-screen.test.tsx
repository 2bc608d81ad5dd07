import { screen } from "@testing-library/react-native";

import { buildFleetItem } from "@/test/factories/fleet-item";
import { mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { FleetScreen } from "./fleet-screen";

const jetSki = buildFleetItem();
const kayak = buildFleetItem({ id: "fleet-item-2", name: "Kayak A", type: "kayak" });

test.each([
  [{}, "Free", "At the dock"],
  [{ dueBackAt: "2027-06-12T15:30:00Z" }, "Out", "Out until 11:30 AM"],
  [{ dueBackAt: "2027-06-14T15:30:00Z" }, "Out", "Out until Jun 14, 11:30 AM"],
  [{ dueBackAt: "2027-06-12T14:30:00Z" }, "12 min late", "Was due 10:30 AM"],
  [{ status: "maintenance" as const }, "Maintenance", "Can’t be booked"],
  [{ closedUntil: "2027-06-12T18:00:00Z" }, "Closed", "Closed until 2:00 PM"],
  [{ closedUntil: "2027-06-12T14:00:00Z" }, "Free", "At the dock"],
])("describes a fleet item with %j as %s", async (overrides, label, detail) => {
  mockApi.GET("/fleet-items", [buildFleetItem(overrides)]);
  await renderScreen(FleetScreen);

  expect(await screen.findByRole("button", { name: `Spark 1, ${label}` })).toBeOnTheScreen();
  expect(screen.getByText(detail)).toBeOnTheScreen();
});

test("filters by type", async () => {
  mockApi.GET("/fleet-items", [jetSki, kayak]);
  const { user } = await renderScreen(FleetScreen);

  await user.press(await screen.findByRole("button", { name: "Kayaks 1" }));

  expect(screen.getByText("Kayak A")).toBeOnTheScreen();
  expect(screen.queryByText("Spark 1")).not.toBeOnTheScreen();
});

test("lets staff hide a fleet item online with one press", async () => {
  mockApi.GET("/fleet-items", [kayak]);
  const update = mockApi.PATCH("/fleet-items/{id}", { ...kayak, showOnline: false });
  const { user } = await renderScreen(FleetScreen, { role: "staff" });

  await user.press(await screen.findByRole("switch", { name: "Show Kayak A online" }));

  expect(await screen.findByText("Kayak A is hidden from your website")).toBeOnTheScreen();
  expect(update.mock.lastCall?.[0].body).toEqual({ showOnline: false });
  expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen();
});

test("reverts the online switch when the request fails", async () => {
  mockApi.GET("/fleet-items", [kayak]);
  mockApi.PATCH("/fleet-items/{id}", networkFailure());
  const { user } = await renderScreen(FleetScreen);

  await user.press(await screen.findByRole("switch"));

  expect(await screen.findByText(/Can’t reach Slipway/)).toBeOnTheScreen();
  expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
});

test("hides the add button from staff", async () => {
  mockApi.GET("/fleet-items", [jetSki]);
  await renderScreen(FleetScreen, { role: "staff" });
  await screen.findByText("Spark 1");

  expect(screen.queryByRole("button", { name: "Add craft" })).not.toBeOnTheScreen();
});

test.each([
  ["Add your first craft", "FleetItemForm"],
  ["Ask the assistant", "Assistant"],
])("opens the next step from %s in an empty fleet", async (label, routeName) => {
  mockApi.GET("/fleet-items", []);
  const { user, getCurrentRoute } = await renderScreen(FleetScreen);

  await user.press(await screen.findByRole("button", { name: label }));

  expect(getCurrentRoute().name).toBe(routeName);
});
