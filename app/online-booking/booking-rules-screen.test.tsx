import { screen } from "@testing-library/react-native";

import { buildBusiness } from "@/test/factories/session";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { BookingRulesScreen } from "./booking-rules-screen";

test("saves deposit, notice, horizon and terms", async () => {
  const updateBusiness = mockApi.PATCH("/business", buildBusiness());
  const { user } = await renderScreen(BookingRulesScreen);

  await user.clear(screen.getByLabelText("Deposit"));
  await user.type(screen.getByLabelText("Deposit"), "50");
  await user.press(screen.getByRole("button", { name: /Minimum notice/ }));
  await user.press(await screen.findByRole("radio", { name: "1 day" }));
  await user.press(screen.getByRole("button", { name: /Book up to/ }));
  await user.press(await screen.findByRole("radio", { name: "30 days ahead" }));
  await user.type(screen.getByLabelText("Cancellation terms"), "No refunds.");
  await user.press(screen.getByRole("button", { name: "Save rules" }));

  expect(await screen.findByText("Booking rules saved")).toBeOnTheScreen();
  expect(updateBusiness.mock.calls[0]?.[0].body).toEqual({
    depositPct: "50",
    minNoticeMinutes: 1440,
    maxAdvanceDays: 30,
    cancellationTerms: "No refunds.",
  });
});

test("shows a rejected deposit at its field", async () => {
  const fields = [{ path: "depositPct", type: "less_than_equal", message: "" }];
  mockApi.PATCH("/business", apiError(422, "validation_failed", { fields }));
  const { user } = await renderScreen(BookingRulesScreen);

  await user.type(screen.getByLabelText("Deposit"), "0");
  await user.press(screen.getByRole("button", { name: "Save rules" }));

  expect(await screen.findByText("This is too high.")).toBeOnTheScreen();
});

test("keeps the input when the save fails", async () => {
  mockApi.PATCH("/business", networkFailure());
  const { user } = await renderScreen(BookingRulesScreen, {
    connectedServices: { cardGateway: true },
  });

  await user.type(screen.getByLabelText("Cancellation terms"), "No refunds.");
  await user.press(screen.getByRole("button", { name: "Save rules" }));

  expect(await screen.findByText(/connection/i)).toBeOnTheScreen();
  expect(screen.getByLabelText("Cancellation terms")).toHaveDisplayValue("No refunds.");
});

test("shows a notice value that is not one of the usual options", async () => {
  await renderScreen(BookingRulesScreen, { business: { minNoticeMinutes: 45 } });

  expect(screen.getByText("45 min")).toBeOnTheScreen();
});

test("says that no deposit is taken without a card gateway", async () => {
  await renderScreen(BookingRulesScreen, { connectedServices: { cardGateway: false } });

  expect(screen.getByText(/Card payments aren’t connected/)).toBeOnTheScreen();
});
