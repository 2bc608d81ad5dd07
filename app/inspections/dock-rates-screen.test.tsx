import { screen } from "@testing-library/react-native";

import { buildBusiness } from "@/test/factories/session";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { DockRatesScreen } from "./dock-rates-screen";

test("saves a blank late fee as the craft's own price and other blanks as zero", async () => {
  const updateBusiness = mockApi.PATCH("/business", buildBusiness());
  const { user } = await renderScreen(DockRatesScreen);
  await user.paste(screen.getByLabelText("Fuel, per quarter tank"), "12,5");
  await user.press(screen.getByRole("button", { name: "Save rates" }));
  await screen.findByText("Rates saved");
  expect(updateBusiness.mock.calls[0]?.[0].body).toEqual({
    lateGraceMinutes: 10,
    lateHourlyFee: null,
    fuelQuarterFee: "12.50",
    lostVestFee: "0",
  });
});

test("is read-only for staff", async () => {
  await renderScreen(DockRatesScreen, { role: "staff" });
  expect(screen.queryByRole("button", { name: "Save rates" })).toBeNull();
});
