import { screen } from "@testing-library/react-native";

import { buildZone } from "@/test/factories/zone";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { ZoneFormScreen } from "./zone-form-screen";

const params = { zoneId: "zone-1" };

beforeEach(() => {
  mockApi.GET("/delivery-zones", [buildZone()]);
});

test("creates a zone from loosely typed values", async () => {
  const create = mockApi.POST("/delivery-zones", buildZone());
  const { user } = await renderScreen(ZoneFormScreen);

  await user.paste(screen.getByLabelText("Name"), "Key Biscayne ");
  await user.paste(screen.getByLabelText("Fee"), "35,50");
  await user.paste(screen.getByLabelText("Postcodes (optional)"), "33149 33150");
  await user.press(screen.getByRole("button", { name: "Save zone" }));

  await screen.findByText("Zone saved");
  expect(create.mock.lastCall?.[0].body).toEqual({
    name: "Key Biscayne",
    fee: "35.50",
    postcodes: ["33149", "33150"],
  });
});

test("names the zone that already has a postcode", async () => {
  mockApi.PATCH(
    "/delivery-zones/{id}",
    apiError(422, "postcode_in_use", { postcode: "33141", zoneName: "Surfside" }),
  );
  const { user } = await renderScreen(ZoneFormScreen, { params });

  await user.press(await screen.findByRole("button", { name: "Save zone" }));

  expect(await screen.findByText("33141 is already in Surfside.")).toBeOnTheScreen();
});

test("does not delete when the confirmation is declined", async () => {
  const remove = mockApi.DELETE("/delivery-zones/{id}", undefined);
  const { user, services } = await renderScreen(ZoneFormScreen, { params });
  services.dialogs.confirm.mockResolvedValue(false);

  await user.press(await screen.findByRole("button", { name: "Delete zone" }));

  expect(services.dialogs.confirm).toHaveBeenCalled();
  expect(remove).not.toHaveBeenCalled();
});

test("is read-only for staff", async () => {
  await renderScreen(ZoneFormScreen, { params, role: "staff" });

  expect(await screen.findByLabelText("Fee")).toBeDisabled();
  expect(screen.queryByRole("button", { name: /zone/ })).not.toBeOnTheScreen();
});
