import { screen } from "@testing-library/react-native";

import { buildBusiness } from "@/test/factories/session";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { RegionScreen } from "./region-screen";

beforeEach(() => {
  mockApi.GET("/locales", {
    countries: [{ code: "US", name: "United States", currency: "USD" }],
    currencies: [
      { code: "EUR", name: "Euro" },
      { code: "USD", name: "US Dollar" },
    ],
    timeZones: ["America/New_York"],
  });
});

test("saves a tax rate typed with a decimal comma", async () => {
  const update = mockApi.PATCH("/business", buildBusiness({ taxPct: "7.25" }));
  const { user } = await renderScreen(RegionScreen);

  await user.paste(await screen.findByLabelText("Sales tax"), "7,25");
  await user.press(screen.getByRole("button", { name: "Save" }));

  await screen.findByText("Tax and region saved");
  expect(update.mock.lastCall?.[0].body).toEqual({ taxPct: "7.25" });
});

test("explains that the currency is fixed once there are bookings", async () => {
  mockApi.PATCH("/business", apiError(409, "currency_fixed"));
  const { user } = await renderScreen(RegionScreen);

  await user.press(await screen.findByRole("button", { name: /^Currency/ }));
  await user.press(screen.getByRole("radio", { name: "Euro (EUR)" }));
  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText(/already have bookings in USD/)).toBeOnTheScreen();
});

test("disables the currency once there are bookings", async () => {
  mockApi.GET("/business/currency-status", { isFixed: true });
  await renderScreen(RegionScreen);

  await screen.findByText("Fixed, since you have bookings.");
  expect(screen.getByRole("button", { name: /^Currency/ })).toBeDisabled();
});

test("is read-only for staff", async () => {
  await renderScreen(RegionScreen, { role: "staff" });

  expect(await screen.findByLabelText("Sales tax")).toBeDisabled();
  expect(screen.getByRole("button", { name: /^Time zone/ })).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Save" })).not.toBeOnTheScreen();
});
