import { screen } from "@testing-library/react-native";

import { buildFleetItem } from "@/test/factories/fleet-item";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { FleetItemFormScreen } from "./fleet-item-form-screen";

const params = { fleetItemId: "fleet-item-1" };

beforeEach(() => {
  mockApi.GET("/fleet-items", [buildFleetItem()]);
});

async function renderFilledForm() {
  const view = await renderScreen(FleetItemFormScreen);
  await view.user.paste(screen.getByLabelText("Name"), " SUP ");
  await view.user.paste(screen.getByLabelText("Hourly price"), "25,5");
  return view;
}

test("creates a fleet item with its type's defaults and a preset", async () => {
  const create = mockApi.POST("/fleet-items", buildFleetItem({ name: "SUP" }));
  const { user, getCurrentRoute } = await renderFilledForm();

  await user.press(screen.getByRole("radio", { name: "Paddleboard" }));
  await user.press(screen.getByRole("button", { name: "Add a price for 2 h" }));
  await user.paste(screen.getByLabelText("Price for 2 h"), "$40");
  await user.press(screen.getByRole("button", { name: "Add craft" }));

  expect(await screen.findByText("SUP added")).toBeOnTheScreen();
  expect(create.mock.lastCall?.[0].body).toEqual({
    name: "SUP",
    type: "paddleboard",
    capacity: 1,
    standardVestCount: 1,
    hourlyPrice: "25.50",
    presets: [{ durationMinutes: 120, price: "40.00" }],
    status: "active",
    showOnline: true,
  });
  expect(getCurrentRoute().name).toBe("Previous");
});

test("creates several identical fleet items in one request", async () => {
  const createBatch = mockApi.POST("/fleet-items/batch", {
    fleetItems: [buildFleetItem(), buildFleetItem()],
  });
  const { user } = await renderFilledForm();

  await user.press(screen.getByRole("button", { name: "Increase How many" }));
  await user.press(screen.getByRole("button", { name: "Add 2 craft" }));

  expect(await screen.findByText("2 craft added")).toBeOnTheScreen();
  expect(createBatch.mock.lastCall?.[0].body).toMatchObject({ name: "SUP", count: 2 });
});

test("shows missing values at their fields", async () => {
  const { user } = await renderScreen(FleetItemFormScreen);

  await user.press(screen.getByRole("button", { name: "Add craft" }));

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  expect(screen.getByText("Enter an amount.")).toBeOnTheScreen();
});

test("keeps the input when the request fails", async () => {
  mockApi.POST("/fleet-items", networkFailure());
  const { user } = await renderFilledForm();

  await user.press(screen.getByRole("button", { name: "Add craft" }));

  expect(await screen.findByText(/Can’t reach Slipway/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Hourly price")).toHaveDisplayValue("25,5");
});

test("stays open when discarding edits is declined", async () => {
  const { user, services, getCurrentRoute } = await renderFilledForm();
  services.dialogs.confirm.mockResolvedValue(false);

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(services.dialogs.confirm).toHaveBeenCalled();
  expect(getCurrentRoute().name).toBe("Subject");
});

test("sends only the changed fields of an edit, then opens the detail screen", async () => {
  const update = mockApi.PATCH("/fleet-items/{id}", buildFleetItem({ status: "retired" }));
  const { user, getCurrentRoute } = await renderScreen(FleetItemFormScreen, {
    params,
    screens: { FleetItemDetail: () => null },
  });

  await user.press(await screen.findByRole("radio", { name: "Retired" }));
  await user.press(screen.getByRole("button", { name: "Save craft" }));

  await screen.findByText("Spark 1 saved");
  expect(update.mock.lastCall?.[0].body).toEqual({ status: "retired" });
  expect(getCurrentRoute()).toEqual({ name: "FleetItemDetail", params });
});

test("explains why a booked fleet item cannot be deleted", async () => {
  mockApi.DELETE("/fleet-items/{id}", apiError(409, "fleet_item_in_use", { bookingCount: 2 }));
  const { user } = await renderScreen(FleetItemFormScreen, { params });

  await user.press(await screen.findByRole("button", { name: "Delete craft" }));

  expect(await screen.findByText(/has 2 open bookings/)).toBeOnTheScreen();
});
