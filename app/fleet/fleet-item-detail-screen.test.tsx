import { screen } from "@testing-library/react-native";

import { buildBooking } from "@/test/factories/booking";
import { buildFleetItem } from "@/test/factories/fleet-item";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { FleetItemDetailScreen } from "./fleet-item-detail-screen";

const params = { fleetItemId: "fleet-item-1" };

beforeEach(() => {
  mockApi.GET("/fleet-items", [buildFleetItem()]);
  mockApi.GET("/fleet-items/{id}/upcoming-bookings", [buildBooking()]);
});

test("lists the bookings to move after setting maintenance", async () => {
  mockApi.PATCH("/fleet-items/{id}", ({ body }) => buildFleetItem({ status: body.status }));
  const { user, getCurrentRoute } = await renderScreen(FleetItemDetailScreen, {
    params,
    role: "staff",
  });

  await user.press(await screen.findByRole("radio", { name: "Maintenance" }));

  expect(await screen.findByText("1 booking needs another craft")).toBeOnTheScreen();
  await user.press(screen.getByRole("button", { name: /Elena Sousa/ }));
  expect(getCurrentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "booking-1" } });
});

test("offers staff neither editing nor retiring", async () => {
  await renderScreen(FleetItemDetailScreen, { params, role: "staff" });
  await screen.findByText("Elena Sousa");

  expect(screen.queryByRole("radio", { name: "Retired" })).not.toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit craft" })).not.toBeOnTheScreen();
});

test("explains that a missing fleet item was deleted", async () => {
  mockApi.GET("/fleet-items", []);
  await renderScreen(FleetItemDetailScreen, { params });

  expect(await screen.findByText("This craft was deleted")).toBeOnTheScreen();
});
