import { screen, waitFor } from "@testing-library/react-native";

import { CreateBusinessScreen } from "@/app/onboarding/create-business-screen";
import { buildBusiness, buildSession } from "@/test/factories/session";
import { mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "PT" }],
  getCalendars: () => [{ timeZone: "Europe/Lisbon" }],
}));

beforeEach(() => {
  mockApi.GET("/auth/session", buildSession());
  mockApi.GET("/locales", {
    countries: [
      { code: "JP", name: "Japan", currency: "JPY" },
      { code: "PT", name: "Portugal", currency: "EUR" },
    ],
    currencies: [
      { code: "EUR", name: "Euro" },
      { code: "JPY", name: "Japanese Yen" },
    ],
    timeZones: ["Asia/Tokyo", "Europe/Lisbon"],
  });
});

async function fillForm(taxPct: string) {
  const { user } = await renderScreen(CreateBusinessScreen);
  await user.paste(await screen.findByLabelText("Business name"), "Cascais Jet ");
  await user.paste(screen.getByLabelText("Your name"), "Rui Costa");
  await user.paste(screen.getByLabelText("Sales tax"), taxPct);
  const submitForm = () => user.press(screen.getByRole("button", { name: "Create business" }));
  return { user, submitForm };
}

test("creates the business with the device's country, time zone and currency", async () => {
  const createBusiness = mockApi.POST("/business", buildBusiness());
  await (await fillForm("7,25 %")).submitForm();
  expect(await screen.findByText("Cascais Jet is ready")).toBeOnTheScreen();
  expect(createBusiness.mock.calls[0]?.[0].body).toEqual({
    name: "Cascais Jet",
    ownerName: "Rui Costa",
    country: "PT",
    timeZone: "Europe/Lisbon",
    currency: "EUR",
    taxPct: "7.25",
  });
});

test("changes the currency with the country", async () => {
  const { user } = await fillForm("10");
  await user.press(screen.getByRole("button", { name: /Country/ }));
  await user.press(screen.getByRole("radio", { name: "Japan" }));
  expect(screen.getByText("Japanese Yen (JPY)")).toBeOnTheScreen();
});

test("shows a tax rate above 100 at its field", async () => {
  await (await fillForm("110")).submitForm();
  expect(await screen.findByText(/from 0 to 100/)).toBeOnTheScreen();
});

test("reuses the idempotency key after a lost response", async () => {
  const createBusiness = mockApi.POST("/business", networkFailure());
  const { submitForm } = await fillForm("10");
  await submitForm();
  await screen.findByText(/Can’t reach Slipway/);
  await submitForm();
  await waitFor(() => expect(createBusiness).toHaveBeenCalledTimes(2));
  const [firstKey, secondKey] = createBusiness.mock.calls.map(
    ([request]) => request.headers["idempotency-key"],
  );
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});
